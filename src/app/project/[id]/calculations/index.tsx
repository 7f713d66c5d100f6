export { SavedCalculationsRoute as default } from '@/features/calculators/routes';
