export { ProjectCalculationScreen as default } from '@/features/calculators/ProjectCalculationScreen';
