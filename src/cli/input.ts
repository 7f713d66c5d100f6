import type { NumberRule } from '@/core/numberRule';
import { createLocale } from '@/i18n/locale';
import { entryProblem, readEntry } from '@/i18n/numberEntry';

/** Bad input, reported as one line and a non-zero exit. */
export class InputError extends Error {}

export const english = createLocale('en');

/** Reads a value exactly as a field in the app does. */
export function numberArgument(name: string, text: string, rule: NumberRule): number {
  const entry = readEntry(text, rule);
  if (entry.kind !== 'value') throw new InputError(`${name} "${text}": ${entryProblem(entry, rule, english)}`);
  return entry.value;
}
