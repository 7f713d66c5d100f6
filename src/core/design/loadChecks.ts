import { buildingTotals } from '@/core/project/building';
import { setting, type Project } from '@/core/project/project';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import type { Draft } from './draft';
import type { Emitters } from './emitters/types';
import { cure, note, warning, type Finding } from './results';

/** Further down than this, a load has lost more than the reserve that the W/m² factors hold. */
const LOW_SHARE = 0.7;

export type LoadFinding = Finding<'typedLoadLow' | 'roomLossesLow', 'resetLoad'>;

/** Boilers that cover too low a load look fine, so a load far under what the area suggests is told with them. */
export function checkLoad(project: Project, { climate, loads: { loadKw } }: Draft, emitters: Emitters): LoadFinding[] {
  const typed = loadKw.override !== null;
  const usualKw = typed ? loadKw.calculated : (buildingTotals(project.apartments).areaM2 * climate.effectiveWm2) / 1000;
  if (!exceeds(usualKw * LOW_SHARE, loadKw.value)) return [];
  const share = q(Math.round((loadKw.value / usualKw) * 100), 'pct');
  const params = { load: q(loadKw.value, 'kW'), usual: q(usualKw, 'kW'), share };
  if (typed) return [note('typedLoadLow', params, [cure('resetLoad', {}, setting({ loadOverrideKw: null }))])];
  // Measured walls can justify so low a load. Typical ones cannot.
  const unmeasured = emitters.findings.find(({ code }) => code === 'wallsAssumed');
  return [unmeasured ? warning('roomLossesLow', params, [], unmeasured.at) : note('roomLossesLow', params)];
}
