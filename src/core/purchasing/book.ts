import { groupsOf } from '@/core/lists';
import { memoByIdentity } from '@/core/memo';

import type { Product } from './product';
import type { Quote } from './quote';

/** The user's products and quotes, shared by all projects. Plain data that is never changed in place. */
export interface Book {
  products: readonly Product[];
  quotes: readonly Quote[];
}

export const EMPTY_BOOK: Book = { products: [], quotes: [] };

const productsById = memoByIdentity(
  (products: Book['products']) => new Map(products.map((product) => [product.id, product])),
);
const quotesByProduct = memoByIdentity((quotes: Book['quotes']) => groupsOf(quotes, ({ productId }) => productId));

export function findProduct({ products }: Book, id: string | null): Product | null {
  return (id !== null && productsById(products).get(id)) || null;
}

export function quotesFor({ quotes }: Book, productId: string | null): readonly Quote[] {
  return (productId !== null && quotesByProduct(quotes).get(productId)) || EMPTY_BOOK.quotes;
}

/** Records to add or replace, and the ids of those to delete. A deleted product takes its quotes along. */
export interface BookChange {
  products?: readonly Product[];
  quotes?: readonly Quote[];
  deletedProductIds?: readonly string[];
  deletedQuoteIds?: readonly string[];
}

function changed<Item extends { id: string }>(
  items: readonly Item[],
  put: readonly Item[] = [],
  deletedIds: readonly string[] = [],
): readonly Item[] {
  if (put.length + deletedIds.length === 0) return items;
  const byId = new Map([...items, ...put].map((item) => [item.id, item]));
  for (const id of deletedIds) byId.delete(id);
  return [...byId.values()];
}

export function changedBook(book: Book, change: BookChange): Book {
  const orphans = (change.deletedProductIds ?? []).flatMap((id) => quotesFor(book, id));
  return {
    products: changed(book.products, change.products, change.deletedProductIds),
    quotes: changed(book.quotes, change.quotes, [...(change.deletedQuoteIds ?? []), ...orphans.map(({ id }) => id)]),
  };
}

/** The change that leads back to `book` after `change`. Added products stay, since lines may be tied to them. */
export function undoOf(book: Book, change: BookChange): BookChange {
  const after = changedBook(book, change);
  const difference = <Item extends { id: string }>(before: readonly Item[], now: readonly Item[]) => {
    const kept = new Set(now);
    const known = new Set(before.map(({ id }) => id));
    const addedIds = now.map(({ id }) => id).filter((id) => !known.has(id));
    return { lost: before.filter((item) => !kept.has(item)), addedIds };
  };
  const quotes = difference(book.quotes, after.quotes);
  return {
    products: difference(book.products, after.products).lost,
    quotes: quotes.lost,
    deletedQuoteIds: quotes.addedIds,
  };
}
