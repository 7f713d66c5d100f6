import type { RoomLoad } from '@/core/design/loads';
import { logMeanExcessK } from '@/core/formulas/excessTemperature';
import { limitWm2, MAX_SURFACE_C, supplyForOutputC } from '@/core/formulas/floorOutput';
import { sumOf } from '@/core/lists';
import {
  EMITTER_RULES,
  SPACINGS_CM,
  type Circuit,
  type Covering,
  type Room,
  type SpacingCm,
} from '@/core/project/rooms';
import { atLeast } from '@/core/tolerance';

import { floorsOf, type FloorBasis } from './basis';
import type { FloorDesign, RemedyCode } from './types';

const CLOSEST_CM = SPACINGS_CM[0];
/** Edited lengths are rounded, which must not open a gap in the floor. */
const FULLY_PIPED = 0.995;
const WIDEST_FIRST = [...SPACINGS_CM].reverse();

export function maxSurfaceC({ kind }: Room): number {
  return kind === 'bathroom' ? MAX_SURFACE_C.bathroom : MAX_SURFACE_C.occupied;
}

/** Where pipe may be laid. */
export function freeFloorM2({ areaM2, unheatedM2 }: Room): number {
  return Math.max(areaM2 - (unheatedM2 ?? 0), 0);
}

/** The part of a circuit that heats its room. */
export function laidM({ lengthM, supplyLenM }: Circuit): number {
  return Math.max(lengthM - 2 * supplyLenM, 0);
}

function ceilingsWm2(load: RoomLoad, basis: FloorBasis, covering: Covering, spacingCm: SpacingCm) {
  const floor = floorsOf(basis)[covering][spacingCm];
  const excessK = logMeanExcessK(basis.highestSupplyC, basis.highestSupplyC - basis.deltaTK, load.tempC) ?? 0;
  return { water: floor.khWm2K * excessK, surface: limitWm2(floor, load.tempC, maxSurfaceC(load.room)) };
}

/** The most that the room's free floor would give if it were built so. */
function capacityWith(load: RoomLoad, basis: FloorBasis, covering: Covering, spacingCm: SpacingCm): number {
  const { water, surface } = ceilingsWm2(load, basis, covering, spacingCm);
  return Math.min(water, surface) * freeFloorM2(load.room);
}

function suggestSpacingCm(load: RoomLoad, needW: number, basis: FloorBasis): SpacingCm {
  const { room } = load;
  // Bare feet feel the stripes between wider pipes.
  if (room.kind === 'bathroom') return CLOSEST_CM;
  for (const spacingCm of WIDEST_FIRST) {
    if (spacingCm > basis.widestSpacingCm) continue;
    if (atLeast(capacityWith(load, basis, room.covering, spacingCm), needW)) return spacingCm;
  }
  return CLOSEST_CM;
}

/** Before its share of the room's heat is known, and so without a supply temperature. */
export function designFloor(load: RoomLoad, needW: number, basis: FloorBasis): FloorDesign {
  const { room } = load;
  const suggestedSpacingCm = suggestSpacingCm(load, needW, basis);
  const spacingCm = room.spacingCm ?? suggestedSpacingCm;
  const pipedM2 = room.circuits ? (sumOf(room.circuits, laidM) * spacingCm) / 100 : Infinity;
  const heatedM2 = pipedM2 >= FULLY_PIPED * freeFloorM2(room) ? freeFloorM2(room) : pipedM2;
  const { water, surface } = ceilingsWm2(load, basis, room.covering, spacingCm);
  const capacityW = Math.min(water, surface) * heatedM2;

  return { spacingCm, suggestedSpacingCm, heatedM2, capacityW, neededSupplyC: null };
}

/** The lowest supply at which the floor gives this heat, or all that its surface limit allows. */
export function neededSupplyC(load: RoomLoad, floor: FloorDesign, heatW: number, basis: FloorBasis): number {
  const characteristic = floorsOf(basis)[load.room.covering][floor.spacingCm];
  const outputWm2 = Math.min(heatW / floor.heatedM2, limitWm2(characteristic, load.tempC, maxSurfaceC(load.room)));
  return supplyForOutputC(characteristic, outputWm2, load.tempC, basis.deltaTK);
}

/** For a floor that falls short: each change that would be enough by itself, the cheapest first. */
export function floorRemedies(load: RoomLoad, floor: FloorDesign, needW: number, basis: FloorBasis): RemedyCode[] {
  const { room } = load;
  const serves = (covering: Covering, spacingCm: SpacingCm) =>
    atLeast(capacityWith(load, basis, covering, spacingCm), needW);
  const fullyPiped = atLeast(floor.heatedM2, freeFloorM2(room));
  const remedies: RemedyCode[] = [];
  if (room.circuits === null && serves(room.covering, floor.suggestedSpacingCm)) remedies.push('closerSpacing');
  if (!fullyPiped && serves(room.covering, floor.spacingCm)) remedies.push('resplitCircuits');
  const withinSurfaceLimit = atLeast(
    ceilingsWm2(load, basis, room.covering, floor.spacingCm).surface * floor.heatedM2,
    needW,
  );
  if (withinSurfaceLimit && atLeast(EMITTER_RULES.floorSupplyC.max, floor.neededSupplyC ?? Infinity)) {
    remedies.push('raiseFloorSupply');
  }
  if (fullyPiped && serves('tile', room.spacingCm ?? CLOSEST_CM)) remedies.push('useTile');
  return [...remedies, 'radiatorsForRest'];
}
