import {
  fluidProblem,
  freezingPointC,
  GLYCOL_RANGE_PCT,
  glycolFlowFactor,
  temperatureRangeC,
  WATER,
  type Fluid,
} from '@/core/formulas/fluid';
import type { EmitterTemperatures } from '@/core/formulas/excessTemperature';
import { positive, type NumberRule } from '@/core/numberRule';
import { FLUIDS, PLANT_RULES } from '@/core/project/plant';
import { ceilTolerant } from '@/core/tolerance';
import { q } from '@/core/units';

import { sharing, type Known, type Values } from './declaration';
import type { Worksheet } from './worksheet';

export const LOAD_KW = positive('kW', 1e7);
export const LOAD_W = positive('W', 1e10);
export const FLOW_M3H = positive('m3h', 1e7);
export const DELTA_TK = positive('K', 200);
export const TEMPERATURE_C: NumberRule = { unit: 'C', min: -50, max: 300 };
/** Heating water never needs the minus key. */
export const WARM_C: NumberRule = { unit: 'C', min: 0, max: 200 };
export const DROP_KPA: NumberRule = { unit: 'kPa', min: 0, max: 100_000 };
export const HEIGHT_M: NumberRule = { unit: 'm', min: 0, max: 1000 };

export const hasGlycol = (known: Known): boolean => known.fluid !== 'water';

export const FLUID_INPUTS = sharing(
  { group: 'fluid' },
  {
    fluid: { options: FLUIDS, assumed: (known) => (known.glycolPct ? 'ethylene' : 'water') },
    glycolPct: { unit: 'pct', min: 0, max: 100, assumed: PLANT_RULES.glycolPct.assumed, applies: hasGlycol },
  },
);

type FluidValues = Values<typeof FLUID_INPUTS>;

export function fluidOf({ fluid, glycolPct }: FluidValues): Fluid {
  return fluid === 'water' || glycolPct === 0 ? WATER : { kind: fluid, glycolPct };
}

/** Refuses a fluid that has no properties at this temperature. */
export function acceptsFluid<Input extends string>(
  sheet: Worksheet<Input | 'glycolPct', never>,
  fluid: Fluid,
  tempC: number,
  at: Input,
): boolean {
  const problem = fluidProblem(fluid, tempC);
  if (problem === 'concentrationOutOfRange') {
    const range = { min: q(GLYCOL_RANGE_PCT.min, 'pct'), max: q(GLYCOL_RANGE_PCT.max, 'pct') };
    sheet.refuse(problem, range, { at: 'glycolPct' });
  } else if (problem) {
    const { min, max } = temperatureRangeC(fluid);
    sheet.refuse(problem, { min: q(min, 'C'), max: q(max, 'C'), freezing: q(freezingPointC(fluid), 'C') }, { at });
  }
  return !problem;
}

/** What the trade's flow is multiplied by; null once refused. Plain water needs no table, so it has no limits. */
export function flowFactorOf<Input extends string>(
  sheet: Worksheet<Input | 'glycolPct', never>,
  values: FluidValues,
  tempC: number,
  at: Input,
): number | null {
  const fluid = fluidOf(values);
  if (fluid === WATER) return 1;
  return acceptsFluid(sheet, fluid, tempC, at) ? glycolFlowFactor(fluid, tempC) : null;
}

/** Refuses water that could not warm the room. */
export function acceptsEmitter(sheet: Worksheet<'returnC', never>, temperatures: EmitterTemperatures): boolean {
  const { supplyC, returnC, roomC } = temperatures;
  if (returnC > supplyC) sheet.refuse('returnAboveSupply', {}, { at: 'returnC' });
  else if (returnC <= roomC) sheet.refuse('returnNotAboveRoom', {}, { at: 'returnC' });
  return returnC <= supplyC && returnC > roomC;
}

/** A figure for a cure's button: never less than needed, and short enough to read. */
export function roundedUp(value: number, stepsPerUnit = 1): number {
  return ceilTolerant(value * stepsPerUnit) / stepsPerUnit;
}
