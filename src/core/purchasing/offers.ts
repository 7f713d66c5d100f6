import { addTo, groupsOf } from '@/core/lists';
import { compareTurkish } from '@/core/search';
import type { Currency } from '@/core/settings';

import { quotesFor, type Book } from './book';
import { goodsAmount, shippingAmount, withVat } from './cost';
import { compareMoney, currencyOf, minorOf, totalOf, type Money } from './money';
import type { PartLine } from './partLine';
import { stockOf, supplierKey, type Quote, type Stock } from './quote';
import { canExchange, exchanged } from './rates';
import { cheapestSplit, type Bid } from './split';
import type { ExchangeRate } from './terms';

/** A line at one supplier's price. */
export interface Purchase {
  line: PartLine;
  quote: Quote;
  /** With VAT. */
  cost: Money;
  /** Held against all the lines that are tied to the product. */
  stock: Stock;
}

/** What is bought from one supplier, in one currency. */
export interface Order {
  /** See `supplierKey`. */
  key: string;
  supplier: string;
  purchases: Purchase[];
  /** With VAT, once: the highest on the supplier's quotes for this project. */
  shipping: Money;
  shippingQuote: Quote;
  total: Money;
}

export interface SupplierOffer {
  key: string;
  supplier: string;
  /** Its newest quote for each line that it prices, by line key. */
  quotes: Map<string, Quote>;
  /** In the job's currency; null where none of its quotes can be turned into that. */
  order: Order | null;
  /** The rest, each in its own currency. It is in no comparison until a rate is typed. */
  withoutRate: Order[];
  lacking: PartLine[];
}

export interface Plan {
  /** Largest first. */
  orders: Order[];
  total: Money;
  /** In no order, and so not in the total. */
  unpriced: PartLine[];
  /** False where there were too many suppliers to prove that none is cheaper. */
  exact: boolean;
}

export interface Comparison {
  lines: readonly PartLine[];
  currency: Currency;
  /** The most complete first, then the cheapest. */
  offers: SupplierOffer[];
  /** The cheapest of those that price every line that anyone prices. */
  bestSingle: SupplierOffer | null;
  split: Plan;
}

/** For each supplier, its newest quote for each line. A newer quote replaces an older one, cheaper or not. */
function quotesBySupplier(lines: readonly PartLine[], book: Book): Map<string, Map<string, Quote>> {
  const keys = new Map<string, string>();
  const bySupplier = new Map<string, Map<string, Quote>>();
  for (const line of lines) {
    for (const quote of quotesFor(book, line.productId)) {
      const key = keys.get(quote.supplier) ?? supplierKey(quote.supplier);
      keys.set(quote.supplier, key);
      const quotes = bySupplier.get(key) ?? new Map<string, Quote>();
      bySupplier.set(key, quotes);
      if ((quotes.get(line.key)?.createdAt ?? '') <= quote.createdAt) quotes.set(line.key, quote);
    }
  }
  return bySupplier;
}

export function newestOf(quotes: Iterable<Quote>): Quote {
  return [...quotes].reduce((newest, quote) => (quote.createdAt > newest.createdAt ? quote : newest));
}

/** True of most of a supplier's quotes, and then only one of them needs working out. */
function sameShipping(a: Quote, b: Quote): boolean {
  return (
    a.shipping === b.shipping && a.currency === b.currency && a.vatPct === b.vatPct && a.vatIncluded === b.vatIncluded
  );
}

function withPurchases(order: Omit<Order, 'purchases' | 'total'>, purchases: Purchase[]): Order {
  const amounts = [order.shipping, ...purchases.map(({ cost }) => cost)];
  return { ...order, purchases, total: totalOf(amounts, currencyOf(order.shipping)) };
}

