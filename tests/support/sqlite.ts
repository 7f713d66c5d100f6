import initSqlJs from 'sql.js';

/** Real SQLite, in memory. `beforeStatement` may throw, to stand for a full disk. */
export async function memoryDriver(bytes = undefined) {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  const driver = {
    database,
    beforeStatement: (_sql) => {},
    async exec(sql) {
      driver.beforeStatement(sql);
      database.exec(sql);
    },
    async all(sql, params) {
      driver.beforeStatement(sql);
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, params);
      return values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
    },
    async runMany(sql, paramLists) {
      for (const params of paramLists) {
        driver.beforeStatement(sql);
        database.run(sql, params);
      }
    },
  };
  return driver;
}
