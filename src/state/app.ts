import type { Settings } from '@/core/settings';
import type { SqlDriver } from '@/storage/driver';
import { loadPreferences } from '@/storage/preferences';
import { listProjects } from '@/storage/projects';
import { Storage } from '@/storage/storage';

import { Preferences, SETTINGS } from './preferences';
import { Projects } from './projects';
import { SaveQueue } from './saveQueue';

/** What the core may not do for itself. */
export interface Environment {
  /** An ISO timestamp. */
  now: () => string;
  newId: () => string;
}

export interface Services extends Environment {
  storage: Storage;
  saves: SaveQueue;
}

export class App {
  private readonly parts = new Map<unknown, unknown>();

  private constructor(
    readonly services: Services,
    readonly preferences: Preferences,
    readonly projects: Projects,
  ) {}

  static async start(driver: SqlDriver, environment: Environment): Promise<App> {
    const storage = await Storage.open(driver);
    const services = { ...environment, storage, saves: new SaveQueue() };
    const [preferences, projects] = await Promise.all([loadPreferences(storage), listProjects(storage)]);
    return new App(services, new Preferences(preferences, storage, services.saves), new Projects(projects, services));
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
