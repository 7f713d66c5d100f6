import { Database, Q, type Model } from '@nozbe/watermelondb';

import { createAdapter } from './adapter';
import { inTransaction, type SqlDriver, type SqlValue } from './driver';
import { modelClasses, schema, type Table } from './schema';

export type Row = { id: string } & Record<string, SqlValue>;

/** As it is read. `data` is the record's JSON, and only the tables that have a bin have `deleted_at`. */
interface RecordRow {
  id: string;
  data: string;
  deleted_at: string | null;
}

/**
 * Finds its records, and gives the function that prepares them: WatermelonDB wants no wait between that and the batch.
 * Several changes given to one `write` succeed or fail together.
 */
export type Change = (database: Database) => Promise<() => Model[]>;

export class Storage {
  private lastWork: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly driver: SqlDriver,
    private readonly insideTransaction = false,
  ) {}

  rows<Found extends { id: string } = RecordRow>(table: Table, ...clauses: Q.Clause[]): Promise<Found[]> {
    return this.inTurn(() => this.database().get(table).query(clauses).unsafeFetchRaw());
  }

  write(...changes: Change[]): Promise<void> {
    return this.atomically(() => {
      const database = this.database();
      return database.write(async () => {
        const preparers: (() => Model[])[] = [];
        // One by one, so that after a failure no query is still on its way.
        for (const change of changes) preparers.push(await change(database));
        await database.batch(preparers.flatMap((prepare) => prepare()));
      });
    });
  }

  /** One transaction, during which nothing else reads or writes. `work` uses only what it is given. */
  atomically<Result>(work: (storage: Storage, driver: SqlDriver) => Promise<Result>): Promise<Result> {
    const run = (): Promise<Result> => work(new Storage(this.driver, true), this.driver);
    return this.inTurn(() => (this.insideTransaction ? run() : inTransaction(this.driver, run)));
  }

  /** A new one each time: after a failed batch its cached models would keep the unsaved values. */
  private database(): Database {
    return new Database({ adapter: createAdapter(this.driver, schema), modelClasses });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.lastWork.then(work);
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
    if (rows.length === 0) return () => [];
    const collection = database.get(table);
    const stored = await collection.query(Q.where('id', Q.oneOf(rows.map(({ id }) => id)))).fetch();
    const storedById = new Map(stored.map((model) => [model.id, model]));
    return () =>
      rows.map((row) => {
        const model = storedById.get(row.id);
        return model ? prepareUpdate(model, row) : collection.prepareCreateFromDirtyRaw(row);
      });
  };
}

export function updateRows(table: Table, columns: Record<string, SqlValue>, ...clauses: Q.Clause[]): Change {
  return async (database) => {
    const models = await database.get(table).query(clauses).fetch();
    return () => models.map((model) => prepareUpdate(model, columns));
  };
}

export function destroyRows(table: Table, ...clauses: Q.Clause[]): Change {
  return async (database) => {
    const models = await database.get(table).query(clauses).fetch();
    return () => models.map((model) => model.prepareDestroyPermanently());
  };
}
