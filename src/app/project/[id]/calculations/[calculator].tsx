export { ProjectCalculationRoute as default } from '@/features/calculators/routes';
