import { Option } from 'commander';

import { ruleBreach, type NumberRule } from '@/core/numberRule';
import { createLocale } from '@/i18n/locale';
import { entryProblem, readEntry, type Entry } from '@/i18n/numberEntry';

/** Bad input, reported as one line and a non-zero exit. */
export class InputError extends Error {}

export const english = createLocale('en');

export function choiceOption(flags: string, description: string, choices: readonly string[], usual?: string): Option {
  return new Option(flags, description).choices(choices).default(usual);
}

/** Of a name or value that is quoted back in an error. */
const MAX_QUOTED = 60;

export const quoted = (value: unknown): string =>
  (typeof value === 'number' ? String(value) : (JSON.stringify(value) ?? 'nothing')).slice(0, MAX_QUOTED);

/** A JSON number is taken as it is; text is read as a field in the app reads it. */
export function numberArgument(name: string, value: unknown, rule: NumberRule): number {
  let entry: Entry = { kind: 'notANumber' };
  if (typeof value === 'string') entry = readEntry(value, rule);
  if (typeof value === 'number') {
    const breach = ruleBreach(value, rule);
    entry = breach ? { kind: breach } : { kind: 'value', value };
  }
  if (entry.kind !== 'value') throw new InputError(`${name} ${quoted(value)}: ${entryProblem(entry, rule, english)}`);
  return entry.value;
}
