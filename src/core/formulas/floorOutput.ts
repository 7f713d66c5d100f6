/**
 * Heat from a floor with pipes in its screed, by the method of EN 1264-2, type A. The factor tables are those on which
 * two open transcriptions of the standard agree, one of them AixLib's; their rows are spacings.
 */
import FACTORS from '@/core/data/floorFactors.json';
import type { NumberRule } from '@/core/numberRule';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { logExcessStep, logMeanExcessK } from './excessTemperature';
import { along } from './interpolation';

export interface FloorBuildUp {
  spacingCm: number;
  coveringM2KW: number;
  pipeOuterMm: number;
  pipeWallMm: number;
  /** The cover above the pipe. */
  screedMm: number;
  screedWmK: number;
  /** 0.35, as for PE-X, when left out. */
  pipeWmK?: number;
}

/** Where the method holds. It also wants `screedMm / 1000 / screedWmK` of at least `MIN_SCREED_M2KW`. */
export const FLOOR_METHOD_RULES = {
  spacingCm: { unit: 'cm', min: 5, max: 37.5 },
  coveringM2KW: { unit: 'm2KW', min: 0, max: 0.15 },
  pipeOuterMm: { unit: 'mm', min: 8, max: 30 },
  pipeWallMm: { unit: 'mm', min: 0.5, max: 3.5 },
  screedMm: { unit: 'mm', min: 10, max: 200 },
  screedWmK: { unit: 'WmK', min: 0.5, max: 3 },
} satisfies Record<string, NumberRule>;
export const MIN_SCREED_M2KW = 0.01;

export const MAX_SURFACE_C = { occupied: 29, bathroom: 33, edgeZone: 35 };

export const PEX_WMK = 0.35;

const SURFACE_WM2K = 10.8;
const REFERENCE = { screedM: 0.045, pipeOuterM: 0.02, pipeWallM: 0.002, pipeWmK: PEX_WMK, systemWm2K: 6.7, excessK: 9 };
const SURFACE_LAW = { factor: 8.92, exponent: 1.1 };

function across(table: number[][], rows: number[], row: number, columns: number[], column: number): number {
  return along(rows, row, (i) => along(columns, column, (j) => table[i]![j]!));
}

/** aB. The 0.045 m is the method's own figure, not this floor's screed. */
export function coveringFactor(coveringM2KW: number, screedWmK: number): number {
  return (1 / SURFACE_WM2K + REFERENCE.screedM) / (1 / SURFACE_WM2K + REFERENCE.screedM / screedWmK + coveringM2KW);
}

/** Past the tables' widest spacing, the method takes that floor and thins its output out over the wider strip. */
function tabledSpacing({ spacingCm }: FloorBuildUp) {
  const tabledCm = Math.min(spacingCm, FLOOR_METHOD_RULES.spacingCm.max);
  return { spacingM: tabledCm / 100, thinning: tabledCm / spacingCm };
}

function factorsOf(floor: FloorBuildUp) {
  const { spacingM } = tabledSpacing(floor);
  const outerM = floor.pipeOuterMm / 1000;
  // Screed beyond this no longer spreads the heat and is only a resistance.
  const spreadingM = Math.min(floor.screedMm / 1000, Math.max(0.1, spacingM / 2));
  const tabled = (table: number[][]) =>
    across(table, FACTORS.spacingM, spacingM, FACTORS.coveringM2KW, floor.coveringM2KW);
  const aB = coveringFactor(floor.coveringM2KW, floor.screedWmK);
  const fT = along(FACTORS.coveringM2KW, floor.coveringM2KW, (index) => FACTORS.aT[index]!) ** (1 - spacingM / 0.075);
  const fu = tabled(FACTORS.aU) ** (100 * (REFERENCE.screedM - spreadingM));
  const fD = tabled(FACTORS.aD) ** (250 * (outerM - REFERENCE.pipeOuterM));
  const product = aB * fT * fu * fD;
  const wall = (wallM: number, wallWmK: number) => Math.log(outerM / (outerM - 2 * wallM)) / (2 * wallWmK);
  const otherWall =
    wall(floor.pipeWallMm / 1000, floor.pipeWmK ?? REFERENCE.pipeWmK) - wall(REFERENCE.pipeWallM, REFERENCE.pipeWmK);
  const B = 1 / (1 / REFERENCE.systemWm2K + (1.1 / Math.PI) * product * spacingM * otherWall);
  const extraM2KW = (floor.screedMm / 1000 - spreadingM) / floor.screedWmK;
  return { B, aB, fT, fu, fD, extraM2KW, khWm2K: 1 / (1 / (B * product) + extraM2KW) };
}

/** What a floor can do, whatever the temperatures. */
export interface FloorCharacteristic {
  /** KH: output for each K by which the water exceeds the room. */
  khWm2K: number;
  /** Output when the warmest spot, above a pipe, is 9 K over the room. */
  limitAt9KWm2: number;
}

