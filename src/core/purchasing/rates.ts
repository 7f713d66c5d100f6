import type { Currency } from '@/core/settings';

import { currencyOf, inverse, ratioOf, scaled, type Money } from './money';
import type { ExchangeRate } from './terms';

export function rateBetween(rates: readonly ExchangeRate[], a: Currency, b: Currency): ExchangeRate | null {
  return rates.find(({ from, to }) => (from === a && to === b) || (from === b && to === a)) ?? null;
}

/** Replaces the rate between two currencies, or with null removes it. */
export function withRate(
  rates: readonly ExchangeRate[],
  [a, b]: [Currency, Currency],
  rate: ExchangeRate | null,
): ExchangeRate[] {
  const others = rates.filter((other) => !rateBetween([other], a, b));
  return rate ? [...others, rate] : others;
}

export function canExchange(rates: readonly ExchangeRate[], from: Currency, into: Currency): boolean {
  return from === into || rateBetween(rates, from, into) !== null;
}

/** Null unless the user typed a rate for just this pair: none is ever derived through a third currency. */
export function exchanged(amount: Money, into: Currency, rates: readonly ExchangeRate[]): Money | null {
  const from = currencyOf(amount);
  if (from === into) return amount;
  const typed = rateBetween(rates, from, into);
  if (!typed) return null;
  const ratio = ratioOf(typed.rate);
  return scaled(amount, typed.from === from ? ratio : inverse(ratio), into);
}
