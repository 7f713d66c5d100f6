export type SqlValue = string | number | null;

/** All that storage asks of SQLite, so that the same code runs on expo-sqlite and under jest. */
export interface SqlDriver {
  exec(sql: string): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  /** Runs one statement once for each list of parameters. */
  runMany(sql: string, paramLists: SqlValue[][]): Promise<void>;
}

export async function inTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await driver.exec('begin immediate');
  try {
    const result = await work();
    await driver.exec('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and says so; the first error is the one to report.
    await driver.exec('rollback').catch(() => undefined);
    throw error;
  }
}
