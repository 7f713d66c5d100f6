import { add, compare, dinero, subtract, toDecimal, type Dinero, type DineroCurrency } from 'dinero.js/bigint';

import type { Currency } from '@/core/settings';

/** Whole minor units (kuruş, cents) as a bigint: the highest price times the highest quantity passes 2^53. */
export type Money = Dinero<bigint, Currency>;

const MINOR_DIGITS = 2;

// Declared here, because dinero's own table brings 160 currencies into the bundle.
const currency = (code: Currency): DineroCurrency<bigint, Currency> => ({ code, base: 10n, exponent: 2n });
const DINERO_CURRENCIES = { TRY: currency('TRY'), EUR: currency('EUR'), USD: currency('USD'), GBP: currency('GBP') };

export function money(minorUnits: number | bigint, code: Currency): Money {
  return dinero({ amount: BigInt(minorUnits), currency: DINERO_CURRENCIES[code] });
}

export function minorOf(amount: Money): bigint {
  return amount.toJSON().amount;
}

export function currencyOf(amount: Money): Currency {
  return amount.toJSON().currency.code;
}

/** Plain decimal text, such as "1234.50". */
export function decimalOf(amount: Money): string {
  return toDecimal(amount);
}

/** Like `minus` and `compareMoney`, it throws on unlike currencies. */
export function plus(a: Money, b: Money): Money {
  return add(a, b);
}

export function minus(a: Money, b: Money): Money {
  return subtract(a, b);
}

export function compareMoney(a: Money, b: Money): number {
  return compare(a, b);
}

/** Adds the minor units in one pass: thousands of `plus` calls took a third of a large comparison. */
export function totalOf(amounts: readonly Money[], code: Currency): Money {
  let sum = 0n;
  for (const amount of amounts) {
    const { amount: minorUnits, currency: own } = amount.toJSON();
    if (own.code !== code) throw new TypeError(`${own.code} cannot be added to ${code}`);
    sum += minorUnits;
  }
  return money(sum, code);
}

/** An exact fraction. Quantities, percentages and rates become one before they touch money. */
export interface Ratio {
  over: bigint;
  under: bigint;
}

const MILLION = 1_000_000;

/** Exact for any number typed with up to six decimals. */
export function ratioOf(value: number): Ratio {
  return { over: BigInt(Math.round(value * MILLION)), under: 1_000_000n };
}

/** 1 + pct ÷ 100; a negative percentage is a discount. */
export function raisedBy(pct: number): Ratio {
  const { over, under } = ratioOf(pct);
  return { over: 100n * under + over, under: 100n * under };
}

export function times(a: Ratio, b: Ratio): Ratio {
  return { over: a.over * b.over, under: a.under * b.under };
}

export function inverse({ over, under }: Ratio): Ratio {
  return { over: under, under: over };
}

/**
 * The one place where money is rounded: once, half up. The amount is not negative. With `into`, the ratio is an
 * exchange rate. dinero's `halfUp` gives the same, but builds a dozen closures for each amount.
 */
export function scaled(amount: Money, { over, under }: Ratio, into?: Currency): Money {
  const { amount: minorUnits, currency: own } = amount.toJSON();
  return money((2n * minorUnits * over + under) / (2n * under), into ?? own.code);
}

/** From plain decimal text, with no floating point on the way. Null where it has parts of a minor unit. */
export function minorUnitsOf(digits: string): number | null {
  const [whole = '', fraction = ''] = digits.split('.');
  const significant = fraction.replace(/0+$/, '');
  return significant.length > MINOR_DIGITS ? null : Number(whole + significant.padEnd(MINOR_DIGITS, '0')) + 0;
}

/** How much of `whole` it is, for drawing a bar. */
export function shareOf(part: Money, whole: Money): number {
  return minorOf(whole) === 0n ? 0 : Number(minorOf(part)) / Number(minorOf(whole));
}
