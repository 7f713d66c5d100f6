import { forSharing, tiedOnlyTo, writeProjectFile, type ProjectFile } from '@/core/files/projectFile';
import { copyProject, type Project } from '@/core/project/project';
import type { Book } from '@/core/purchasing/book';
import { MAX_NAME_LENGTH } from '@/core/schemas';
import { loadBookBin } from '@/storage/priceBook';

import type { App } from './app';
import { PriceBook } from './priceBook';

export async function exportProject(app: App, project: Project, withPrices: boolean): Promise<Uint8Array> {
  const shared = forSharing(project, await app.part(PriceBook).load(), withPrices);
  return new TextEncoder().encode(writeProjectFile(shared.project, shared.book));
}

/** The name itself while no project has it, and otherwise with the first free number. */
function freeName(app: App, name: string): string {
  const taken = new Set(app.projects.list.map((summary) => summary.name));
  let candidate = name;
  for (let number = 2; taken.has(candidate); number++) {
    const suffix = ` (${number})`;
    candidate = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return candidate;
}

/** What a file adds to the user's own book, which it never overwrites. A product in the bin comes back as it was. */
async function additionsTo(app: App, own: Book, offered: Book): Promise<Book> {
  const bin = await loadBookBin(app.services.storage);
  const binned = new Map(bin.products.map((entry) => [entry.product.id, entry]));
  const binnedQuotes = [...bin.products.flatMap(({ quotes }) => quotes), ...bin.quotes.map(({ quote }) => quote)];
  const productIds = new Set(own.products.map(({ id }) => id));
  const quoteIds = new Set([...own.quotes, ...binnedQuotes].map(({ id }) => id));
  const missing = offered.products.filter(({ id }) => !productIds.has(id));
  return {
    products: missing.map((product) => binned.get(product.id)?.product ?? product),
    quotes: [
      ...missing.flatMap(({ id }) => binned.get(id)?.quotes ?? []),
      ...offered.quotes.filter(({ id }) => !quoteIds.has(id)),
    ],
  };
}

/** Adds a copy of the project with the products and quotes that are new, all or nothing. Gives the copy's id. */
export async function importProject(app: App, { project, book }: ProjectFile): Promise<string> {
  const { newId, now } = app.services;
  const priceBook = app.part(PriceBook);
  const own = await priceBook.load();
  const added = await additionsTo(app, own, book);
  const productIds = new Set([...own.products, ...added.products].map(({ id }) => id));
  const copy = copyProject(tiedOnlyTo(project, productIds), {
    id: newId(),
    now: now(),
    name: freeName(app, project.name),
  });
  await app.projects.add(copy, (changes) => priceBook.change(added, ...changes));
  return copy.id;
}
