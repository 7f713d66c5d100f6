import type { App } from './app';
import type { Preference } from './preferences';

/** ISO timestamps. */
export interface BackupStatus {
  madeAt: string | null;
  /** When the reminder was last put off. */
  putOffAt: string | null;
}

export const BACKUP_STATUS: Preference<BackupStatus> = {
  key: 'backupStatus',
  initial: { madeAt: null, putOffAt: null },
};

const MANY_PROJECTS = 5;
const LONG_MS = 7 * 24 * 60 * 60 * 1000;

/** When each project that is in no backup was last edited, the newest first. */
export function editsSinceBackup(app: App): string[] {
  const { madeAt } = app.preferences.get(BACKUP_STATUS);
  return app.projects.list.map(({ updatedAt }) => updatedAt).filter((at) => madeAt === null || at > madeAt);
}

/** Five projects have changed, or one has waited a week. Putting it off buys a week's quiet. */
export function backupIsDue(app: App): boolean {
  const { madeAt, putOffAt } = app.preferences.get(BACKUP_STATUS);
  const edits = editsSinceBackup(app);
  const isLongAgo = (at: string): boolean => Date.parse(app.services.now()) - Date.parse(at) >= LONG_MS;
  if (edits.length === 0 || (putOffAt !== null && !isLongAgo(putOffAt))) return false;
  // A project that is edited every day is never a week old, so an old backup counts as well.
  return edits.length >= MANY_PROJECTS || isLongAgo(madeAt ?? edits.at(-1)!);
}

export function putOffBackup(app: App): void {
  app.preferences.set(BACKUP_STATUS, { ...app.preferences.get(BACKUP_STATUS), putOffAt: app.services.now() });
}

export function noteBackup(app: App, madeAt: string): void {
  app.preferences.set(BACKUP_STATUS, { madeAt, putOffAt: null });
}
