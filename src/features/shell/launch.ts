import { observable, runInAction } from 'mobx';

import { openAlone } from '@/platform/session';
import type { App } from '@/state/app';
import { startOnDevice } from '@/state/start';

type Stage = { name: 'opening' | 'elsewhere' } | { name: 'running'; app: App } | { name: 'failed'; error: Error };

/** The opening of the database. It begins as soon as it is made. */
class Launch {
  private readonly current = observable.box<Stage>({ name: 'opening' }, { deep: false });

  constructor() {
    this.open();
  }

  get stage(): Stage {
    return this.current.get();
  }

  open = (): void => {
    const reach = (stage: Stage): void => runInAction(() => this.current.set(stage));
    openAlone(startOnDevice, () => reach({ name: 'elsewhere' })).then(
      (app) => reach({ name: 'running', app }),
      (error: Error) => reach({ name: 'failed', error }),
    );
  };
}

let begun: Launch | null = null;

/** Lets SQLite start in its own thread while the router is still loading. */
export function launchEarly(): void {
  begun = new Launch();
}

/** The early launch, once. An app that is mounted again gets a new one. */
export function takeLaunch(): Launch {
  const launch = begun ?? new Launch();
  begun = null;
  return launch;
}
