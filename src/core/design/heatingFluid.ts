import { WATER, type Fluid } from '@/core/formulas/fluid';
import { memoLast } from '@/core/memo';
import { plantValue } from '@/core/project/plant';
import type { Project } from '@/core/project/project';

const mixOf = memoLast((kind: Fluid['kind'], glycolPct: number): Fluid => ({ kind, glycolPct }));

/** What the building's pipes are filled with. The same object for as long as the fluid stays the same. */
export function heatingFluid({ plant }: Pick<Project, 'plant'>): Fluid {
  return plant.fluid === 'water' ? WATER : mixOf(plant.fluid, plantValue(plant, 'glycolPct'));
}
