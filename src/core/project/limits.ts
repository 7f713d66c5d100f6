import { memoByIdentity } from '@/core/memo';

import type { Project } from './project';

export const MAX_FILE_MB = 50;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_RECORDS = 200_000;

/** For rooms and saved calculations. The rest of a file is for what has limits of its own. */
const MAX_OPEN_ENDED_BYTES = MAX_FILE_BYTES * 0.8;

/** Unknown, because a file is counted before its shape is checked. */
type Unchecked = { [key: string]: unknown } | null | undefined;

const itemsOf = (list: unknown): Unchecked[] => (Array.isArray(list) ? list : []);

function recordsInLayout(layout: Unchecked): number {
  let count = 1 + itemsOf(layout?.manifolds).length;
  for (const room of itemsOf(layout?.rooms)) count += 1 + itemsOf(room?.circuits).length;
  return count;
}

/** Flats, layouts, rooms, edited loops, manifolds and saved calculations. */
export function recordCount(project: { apartments?: unknown; layouts?: unknown; calculations?: unknown }): number {
  let count = itemsOf(project.apartments).length + itemsOf(project.calculations).length;
  for (const layout of itemsOf(project.layouts)) count += recordsInLayout(layout);
  return count;
}

const bytesOfItem = memoByIdentity((item: object) => new TextEncoder().encode(JSON.stringify(item)).length + 1);
const bytesOfList = memoByIdentity((list: readonly object[]) =>
  list.reduce<number>((sum, item) => sum + bytesOfItem(item), 0),
);
const openEndedBytes = ({ layouts, calculations }: Project): number => bytesOfList(layouts) + bytesOfList(calculations);

/** Whether an edit would make a project that could not be imported again. Shrinking is always allowed. */
export function outgrowsFile(before: Project, after: Project): boolean {
  const sameLists = after.layouts === before.layouts && after.calculations === before.calculations;
  if (sameLists && after.apartments.length <= before.apartments.length) return false;
  const grewPast = (limit: number, sizeOf: (project: Project) => number): boolean =>
    sizeOf(after) > limit && sizeOf(after) > sizeOf(before);
  return grewPast(MAX_RECORDS, recordCount) || grewPast(MAX_OPEN_ENDED_BYTES, openEndedBytes);
}