export function floorCharacteristic(floor: FloorBuildUp): FloorCharacteristic {
  const { khWm2K } = factorsOf(floor);
  const { spacingM, thinning } = tabledSpacing(floor);
  const screedM2KW = floor.screedMm / 1000 / floor.screedWmK;
  const thick = (row: number[]) =>
    along(FACTORS.thickScreedOverSpacing, floor.screedMm / 1000 / spacingM, (index) => row[index]!);
  const [bG, nG] =
    screedM2KW > FACTORS.screedM2KW.at(-1)!
      ? [thick(FACTORS.thickBG), thick(FACTORS.thickNG)]
      : [
          across(FACTORS.bG, FACTORS.spacingM, spacingM, FACTORS.screedM2KW, screedM2KW),
          across(FACTORS.nG, FACTORS.nGSpacingM, spacingM, FACTORS.screedM2KW, screedM2KW),
        ];
  return { khWm2K: khWm2K * thinning, limitAt9KWm2: thinning * khWm2K * (bG / khWm2K) ** (1 / (1 - nG)) };
}

/** The most that a floor may give with no spot above the surface limit; 0 in a room that is already that warm. */
export function limitWm2(floor: FloorCharacteristic, roomC: number, maxSurfaceC: number): number {
  return floor.limitAt9KWm2 * (Math.max(maxSurfaceC - roomC, 0) / REFERENCE.excessK) ** SURFACE_LAW.exponent;
}

/** From q = 8.92 × (surface − room)^1.1. */
export function meanSurfaceC(outputWm2: number, roomC: number): number {
  return roomC + (outputWm2 / SURFACE_LAW.factor) ** (1 / SURFACE_LAW.exponent);
}

/** The supply temperature at which the floor gives this output, with the water cooling by `deltaTK`. */
export function supplyForOutputC(
  floor: FloorCharacteristic,
  outputWm2: number,
  roomC: number,
  deltaTK: number,
): number {
  return roomC + deltaTK / (1 - Math.exp((-deltaTK * floor.khWm2K) / outputWm2));
}

export interface FloorConditions {
  supplyC: number;
  returnC: number;
  roomC: number;
  /** 29 °C when left out. */
  maxSurfaceC?: number;
}

export interface FloorOutput extends FloorCharacteristic {
  excessK: number;
  /** Not capped: compare it with `limitWm2`. */
  outputWm2: number;
  /** The mean over the floor. */
  surfaceC: number;
  limitWm2: number;
}

/** q = KH × ΔθH. Null unless room < return ≤ supply. */
export function floorOutput(floor: FloorBuildUp, conditions: FloorConditions): FloorOutput | null {
  const { supplyC, returnC, roomC, maxSurfaceC = MAX_SURFACE_C.occupied } = conditions;
  const excessK = logMeanExcessK(supplyC, returnC, roomC);
  if (excessK === null) return null;
  const characteristic = floorCharacteristic(floor);
  const outputWm2 = characteristic.khWm2K * excessK;
  return {
    ...characteristic,
    excessK,
    outputWm2,
    surfaceC: meanSurfaceC(outputWm2, roomC),
    limitWm2: limitWm2(characteristic, roomC, maxSurfaceC),
  };
}

export type FloorStepCode = 'floorCoefficient' | 'logExcess' | 'floorOutput' | 'floorLimit' | 'floorSurface';

export function surfaceStep(outputWm2: number, roomC: number): Step<FloorStepCode> {
  const terms = { Ti: q(roomC, 'C'), q: q(outputWm2, 'Wm2') };
  return step('floorSurface', '{Ti} + ({q} / 8.92)^(1 / 1.1)', terms, q(meanSurfaceC(outputWm2, roomC), 'C'));
}

/** Up to the output and its limit; `surfaceStep` follows for the output that is really used. Empty where there is none. */
export function floorOutputSteps(floor: FloorBuildUp, conditions: FloorConditions): Step<FloorStepCode>[] {
  const output = floorOutput(floor, conditions);
  if (!output) return [];
  const { B, aB, fT, fu, fD, extraM2KW } = factorsOf(floor);
  const terms: Step['terms'] = { B: q(B, 'Wm2K'), aB: q(aB), fT: q(fT), fu: q(fu), fD: q(fD) };
  let formula = '{B} × {aB} × {fT} × {fu} × {fD}';
  if (extraM2KW > 0) {
    formula = `1 / (1 / (${formula}) + {Rs})`;
    terms.Rs = q(extraM2KW, 'm2KW');
  }
  if (tabledSpacing(floor).thinning < 1) {
    formula += ` × ${FLOOR_METHOD_RULES.spacingCm.max} / {T}`;
    terms.T = q(floor.spacingCm, 'cm');
  }
  const KH = q(output.khWm2K, 'Wm2K');
  const limitTerms = {
    q9: q(output.limitAt9KWm2, 'Wm2'),
    Tmax: q(conditions.maxSurfaceC ?? MAX_SURFACE_C.occupied, 'C'),
    Ti: q(conditions.roomC, 'C'),
  };
  return [
    step('floorCoefficient', formula, terms, KH),
    logExcessStep(conditions, output.excessK),
    step('floorOutput', '{KH} × {Δθ}', { KH, Δθ: q(output.excessK, 'K') }, q(output.outputWm2, 'Wm2')),
    step('floorLimit', '{q9} × (max({Tmax} − {Ti}; 0) / 9)^1.1', limitTerms, q(output.limitWm2, 'Wm2')),
  ];
}
