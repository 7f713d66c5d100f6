import { Database, Q, type Model } from '@nozbe/watermelondb';
import { encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';

import { createAdapter } from './adapter';
import { inTransaction, type SqlDriver, type SqlValue } from './driver';
import { modelClasses, schema, type Table } from './schema';

export type Row = { id: string } & Record<string, SqlValue>;

/** Prepares records for a batch. Several changes given to one `write` succeed or fail together. */
export type Change = (database: Database) => Promise<Model[]>;

export class NewerDatabaseError extends Error {}

export class Storage {
  private lastWork: Promise<unknown> = Promise.resolve();

  private constructor(private readonly driver: SqlDriver) {}

  /** Never wipes: a database that this version cannot read is left as it is. */
  static async open(driver: SqlDriver): Promise<Storage> {
    const [row] = await driver.all<{ user_version: number }>('pragma user_version', []);
    const version = row?.user_version ?? 0;
    if (version > schema.version) throw new NewerDatabaseError(`Database version ${version}`);
    if (version === 0) {
      await inTransaction(driver, () =>
        driver.exec(`${encodeSchema(schema)} pragma user_version = ${schema.version};`),
      );
    }
    return new Storage(driver);
  }

  rows<Found extends { id: string }>(table: Table, ...clauses: Q.Clause[]): Promise<Found[]> {
    return this.inTurn((database) => database.get(table).query(clauses).unsafeFetchRaw());
  }

  write(...changes: Change[]): Promise<void> {
    return this.inTurn((database) =>
      database.write(async () => {
        const prepared = await Promise.all(changes.map((change) => change(database)));
        await database.batch(prepared.flat());
      }),
    );
  }

  /**
   * One piece of work at a time, each on a `Database` of its own: after a failed batch its cached models would keep the
   * unsaved values, and the app holds its data as plain objects anyway.
   */
  private inTurn<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
    const result = this.lastWork.then(() =>
      work(new Database({ adapter: createAdapter(this.driver, schema), modelClasses })),
    );
    this.lastWork = result.catch(() => undefined);
    return result;
  }
}

function prepareUpdate(model: Model, columns: Record<string, SqlValue>): Model {
  return model.prepareUpdate(() => {
    for (const [column, value] of Object.entries(columns)) if (column !== 'id') model._setRaw(column, value);
  });
}

/** Creates these rows, or sets the given columns of those that exist. */
export function putRows(table: Table, rows: readonly Row[]): Change {
  return async (database) => {
    if (rows.length === 0) return [];
    const collection = database.get(table);
    const stored = await collection.query(Q.where('id', Q.oneOf(rows.map(({ id }) => id)))).fetch();
    const storedById = new Map(stored.map((model) => [model.id, model]));
    return rows.map((row) => {
      const model = storedById.get(row.id);
      return model ? prepareUpdate(model, row) : collection.prepareCreateFromDirtyRaw(row);
    });
  };
}

export function updateRows(table: Table, columns: Record<string, SqlValue>, ...clauses: Q.Clause[]): Change {
  return async (database) => {
    const models = await database.get(table).query(clauses).fetch();
    return models.map((model) => prepareUpdate(model, columns));
  };
}

export function destroyRows(table: Table, ...clauses: Q.Clause[]): Change {
  return async (database) => {
    const models = await database.get(table).query(clauses).fetch();
    return models.map((model) => model.prepareDestroyPermanently());
  };
}
