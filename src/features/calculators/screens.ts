// The calculators' one lazy chunk. On the web, whatever two chunks share moves into one that every screen loads.
export { CalculatorScreen, CalculatorsScreen } from './CalculatorsScreen';
export { ProjectCalculationScreen } from './ProjectCalculationScreen';
export { SavedCalculationsScreen } from './SavedCalculationsScreen';

// For the documents: see `Borrowed`.
export { describeCalculation, stalenessText } from '@/i18n/calculation';
