import type { AppSchema, RawRecord } from '@nozbe/watermelondb';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import { fromPromise } from '@nozbe/watermelondb/utils/fp/Result';

import type { SqlDriver, SqlValue } from './driver';

/** SQLite's limit on the parameters of one statement. */
const MAX_PARAMS = 32_766;

/** Many rows to a statement: row by row is five times slower. */
async function insertRows(driver: SqlDriver, oneRowSql: string, rows: SqlValue[][]): Promise<void> {
  const placeholders = oneRowSql.slice(oneRowSql.lastIndexOf('('));
  const rowsPerStatement = Math.floor(MAX_PARAMS / rows[0]!.length);
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const chunk = rows.slice(start, start + rowsPerStatement);
    await driver.runMany(oneRowSql + `, ${placeholders}`.repeat(chunk.length - 1), [chunk.flat()]);
  }
}

function unsupported(): never {
  throw new Error('This adapter only fetches queries and writes batches');
}

/**
 * WatermelonDB over one real SQLite on every platform. Its own adapters lose writes on the web, wipe a database that
 * they cannot migrate, and do not run in Expo Go. The caller holds the transaction.
 */
export function createAdapter(driver: SqlDriver, schema: AppSchema): DatabaseAdapter {
  // WatermelonDB wants a bare id for a record that it already holds.
  const held = new Set<string>();
  const recordOrId = (table: string, raw: RawRecord): RawRecord | string => {
    const key = `${table}/${raw.id}`;
    if (held.has(key)) return raw.id;
    held.add(key);
    return raw;
  };
  const select: (query: Parameters<typeof encodeQuery>[0]) => Promise<RawRecord[]> = (query) =>
    driver.all(...encodeQuery(query));
  const runBatch = async (operations: Parameters<typeof encodeBatch>[0]): Promise<void> => {
    for (const [, , sql, paramLists] of encodeBatch(operations, schema)) {
      await (sql.startsWith('insert') ? insertRows(driver, sql, paramLists) : driver.runMany(sql, paramLists));
    }
  };

  return {
    schema,
    dbName: 'plumbcalc',
    query: (query, done) =>
      fromPromise(
        select(query).then((rows) => rows.map((raw) => recordOrId(query.table, raw))),
        done,
      ),
    unsafeQueryRaw: (query, done) => fromPromise(select(query), done),
    batch: (operations, done) => fromPromise(runBatch(operations), done),
    find: unsupported,
    queryIds: unsupported,
    count: unsupported,
    getDeletedRecords: unsupported,
    destroyDeletedRecords: unsupported,
    unsafeLoadFromSync: unsupported,
    provideSyncJson: unsupported,
    unsafeResetDatabase: unsupported,
    unsafeExecute: unsupported,
    getLocal: unsupported,
    setLocal: unsupported,
    removeLocal: unsupported,
  };
}
