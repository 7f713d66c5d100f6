import type { PlaceRef } from '@/core/data/places';
import { basisKey } from '@/core/project/basis';
import type { Project } from '@/core/project/project';

import { designClimate } from './climate';
import { designLoads } from './loads';

/** What the list shows of a project, stored beside it so that listing opens none. */
export interface ProjectSummary extends PlaceRef {
  id: string;
  name: string;
  client: string;
  loadKw: number;
  updatedAt: string;
  basisKey: string;
}

export function summaryOf(project: Project): ProjectSummary {
  const { id, name, client, provinceCode, district, updatedAt } = project;
  const loadKw = designLoads(project, designClimate(project)).loadKw.value;
  return { id, name, client, provinceCode, district, loadKw, updatedAt, basisKey: basisKey(project.basis) };
}
