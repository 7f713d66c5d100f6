import { array, type Schema } from 'yup';

import { repeatsAnId } from '@/core/lists';
import { MAX_RECORDS, recordCount } from '@/core/project/limits';
import type { Project } from '@/core/project/project';
import { inconsistencyOf, projectSchema } from '@/core/project/projectSchema';
import { migrate, type Migration } from '@/core/project/version';
import type { Book } from '@/core/purchasing/book';
import { productSchema } from '@/core/purchasing/product';
import { quoteSchema } from '@/core/purchasing/quote';

import { conform, conformList } from './conform';
import type { OpenedFile } from './envelope';
import { RefusedFile } from './problems';
import { between, type Steps } from './steps';

/** A migration expects a sound record of its version, and a file need not hold one. */
export function migrated(kind: keyof Migration, record: unknown, version: number): unknown {
  try {
    return migrate(kind, record, version);
  } catch {
    throw new RefusedFile({ code: 'badValue', path: kind });
  }
}

export function checkIdsDiffer(records: readonly { id: string }[]): void {
  if (repeatsAnId(records)) throw new RefusedFile({ code: 'repeatedId' });
}

export function* projectIn(file: OpenedFile): Steps<Project> {
  const raw = migrated('project', file.project, file.version) as Record<string, unknown> | null;
  if (typeof raw !== 'object' || raw === null) throw new RefusedFile({ code: 'badValue', path: 'project' });
  if (recordCount(raw) > MAX_RECORDS) throw new RefusedFile({ code: 'tooManyRecords', limit: MAX_RECORDS });

  const longList = <Name extends 'layouts' | 'calculations'>(name: Name) =>
    conformList(projectSchema.fields[name] as Schema<Project[Name][number][]>, raw[name], `project.${name}`);
  const project: Project = {
    ...conform(projectSchema, { ...raw, layouts: [], calculations: [] }, 'project'),
    layouts: yield* between(0.1, 0.9, longList('layouts')),
    calculations: yield* between(0.9, 1, longList('calculations')),
  };
  const code = inconsistencyOf(project);
  if (code) throw new RefusedFile({ code });
  return project;
}

/** A file without products or quotes may leave their lists out. */
export function* bookIn({ products: rawProducts = [], quotes: rawQuotes = [], version }: OpenedFile): Steps<Book> {
  const list = <Item>(kind: 'product' | 'quote', schema: Schema<Item>, raw: unknown) => {
    const current = Array.isArray(raw) ? raw.map((record) => migrated(kind, record, version)) : raw;
    return conformList(array(schema).required() as Schema<Item[]>, current, `${kind}s`);
  };
  const products = yield* between(0, 0.3, list('product', productSchema.required(), rawProducts));
  const quotes = yield* between(0.3, 1, list('quote', quoteSchema.required(), rawQuotes));
  checkIdsDiffer(products);
  checkIdsDiffer(quotes);
  const productIds = new Set(products.map(({ id }) => id));
  if (quotes.some(({ productId }) => !productIds.has(productId))) throw new RefusedFile({ code: 'unknownProduct' });
  return { products, quotes };
}
