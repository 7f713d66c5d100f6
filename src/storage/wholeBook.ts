import { Q } from '@nozbe/watermelondb';

import type { Backup } from '@/core/files/backup';
import type { Book } from '@/core/purchasing/book';

import { destroyRows, putRows, type Change, type Storage } from './storage';

// Products and quotes with those in the bin, as backups and emptying the bin need them.

type BookBin = Pick<Backup['bin'], 'products' | 'quotes'>;

export async function loadWholeBook(storage: Storage): Promise<{ book: Book; bin: BookBin }> {
  const load = async (table: keyof BookBin) => {
    const rows = await storage.rows<{ id: string; data: string; deleted_at: string | null }>(table);
    const deletions = rows.flatMap(({ id, deleted_at: at }) => (at === null ? [] : [[id, at] as const]));
    return { records: rows.map(({ data }) => JSON.parse(data)), deletions: new Map(deletions) };
  };
  const [products, quotes] = [await load('products'), await load('quotes')];
  return {
    book: { products: products.records, quotes: quotes.records },
    bin: { products: products.deletions, quotes: quotes.deletions },
  };
}

export function putWholeBook({ products, quotes }: Book, bin: BookBin): Change[] {
  const row = (table: keyof BookBin, record: { id: string }) => ({
    id: record.id,
    data: JSON.stringify(record),
    deleted_at: bin[table].get(record.id) ?? null,
  });
  return [
    putRows(
      'products',
      products.map((product) => row('products', product)),
    ),
    putRows(
      'quotes',
      quotes.map((quote) => ({ ...row('quotes', quote), product_id: quote.productId })),
    ),
  ];
}

/** A product takes all its quotes along. */
export function destroyFromBook(productIds: string[], quoteIds: string[]): Change[] {
  return [
    destroyRows('products', Q.where('id', Q.oneOf(productIds))),
    destroyRows('quotes', Q.or(Q.where('id', Q.oneOf(quoteIds)), Q.where('product_id', Q.oneOf(productIds)))),
  ];
}
