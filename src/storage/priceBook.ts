import { Q } from '@nozbe/watermelondb';

import type { Backup } from '@/core/files/backup';
import type { Book, BookChange } from '@/core/purchasing/book';
import type { Product } from '@/core/purchasing/product';
import type { Quote } from '@/core/purchasing/quote';

import { destroyRows, putRows, updateRows, type Change, type Storage } from './storage';

const LIVE = Q.where('deleted_at', null);
const BINNED = Q.where('deleted_at', Q.notEq(null));

type BookTable = 'products' | 'quotes';
/** When each record in the bin was deleted, by its id. */
type Deletions = Pick<Backup['bin'], BookTable>;

export async function loadBook(storage: Storage): Promise<Book> {
  // As one text, because each row crosses from SQLite to JavaScript by itself, and there may be 10,000.
  const load = async (table: BookTable) => {
    const joined = Q.unsafeSqlQuery(`select group_concat(data) as data from ${table} where deleted_at is null`);
    const [all] = await storage.rows(table, joined);
    return JSON.parse(`[${all?.data ?? ''}]`);
  };
  const [products, quotes] = await Promise.all([load('products'), load('quotes')]);
  return { products, quotes };
}

/** Those in the bin too, for a backup. */
export async function loadWholeBook(storage: Storage): Promise<{ book: Book; bin: Deletions }> {
  const load = async (table: BookTable) => {
    const rows = await storage.rows(table);
    const deletions = rows.flatMap(({ id, deleted_at: at }) => (at === null ? [] : [[id, at] as const]));
    return { records: rows.map(({ data }) => JSON.parse(data)), deletions: new Map(deletions) };
  };
  const [products, quotes] = [await load('products'), await load('quotes')];
  return {
    book: { products: products.records, quotes: quotes.records },
    bin: { products: products.deletions, quotes: quotes.deletions },
  };
}

/** A record that `bin` does not list is put outside the bin, also if it was in it. */
export function putBook({ products = [], quotes = [] }: Pick<BookChange, BookTable>, bin?: Deletions): Change[] {
  const row = (table: BookTable, record: Product | Quote) => ({
    id: record.id,
    data: JSON.stringify(record),
    deleted_at: bin?.[table].get(record.id) ?? null,
  });
  const productRows = products.map((product) => row('products', product));
  const quoteRows = quotes.map((quote) => ({ ...row('quotes', quote), product_id: quote.productId }));
  return [putRows('products', productRows), putRows('quotes', quoteRows)];
}

/** Deleting moves a record to the bin, dated `now`. */
export function bookChanges(change: BookChange, now: string): Change[] {
  const { deletedProductIds = [], deletedQuoteIds = [] } = change;
  const toBin = (table: BookTable, column: string, ids: readonly string[]): Change[] =>
    ids.length === 0 ? [] : [updateRows(table, { deleted_at: now }, LIVE, Q.where(column, Q.oneOf([...ids])))];
  return [
    ...putBook(change),
    ...toBin('products', 'id', deletedProductIds),
    ...toBin('quotes', 'product_id', deletedProductIds),
    ...toBin('quotes', 'id', deletedQuoteIds),
  ];
}

/** A product takes all its quotes along. */
export function destroyFromBook(productIds: string[], quoteIds: string[]): Change[] {
  return [
    destroyRows('products', Q.where('id', Q.oneOf(productIds))),
    destroyRows('quotes', Q.or(Q.where('id', Q.oneOf(quoteIds)), Q.where('product_id', Q.oneOf(productIds)))),
  ];
}

type BinnedRow = { id: string; data: string; deleted_at: string };

export interface BookBin {
  /** Each with the quotes that were deleted along with it. */
  products: { product: Product; quotes: Quote[]; deletedAt: string }[];
  /** Deleted by themselves. */
  quotes: { quote: Quote; deletedAt: string }[];
}

export async function loadBookBin(storage: Storage): Promise<BookBin> {
  const productRows = await storage.rows<BinnedRow>('products', BINNED);
  const products = new Map<string, BookBin['products'][number]>(
    productRows.map((row) => [row.id, { product: JSON.parse(row.data), quotes: [], deletedAt: row.deleted_at }]),
  );
  const quotes: BookBin['quotes'] = [];
  for (const { data, deleted_at: deletedAt } of await storage.rows<BinnedRow>('quotes', BINNED)) {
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
