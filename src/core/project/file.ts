import { openEnvelope } from '@/core/files/envelope';
import { RefusedFile, type FileProblem } from '@/core/files/problems';
import { bookIn, projectIn } from '@/core/files/records';
import { between, finish, type Steps } from '@/core/files/steps';
import { EMPTY_BOOK, type Book } from '@/core/purchasing/book';

import type { Project } from './project';
import { NEW_PRICING } from './purchasing';
import { FORMAT_VERSION } from './version';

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

/** `checkProjectFile` in one go, for a caller that has text and wants only the project. */
export function readProjectFile(text: string): { project: Project } | { problem: FileProblem } {
  try {
    return { project: finish(checkProjectFile(new TextEncoder().encode(text))).project };
  } catch (error) {
    if (error instanceof RefusedFile) return { problem: error.problem };
    throw error;
  }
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
  const edits = Object.entries(project.purchasing.edits).map(([key, edit]) => [
    key,
    edit.productId === null || productIds.has(edit.productId) ? edit : { ...edit, productId: null },
  ]);
  return { ...project, purchasing: { ...project.purchasing, edits: Object.fromEntries(edits) } };
}
