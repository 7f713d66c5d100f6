import type { PlaceRef } from '@/core/data/places';

import { basisKey } from './basis';
import type { Project } from './project';

/** What the list shows of a project, stored beside it so that listing opens none. */
export interface ProjectSummary extends PlaceRef {
  id: string;
  name: string;
  client: string;
  loadKw: number;
  updatedAt: string;
  basisKey: string;
}

export function summarise(project: Project, loadKw: number): ProjectSummary {
  const { id, name, client, provinceCode, district, updatedAt } = project;
  return { id, name, client, provinceCode, district, loadKw, updatedAt, basisKey: basisKey(project.basis) };
}
