import type { ProjectSummary } from '@/core/design/summary';
import { findProduct } from '@/core/purchasing/book';
import type { Product } from '@/core/purchasing/product';
import type { Quote } from '@/core/purchasing/quote';
import { removePreferences } from '@/storage/preferences';
import { destroyFromBook, loadBookBin } from '@/storage/priceBook';
import { destroyProjects, listAllProjects } from '@/storage/projects';

import type { App } from './app';
import { unfinishedOffersKey } from './preferences';
import { PriceBook } from './priceBook';
import { saveKeyOf } from './projects';

export type BinItem = { id: string; deletedAt: string } & (
  | { kind: 'project'; summary: ProjectSummary }
  | { kind: 'product'; product: Product; quotes: Quote[] }
  | { kind: 'quote'; quote: Quote; product: Product }
);

/** The last deleted first. Nothing leaves the bin by itself. */
export async function listBin(app: App): Promise<BinItem[]> {
  const { storage, saves } = app.services;
  await saves.flush();
  const book = await app.part(PriceBook).load();
  const { products, quotes } = await loadBookBin(storage);
  const binnedProducts = new Map(products.map(({ product }) => [product.id, product]));
  const items: BinItem[] = products.map((entry) => ({ kind: 'product', id: entry.product.id, ...entry }));
  for (const { quote, deletedAt } of quotes) {
    const product = findProduct(book, quote.productId) ?? binnedProducts.get(quote.productId);
    if (product) items.push({ kind: 'quote', id: quote.id, quote, product, deletedAt });
  }
  for (const { summary, deletedAt } of await listAllProjects(storage)) {
    if (deletedAt !== null) items.push({ kind: 'project', id: summary.id, summary, deletedAt });
  }
  return items.sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
}

/** A product comes back with the quotes that went with it, and a quote with its product. */
export function bringBack(app: App, item: BinItem): Promise<void> {
  if (item.kind === 'project') return app.projects.bringBack(item.summary);
  const quotes = item.kind === 'product' ? item.quotes : [item.quote];
  return app.part(PriceBook).change({ products: [item.product], quotes });
}

export async function deleteForGood(app: App, items: readonly BinItem[]): Promise<void> {
  const { storage, saves } = app.services;
  const ids = (kind: BinItem['kind']): string[] => items.filter((item) => item.kind === kind).map(({ id }) => id);
  const offerKeys = ids('project').map(unfinishedOffersKey);
  await saves.flush();
  await storage.write(
    ...destroyProjects(ids('project')),
    removePreferences(offerKeys),
    ...destroyFromBook(ids('product'), ids('quote')),
  );
  for (const id of ids('project')) saves.forget(saveKeyOf(id));
  for (const key of offerKeys) app.preferences.forget(key);
}
