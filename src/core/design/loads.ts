import { sumOf } from '@/core/lists';
import { buildingTotals } from '@/core/project/building';
import type { Project } from '@/core/project/project';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { effectiveLoadStep, type Climate } from './climate';
import { overridable, type Overridable } from './results';

export interface Loads {
  /** In the order of the project's apartments, before any override of the total. */
  flatsW: readonly number[];
  loadKw: Overridable;
}

export function designLoads(project: Project, climate: Climate): Loads {
  const flatsW = project.apartments.map(({ areaM2 }) => areaM2 * climate.effectiveWm2);
  return { flatsW, loadKw: overridable(sumOf(flatsW, (loadW) => loadW) / 1000, project.loadOverrideKw) };
}

export type LoadStepCode = 'effectiveLoad' | 'buildingLoad';

export function loadSteps(project: Project, climate: Climate, loads: Loads): Step<LoadStepCode>[] {
  const terms = { A: q(buildingTotals(project.apartments).areaM2, 'm2'), q: q(climate.effectiveWm2, 'Wm2') };
  return [
    effectiveLoadStep(climate),
    step('buildingLoad', '{A} × {q} / 1000', terms, q(loads.loadKw.calculated, 'kW')),
  ];
}
