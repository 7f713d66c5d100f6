import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

// What a browser makes hard and a phone makes easy: one running copy of the app, its updates and its storage.

export interface Saves {
  /** True once every edit is on disk. */
  flush: () => Promise<boolean>;
  readonly status: string;
}

/** Opens the database once no other copy of the app has it. `onElsewhere` is told that one has. */
export function openAlone<Opened>(open: () => Promise<Opened>, _onElsewhere: () => void): Promise<Opened> {
  return open();
}

/** Asks the copy that has the database to save and let go. */
export function askToTakeOver(): void {}

/** Writes waiting edits whenever the app may be stopped. Gives the function that ends this. */
export function guardEdits(saves: Saves): () => void {
  const subscription = AppState.addEventListener('change', () => void saves.flush());
  return () => subscription.remove();
}

/** After a failed start. */
export function startAgain(retry: () => void): void {
  retry();
}

/** Makes the app work offline. `onUpdate` is given the function that restarts it in a newer version. */
export function stayOffline(_onUpdate: (restart: () => void) => void): void {}

export function askForLastingStorage(): void {}

export function storageIsLasting(): Promise<boolean> {
  return Promise.resolve(true);
}

/** The database's bytes as they are, read without SQLite. */
export function readDatabaseFile(name: string): Promise<Uint8Array> {
  return new File(Paths.document, 'SQLite', name).bytes();
}
