import { placeName, placeOf } from '@/core/data/places';
import type { ProjectSummary } from '@/core/design/summary';
import { memoByIdentity } from '@/core/memo';
import { foldText, searchFor } from '@/core/search';

const searchTextOf = memoByIdentity((summary: ProjectSummary) =>
  foldText(`${summary.name} ${summary.client} ${placeName(placeOf(summary))}`),
);

export function searchProjects(all: readonly ProjectSummary[], query: string): readonly ProjectSummary[] {
  const matches = searchFor(query);
  return query ? all.filter((summary) => matches(searchTextOf(summary))) : all;
}
