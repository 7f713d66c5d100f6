import { heatingFluid } from '@/core/design/heatingFluid';
import { cure, warning, type Cure } from '@/core/design/results';
import { freezingPointC } from '@/core/formulas/fluid';
import { resetRadiatorWater } from '@/core/project/emitterSettings';
import { editPlant, PLANT_RULES, type PlantSettings } from '@/core/project/plant';
import type { ProjectEdit } from '@/core/project/project';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import type { PlantCureCode, PlantFinding } from './codes';
import { plantField, type PlantInputs } from './sizing';
import { boilerDeltaTK, designWater, hottestCircuitC, LEAST_COIL_C, type BranchKey, type Water } from './water';

/** Temperatures at which the plant cannot work, by the equipment that they stop. */
export interface WaterFaults {
  /** The boilers' return is not below their supply. */
  boilerFlow: PlantFinding[];
  tooCool: Partial<Record<BranchKey, PlantFinding>>;
  /** The separator or exchanger cannot pass the heat on. */
  transfer: PlantFinding[];
}

const TOO_COOL_CODES = { ufh: 'tooCoolForFloor', radiators: 'tooCoolForRadiators', tank: 'tooCoolForTank' } as const;

function transferFault({ project, draft }: PlantInputs, water: Water): PlantFinding | null {
  const deltaTK = boilerDeltaTK(water);
  if (deltaTK === null || water.warmestReturnC === null) return null;
  const params = { boilerReturn: q(water.boilerReturnC.value, 'C'), buildingReturn: q(water.warmestReturnC, 'C') };
  const at = plantField('boilerReturnC');
  if (project.exchangerEnabled) {
    return exceeds(water.boilerReturnC.value, water.warmestReturnC)
      ? null
      : warning('exchangerCrosses', params, [], at);
  }
  // Boilers that are too small have their own warning, so they count here as just large enough.
  const starved = water.loads.some(({ heatKw, returnC }) =>
    exceeds(heatKw / (water.headerC - returnC), Math.max(heatKw, draft.boilers.totalKw) / deltaTK),
  );
  return starved ? warning('primaryFlowShort', params, [], at) : null;
}

function isWorkable(inputs: PlantInputs, water: Water): boolean {
  return water.tooCoolFor.length === 0 && boilerDeltaTK(water) !== null && !transferFault(inputs, water);
}

/** The least change after which every temperature works, each candidate being tried first. Null where they do already. */
export function temperatureCure(inputs: PlantInputs): Cure<PlantCureCode> | null {
  const tryOut = (changes: Partial<PlantSettings>) => {
    const changed = { ...inputs, project: editPlant(changes)(inputs.project) };
    const water = designWater(changed);
    if (!isWorkable(changed, water)) return null;
    return { supply: water.boilerSupplyC.value, return: q(water.boilerReturnC.value, 'C') };
  };
  if (tryOut({})) return null;

  const suggested = { boilerSupplyC: null, boilerReturnC: null };
  const candidates: [PlantCureCode, Partial<PlantSettings>][] = [
    ['suggestedReturn', { boilerReturnC: null }],
    ['suggestedTemperatures', suggested],
  ];
  const approachK = PLANT_RULES.boilerSupplyC.max - hottestCircuitC(inputs.emitters);
  if (approachK >= PLANT_RULES.approachK.min) candidates.push(['closerApproach', { ...suggested, approachK }]);
  for (const [code, changes] of candidates) {
    const params = tryOut(changes);
    if (params) return cure(code, params, editPlant(changes));
  }
  // Only radiators can ask for more than the boilers' highest supply gives.
  const apply: ProjectEdit = (project) => resetRadiatorWater(editPlant(suggested)(project));
  return cure('usualRadiatorWater', {}, apply);
}

export function checkWater(inputs: PlantInputs, water: Water): WaterFaults {
  const faults: WaterFaults = { boilerFlow: [], tooCool: {}, transfer: [] };
  if (isWorkable(inputs, water)) return faults;
  const cures = [temperatureCure(inputs)!];
  if (boilerDeltaTK(water) === null) {
    const params = { supply: q(water.boilerSupplyC.value, 'C'), return: q(water.boilerReturnC.value, 'C') };
    faults.boilerFlow.push(warning('boilerReturnTooWarm', params, cures, plantField('boilerReturnC')));
  }
  for (const key of water.tooCoolFor) {
    const neededC = key === 'tank' ? LEAST_COIL_C : inputs.emitters[key]!.supplyC;
    const params = { header: q(water.headerC, 'C'), needed: q(neededC, 'C') };
    faults.tooCool[key] = warning(TOO_COOL_CODES[key], params, cures, plantField('boilerSupplyC'));
  }
  const transfer = transferFault(inputs, water);
  if (transfer) faults.transfer.push({ ...transfer, cures });
  return faults;
}

export function allFaults({ boilerFlow, tooCool, transfer }: WaterFaults): PlantFinding[] {
  return [...boilerFlow, ...Object.values(tooCool), ...transfer];
}

const GLYCOL_STEP_PCT = 5;

/** Glycol is there to keep an idle system from freezing, so it must stay liquid at the design outdoor temperature. */
export function checkGlycol({ project, draft }: PlantInputs): PlantFinding[] {
  const fluid = heatingFluid(project);
  const { outdoorC } = draft.climate;
  if (fluid.kind === 'water' || freezingPointC(fluid) < outdoorC) return [];
  let remedy: Cure<PlantCureCode> = cure('useWater', {}, editPlant({ fluid: 'water' }));
  for (let glycolPct = PLANT_RULES.glycolPct.max; glycolPct > fluid.glycolPct; glycolPct -= GLYCOL_STEP_PCT) {
    if (freezingPointC({ ...fluid, glycolPct }) >= outdoorC) break;
    remedy = cure('setGlycol', { share: q(glycolPct, 'pct') }, editPlant({ glycolPct }));
  }
  const params = {
    share: q(fluid.glycolPct, 'pct'),
    freezing: q(freezingPointC(fluid), 'C'),
    outdoor: q(outdoorC, 'C'),
  };
  return [warning('glycolFreezes', params, [remedy], plantField('glycolPct'))];
}
