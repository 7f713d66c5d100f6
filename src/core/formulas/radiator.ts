/** Panel radiators away from their rating point, by the method of EN 442. */
import { ceilTolerant, exceeds } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { logExcessStep, logMeanExcessK, temperatureTerms, type EmitterTemperatures } from './excessTemperature';

export const RADIATOR_EXPONENT = 1.3;
const RATED_EXCESS_K = 50;
const LENGTH_STEP_MM = 100;
const MIN_RADIATOR_MM = 400;
/** Below this (return − room) / (supply − room), the arithmetic mean overstates the output. */
const LOG_MEAN_BELOW = 0.7;

function needsLogMean({ supplyC, returnC, roomC }: EmitterTemperatures): boolean {
  return exceeds(LOG_MEAN_BELOW, (returnC - roomC) / (supplyC - roomC));
}

/** Mean water minus room temperature. Null unless room < return ≤ supply. */
function radiatorExcessK(temperatures: EmitterTemperatures): number | null {
  const { supplyC, returnC, roomC } = temperatures;
  const logMeanK = logMeanExcessK(supplyC, returnC, roomC);
  return logMeanK === null || needsLogMean(temperatures) ? logMeanK : (supplyC + returnC) / 2 - roomC;
}

/** Output over rated output: (ΔT / 50)^n. */
export function radiatorFactor(excessK: number, exponent = RADIATOR_EXPONENT): number {
  return (excessK / RATED_EXCESS_K) ** exponent;
}

/** Turkish catalogues often print W/m for 90/70/20, which is 60 K; this gives the figure for 75/65/20. */
export function ratedFrom9070(printedWm: number, exponent = RADIATOR_EXPONENT): number {
  return printedWm / radiatorFactor(60, exponent);
}

/** Output of one metre at these temperatures, from its rating at 50 K. Null for impossible temperatures. */
export function radiatorOutputWm(
  ratedWm: number,
  temperatures: EmitterTemperatures,
  exponent = RADIATOR_EXPONENT,
): number | null {
  const excessK = radiatorExcessK(temperatures);
  return excessK === null ? null : ratedWm * radiatorFactor(excessK, exponent);
}

export interface RadiatorSplit {
  count: number;
  /** Of each. */
  lengthMm: number;
}

/** Equal radiators, in steps of 100 mm and at least 400 mm, that together reach the length. */
export function splitRadiators(lengthM: number, maxLengthMm: number, atLeastCount = 1): RadiatorSplit {
  const steps = ceilTolerant((lengthM * 1000) / LENGTH_STEP_MM);
  const count = Math.max(atLeastCount, Math.ceil(steps / Math.floor(maxLengthMm / LENGTH_STEP_MM)));
  return { count, lengthMm: Math.max(MIN_RADIATOR_MM, Math.ceil(steps / count) * LENGTH_STEP_MM) };
}

export type RadiatorStepCode = 'ratedAt50K' | 'logExcess' | 'meanExcess' | 'radiatorOutput' | 'radiatorLength';

export function ratedFrom9070Step(printedWm: number, exponent = RADIATOR_EXPONENT): Step<RadiatorStepCode> {
  const terms = { q60: q(printedWm, 'Wm'), n: q(exponent) };
  return step('ratedAt50K', '{q60} / (60 / 50)^{n}', terms, q(ratedFrom9070(printedWm, exponent), 'Wm'));
}

/** Empty for impossible temperatures. */
export function radiatorSteps(
  needW: number,
  ratedWm: number,
  temperatures: EmitterTemperatures,
  exponent = RADIATOR_EXPONENT,
): Step<RadiatorStepCode>[] {
  const excessK = radiatorExcessK(temperatures);
  if (excessK === null) return [];
  const ΔT = q(excessK, 'K');
  const output = q(ratedWm * radiatorFactor(excessK, exponent), 'Wm');
  return [
    needsLogMean(temperatures)
      ? logExcessStep(temperatures, excessK)
      : step('meanExcess', '({Ts} + {Tr}) / 2 − {Ti}', temperatureTerms(temperatures), ΔT),
    step('radiatorOutput', '{q50} × ({ΔT} / 50)^{n}', { q50: q(ratedWm, 'Wm'), ΔT, n: q(exponent) }, output),
    step('radiatorLength', '{Q} / {q}', { Q: q(needW, 'W'), q: output }, q(needW / output.value, 'm')),
  ];
}
