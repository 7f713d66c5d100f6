import type { Covering, Envelope, Room, RoomKind } from './rooms';

const USUAL_COVERING: Record<RoomKind, Covering> = {
  living: 'parquet',
  bedroom: 'parquet',
  kitchen: 'tile',
  bathroom: 'tile',
  hall: 'tile',
  other: 'parquet',
};

export function usualCovering(kind: RoomKind): Covering {
  return USUAL_COVERING[kind];
}

/** A room of which only kind and area are known. */
export function newRoom(id: string, kind: RoomKind, areaM2: number, storey = 0): Room {
  return {
    id,
    kind,
    name: '',
    storey,
    areaM2,
    heatLossW: null,
    envelope: null,
    tempC: null,
    heating: null,
    covering: usualCovering(kind),
    spacingCm: null,
    unheatedM2: null,
    supplyLenM: null,
    circuits: null,
    radiatorCount: null,
    radiatorLengthMm: null,
  };
}

export const NEW_ENVELOPE: Envelope = {
  outerWallM: null,
  windowM2: null,
  coldWallM: null,
  above: null,
  below: null,
  airChangesPerH: null,
};
