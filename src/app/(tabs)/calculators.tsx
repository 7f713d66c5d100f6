export { CalculatorsScreen as default } from '@/features/calculators/CalculatorsScreen';
