import { memoByIdentity } from '@/core/memo';
import { INSULATION_LEVELS, type Insulation } from '@/core/project/basis';
import type { Project } from '@/core/project/project';

import { designBoilers, type BoilerDesign } from './boilers';
import { designClimate, type Climate } from './climate';
import { designLoads, type Loads } from './loads';
import { atInsulation } from './otherInsulation';
import { checkTank, designTank, type TankDesign, type TankFinding } from './tank';

/** The first half of a design: load, tanks and boilers. Enough for the wizard, the list and "what if". */
export interface Draft {
  climate: Climate;
  loads: Loads;
  /** Null while switched off. */
  tank: TankDesign | null;
  tankFindings: TankFinding[];
  boilers: BoilerDesign;
}

export const designDraft = memoByIdentity((project: Project): Draft => {
  const climate = designClimate(project);
  const loads = designLoads(project, climate);
  const tank = designTank(project);
  const boilers = designBoilers(project, loads.loadKw.value, tank?.size?.reheatKw.value ?? 0);
  const tankFindings = tank?.size ? checkTank(project, tank.size, boilers.totalKw) : [];
  return { climate, loads, tank, tankFindings, boilers };
});

/** The same building at each insulation level. A typed load or boiler would hide the difference, so they are set aside. */
export function compareInsulation(project: Project): { insulation: Insulation; draft: Draft }[] {
  const calculated = { ...project, loadOverrideKw: null, boilerCountOverride: null, boilerKwOverride: null };
  return INSULATION_LEVELS.map((insulation) => ({
    insulation,
    draft: designDraft(atInsulation(calculated, insulation)),
  }));
}
