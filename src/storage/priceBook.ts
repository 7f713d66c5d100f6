import { Q } from '@nozbe/watermelondb';

import type { Book, BookChange } from '@/core/purchasing/book';
import type { Product } from '@/core/purchasing/product';
import type { Quote } from '@/core/purchasing/quote';

import { putRows, updateRows, type Change, type Storage } from './storage';

const LIVE = Q.where('deleted_at', null);
const BINNED = Q.where('deleted_at', Q.notEq(null));

interface BookRow {
  id: string;
  data: string;
  deleted_at: string;
}

export async function loadBook(storage: Storage): Promise<Book> {
  // As one text, because each row crosses from SQLite to JavaScript by itself, and there may be 10,000.
  const load = async (table: 'products' | 'quotes') => {
    const joined = Q.unsafeSqlQuery(`select group_concat(data) as data from ${table} where deleted_at is null`);
    const [all] = await storage.rows<BookRow>(table, joined);
    return JSON.parse(`[${all?.data ?? ''}]`);
  };
  const [products, quotes] = await Promise.all([load('products'), load('quotes')]);
  return { products, quotes };
}

/** Putting a record also takes it out of the bin. Deleting moves it there, dated `now`. */
export function bookChanges(change: BookChange, now: string): Change[] {
  const { products = [], quotes = [], deletedProductIds = [], deletedQuoteIds = [] } = change;
  const row = (record: Product | Quote) => ({ id: record.id, data: JSON.stringify(record), deleted_at: null });
  const toBin = (table: 'products' | 'quotes', column: string, ids: readonly string[]): Change[] =>
    ids.length === 0 ? [] : [updateRows(table, { deleted_at: now }, LIVE, Q.where(column, Q.oneOf([...ids])))];
  return [
    putRows('products', products.map(row)),
    putRows(
      'quotes',
      quotes.map((quote) => ({ ...row(quote), product_id: quote.productId })),
    ),
    ...toBin('products', 'id', deletedProductIds),
    ...toBin('quotes', 'product_id', deletedProductIds),
    ...toBin('quotes', 'id', deletedQuoteIds),
  ];
}

export interface BookBin {
  /** Each with the quotes that were deleted along with it. */
  products: { product: Product; quotes: Quote[]; deletedAt: string }[];
  /** Deleted by themselves. */
  quotes: { quote: Quote; deletedAt: string }[];
}

export async function loadBookBin(storage: Storage): Promise<BookBin> {
  const productRows = await storage.rows<BookRow>('products', BINNED);
  const products = new Map<string, BookBin['products'][number]>(
    productRows.map((row) => [row.id, { product: JSON.parse(row.data), quotes: [], deletedAt: row.deleted_at }]),
  );
  const quotes: BookBin['quotes'] = [];
  for (const { data, deleted_at: deletedAt } of await storage.rows<BookRow>('quotes', BINNED)) {
    const quote: Quote = JSON.parse(data);
    const owner = products.get(quote.productId);
    if (owner?.deletedAt === deletedAt) owner.quotes.push(quote);
    else quotes.push({ quote, deletedAt });
  }
  return { products: [...products.values()], quotes };
}

/** The projects whose stored text holds this id: all that use the product, found without opening the others. */
export async function projectsMentioning(storage: Storage, productId: string): Promise<string[]> {
  const pages = await storage.rows<{ id: string; project_id: string }>(
    'project_pages',
    Q.where('data', Q.includes(productId)),
  );
  return [...new Set(pages.map((page) => page.project_id))];
}
