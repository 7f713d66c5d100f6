import { Q } from '@nozbe/watermelondb';

import type { SqlDriver } from './driver';
import { listProjects } from './projects';
import { DATA_TABLES, type Table } from './schema';
import { destroyRows, putRows, type Storage } from './storage';

/** All the user's data as it was before it was replaced, kept in tables of its own beside the live ones. */
export interface Copy {
  number: number;
  before: 'restore' | 'migration';
  madeAt: string;
  /** Of the records in it. */
  version: number;
  projects: number;
}

const MAX_COPIES = 3;

const tableOf = (copy: Copy, table: string): string => `"copy${copy.number}_${table}"`;

/** The newest first. */
export async function listCopies(storage: Storage): Promise<Copy[]> {
  const rows = await storage.rows('copies');
  return rows.map(({ data }): Copy => JSON.parse(data)).sort((a, b) => b.number - a.number);
}

/** Renames a table and makes an empty one in its place, which writes none of its rows again. */
async function setAside(driver: SqlDriver, table: string, newName: string): Promise<void> {
  const definitions = await driver.all<{ type: string; name: string; sql: string }>(
    'select type, name, sql from sqlite_master where tbl_name = ? and sql is not null order by type desc',
    [table],
  );
  const dropIndexes = definitions.filter(({ type }) => type === 'index').map(({ name }) => `drop index "${name}"`);
  const rename = `alter table "${table}" rename to ${newName}`;
  await driver.exec([...dropIndexes, rename, ...definitions.map(({ sql }) => sql)].join(';'));
}

/** In one transaction, sets all data aside as a copy and lets `refill` fill the empty tables. The oldest copies go. */
export function keepingCopy(
  outside: Storage,
  facts: Pick<Copy, 'before' | 'madeAt' | 'version'>,
  refill: (storage: Storage, kept: Copy) => Promise<void>,
): Promise<void> {
  return outside.atomically(async (storage, driver) => {
    const older = await listCopies(storage);
    const projects = (await listProjects(storage)).length;
    const copy: Copy = { ...facts, number: (older[0]?.number ?? 0) + 1, projects };
    for (const table of DATA_TABLES) await setAside(driver, table, tableOf(copy, table));
    await storage.write(putRows('copies', [{ id: String(copy.number), data: JSON.stringify(copy) }]));
    await refill(storage, copy);
    for (const dropped of older.slice(MAX_COPIES - 1)) {
      for (const table of DATA_TABLES) await driver.exec(`drop table ${tableOf(dropped, table)}`);
      await storage.write(destroyRows('copies', Q.where('id', String(dropped.number))));
    }
  });
}

/** Into empty tables. Its records keep their version, so the caller migrates them. */
export function putBackCopy(storage: Storage, copy: Copy, tables: readonly Table[] = DATA_TABLES): Promise<void> {
  return storage.atomically(async (_, driver) => {
    for (const table of tables) await driver.exec(`insert into "${table}" select * from ${tableOf(copy, table)}`);
  });
}
