export type SqlValue = string | number | null;

/** All that storage asks of SQLite, so that the same code runs on expo-sqlite and under jest. */
export interface SqlDriver {
  exec(sql: string): Promise<void>;
  all<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  /** Runs one statement once for each list of parameters. */
  runMany(sql: string, paramLists: SqlValue[][]): Promise<void>;
}

export async function inTransaction(driver: SqlDriver, work: () => Promise<void>): Promise<void> {
  await driver.exec('begin immediate');
  try {
    await work();
    await driver.exec('commit');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and says so; the first error is the one to report.
    await driver.exec('rollback').catch(() => undefined);
    throw error;
  }
}
