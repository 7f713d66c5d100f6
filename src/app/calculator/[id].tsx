export { CalculatorScreen as default } from '@/features/calculators/CalculatorsScreen';
