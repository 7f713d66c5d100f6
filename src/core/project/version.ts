type Fields = Record<string, unknown>;

/** Brings each kind of record from one version to the next. A kind that it leaves out stays as it is. */
export interface Migration {
  project?: (project: Fields) => Fields;
  product?: (product: Fields) => Fields;
  quote?: (quote: Fields) => Fields;
  /** All of them, by key. */
  preferences?: (preferences: Fields) => Fields;
}

/** The one chain for project files, backups and the database. The first entry leads from version 1 to 2. */
export const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrate(kind: keyof Migration, record: unknown, fromVersion: number, chain = MIGRATIONS): unknown {
  return chain.slice(fromVersion - 1).reduce((older, step) => step[kind]?.(older as Fields) ?? older, record);
}
