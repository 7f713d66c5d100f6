import tables from '@/core/data/fluids.json';

export interface Fluid {
  kind: 'water' | 'ethylene' | 'propylene';
  /** By mass; unused with plain water. */
  glycolPct: number;
}

export const WATER: Fluid = { kind: 'water', glycolPct: 0 };

export interface FluidProperties {
  densityKgM3: number;
  cpJKgK: number;
  viscosityPaS: number;
}

const WATER_RANGE_C = { min: 1, max: 110 };
const GLYCOL_RANGE_C = { min: -10, max: 100 };
export const GLYCOL_RANGE_PCT = { min: 10, max: 50 };
const MIX_STEP_PCT = 5;

export function temperatureRangeC({ kind }: Fluid): { min: number; max: number } {
  return kind === 'water' ? WATER_RANGE_C : GLYCOL_RANGE_C;
}

const linear = (low: number, high: number, share: number): number => low + (high - low) * share;
const logarithmic = (low: number, high: number, share: number): number => low * (high / low) ** share;

/** The row at or below a fractional position. Past either end the last two rows are extended. */
function rowBelow(position: number, rowCount: number): number {
  return Math.min(rowCount - 2, Math.max(0, Math.floor(position)));
}

function readColumn(column: readonly number[], position: number, between = linear): number {
  const row = rowBelow(position, column.length);
  return between(column[row]!, column[row + 1]!, position - row);
}

function readTable(table: typeof tables.water, tempC: number): FluidProperties {
  const position = (tempC - table.fromC) / table.stepK;
  return {
    densityKgM3: readColumn(table.densityKgM3, position),
    cpJKgK: readColumn(table.cpJKgK, position),
    viscosityPaS: readColumn(table.viscosityMPaS, position, logarithmic) / 1000,
  };
}

/** For glycol, valid from 10 to 50 %. */
export function freezingPointC({ kind, glycolPct }: Fluid): number {
  return kind === 'water' ? 0 : readColumn(tables[kind].freezingCByPct, glycolPct - GLYCOL_RANGE_PCT.min);
}

export type FluidProblem = 'concentrationOutOfRange' | 'frozen' | 'temperatureOutOfRange';

/** Why the tables have no answer; null where they have one. */
export function fluidProblem(fluid: Fluid, tempC: number): FluidProblem | null {
  const within = (value: number, { min, max }: typeof WATER_RANGE_C): boolean => value >= min && value <= max;
  if (fluid.kind !== 'water' && !within(fluid.glycolPct, GLYCOL_RANGE_PCT)) return 'concentrationOutOfRange';
  if (tempC <= freezingPointC(fluid)) return 'frozen';
  return within(tempC, temperatureRangeC(fluid)) ? null : 'temperatureOutOfRange';
}

/**
 * Interpolated in tables from CoolProp 6.7.0, viscosity by its logarithm. Throws where `fluidProblem` names one, since
 * any number would be wrong.
 */
export function fluidProperties(fluid: Fluid, tempC: number): FluidProperties {
  const problem = fluidProblem(fluid, tempC);
  if (problem) throw new RangeError(`No properties for ${fluid.kind} at ${tempC} °C: ${problem}`);
  if (fluid.kind === 'water') return readTable(tables.water, tempC);

  const { mixes } = tables[fluid.kind];
  const position = (fluid.glycolPct - GLYCOL_RANGE_PCT.min) / MIX_STEP_PCT;
  const row = rowBelow(position, mixes.length);
  const weaker = readTable(mixes[row]!, tempC);
  const stronger = readTable(mixes[row + 1]!, tempC);
  return {
    densityKgM3: linear(weaker.densityKgM3, stronger.densityKgM3, position - row),
    cpJKgK: linear(weaker.cpJKgK, stronger.cpJKgK, position - row),
    viscosityPaS: logarithmic(weaker.viscosityPaS, stronger.viscosityPaS, position - row),
  };
}

/** How much more of this fluid than of water carries the same heat: the ratio of their ρ·cp. */
export function glycolFlowFactor(fluid: Fluid, tempC: number): number {
  if (fluid.kind === 'water') return 1;
  const mix = fluidProperties(fluid, tempC);
  const water = fluidProperties(WATER, Math.max(tempC, WATER_RANGE_C.min));
  return (water.densityKgM3 * water.cpJKgK) / (mix.densityKgM3 * mix.cpJKgK);
}

/** Growth per litre of cold fill: ρ(fill) / ρ(max) − 1. */
export function expansionRatio(fluid: Fluid, fillC: number, maxC: number): number {
  return fluidProperties(fluid, fillC).densityKgM3 / fluidProperties(fluid, maxC).densityKgM3 - 1;
}

const ATMOSPHERE_KPA = 101.325;

/** Gauge pressure that keeps water from boiling: zero up to 100 °C. Valid to 110 °C. */
export function vapourGaugeBar(tempC: number): number {
  if (tempC <= 100) return 0;
  return (readColumn(tables.waterVapourKpa, tempC - tables.water.fromC) - ATMOSPHERE_KPA) / 100;
}
