export { CalculatorRoute as default } from '@/features/calculators/routes';
