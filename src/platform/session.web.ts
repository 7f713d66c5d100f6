import type { Saves } from './session';

const DATABASE_LOCK = 'plumbcalc-database';
const tabs = new BroadcastChannel('plumbcalc-tabs');
type TabMessage = 'anyoneThere' | 'here' | 'letGo';

const tell = (message: TabMessage): void => tabs.postMessage(message);

function on(message: TabMessage, act: () => void): () => void {
  const listener = ({ data }: MessageEvent<TabMessage>): void => void (data === message && act());
  tabs.addEventListener('message', listener);
  return () => tabs.removeEventListener('message', listener);
}

/** A phone freezes its hidden tabs, which then cannot answer. */
const SILENT_TAB_MS = 10_000;

/**
 * The lock is held until the page is gone. After a reload the old page may hold it a moment longer, so only an answer
 * from a living tab, or a long wait, counts as another tab.
 */
function takeLock(onElsewhere: () => void): Promise<void> {
  if (!isSecureContext) return Promise.reject(new Error('The app needs an https address, or localhost'));
  const timer = setTimeout(onElsewhere, SILENT_TAB_MS);
  const stopListening = on('here', onElsewhere);
  tell('anyoneThere');
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => {
      clearTimeout(timer);
      stopListening();
      on('anyoneThere', () => tell('here'));
      tell('here');
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks.request(DATABASE_LOCK, hold).catch(reject);
  });
}

const RELOADS_KEY = 'plumbcalc-reloads';
const MAX_RELOADS = 10;
const RELOAD_AFTER_MS = 400;

async function openOnceFree<Opened>(open: () => Promise<Opened>, onElsewhere: () => void): Promise<Opened> {
  await takeLock(onElsewhere);
  const reloads = Number(sessionStorage.getItem(RELOADS_KEY));
  sessionStorage.removeItem(RELOADS_KEY);
  try {
    return await open();
  } catch (error) {
    // The last page's SQLite worker can outlive it and keep the files. Ours never recovers from that.
    if (!/NoModificationAllowedError|Access Handle/.test(String(error)) || reloads >= MAX_RELOADS) throw error;
    sessionStorage.setItem(RELOADS_KEY, String(reloads + 1));
    return new Promise(() => setTimeout(() => location.reload(), RELOAD_AFTER_MS));
  }
}

let opening: Promise<unknown> | undefined;

/**
 * Once a page. Back after a reload makes the router mount the whole app again, which would wait for its own lock.
 * A failure is final too, since `startAgain` reloads.
 */
export function openAlone<Opened>(open: () => Promise<Opened>, onElsewhere: () => void): Promise<Opened> {
  opening ??= openOnceFree(open, onElsewhere);
  return opening as Promise<Opened>;
}

export function askToTakeOver(): void {
  tell('letGo');
}

export function guardEdits(saves: Saves): () => void {
  const flush = (): void => void saves.flush();
  const askBeforeLeaving = (event: BeforeUnloadEvent): void => {
    if (saves.status === 'saved') return;
    flush();
    event.preventDefault();
  };
  document.addEventListener('visibilitychange', flush);
  window.addEventListener('beforeunload', askBeforeLeaving);
  // Only a reload frees the files. This tab then waits its turn like any other.
  const stopListening = on('letGo', () => void saves.flush().then((saved) => saved && location.reload()));
  return () => {
    document.removeEventListener('visibilitychange', flush);
    window.removeEventListener('beforeunload', askBeforeLeaving);
    stopListening();
  };
}

function restartInNewest(registration: ServiceWorkerRegistration | undefined): void {
  if (!registration?.waiting) return location.reload();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** A waiting version may be the one that can read the database. */
export function startAgain(_retry: () => void): void {
  void Promise.resolve(navigator.serviceWorker?.getRegistration()).then(restartInNewest, () => location.reload());
}

async function watchForUpdates(onUpdate: (restart: () => void) => void): Promise<void> {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register('/sw.js');
  // A new version waits, and the old one keeps serving its own files, until the user agrees or every tab is closed.
  const offer = (): void => {
    if (!registration.waiting || !registration.active) return;
    onUpdate(() => restartInNewest(registration));
  };
  const follow = (): void => registration.installing?.addEventListener('statechange', offer);
  registration.addEventListener('updatefound', follow);
  follow();
  offer();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

export function stayOffline(onUpdate: (restart: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Without the worker, or without a signal to look for updates, the app still runs.
  watchForUpdates(onUpdate).catch(() => undefined);
}

// Once a new version has taken over, the old one's files are gone, also for a tab that is waiting its turn.
let servedBy = navigator.serviceWorker?.controller;
navigator.serviceWorker?.addEventListener('controllerchange', () => {
  if (servedBy) location.reload();
  servedBy = navigator.serviceWorker.controller;
});

export function askForLastingStorage(): void {
  void navigator.storage.persist();
}

export function storageIsLasting(): Promise<boolean> {
  return navigator.storage.persisted();
}

/** expo-sqlite keeps each file under a random name, behind a header that begins with its path. */
const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

export async function readDatabaseFile(name: string): Promise<Uint8Array> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER);
  for await (const handle of (pool as unknown as { values: () => AsyncIterable<FileSystemFileHandle> }).values()) {
    const file = await handle.getFile();
    if (!(await file.slice(0, POOL_HEADER_BYTES).text()).includes(`/${name}\0`)) continue;
    return new Uint8Array(await file.slice(POOL_HEADER_BYTES).arrayBuffer());
  }
  throw new Error('There is no database file');
}
