import type { Design } from '@/core/design/design';
import { findProduct, quotesFor, type Book, type BookChange } from '@/core/purchasing/book';
import { newestOf } from '@/core/purchasing/offers';
import type { PartLine } from '@/core/purchasing/partLine';
import type { Product } from '@/core/purchasing/product';
import { QUOTE_RULES, supplierKey, type Quote } from '@/core/purchasing/quote';
import type { CalendarDate } from '@/core/purchasing/terms';
import { productLikeness, type Tie } from '@/core/purchasing/ties';
import type { Currency } from '@/core/settings';
import { productLike } from '@/features/parts/productLike';
import { typedAmount } from '@/features/purchasing/form';
import { draftOfTerms, plainTerms, readTerms, type Terms, type TermsDraft } from '@/features/quotes/termsDraft';
import type { Locale } from '@/i18n/locale';
import { amountFieldText } from '@/i18n/money';
import { fieldText, typedNumber } from '@/i18n/numberEntry';

/** A line with the product that its price is for. That product is stored only once it has a price. */
export interface OfferRow {
  line: PartLine;
  product: Product;
  /** For the quote, should it be a new one. */
  quoteId: string;
}

export function offerRows(
  lines: readonly PartLine[],
  design: Design,
  book: Book,
  locale: Locale,
  newId: () => string,
  /** Those of a draft that is taken up again. A line that has changed since gets another, and so no stale price. */
  madeEarlier: readonly Product[] = [],
): OfferRow[] {
  const made = new Map(madeEarlier.map((product) => [productLikeness(product), product]));
  const productOf = (line: PartLine): Product => {
    const like = productLike(line, design, book, locale, newId());
    if (!made.has(productLikeness(like))) made.set(productLikeness(like), like);
    return made.get(productLikeness(like))!;
  };
  return lines.map((line) => ({
    line,
    product: findProduct(book, line.productId) ?? productOf(line),
    quoteId: newId(),
  }));
}

/** Prices and stock are by product, since two lines may share one. */
export interface OfferDraft extends TermsDraft {
  prices: Record<string, string>;
  stocks: Record<string, string>;
}

/** A supplier's offer as it was when the screen opened. */
export interface StoredOffer {
  /** All its quotes for each product; the newest counts. */
  quotes: Map<string, Quote[]>;
  /** Those of its newest quote, with the highest shipping. Single quotes may have others. */
  terms: Terms;
  draft: OfferDraft;
}

export function storedOffer(
  rows: readonly OfferRow[],
  book: Book,
  supplier: string,
  currency: Currency,
  locale: Locale,
): StoredOffer {
  const key = supplierKey(supplier);
  const quotes = new Map<string, Quote[]>();
  for (const { product } of rows) {
    const own = quotesFor(book, product.id).filter((quote) => supplierKey(quote.supplier) === key);
    if (own.length > 0) quotes.set(product.id, own);
  }
  const current = [...quotes.values()].map(newestOf);
  const newest = current.length > 0 ? newestOf(current) : { ...plainTerms(currency), supplier };
  const shipping = Math.max(0, ...current.map((quote) => (quote.currency === newest.currency ? quote.shipping : 0)));
  const typed = draftOfTerms({ ...newest, shipping }, locale);
  const byProduct = (text: (quote: Quote) => string) =>
    Object.fromEntries(current.map((quote) => [quote.productId, text(quote)]));
  const prices = byProduct(({ unitPrice }) => amountFieldText(unitPrice, locale));
  const stocks = byProduct(({ stockQty }) => fieldText(stockQty, QUOTE_RULES.stockQty.unit, locale));
  return { quotes, terms: readTerms(typed, locale), draft: { ...typed, prices, stocks } };
}

/** Only what the user changed is laid over a stored quote, so that a line's own discount or currency survives. */
function changedTerms(before: Terms, now: Terms): Partial<Terms> {
  const changed = Object.entries(now).filter(
    ([field, value]) => String(value) !== String(before[field as keyof Terms]),
  );
  const vat = changed.some(([field]) => field.startsWith('vat')) && {
    vatPct: now.vatPct,
    vatIncluded: now.vatIncluded,
  };
  return { ...Object.fromEntries(changed), ...vat };
}

export interface OfferReading {
  terms: Terms;
  /** By product, for every row. A price that is not typed is null, and one that cannot be read is NaN. */
  quotes: Map<string, Omit<Quote, 'unitPrice'> & { unitPrice: number | null }>;
  /** Those with a price. */
  priced: Quote[];
}

export function readOffer(
  draft: OfferDraft,
  rows: readonly OfferRow[],
  stored: StoredOffer,
  { now, today }: { now: string; today: CalendarDate },
  locale: Locale,
): OfferReading {
  const terms = readTerms(draft, locale);
  const changed = changedTerms(stored.terms, terms);
  const quotes: OfferReading['quotes'] = new Map();
  for (const { product, quoteId } of rows) {
    const unitPrice = typedAmount(draft.prices[product.id] ?? '', QUOTE_RULES.unitPrice);
    const stockQty = typedNumber(draft.stocks[product.id] ?? '', QUOTE_RULES.stockQty, locale);
    const earlier = stored.quotes.get(product.id);
    const old = earlier && newestOf(earlier);
    const quote = old ? { ...old, ...changed } : { ...terms, id: quoteId, productId: product.id, notes: '' };
    quotes.set(product.id, {
      ...quote,
      // The typed shipping is in the offer's currency, and means nothing in another.
      shipping: 'shipping' in changed && quote.currency !== terms.currency ? 0 : quote.shipping,
      unitPrice,
      stockQty,
      stockDate: old?.stockQty === stockQty ? old.stockDate : stockQty === null ? null : today,
      createdAt: old?.unitPrice === unitPrice ? old.createdAt : now,
    });
  }
  return { terms, quotes, priced: [...quotes.values()].filter((quote): quote is Quote => quote.unitPrice !== null) };
}

/** What saving writes, and the lines that it ties to their products. */
export function offerChange(
  { priced }: OfferReading,
  rows: readonly OfferRow[],
  stored: StoredOffer,
  book: Book,
): { change: BookChange; ties: Tie[] } {
  const pricedIds = new Set(priced.map(({ productId }) => productId));
  const untied = rows.filter(({ line, product }) => pricedIds.has(product.id) && line.productId !== product.id);
  const products = new Set(untied.map(({ product }) => product).filter(({ id }) => !findProduct(book, id)));
  const cleared = [...stored.quotes].flatMap(([productId, quotes]) => (pricedIds.has(productId) ? [] : quotes));
  const supplier = priced[0]?.supplier;
  // A renamed supplier's older quotes follow, or they would come back as another supplier's offer.
  const renamed = [...stored.quotes]
    .flatMap(([productId, quotes]) => (pricedIds.has(productId) ? quotes : []))
    .filter((quote) => supplier !== undefined && supplierKey(quote.supplier) !== supplierKey(supplier))
    .filter(({ id }) => !priced.some((quote) => quote.id === id))
    .map((quote) => ({ ...quote, supplier: supplier! }));
  return {
    change: { products: [...products], quotes: [...renamed, ...priced], deletedQuoteIds: cleared.map(({ id }) => id) },
    ties: untied.map(({ line, product }) => ({ lineKey: line.key, product })),
  };
}
