import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from './driver';
import { DATABASE_NAME } from './schema';

/** Only the asynchronous API: on the web the other one needs isolation headers. */
export async function openExpoDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params) => database.getAllAsync(sql, params),
    async runMany(sql, paramLists) {
      const statement = await database.prepareAsync(sql);
      try {
        for (const params of paramLists) await statement.executeAsync(params);
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
