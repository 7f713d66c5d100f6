import { computed, observable, runInAction, type ObservableMap } from 'mobx';

import { summaryOf, type ProjectSummary } from '@/core/design/summary';
import { copyProject, type Project, type ProjectEdit } from '@/core/project/project';
import { loadProject, putProject, setProjectDeletedAt } from '@/storage/projects';
import type { Change } from '@/storage/storage';

import type { Services } from './app';
import { OpenProject } from './openProject';

interface Held {
  opening: Promise<OpenProject | null>;
  holders: number;
}

export const saveKeyOf = (projectId: string): string => `project:${projectId}`;

/** The list of projects, and those that are open. Adding and deleting show on screen only once they are on disk. */
export class Projects {
  private readonly summaries: ObservableMap<string, ProjectSummary>;
  private readonly tooLarge = observable.box(false);
  private readonly held = new Map<string, Held>();
  private readonly newestFirst = computed(() =>
    [...this.summaries.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)),
  );

  constructor(
    stored: ProjectSummary[],
    private readonly services: Services,
  ) {
    this.summaries = observable.map(new Map(stored.map((summary) => [summary.id, summary])), { deep: false });
  }

  get list(): readonly ProjectSummary[] {
    return this.newestFirst.get();
  }

  /** An edit was left out, because its project would no longer fit in a file. */
  get refusedAnEdit(): boolean {
    return this.tooLarge.get();
  }

  dismissRefusal = (): void => runInAction(() => this.tooLarge.set(false));

  has(id: string): boolean {
    return this.summaries.has(id);
  }

  /** Opens a project, or joins those who have it open. It leaves memory once all have let go and it is saved. */
  hold(id: string): { opening: Promise<OpenProject | null>; release: () => void } {
    const held = this.held.get(id) ?? { opening: this.open(id), holders: 0 };
    this.held.set(id, held);
    held.holders++;
    const release = async (): Promise<void> => {
      held.holders--;
      const saved = await this.services.saves.flush();
      if (saved && held.holders === 0 && this.held.get(id) === held) this.held.delete(id);
    };
    return { opening: held.opening, release: () => void release() };
  }

  /** The project as it now stands, unsaved edits included. */
  read(id: string): Promise<Project> {
    return this.using(id, (open) => open.project);
  }

  /** Edits a project that need not be on screen. */
  edit(id: string, change: ProjectEdit): Promise<void> {
    return this.using(id, (open) => open.edit(change));
  }

  /** `write` lets the caller put more into the same transaction. */
  async add(project: Project, write = (changes: Change[]) => this.services.storage.write(...changes)): Promise<void> {
    const summary = summaryOf(project);
    await write(putProject(project, summary, null));
    this.show(summary);
  }

  async duplicate(id: string, name: string): Promise<void> {
    const { newId, now } = this.services;
    await this.add(copyProject(await this.read(id), { id: newId(), now: now(), name }));
  }

  async moveToBin(id: string): Promise<void> {
    await this.services.storage.write(setProjectDeletedAt(id, this.services.now()));
    runInAction(() => this.summaries.delete(id));
  }

  async bringBack(summary: ProjectSummary): Promise<void> {
    await this.services.storage.write(setProjectDeletedAt(summary.id, null));
    this.show(summary);
  }

  private show(summary: ProjectSummary): void {
    runInAction(() => this.summaries.set(summary.id, summary));
  }

  private async using<Result>(id: string, work: (open: OpenProject) => Result): Promise<Result> {
    const { opening, release } = this.hold(id);
    try {
      const open = await opening;
      if (!open) throw new Error(`There is no project ${id}`);
      return work(open);
    } finally {
      release();
    }
  }

  private async open(id: string): Promise<OpenProject | null> {
    const { storage, saves, now } = this.services;
    let stored = await loadProject(storage, id).catch((error: unknown) => {
      this.held.delete(id);
      throw error;
    });
    if (!stored) return null;
    const onChange = (project: Project): void => {
      const summary = summaryOf(project);
      if (this.has(id)) this.show(summary);
      saves.add(saveKeyOf(id), async () => {
        await storage.write(...putProject(project, summary, stored));
        stored = project;
      });
    };
    return new OpenProject(stored, { now, onChange, onTooLarge: () => runInAction(() => this.tooLarge.set(true)) });
  }
}
