import type { NumberRule } from '@/core/numberRule';
import { currencyOf, decimalOf, minorUnitsOf, money, type Money } from '@/core/purchasing/money';
import type { ExchangeRate } from '@/core/purchasing/terms';
import type { Currency } from '@/core/settings';

import type { Locale } from './locale';
import { parseNumber } from './numberEntry';
import { entryText } from './text/entry';
import { amountText } from './text/money';

export const CURRENCY_SYMBOLS: Record<Currency, string> = { TRY: 'TL', EUR: '€', USD: '$', GBP: '£' };

/** "1.234,50". Built from the digits, because Hermes's `Intl` takes no bigint and a float would lose kuruş. */
export function amountDigits(amount: Money, { decimalMark }: Locale): string {
  const [whole = '', fraction] = decimalOf(amount).split('.');
  const group = decimalMark === ',' ? '.' : ',';
  return `${whole.replace(/\B(?=(\d{3})+$)/g, group).replace('-', '−')}${decimalMark}${fraction}`;
}

/** "1.234,50 TL" */
export function moneyText(amount: Money, locale: Locale): string {
  return `${amountDigits(amount, locale)}\u00a0${CURRENCY_SYMBOLS[currencyOf(amount)]}`;
}

/** "1 EUR = 50,25 TRY (06.01.2027)" */
export function rateText({ from, to, rate, date }: ExchangeRate, locale: Locale): string {
  return `1\u00a0${from} = ${locale.number(rate, 6)}\u00a0${to} (${locale.date(date)})`;
}

/** Stored minor units as a field shows them. `readAmount` reads that back unchanged. */
export function amountFieldText(minorUnits: number, locale: Locale): string {
  return amountDigits(money(minorUnits, 'TRY'), locale).replace(/[.,]00$/, '');
}

export type AmountEntry =
  | { kind: 'empty' }
  | { kind: 'value'; minorUnits: number }
  | { kind: 'notANumber' | 'tooFine' | 'tooSmall' | 'tooLarge' };

/** Reads typed money straight to minor units, in which its rule is given too. "1.000" and "1,000" are a thousand. */
export function readAmount(text: string, rule: NumberRule): AmountEntry {
  const typed = parseNumber(text, 'thousands');
  if (typed.kind !== 'number') return { kind: typed.kind === 'empty' ? 'empty' : 'notANumber' };
  // "1250.000" could be a thousand times as much, with one mark left out.
  const threeDecimals = /\.\d{3}$/.test(typed.digits);
  const minorUnits = threeDecimals ? null : minorUnitsOf(typed.digits);
  if (minorUnits === null) return { kind: 'tooFine' };
  if (minorUnits > rule.max) return { kind: 'tooLarge' };
  return minorUnits < rule.min ? { kind: 'tooSmall' } : { kind: 'value', minorUnits };
}

export function amountProblem(
  entry: Exclude<AmountEntry, { kind: 'value' }>,
  rule: NumberRule,
  locale: Locale,
): string {
  const { t } = locale;
  if (entry.kind === 'tooFine') return t(amountText.tooFine);
  if (entry.kind === 'empty') return t(entryText.empty);
  const range = { min: amountFieldText(rule.min, locale), max: amountFieldText(rule.max, locale) };
  return `${t(entryText[entry.kind])} ${t(entryText.between, range)}`;
}

/** "40+5" as its steps, unchecked; null where it is no chain of numbers. */
export function readDiscountChain(text: string): number[] | null {
  const bare = text.replace(/%/g, '').trim();
  if (bare === '') return [];
  const steps = bare.split('+').map((step) => parseNumber(step, 'ask'));
  const numbers = steps.flatMap((step) => (step.kind === 'number' ? [Number(step.digits) + 0] : []));
  return numbers.length === steps.length ? numbers : null;
}

export function discountChainText(discountsPct: readonly number[], locale: Locale): string {
  // Three decimals would read as thousands.
  return discountsPct.map((pct) => locale.number(pct, 6).replace(/[.,]\d{3}$/, '$&0')).join('+');
}
