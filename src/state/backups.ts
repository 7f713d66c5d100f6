import { summaryOf } from '@/core/design/summary';
import { BACKED_UP_PREFERENCES, readBackup, writeBackup, type Backup } from '@/core/files/backup';
import { RefusedFile } from '@/core/files/problems';
import { between } from '@/core/files/steps';
import type { Project } from '@/core/project/project';
import { FORMAT_VERSION } from '@/core/project/version';
import { keepingCopy, listCopies, putBackCopy, type Copy } from '@/storage/copies';
import { migrateRecords } from '@/storage/open';
import { putPreference, removePreferences } from '@/storage/preferences';
import { loadWholeBook, putBook } from '@/storage/priceBook';
import { listAllProjects, putProject, setProjectDeletedAt } from '@/storage/projects';
import type { Storage } from '@/storage/storage';

import type { App } from './app';
import { BACKUP_STATUS } from './backupStatus';
import { inBackground, type OnProgress } from './progress';

export type { Copy };

/** Holds unsaved edits too, so that a backup also rescues work from a full disk. */
async function everythingIn(app: App, onProgress: OnProgress): Promise<Backup> {
  const { storage, now } = app.services;
  const createdAt = now();
  const listed = await listAllProjects(storage);
  const projects: Project[] = [];
  for (const { summary } of listed) {
    onProgress(projects.length / listed.length);
    projects.push(await app.projects.read(summary.id));
  }
  const { book, bin } = await loadWholeBook(storage);
  const deletions = listed.flatMap(({ summary, deletedAt }) => (deletedAt ? [[summary.id, deletedAt] as const] : []));
  const preferences = BACKED_UP_PREFERENCES.map((key) => [key, app.preferences.get({ key, initial: undefined })]);
  return {
    createdAt,
    projects,
    book,
    bin: { ...bin, projects: new Map(deletions) },
    preferences: Object.fromEntries(preferences),
  };
}

export interface MadeBackup {
  bytes: Uint8Array;
  createdAt: string;
  /** Why it would not restore. It is read back at once, because on the day it is needed is too late to learn that. */
  flaw: RefusedFile | null;
}

export async function makeBackup(app: App, onProgress: OnProgress = () => undefined): Promise<MadeBackup> {
  const backup = await everythingIn(app, (share) => onProgress(0.3 * share));
  const bytes = await inBackground(between(0.3, 0.6, writeBackup(backup)), onProgress);
  const flaw = await inBackground(between(0.6, 1, readBackup(bytes)), onProgress).then(
    () => null,
    (error: unknown) => (error instanceof RefusedFile ? error : Promise.reject(error)),
  );
  return { bytes, createdAt: backup.createdAt, flaw };
}

function replaceKeepingCopy(app: App, replace: (storage: Storage, kept: Copy) => Promise<void>): Promise<void> {
  const facts = { before: 'restore', madeAt: app.services.now(), version: FORMAT_VERSION } as const;
  return app.replaceData((storage) => keepingCopy(storage, facts, replace));
}

/** Puts the backup in place of everything, all or nothing. */
export function restoreBackup(app: App, backup: Backup, onProgress: OnProgress = () => undefined): Promise<void> {
  const { createdAt, projects, book, bin } = backup;
  const preferences = { ...backup.preferences, [BACKUP_STATUS.key]: { madeAt: createdAt, putOffAt: null } };
  return replaceKeepingCopy(app, async (storage, kept) => {
    // Those that belong to the device stay.
    await putBackCopy(storage, kept, ['preferences']);
    await storage.write(removePreferences(BACKED_UP_PREFERENCES));
    await storage.write(
      ...putBook(book, bin),
      ...Object.entries(preferences).map(([key, value]) => putPreference(key, value)),
    );
    for (const [position, project] of projects.entries()) {
      onProgress(position / projects.length);
      await storage.write(...putProject(project, summaryOf(project), null));
      const deletedAt = bin.projects.get(project.id);
      if (deletedAt) await storage.write(setProjectDeletedAt(project.id, deletedAt));
    }
  });
}

export function keptCopies(app: App): Promise<Copy[]> {
  return listCopies(app.services.storage);
}

/** Itself a restore, so it can be taken back in turn. */
export function goBackTo(app: App, copy: Copy): Promise<void> {
  return replaceKeepingCopy(app, async (storage) => {
    await putBackCopy(storage, copy);
    await migrateRecords(storage, copy.version);
  });
}
