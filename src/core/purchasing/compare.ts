import { groupsOf } from '@/core/lists';
import { compareTurkish } from '@/core/search';
import type { Currency } from '@/core/settings';

import { goodsAmount, shippingAmount, withVat } from './cost';
import { compareMoney, currencyOf, plus, type Money } from './money';
import type { Quote } from './quote';
import { exchanged } from './rates';
import type { ExchangeRate } from './terms';

export interface RankedQuote {
  quote: Quote;
  /** Equal totals share a rank. */
  rank: number;
  /** Goods and shipping with their VAT, in the quote's own currency. */
  total: Money;
  /** The same in the ranking's currency. */
  comparable: Money;
}

export interface Ranking {
  currency: Currency;
  /** Cheapest first; never empty. */
  quotes: RankedQuote[];
}

export function quoteTotal(quote: Quote, quantity: number): Money {
  return plus(withVat(goodsAmount(quote, quantity), quote), withVat(shippingAmount(quote), quote));
}

/** The currency that the others are turned into: the user's own where a quote has it. */
export function commonCurrency(quotes: readonly Quote[], preferred: Currency): Currency {
  const currencies = quotes.map(({ currency }) => currency).sort();
  return currencies.includes(preferred) ? preferred : (currencies[0] ?? preferred);
}

/** One ranking for `into` and whatever has a rate to it, then one for each other currency. Stock changes no order. */
export function rankQuotes(
  quotes: readonly Quote[],
  quantity: number,
  into: Currency,
  rates: readonly ExchangeRate[],
): Ranking[] {
  const totalled = quotes.map((quote) => {
    const total = quoteTotal(quote, quantity);
    return { quote, total, comparable: exchanged(total, into, rates) ?? total };
  });
  const rankings = [...groupsOf(totalled, ({ comparable }) => currencyOf(comparable))].map(([currency, rows]) => {
    rows.sort((a, b) => compareMoney(a.comparable, b.comparable) || compareTurkish(a.quote.supplier, b.quote.supplier));
    const ranked: RankedQuote[] = [];
    for (const row of rows) {
      const previous = ranked.at(-1);
      const rank =
        previous && compareMoney(previous.comparable, row.comparable) === 0 ? previous.rank : ranked.length + 1;
      ranked.push({ ...row, rank });
    }
    return { currency, quotes: ranked };
  });
  const place = ({ currency }: Ranking): string => (currency === into ? '' : currency);
  return rankings.sort((a, b) => compareTurkish(place(a), place(b)));
}
