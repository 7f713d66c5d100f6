import { computed, observable, runInAction } from 'mobx';

export type SaveStatus = 'saved' | 'saving' | 'failed';

/** Writes edits in the background, the newest under each key. A write that fails stays queued until one succeeds. */
export class SaveQueue {
  private readonly waiting = new Map<string, () => Promise<void>>();
  private readonly state = observable.box<SaveStatus>('saved');
  private readonly failed = computed(() => this.status === 'failed');
  private draining: Promise<boolean> | null = null;

  constructor(private readonly afterPaint: (work: () => void) => void) {}

  get status(): SaveStatus {
    return this.state.get();
  }

  /** Unlike `status`, it does not change with every edit. */
  get hasFailed(): boolean {
    return this.failed.get();
  }

  add(key: string, write: () => Promise<void>): void {
    this.waiting.set(key, write);
    // A failure stays on screen until a write has gone through.
    if (this.status === 'saved') this.setStatus('saving');
    this.afterPaint(() => void this.flush());
  }

  /** Writes what is waiting, and tells whether all of it is now on disk. */
  flush(): Promise<boolean> {
    this.draining ??= this.drain().finally(() => (this.draining = null));
    return this.draining;
  }

  /** For a record that is gone for good, which a late write would bring back in part. */
  forget(key: string): void {
    if (this.waiting.delete(key)) void this.flush();
  }

  /** For work that must not go on while an edit is unsaved. */
  async finish(): Promise<void> {
    if (!(await this.flush())) throw new Error('An edit could not be saved');
  }

  private async drain(): Promise<boolean> {
    const failed = new Set<() => Promise<void>>();
    for (;;) {
      const next = [...this.waiting].find(([, write]) => !failed.has(write));
      if (!next) break;
      const [key, write] = next;
      try {
        await write();
        if (this.waiting.get(key) === write) this.waiting.delete(key);
      } catch {
        failed.add(write);
      }
    }
    this.setStatus(this.waiting.size === 0 ? 'saved' : 'failed');
    return this.waiting.size === 0;
  }

  private setStatus(status: SaveStatus): void {
    runInAction(() => this.state.set(status));
  }
}
