import type { RoomLoad } from '@/core/design/loads';
import { flowForLoad } from '@/core/formulas/flow';
import { radiatorOutputWm, splitRadiators, type RadiatorSplit } from '@/core/formulas/radiator';
import { ROOM_RULES } from '@/core/project/rooms';
import { atLeast, ceilTolerant } from '@/core/tolerance';

import type { RadiatorBasis } from './basis';
import type { Radiator } from './types';

/** With less, the flow would grow without bound. */
const MIN_RADIATOR_DROP_K = 2;

/** Null where the water cannot heat this room. */
export function outputWmIn(load: RoomLoad, basis: RadiatorBasis): number | null {
  const { supplyC, returnC } = basis;
  if (!atLeast(supplyC - returnC, MIN_RADIATOR_DROP_K)) return null;
  return radiatorOutputWm(basis.ratedWm, { supplyC, returnC, roomC: load.tempC }, basis.exponent);
}

/** With only the count or only the length typed, the other half is recalculated. */
export function sizeRadiators(
  load: RoomLoad,
  lengthM: number,
  standsAlone: boolean,
  basis: RadiatorBasis,
): RadiatorSplit {
  const { radiatorCount: count, radiatorLengthMm: lengthMm, areaM2 } = load.room;
  if (lengthMm !== null) return { count: count ?? Math.max(1, ceilTolerant((lengthM * 1000) / lengthMm)), lengthMm };
  if (count !== null) {
    const each = splitRadiators(lengthM, Infinity, count);
    return { count, lengthMm: Math.min(each.lengthMm, ROOM_RULES.radiatorLengthMm.max) };
  }
  // The rest of a flat is several rooms, and each would have its own radiator and valve.
  const rooms = load.isRest && standsAlone ? ceilTolerant(areaM2 / basis.areaPerRadiatorM2) : 1;
  return splitRadiators(lengthM, basis.maxLengthMm, rooms);
}

export function radiatorsOf(
  load: RoomLoad,
  { count, lengthMm }: RadiatorSplit,
  shares: { heatW: number; outputWm: number; supplyLenM: number },
  basis: RadiatorBasis,
): Radiator[] {
  const roomId = load.room.id;
  const heatW = shares.heatW / count;
  const each = {
    roomId,
    storey: load.storey,
    supplyLenM: shares.supplyLenM,
    heatW,
    flowLh: flowForLoad(heatW, basis.supplyC - basis.returnC, basis.glycolFactor),
    lengthMm,
    outputW: (shares.outputWm * lengthMm) / 1000,
    volumeL: (basis.litresPerM * lengthMm) / 1000,
  };
  return Array.from({ length: count }, (_, index) => ({ id: `${roomId}-r${index + 1}`, number: index + 1, ...each }));
}
