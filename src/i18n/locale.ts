import { convert, DEFAULT_UNITS, shownUnit, type Quantity, type Unit, type UnitPreferences } from '@/core/units';

import type { Language, Phrase, PhraseParam } from './phrase';
import { UNIT_SYMBOLS } from './text/units';

export type Translate = <Name extends string = never>(
  text: Phrase<Name>,
  ...params: [Name] extends [never] ? [] : [Record<NoInfer<Name>, PhraseParam>]
) => string;

/** Turns codes and numbers into what one user reads. The only place where results are rounded. */
export interface Locale {
  language: Language;
  units: UnitPreferences;
  decimalMark: ',' | '.';
  t: Translate;
  /** Grouped, without trailing zeros; to about four digits unless `maxDecimals` says otherwise. */
  number: (value: number, maxDecimals?: number) => string;
  symbol: (unit: Unit) => string;
  /** In the user's units, number and unit apart. */
  parts: (quantity: Quantity) => { number: string; unit: string };
  /** In the user's units: "44,8 kW". */
  quantity: (quantity: Quantity) => string;
  /** In the unit that it is given in. */
  unconverted: (quantity: Quantity, maxDecimals?: number) => string;
  /** A calendar date (`2027-01-06`), or the local day of a timestamp. */
  date: (iso: string) => string;
}

/** Finer digits than these would claim more than the methods know. */
const MAX_DECIMALS: Partial<Record<Unit, number>> = {
  W: 0,
  kcalH: 0,
  kcalHm: 0,
  Wm: 0,
  PaM: 0,
  Lh: 0,
  airM3h: 0,
  Wm2: 1,
  kcalHm2: 1,
  pct: 1,
  C: 1,
  K: 1,
  L: 1,
  min: 1,
};

export function decimalsFor(value: number, significantDigits: number): number {
  if (value === 0) return 0;
  return Math.min(12, Math.max(0, significantDigits - 1 - Math.floor(Math.log10(Math.abs(value)))));
}

export function shownDecimals({ value, unit }: Quantity): number {
  const size = Math.abs(value);
  const usual = decimalsFor(value, size >= 10 ? 4 : 3);
  // A small value keeps two digits, so that 0.4 L/h never reads as 0; only a temperature may.
  const atLeast = unit === 'C' || size < 1e-6 ? 0 : decimalsFor(value, 2);
  return Math.min(usual, Math.max(MAX_DECIMALS[unit] ?? 6, atLeast));
}

const INTL_LOCALES = { tr: 'tr-TR', en: 'en-GB' };

export function createLocale(language: Language, units: UnitPreferences = DEFAULT_UNITS): Locale {
  const formats: Intl.NumberFormat[] = [];
  const number: Locale['number'] = (value, maxDecimals = shownDecimals({ value, unit: 'none' })) => {
    formats[maxDecimals] ??= new Intl.NumberFormat(INTL_LOCALES[language], { maximumFractionDigits: maxDecimals });
    const text = formats[maxDecimals].format(value);
    return text === '-0' ? '0' : text.replace('-', '−');
  };
  const symbol: Locale['symbol'] = (unit) => {
    const text = UNIT_SYMBOLS[unit];
    return typeof text === 'string' ? text : text[language];
  };
  const shown = ({ value, unit }: Quantity): Quantity => {
    const to = shownUnit(unit, units);
    return { value: convert(value, unit, to), unit: to };
  };
  const unconverted: Locale['unconverted'] = (given, maxDecimals = shownDecimals(given)) => {
    const digits = number(given.value, maxDecimals);
    if (given.unit === 'none') return digits;
    if (given.unit === 'pct' && language === 'tr') return digits.replace(/^−?/, '$&%');
    return `${digits}\u00a0${symbol(given.unit)}`;
  };
  const quantity: Locale['quantity'] = (given) => unconverted(shown(given));
  const paramText = (param: PhraseParam | undefined): string =>
    typeof param === 'object' ? quantity(param) : typeof param === 'number' ? number(param) : (param ?? '');
  const t = (text: Phrase<string>, params?: Record<string, PhraseParam>): string => {
    if (!params) return text[language];
    const template = (language === 'en' && params.count === 1 && text.enOne) || text[language];
    return template.replace(/\{(\w+)\}/g, (_, name: string) => paramText(params[name]));
  };
  let dateFormat: Intl.DateTimeFormat | undefined;

  return {
    language,
    units,
    decimalMark: language === 'tr' ? ',' : '.',
    t: t as Translate,
    number,
    symbol,
    quantity,
    unconverted,
    parts: (given) => {
      const converted = shown(given);
      return { number: number(converted.value, shownDecimals(converted)), unit: symbol(converted.unit) };
    },
    date: (iso) => {
      const month = language === 'tr' ? '2-digit' : 'short';
      dateFormat ??= new Intl.DateTimeFormat(INTL_LOCALES[language], { day: '2-digit', month, year: 'numeric' });
      // A bare date would be read as UTC, and fall on the day before in the west.
      return dateFormat.format(new Date(iso.includes('T') ? iso : `${iso}T12:00:00`));
    },
  };
}
