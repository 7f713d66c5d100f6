import { encodeSchema } from '@nozbe/watermelondb/adapters/sqlite/encodeSchema';

import { summaryOf } from '@/core/design/summary';
import type { Project } from '@/core/project/project';
import { migrate, MIGRATIONS, type Migration } from '@/core/project/version';

import { keepingCopy, putBackCopy } from './copies';
import type { SqlDriver } from './driver';
import { loadPreferences, putPreference } from './preferences';
import { destroyProjects, listAllProjects, loadProject, putProject, setProjectDeletedAt } from './projects';
import { schema } from './schema';
import { destroyRows, putRows, Storage } from './storage';

export class NewerDatabaseError extends Error {}

/** Eight times the usual: a browser charges by the write, most of all in a private window. */
const PAGE_BYTES = 32_768;

/** Rewrites every record, those in the bin too. The caller holds the transaction. */
export async function migrateRecords(
  storage: Storage,
  fromVersion: number,
  chain: readonly Migration[] = MIGRATIONS,
): Promise<void> {
  if (fromVersion > chain.length) return;
  const current = (kind: keyof Migration, record: unknown): unknown => migrate(kind, record, fromVersion, chain);

  for (const { summary, deletedAt } of await listAllProjects(storage)) {
    const project = current('project', await loadProject(storage, summary.id)) as Project;
    await storage.write(...destroyProjects([project.id]));
    await storage.write(...putProject(project, summaryOf(project), null));
    await storage.write(setProjectDeletedAt(project.id, deletedAt));
  }
  for (const kind of ['product', 'quote'] as const) {
    const rows = await storage.rows<{ id: string; data: string }>(`${kind}s`);
    const rewritten = rows.map(({ id, data }) => ({ id, data: JSON.stringify(current(kind, JSON.parse(data))) }));
    await storage.write(putRows(`${kind}s`, rewritten));
  }
  const preferences = current('preferences', Object.fromEntries(await loadPreferences(storage))) as object;
  await storage.write(destroyRows('preferences'));
  await storage.write(...Object.entries(preferences).map(([key, value]) => putPreference(key, value)));
}

/** Creates or migrates the database. Never wipes: one that this version cannot read is left as it is. */
export async function openStorage(
  driver: SqlDriver,
  now: () => string,
  chain: readonly Migration[] = MIGRATIONS,
): Promise<Storage> {
  const latest = chain.length + 1;
  const [row] = await driver.all<{ user_version: number }>('pragma user_version', []);
  const version = row?.user_version ?? 0;
  if (version > latest) throw new NewerDatabaseError(`Database version ${version}`);

  const storage = new Storage(driver);
  if (version === 0) {
    await driver.exec(`pragma page_size = ${PAGE_BYTES}`);
    await storage.atomically(() => driver.exec(`${encodeSchema(schema)} pragma user_version = ${latest};`));
  } else if (version < latest) {
    await keepingCopy(storage, { before: 'migration', madeAt: now(), version }, async (inside, kept) => {
      await putBackCopy(inside, kept);
      await migrateRecords(inside, version, chain);
      await driver.exec(`pragma user_version = ${latest}`);
    });
  }
  return storage;
}
