import { unzipSync, type Unzipped } from 'fflate';
import { array, object } from 'yup';

import { firmSchema } from '@/core/firm';
import { wholeNumber } from '@/core/numberRule';
import { basisSchema } from '@/core/project/basisSchema';
import type { Project } from '@/core/project/project';
import { FORMAT_VERSION } from '@/core/project/version';
import type { Book } from '@/core/purchasing/book';
import { exchangeRateSchema } from '@/core/purchasing/terms';
import { mapValues } from '@/core/records';
import { choiceSchema, numberSchema, recordSchema, timestampSchema } from '@/core/schemas';
import { CURRENCIES, LANGUAGE_CHOICES, THEME_CHOICES } from '@/core/settings';
import { FLOW_UNITS, POWER_UNITS, PRESSURE_UNITS } from '@/core/units';
import { ZipArchive } from '@/core/zipArchive';

import { conform } from './conform';
import { checkFileSize, openEnvelope } from './envelope';
import { RefusedFile } from './problems';
import { checkProjectFile, writeProjectFile } from './projectFile';
import { bookIn, checkIdsDiffer, migrated } from './records';
import { between, type Steps } from './steps';

// A zip of ordinary project files, so that any number of large projects fits, and one can be taken out by hand.

const BACKUP_FORMAT = 'plumbcalc-backup';
const INDEX_ENTRY = 'backup.json';
const projectEntry = (index: number): string => `projects/${index + 1}.json`;
const MAX_UNPACKED_MB = 500;
/** A zip's own limit on entries. */
const MAX_PROJECTS = 65_000;

/** The preferences that a backup carries. Any other belongs to the device, and a restore leaves it alone. */
const preferencesSchema = object({
  settings: object({
    language: choiceSchema(LANGUAGE_CHOICES),
    theme: choiceSchema(THEME_CHOICES),
    units: object({
      power: choiceSchema(POWER_UNITS),
      pressure: choiceSchema(PRESSURE_UNITS),
      flow: choiceSchema(FLOW_UNITS),
    }).required(),
    currency: choiceSchema(CURRENCIES),
    basis: basisSchema.required(),
  }).optional(),
  exchangeRates: array(exchangeRateSchema.required()).max(CURRENCIES.length ** 2),
  firm: firmSchema.optional(),
}).required();

export const BACKED_UP_PREFERENCES = Object.keys(preferencesSchema.fields);

const deletionsSchema = recordSchema(timestampSchema());
const indexSchema = object({
  createdAt: timestampSchema(),
  projectCount: numberSchema(wholeNumber(0, MAX_PROJECTS)),
  bin: object({ projects: deletionsSchema, products: deletionsSchema, quotes: deletionsSchema }).required(),
});

/** Everything that the user has, the bin included. */
export interface Backup {
  createdAt: string;
  projects: Project[];
  book: Book;
  /** When each record in the bin was deleted, by its id. */
  bin: Record<'projects' | 'products' | 'quotes', ReadonlyMap<string, string>>;
  preferences: Record<string, unknown>;
}

export function* writeBackup({ createdAt, projects, book, bin, preferences }: Backup): Steps<Uint8Array> {
  const archive = new ZipArchive(3);
  const add = (name: string, text: string): void =>
    archive.add(name, createdAt).push(new TextEncoder().encode(text), true);
  const index = {
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    createdAt,
    projectCount: projects.length,
    ...book,
    bin: mapValues(bin, (deletions) => Object.fromEntries(deletions)),
    preferences,
  };
  add(INDEX_ENTRY, JSON.stringify(index));
  for (const [position, project] of projects.entries()) {
    yield position / projects.length;
    add(projectEntry(position), writeProjectFile(project));
  }
  return archive.close();
}

/** By content, because messaging apps rename files. */
export function looksLikeBackup(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

function unpack(bytes: Uint8Array): Unzipped {
  const names = new Set<string>();
  let unpackedBytes = 0;
  try {
    // The sizes are read first, so that a small file cannot unpack into a huge one.
    unzipSync(bytes, {
      filter: ({ name, originalSize }) => {
        unpackedBytes += originalSize;
        if (names.has(name)) throw new RefusedFile({ code: 'damagedBackup' });
        names.add(name);
        return false;
      },
    });
    if (!names.has(INDEX_ENTRY)) throw new RefusedFile({ code: 'foreignFile' });
    if (unpackedBytes > MAX_UNPACKED_MB * 1024 * 1024)
      throw new RefusedFile({ code: 'tooLarge', limit: MAX_UNPACKED_MB });
    return unzipSync(bytes);
  } catch (error) {
    throw error instanceof RefusedFile ? error : new RefusedFile({ code: 'damagedBackup' });
  }
}

function* projectAt(entries: Unzipped, name: string): Steps<Project> {
  const bytes = entries[name];
  if (!bytes) throw new RefusedFile({ code: 'damagedBackup' }, name);
  try {
    return (yield* checkProjectFile(bytes)).project;
  } catch (error) {
    throw error instanceof RefusedFile ? new RefusedFile(error.problem, name) : error;
  }
}

/** Throws a `RefusedFile` unless all of it is sound. */
export function* readBackup(bytes: Uint8Array): Steps<Backup> {
  checkFileSize(bytes.length);
  const entries = unpack(bytes);
  const file = openEnvelope(entries[INDEX_ENTRY]!, BACKUP_FORMAT);
  const { createdAt, projectCount, bin: deletions } = conform(indexSchema, file, 'backup');
  const preferences = conform(
    preferencesSchema,
    migrated('preferences', file.preferences, file.version),
    'preferences',
  );
  const book = yield* between(0.1, 0.2, bookIn(file));
  const bin = mapValues(deletions, (ofKind) => new Map(Object.entries(ofKind)));
  if (book.quotes.some(({ id, productId }) => bin.products.has(productId) && !bin.quotes.has(id))) {
    throw new RefusedFile({ code: 'unknownProduct' });
  }

  const projects: Project[] = [];
  const shareAt = (position: number): number => 0.2 + (0.8 * position) / projectCount;
  for (let position = 0; position < projectCount; position++) {
    projects.push(yield* between(shareAt(position), shareAt(position + 1), projectAt(entries, projectEntry(position))));
  }
  checkIdsDiffer(projects);
  return { createdAt, projects, book, bin, preferences };
}