export function supplierOffers(
  lines: readonly PartLine[],
  book: Book,
  currency: Currency,
  rates: readonly ExchangeRate[],
): SupplierOffer[] {
  const needed = new Map<string | null, number>();
  for (const { productId, quantity } of lines) addTo(needed, productId, quantity);

  return [...quotesBySupplier(lines, book)].map(([key, quotes]) => {
    const { supplier } = newestOf(quotes.values());
    const orderIn = (into: Currency, priced: PartLine[]): Order => {
      const paid = (amount: Money, quote: Quote): Money => exchanged(withVat(amount, quote), into, rates)!;
      const purchases = priced.map((line): Purchase => {
        const quote = quotes.get(line.key)!;
        const cost = paid(goodsAmount(quote, line.quantity), quote);
        return { line, quote, cost, stock: stockOf(quote, needed.get(line.productId)!) };
      });
      const dearest = purchases
        .filter(({ quote }, index) => index === 0 || !sameShipping(quote, purchases[index - 1]!.quote))
        .map(({ quote }) => ({ shipping: paid(shippingAmount(quote), quote), shippingQuote: quote }))
        .reduce((a, b) => (compareMoney(b.shipping, a.shipping) > 0 ? b : a));
      return withPurchases({ key, supplier, ...dearest }, purchases);
    };
    const byCurrency = groupsOf(
      lines.filter((line) => quotes.has(line.key)),
      (line) => {
        const own = quotes.get(line.key)!.currency;
        return canExchange(rates, own, currency) ? currency : own;
      },
    );
    const comparable = byCurrency.get(currency);
    byCurrency.delete(currency);
    return {
      key,
      supplier,
      quotes,
      order: comparable ? orderIn(currency, comparable) : null,
      withoutRate: [...byCurrency].map(([own, priced]) => orderIn(own, priced)),
      lacking: lines.filter((line) => !quotes.has(line.key)),
    };
  });
}

/** The cheapest split. With a `favoured` supplier: all that it offers from it, and the cheapest split of the rest. */
export function planOf(
  { lines, currency, offers }: Pick<Comparison, 'lines' | 'currency' | 'offers'>,
  favoured: SupplierOffer | null = null,
): Plan {
  const whole = offers.flatMap(({ order }) => order ?? []);
  const reserved = new Set(favoured?.order?.purchases.map(({ line }) => line));
  const bids = new Map<PartLine, Bid[]>(lines.map((line) => [line, []]));
  whole.forEach((order, supplier) => {
    for (const { line, cost } of order.purchases) {
      if (order === favoured?.order || !reserved.has(line)) bids.get(line)!.push({ supplier, cost: minorOf(cost) });
    }
  });
  const priced = lines.filter((line) => bids.get(line)!.length > 0);
  const { supplierOfLine, exact } = cheapestSplit(
    priced.map((line) => bids.get(line)!),
    whole.map(({ shipping }) => minorOf(shipping)),
  );
  const winners = new Map(priced.map((line, index) => [line, supplierOfLine[index]]));
  const orders = whole.flatMap((order, supplier) => {
    const won = order.purchases.filter(({ line }) => winners.get(line) === supplier);
    return won.length > 0 ? [withPurchases(order, won)] : [];
  });
  orders.sort((a, b) => compareMoney(b.total, a.total));
  const totals = orders.map(({ total }) => total);
  return { orders, total: totalOf(totals, currency), unpriced: lines.filter((line) => !winners.has(line)), exact };
}

export function compareOffers(
  lines: readonly PartLine[],
  book: Book,
  currency: Currency,
  rates: readonly ExchangeRate[],
): Comparison {
  const covered = ({ order }: SupplierOffer): number => order?.purchases.length ?? 0;
  const offers = supplierOffers(lines, book, currency, rates).sort(
    (a, b) =>
      covered(b) - covered(a) ||
      (a.order && b.order && compareMoney(a.order.total, b.order.total)) ||
      compareTurkish(a.supplier, b.supplier),
  );
  const split = planOf({ lines, currency, offers });
  const [first] = offers;
  const complete = first?.order && covered(first) === lines.length - split.unpriced.length;
  return { lines, currency, offers, bestSingle: complete ? first : null, split };
}
