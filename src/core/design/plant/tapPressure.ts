import { cure, note, overridable, warning, type Overridable } from '@/core/design/results';
import type { TankSize } from '@/core/design/tank';
import { expansionRatioStep, VESSEL_SIZES_L } from '@/core/formulas/expansionVessel';
import { expansionRatio, WATER } from '@/core/formulas/fluid';
import { LOSSES_M, RESIDUAL_M } from '@/core/formulas/peakWater';
import {
  chooseTankSettingBar,
  leastTankSettingBar,
  leastTankSettingStep,
  potableVesselSteps,
  sizePotableVessel,
} from '@/core/formulas/potableVessel';
import { COLD_WATER_C, STORE_C } from '@/core/formulas/storedHeat';
import { sizeUnits } from '@/core/formulas/unitSizing';
import { editPlant } from '@/core/project/plant';
import { atLeast, exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import type { EquipmentStepCode, PlantFinding } from './codes';
import type { Equipment } from './equipment';
import { assign, checkCapacity, installed, plantField, type PlantInputs } from './sizing';
import { resetValve } from './valves';

const LEAST_SUPPLY_BAR = 4;
const ORDINARY_TANK_BAR = 10;
/** The most that suits an ordinary tank's valve. */
const REDUCED_SUPPLY_BAR = 8;

const TANK_VALVE_SIZES = [
  { upToL: 200, dn: 15 },
  { upToL: 1000, dn: 20 },
  { upToL: 5000, dn: 25 },
  { upToL: Infinity, dn: 32 },
];

/** The cold water's pressure at the tank: enough for the highest tap, and no less than mains usually give. */
export function coldWaterBar({ project, network }: PlantInputs): Overridable {
  const neededBar = (network.staticHeightM + RESIDUAL_M + LOSSES_M) / 10;
  return overridable(Math.max(neededBar, LEAST_SUPPLY_BAR), project.plant.coldWaterBar);
}

function coldWaterStep({ network }: PlantInputs, supply: Overridable): Step<EquipmentStepCode> {
  const result = q(supply.value, 'bar');
  if (supply.override !== null) return step('coldWaterPressure', null, {}, result);
  const formula = `max(({h} + ${RESIDUAL_M} + ${LOSSES_M}) / 10; ${LEAST_SUPPLY_BAR})`;
  return step('coldWaterPressure', formula, { h: q(network.staticHeightM, 'm') }, result);
}

/** The tap-water side of the tanks: one vessel for all, and a safety valve on each. */
export function tapPressureEquipment(inputs: PlantInputs, tank: TankSize): Equipment[] {
  const { project } = inputs;
  const supply = coldWaterBar(inputs);
  const supplyBar = supply.value;
  const coldWater = q(supplyBar, 'bar');
  const need = leastTankSettingBar(supplyBar);
  const suggested = chooseTankSettingBar(supplyBar);
  const count = tank.count.value;
  const reduce = editPlant({ coldWaterBar: REDUCED_SUPPLY_BAR });
  const reduceCure = cure('reduceColdWater', { pressure: q(REDUCED_SUPPLY_BAR, 'bar') }, reduce);
  if (suggested === null) {
    const findings = [warning('tapPressureTooHigh', { coldWater }, [reduceCure], plantField('coldWaterBar'))];
    const unsized = { figures: { coldWater }, findings };
    return [installed('expansion:potable', unsized), installed('safetyValve:tank', { ...unsized, count })];
  }

  const valve = assign(project, 'safetyValve:tank', 'setting', { need, suggested });
  const setting = q(valve.value, 'bar');
  const tooLow: PlantFinding[] = exceeds(need, valve.value)
    ? [warning('tankValveTooLow', { setting, coldWater, needed: q(need, 'bar') }, [resetValve(valve)])]
    : [];
  const rating = exceeds(valve.value, ORDINARY_TANK_BAR) ? [note('tankNeedsRating', { setting })] : [];
  const { dn } = TANK_VALVE_SIZES.find(({ upToL }) => atLeast(upToL, tank.litres.value))!;
  const safetyValve = installed('safetyValve:tank', {
    count,
    figures: { setting, dn: q(dn), coldWater },
    need: q(need, 'bar'),
    capacities: [valve],
    findings: [...tooLow, ...rating],
    steps: () => [
      coldWaterStep(inputs, supply),
      leastTankSettingStep(supplyBar),
      step('chosenSetting', null, {}, setting),
    ],
  });

  const ratio = expansionRatio(WATER, COLD_WATER_C, STORE_C);
  const input = { tankVolumeL: tank.totalL, expansionRatio: ratio, supplyBar, safetyValveBar: valve.value };
  const vesselNeed = sizePotableVessel(input);
  if (!vesselNeed) return [installed('expansion:potable', { figures: { coldWater }, findings: tooLow }), safetyValve];
  const vessels = sizeUnits(vesselNeed.nominalL, VESSEL_SIZES_L);
  const each = { need: vesselNeed.nominalL / vessels.count, suggested: vessels.size };
  const volume = assign(project, 'expansion:potable', 'volume', each);
  const vessel = installed('expansion:potable', {
    count: vessels.count,
    figures: {
      volume: q(volume.value, 'L'),
      systemVolume: q(tank.totalL, 'L'),
      precharge: q(vesselNeed.prechargeBar, 'bar'),
      coldWater,
      endPressure: q(vesselNeed.endBar, 'bar'),
      setting,
    },
    need: q(vesselNeed.nominalL, 'L'),
    capacities: [volume],
    findings: [...tooLow, ...checkCapacity('expansion:potable', volume)],
    steps: () => [
      coldWaterStep(inputs, supply),
      expansionRatioStep(WATER, COLD_WATER_C, STORE_C),
      ...potableVesselSteps(input, vesselNeed),
      step('chosenTapVessel', null, {}, q(vessels.count * volume.value, 'L')),
    ],
  });
  return [vessel, safetyValve];
}
