import { atLeast, exceeds } from './tolerance';
import type { Unit } from './units';

/** What a number may be. Declared once, and read by fields, files and the command line. */
export interface NumberRule {
  unit: Unit;
  min: number;
  max: number;
  /** The minimum itself is not allowed. */
  aboveMin?: boolean;
  /** The maximum itself is not allowed. */
  belowMax?: boolean;
  whole?: boolean;
}

/** A number that the user may leave to the app: null in the data, and shown as an assumption. */
export interface AssumedRule extends NumberRule {
  assumed: number;
}

export type RuleBreach = 'notWhole' | 'tooSmall' | 'tooLarge';

export function ruleBreach(value: number, rule: NumberRule): RuleBreach | null {
  if (!(rule.aboveMin ? exceeds(value, rule.min) : atLeast(value, rule.min))) return 'tooSmall';
  if (!(rule.belowMax ? exceeds(rule.max, value) : atLeast(rule.max, value))) return 'tooLarge';
  return rule.whole && !Number.isInteger(value) ? 'notWhole' : null;
}

export function positive(unit: Unit, max: number): NumberRule {
  return { unit, min: 0, aboveMin: true, max };
}

export function wholeNumber(min: number, max: number): NumberRule {
  return { unit: 'none', min, max, whole: true };
}
