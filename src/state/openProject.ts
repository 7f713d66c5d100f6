import { observable, reaction, runInAction, untracked, type IObservableValue } from 'mobx';

import { outgrowsFile } from '@/core/project/limits';
import type { Project, ProjectEdit } from '@/core/project/project';

const MAX_UNDO_STEPS = 100;

export interface History {
  past: Project[];
  present: Project;
  future: Project[];
  /** The run of edits that `present` came from: set only by typing. */
  run: unknown;
}

export interface EditOptions {
  /** Edits in a row with the same `run`, such as the keystrokes of one entry, are undone as one. */
  run?: unknown;
  /** Takes the run's edits back instead of making this one: what was typed turned out to be refused. */
  abandon?: boolean;
}

interface Owner {
  now: () => string;
  onChange: (project: Project) => void;
  onTooLarge: () => void;
}

/** A project being worked on, with its undo history. */
export class OpenProject {
  private readonly history: IObservableValue<History>;
  /** It is resumed if another edit fell inside it: on a phone, a switch is tapped while the field keeps the focus. */
  private newestRun: { run: unknown; resumed: boolean } | null = null;

  constructor(
    project: Project,
    private readonly owner: Owner,
  ) {
    this.history = observable.box<History>({ past: [], present: project, future: [], run: undefined }, { deep: false });
  }

  get project(): Project {
    return this.history.get().present;
  }

  /** The history as it stands, for those who follow it with `watch`. */
  peek = (): History => untracked(() => this.history.get());

  watch = (onChange: () => void): (() => void) => reaction(() => this.history.get(), onChange);

  get canUndo(): boolean {
    return this.history.get().past.length > 0;
  }

  edit = (change: ProjectEdit, { run, abandon }: EditOptions = {}): void => {
    const { past, present, run: lastRun } = this.history.get();
    const sameRun = run !== undefined && run === lastRun;
    if (run !== undefined && !sameRun) this.newestRun = { run, resumed: run === this.newestRun?.run };
    // A resumed run's last step does not go back to its start, so its abandoning edit is made like any other.
    if (abandon && sameRun && !this.newestRun?.resumed) {
      this.newestRun = null;
      return this.moveTo(past.at(-1)!, { past: past.slice(0, -1), future: [], run: undefined });
    }
    const edited = change(present);
    if (edited === present) return;
    if (outgrowsFile(present, edited)) return this.owner.onTooLarge();
    this.moveTo(edited, { past: sameRun ? past : [...past.slice(1 - MAX_UNDO_STEPS), present], future: [], run });
  };

  undo = (): void => {
    const { past, present, future } = this.history.get();
    const previous = past.at(-1);
    if (previous) this.moveTo(previous, { past: past.slice(0, -1), future: [present, ...future], run: undefined });
  };

  redo = (): void => {
    const { past, present, future } = this.history.get();
    if (future[0]) this.moveTo(future[0], { past: [...past, present], future: future.slice(1), run: undefined });
  };

  /** Having read the disclaimer is no edit: it is neither dated nor undone. */
  acceptDisclaimer = (): void => {
    this.publish({ ...this.history.get(), present: { ...this.project, disclaimerSeen: true } });
  };

  private moveTo(project: Project, rest: Omit<History, 'present'>): void {
    const { disclaimerSeen } = this.project;
    this.publish({ ...rest, present: { ...project, disclaimerSeen, updatedAt: this.owner.now() } });
  }

  private publish(history: History): void {
    runInAction(() => {
      this.history.set(history);
      this.owner.onChange(history.present);
    });
  }
}
