import { observable, runInAction, type ObservableMap } from 'mobx';

import { DEFAULT_SETTINGS, type Settings } from '@/core/settings';
import { putPreference } from '@/storage/preferences';
import type { Storage } from '@/storage/storage';

import type { SaveQueue } from './saveQueue';

/** A small stored value that belongs to no project. The feature that uses it declares it. */
export interface Preference<Value> {
  key: string;
  initial: Value;
}

export const SETTINGS: Preference<Settings> = { key: 'settings', initial: DEFAULT_SETTINGS };

/** Named here, not by its feature, because it goes when its project is deleted for good. */
export const unfinishedOffersKey = (projectId: string): string => `unfinishedOffers:${projectId}`;

const saveKeyOf = (key: string): string => `preference:${key}`;

export class Preferences {
  private readonly values: ObservableMap<string, unknown>;

  constructor(
    stored: Map<string, unknown>,
    private readonly storage: Storage,
    private readonly saves: SaveQueue,
  ) {
    this.values = observable.map(stored, { deep: false });
  }

  get<Value>({ key, initial }: Preference<Value>): Value {
    return (this.values.get(key) as Value | undefined) ?? initial;
  }

  set<Value>({ key }: Preference<Value>, value: Value): void {
    runInAction(() => this.values.set(key, value));
    this.saves.add(saveKeyOf(key), () => this.storage.write(putPreference(key, value)));
  }

  /** For one that has been removed from the disk. */
  forget(key: string): void {
    runInAction(() => this.values.delete(key));
    this.saves.forget(saveKeyOf(key));
  }
}
