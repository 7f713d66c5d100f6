import type { Project } from '@/core/project/project';
import { NEW_PRICING } from '@/core/project/purchasing';
import { FORMAT_VERSION } from '@/core/project/version';
import { EMPTY_BOOK, type Book } from '@/core/purchasing/book';
import { mapValues } from '@/core/records';

import { openEnvelope } from './envelope';
import { bookIn, projectIn } from './records';
import { between, type Steps } from './steps';

const PROJECT_FORMAT = 'plumbcalc-project';

/** A project, with the products that its parts list is tied to and perhaps their quotes. */
export interface ProjectFile {
  project: Project;
  book: Book;
}

export function writeProjectFile(project: Project, { products, quotes }: Book = EMPTY_BOOK): string {
  return JSON.stringify({ format: PROJECT_FORMAT, version: FORMAT_VERSION, project, products, quotes });
}

/** Throws a `RefusedFile` unless all of it is sound. */
export function* checkProjectFile(bytes: Uint8Array): Steps<ProjectFile> {
  const file = openEnvelope(bytes, PROJECT_FORMAT);
  const project = yield* between(0.2, 0.95, projectIn(file));
  return { project, book: yield* between(0.95, 1, bookIn(file)) };
}

function tiedProductIds({ purchasing }: Project): Set<string> {
  return new Set(Object.values(purchasing.edits).flatMap(({ productId }) => productId ?? []));
}

/** What leaves the device. Without prices, products also lose their notes, where people write what they paid. */
export function forSharing(project: Project, book: Book, withPrices: boolean): ProjectFile {
  const tied = tiedProductIds(project);
  const products = book.products.filter(({ id }) => tied.has(id));
  if (withPrices) {
    return { project, book: { products, quotes: book.quotes.filter(({ productId }) => tied.has(productId)) } };
  }
  return {
    project: { ...project, purchasing: { ...project.purchasing, pricing: NEW_PRICING } },
    book: { products: products.map((product) => ({ ...product, notes: '' })), quotes: [] },
  };
}

/** Unties the lines whose product is not among these. */
export function tiedOnlyTo(project: Project, productIds: ReadonlySet<string>): Project {
  const edits = mapValues(project.purchasing.edits, (edit) =>
    edit.productId === null || productIds.has(edit.productId) ? edit : { ...edit, productId: null },
  );
  return { ...project, purchasing: { ...project.purchasing, edits } };
}
