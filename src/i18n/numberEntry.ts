import { ruleBreach, type NumberRule, type RuleBreach } from '@/core/numberRule';
import { convert, shownUnit, type Unit } from '@/core/units';

import { decimalsFor, shownDecimals, type Locale } from './locale';
import { entryText } from './text/entry';

/** `digits` is the number as plain decimal text, such as "-1234.5", from which money takes its exact minor units. */
export type TypedNumber =
  | { kind: 'empty' }
  | { kind: 'notANumber' }
  | { kind: 'number'; digits: string }
  | { kind: 'ambiguous'; asThousands: string; asDecimal: string };

/** Groups of three behind one kind of mark: a point, a comma, a space or an apostrophe. */
const GROUPED = /^([1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const PLAIN = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_LENGTH = 40;

/**
 * Reads a number as people type it. Comma and point are both decimal marks; with both, the last one is; a repeated
 * mark groups. "1.000" is a thousand where three decimals make no sense (`loneMark: 'thousands'`), else ambiguous.
 */
export function parseNumber(text: string, loneMark: 'thousands' | 'ask'): TypedNumber {
  const trimmed = text.trim().replace(/\s/g, ' ');
  if (trimmed === '') return { kind: 'empty' };
  if (trimmed.length > MAX_LENGTH) return { kind: 'notANumber' };
  const sign = /^[-−–]/.test(trimmed) ? '-' : '';
  const body = trimmed.replace(/^[-−–+] ?/, '');
  const digits = (whole = '', fraction = ''): string =>
    `${sign}${whole.replace(/\D/g, '') || '0'}${fraction && `.${fraction}`}`;

  const plain = PLAIN.exec(body);
  if (plain && loneMark === 'ask' && THOUSANDS_OR_DECIMALS.test(body)) {
    return { kind: 'ambiguous', asThousands: digits(body), asDecimal: digits(plain[1], plain[2]) };
  }
  const grouped = GROUPED.exec(body);
  if (grouped) return { kind: 'number', digits: digits(grouped[1], grouped[3]) };
  return plain ? { kind: 'number', digits: digits(plain[1], plain[2]) } : { kind: 'notANumber' };
}

/** Any count of decimals but three reads one way only. */
function unambiguous(digits: string): string {
  return THOUSANDS_OR_DECIMALS.test(digits.replace('-', '')) ? `${digits}0` : digits;
}

/** `value` is in the rule's unit. The `choices` are unambiguous texts, either of which can replace the typed one. */
export type Entry =
  | { kind: 'empty' }
  | { kind: 'value'; value: number }
  | { kind: 'ambiguous'; choices: [string, string] }
  | { kind: 'notANumber' | RuleBreach };

/** Reads what was typed in `typedUnit` and holds it to its rule. */
export function readEntry(text: string, rule: NumberRule, typedUnit: Unit = rule.unit): Entry {
  const typed = parseNumber(text, rule.whole ? 'thousands' : 'ask');
  if (typed.kind === 'empty' || typed.kind === 'notANumber') return typed;
  if (typed.kind === 'ambiguous') {
    const decimal = unambiguous(String(Number(typed.asDecimal)));
    return {
      kind: 'ambiguous',
      choices: [typed.asThousands, text.includes(',') ? decimal.replace('.', ',') : decimal],
    };
  }
  const value = convert(Number(typed.digits), typedUnit, rule.unit) + 0;
  const breach = ruleBreach(value, rule);
  return breach ? { kind: breach } : { kind: 'value', value };
}

/** Reads a field's text, which is in the user's unit. */
export function readField(text: string, rule: NumberRule, { units }: Locale): Entry {
  return readEntry(text, rule, shownUnit(rule.unit, units));
}

/** Null for empty text. Text that cannot be taken is NaN, which no schema takes; its field says why. */
export function numberOf(entry: Entry): number | null {
  return entry.kind === 'value' ? entry.value : entry.kind === 'empty' ? null : NaN;
}

/** A field's `numberOf`. Text that still shows `stored` is not read back from the user's unit, so it cannot drift. */
export function typedNumber(text: string, rule: NumberRule, locale: Locale, stored?: number | null): number | null {
  if (stored !== undefined && text === fieldText(stored, rule.unit, locale)) return stored;
  return numberOf(readField(text, rule, locale));
}

/** A stored value as a field shows it: in the user's unit, ungrouped. A `rounded` one has a result's few digits. */
export function fieldText(value: number | null, unit: Unit, locale: Locale, rounded = false): string {
  if (value === null) return '';
  const to = shownUnit(unit, locale.units);
  const shown = convert(value, unit, to);
  const decimals = rounded ? shownDecimals({ value: shown, unit: to }) : decimalsFor(shown, to === unit ? 9 : 5);
  const digits = shown
    .toFixed(decimals)
    .replace(/(\.\d*?)0+$/, '$1')
    .replace(/\.$/, '');
  return unambiguous(digits).replace('.', locale.decimalMark);
}

/** Says what a rule allows, in the user's units. */
function allowedRange(rule: NumberRule, { t }: Locale): string {
  const bounds = { min: { value: rule.min, unit: rule.unit }, max: { value: rule.max, unit: rule.unit } };
  if (rule.whole) return t(entryText.wholeBetween, bounds);
  if (rule.aboveMin) return t(rule.belowMax ? entryText.aboveAndBelow : entryText.aboveUpTo, bounds);
  return t(rule.belowMax ? entryText.fromAndBelow : entryText.between, bounds);
}

/** What is wrong with an entry, and what is allowed. */
export function entryProblem(entry: Exclude<Entry, { kind: 'value' }>, rule: NumberRule, locale: Locale): string {
  if (entry.kind !== 'ambiguous') return `${locale.t(entryText[entry.kind])} ${allowedRange(rule, locale)}`;
  return locale.t(entryText.ambiguous, { thousands: entry.choices[0], decimal: entry.choices[1] });
}
