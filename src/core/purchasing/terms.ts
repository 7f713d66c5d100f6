import { object, type NumberSchema, type ObjectSchema, type StringSchema } from 'yup';

import { wholeNumber, type NumberRule } from '@/core/numberRule';
import { choiceSchema, numberSchema, textSchema } from '@/core/schemas';
import { CURRENCIES, type Currency } from '@/core/settings';

// What quotes and projects both say. A project loads this at start-up, so it does no arithmetic.

/** 100,000,000.00, in minor units. */
export const MAX_AMOUNT = 10_000_000_000;
export const MAX_QUANTITY = 100_000;

export const PRICE_RULE = wholeNumber(1, MAX_AMOUNT);
/** Shipping and labour, which may be free. */
export const CHARGE_RULE = wholeNumber(0, MAX_AMOUNT);

/** The shared tolerance would let a few minor units past the limit, so it is also held exactly. */
export function amountSchema(rule: NumberRule): NumberSchema<number> {
  return numberSchema(rule).max(rule.max);
}

export const QUANTITY_RULE: NumberRule = { unit: 'none', min: 0.01, max: MAX_QUANTITY };
export const COUNT_RULE = wholeNumber(1, MAX_QUANTITY);
export const VAT_RULE: NumberRule = { unit: 'pct', min: 0, max: 100 };
/** Türkiye's standard rate since 10 July 2023. */
export const STANDARD_VAT_PCT = 20;
export const RATE_RULE: NumberRule = { unit: 'none', min: 0.001, max: 1000 };

// prettier-ignore
export const CATEGORIES = [
  'boiler', 'tank', 'pump', 'vessel', 'separator', 'exchanger', 'valve', 'manifold', 'radiator', 'pipe', 'booster',
  'fancoil', 'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** A day with no time zone, as `2027-01-06`. Such days compare as text. */
export type CalendarDate = string;

export function calendarDateSchema(): StringSchema<CalendarDate> {
  // An impossible day, such as 30 February, does not come back as it went in.
  const exists = (day: string): boolean => new Date(`${day}T00:00:00Z`).toJSON()?.startsWith(day);
  return textSchema()
    .matches(/^2\d{3}-\d{2}-\d{2}$/)
    .test({ name: 'calendarDate', skipAbsent: true, test: (day) => exists(day) === true });
}

/** As the user typed it: one `from` costs `rate` of `to`. It serves in both directions. */
export interface ExchangeRate {
  from: Currency;
  to: Currency;
  rate: number;
  date: CalendarDate;
}

export const exchangeRateSchema: ObjectSchema<ExchangeRate> = object({
  from: choiceSchema(CURRENCIES),
  to: choiceSchema(CURRENCIES),
  rate: numberSchema(RATE_RULE),
  date: calendarDateSchema(),
}).test({ name: 'twoCurrencies', skipAbsent: true, test: ({ from, to }) => from !== to });
