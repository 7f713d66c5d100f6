import { placeOf, type Place } from '@/core/data/places';
import { effectiveWm2, FACTOR_DELTA_TK } from '@/core/formulas/heatLoad';
import { factorWm2 } from '@/core/project/basis';
import { PROJECT_RULES, type Project } from '@/core/project/project';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

export interface Climate {
  place: Place;
  outdoorC: number;
  indoorC: number;
  /** At 30 K, from the project's table. */
  factorWm2: number;
  /** At this project's temperatures. */
  effectiveWm2: number;
}

export function designClimate(project: Project): Climate {
  const place = placeOf(project);
  const outdoorC = project.outdoorOverrideC ?? place.designOutdoorC;
  if (outdoorC === null) throw new RangeError(`${place.district} needs an outdoor temperature`);
  const indoorC = project.indoorTempC ?? PROJECT_RULES.indoorTempC.assumed;
  const factor = factorWm2(project.basis, project.insulation, place.zone);
  return { place, outdoorC, indoorC, factorWm2: factor, effectiveWm2: effectiveWm2(factor, indoorC, outdoorC) };
}

export function effectiveLoadStep(climate: Climate): Step<'effectiveLoad'> {
  return step(
    'effectiveLoad',
    `{f} × ({Ti} − {To}) / ${FACTOR_DELTA_TK}`,
    { f: q(climate.factorWm2, 'Wm2'), Ti: q(climate.indoorC, 'C'), To: q(climate.outdoorC, 'C') },
    q(climate.effectiveWm2, 'Wm2'),
  );
}
