import initSqlJs from 'sql.js';

/**
 * The database file in the browser's private file system, where it follows a header of 4,096 bytes.
 * With `patch`, first overwrites some bytes, which only works from a page that is not the app.
 */
export async function databaseBytes(page, patch = null) {
  const base64 = await page.evaluate(async (change) => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if (!(await (await handle.getFile()).slice(0, 512).text()).includes('plumbcalc.db\0')) continue;
      if (change) {
        const writable = await handle.createWritable({ keepExistingData: true });
        await writable.write({ type: 'write', position: 4096 + change.at, data: new Uint8Array(change.bytes) });
        await writable.close();
      }
      const reader = new FileReader();
      reader.readAsDataURL((await handle.getFile()).slice(4096));
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result.split(',')[1];
    }
  }, patch);
  return Buffer.from(base64, 'base64');
}

/** Asks another SQLite than the app's. Gives the first column of each row. */
export async function queryDatabase(page, ...statements) {
  const { Database } = await initSqlJs();
  const database = new Database(await databaseBytes(page));
  const results = statements.map((sql) => database.exec(sql)[0]?.values.map(([value]) => value) ?? []);
  database.close();
  return results;
}
