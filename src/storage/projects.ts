import { Q } from '@nozbe/watermelondb';

import type { ProjectSummary } from '@/core/design/summary';
import type { Project } from '@/core/project/project';

import { destroyRows, putRows, updateRows, type Change, type Row, type Storage } from './storage';

/** The lists that can be long. They are stored in pages, so that an edit rewrites one page and opening reads few rows. */
const PAGED_LISTS = ['apartments', 'layouts', 'calculations'] as const;
const PAGE_SIZE = 200;
/** The page with everything else. */
const HEAD = 'head';

interface PageRow {
  id: string;
  list: (typeof PAGED_LISTS)[number] | typeof HEAD;
  data: string;
}

export async function listProjects(storage: Storage): Promise<ProjectSummary[]> {
  const rows = await storage.rows('projects', Q.where('deleted_at', null));
  return rows.map(({ data }) => JSON.parse(data));
}

/** Those in the bin too. */
export async function listAllProjects(
  storage: Storage,
): Promise<{ summary: ProjectSummary; deletedAt: string | null }[]> {
  const rows = await storage.rows('projects');
  return rows.map((row) => ({ summary: JSON.parse(row.data), deletedAt: row.deleted_at }));
}

export async function loadProject(storage: Storage, id: string): Promise<Project | null> {
  const pages = await storage.rows<PageRow>('project_pages', Q.where('project_id', id), Q.sortBy('position'));
  const head = pages.find(({ list }) => list === HEAD);
  if (!head) return null;
  const project = JSON.parse(head.data);
  for (const list of PAGED_LISTS) {
    project[list] = pages.filter((page) => page.list === list).flatMap(({ data }) => JSON.parse(data));
  }
  return project;
}

/** `stored` is the version now on disk, if any. Pages that hold the very same objects are left alone. */
export function putProject(project: Project, summary: ProjectSummary, stored: Project | null): Change[] {
  const pageId = (list: string, position: number): string => `${project.id}.${list}.${position}`;
  const page = (list: PageRow['list'], position: number, content: unknown): Row => ({
    id: pageId(list, position),
    project_id: project.id,
    list,
    position,
    data: JSON.stringify(content),
  });
  const emptyLists = Object.fromEntries(PAGED_LISTS.map((list) => [list, []]));
  const changed = [page(HEAD, 0, { ...project, ...emptyLists })];
  const emptiedIds: string[] = [];
  for (const list of PAGED_LISTS) {
    const now: readonly object[] = project[list];
    const before: readonly object[] = stored?.[list] ?? [];
    if (now === before) continue;
    for (let start = 0; start < Math.max(now.length, before.length); start += PAGE_SIZE) {
      const items = now.slice(start, start + PAGE_SIZE);
      const old = before.slice(start, start + PAGE_SIZE);
      if (items.length === 0) emptiedIds.push(pageId(list, start / PAGE_SIZE));
      else if (items.length !== old.length || items.some((item, index) => item !== old[index])) {
        changed.push(page(list, start / PAGE_SIZE, items));
      }
    }
  }
  return [
    putRows('projects', [{ id: project.id, data: JSON.stringify(summary) }]),
    putRows('project_pages', changed),
    ...(emptiedIds.length > 0 ? [destroyRows('project_pages', Q.where('id', Q.oneOf(emptiedIds)))] : []),
  ];
}

/** Moves a project to the bin or, with null, out of it. */
export function setProjectDeletedAt(id: string, deletedAt: string | null): Change {
  return updateRows('projects', { deleted_at: deletedAt }, Q.where('id', id));
}

export function destroyProjects(ids: string[]): Change[] {
  return [
    destroyRows('projects', Q.where('id', Q.oneOf(ids))),
    destroyRows('project_pages', Q.where('project_id', Q.oneOf(ids))),
  ];
}
