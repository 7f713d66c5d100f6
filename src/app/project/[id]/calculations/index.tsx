export { SavedCalculationsScreen as default } from '@/features/calculators/SavedCalculationsScreen';
