import { Q } from '@nozbe/watermelondb';

import { DATA_TABLES } from './schema';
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
  const rows = await storage.rows<{ id: string; data: string }>('copies');
  return rows.map(({ data }): Copy => JSON.parse(data)).sort((a, b) => b.number - a.number);
}

/** Runs `change` after copying what is there, in one transaction. The oldest copies then make room. */
export function keepingCopy(
  outside: Storage,
  facts: Pick<Copy, 'before' | 'madeAt' | 'version'>,
  change: (storage: Storage) => Promise<void>,
): Promise<void> {
  return outside.atomically(async (storage, driver) => {
    const older = await listCopies(storage);
    const projects = (await storage.rows('projects', Q.where('deleted_at', null))).length;
    const copy: Copy = { ...facts, number: (older[0]?.number ?? 0) + 1, projects };
    for (const table of DATA_TABLES)
      await driver.exec(`create table ${tableOf(copy, table)} as select * from "${table}"`);
    await storage.write(putRows('copies', [{ id: String(copy.number), data: JSON.stringify(copy) }]));
    await change(storage);
    for (const dropped of older.slice(MAX_COPIES - 1)) {
      for (const table of DATA_TABLES) await driver.exec(`drop table ${tableOf(dropped, table)}`);
      await storage.write(destroyRows('copies', Q.where('id', String(dropped.number))));
    }
  });
}

export function clearData(storage: Storage): Promise<void> {
  return storage.atomically(async (_, driver) => {
    for (const table of DATA_TABLES) await driver.exec(`delete from "${table}"`);
  });
}

/** Its records keep their version, so the caller migrates them. */
export function putBackCopy(outside: Storage, copy: Copy): Promise<void> {
  return outside.atomically(async (storage, driver) => {
    await clearData(storage);
    for (const table of DATA_TABLES) await driver.exec(`insert into "${table}" select * from ${tableOf(copy, table)}`);
  });
}
