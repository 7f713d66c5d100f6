import { observable, runInAction } from 'mobx';

import type { Settings } from '@/core/settings';
import type { SqlDriver } from '@/storage/driver';
import { openStorage } from '@/storage/open';
import { loadPreferences } from '@/storage/preferences';
import { listProjects } from '@/storage/projects';
import type { Storage } from '@/storage/storage';

import { Preferences, SETTINGS } from './preferences';
import { Projects } from './projects';
import { SaveQueue } from './saveQueue';

/** What the core may not do for itself. */
export interface Environment {
  /** An ISO timestamp. */
  now: () => string;
  newId: () => string;
  /** Saving waits for this, so that an edit is shown first. */
  afterPaint: (work: () => void) => void;
}

export interface Services extends Environment {
  storage: Storage;
  saves: SaveQueue;
}

export class App {
  private readonly parts = new Map<unknown, unknown>();
  private readonly successor = observable.box<App | null>(null, { deep: false });

  private constructor(
    readonly services: Services,
    readonly preferences: Preferences,
    readonly projects: Projects,
  ) {}

  static async start(driver: SqlDriver, environment: Environment): Promise<App> {
    const storage = await openStorage(driver, environment.now);
    return App.load(storage, { ...environment, storage, saves: new SaveQueue(environment.afterPaint) });
  }

  private static async load(from: Storage, services: Services): Promise<App> {
    const preferences = new Preferences(await loadPreferences(from), services.storage, services.saves);
    return new App(services, preferences, new Projects(await listProjects(from), services));
  }

  /** This app, or the one that took its place when its data was replaced. */
  get latest(): App {
    return this.successor.get()?.latest ?? this;
  }

  /** Replaces what is stored, all or nothing. New stores then take over, so that nothing old stays in memory. */
  async replaceData(replace: (storage: Storage) => Promise<void>): Promise<void> {
    await this.services.saves.finish();
    const next = await this.services.storage.atomically(async (storage) => {
      await replace(storage);
      return App.load(storage, this.services);
    });
    runInAction(() => this.successor.set(next));
  }

  get settings(): Settings {
    return this.preferences.get(SETTINGS);
  }

  changeSettings(changes: Partial<Settings>): void {
    this.preferences.set(SETTINGS, { ...this.settings, ...changes });
  }

  /** The one instance of a store that only some screens need. Made on first use, so it adds nothing to start-up. */
  part<Part>(Store: new (app: App) => Part): Part {
    if (!this.parts.has(Store)) this.parts.set(Store, new Store(this));
    return this.parts.get(Store) as Part;
  }
}
