import { leakM3h } from '@/core/formulas/roomLoss';
import { sumOf } from '@/core/lists';
import type { UnitKind } from '@/core/project/building';
import { newRoom } from '@/core/project/newRoom';
import { REST_ID_PREFIX, type Layout, type Room } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';

import {
  assumedRoomC,
  calculateLoss,
  lossSourceOf,
  outerAreaM2,
  surfacesOf,
  type CalculatedLoss,
  type LossBasis,
  type LossSource,
  type Surroundings,
} from './roomLoads';

/** All about a flat, beside its layout, that its load depends on. */
export interface FlatPlace {
  kind: UnitKind;
  areaM2: number;
  storeys: number;
  lowest: boolean;
  highest: boolean;
}

export interface RoomLoad {
  room: Room;
  /** It stands for the area that no room covers, and is not in the layout. */
  isRest: boolean;
  /** The room's own, unless the house no longer has that many. */
  storey: number;
  tempC: number;
  source: LossSource;
  lossW: number;
  calculation: CalculatedLoss | null;
}

export interface FlatLoad {
  layout: Layout;
  storeys: number;
  /** The layout's rooms, then the rest of each storey. */
  rooms: RoomLoad[];
  loadW: number;
  /** The area whose loss is estimated, and the loss of all the other rooms. */
  estimatedM2: number;
  ownLossW: number;
  /** By which the rooms exceed the flat. */
  excessM2: number;
}

/** A block is taken to stand over an unheated basement and a house on the ground, both under an attic. */
export function surroundingsOf(place: FlatPlace, storey: number): Surroundings {
  const inHouse = place.kind === 'house';
  const underLowest = inHouse ? 'ground' : 'unheated';
  return {
    inHouse,
    above: place.highest && storey >= place.storeys - 1 ? 'attic' : 'heated',
    below: place.lowest && storey === 0 ? underLowest : 'heated',
  };
}

/** Storeys are taken to be equal, so the uncovered area goes to those that have room for it. */
function restRooms(covered: readonly RoomLoad[], restM2: number, place: FlatPlace, basis: LossBasis): RoomLoad[] {
  const gapsM2 = Array.from({ length: place.storeys }, (_, storey) => {
    const takenM2 = sumOf(covered, (load) => (load.storey === storey ? load.room.areaM2 : 0));
    const storeyM2 = place.areaM2 / place.storeys;
    return exceeds(storeyM2, takenM2) ? storeyM2 - takenM2 : 0;
  });
  const allGapsM2 = sumOf(gapsM2, (gapM2) => gapM2);
  const covering = place.kind === 'shop' ? 'tile' : basis.restCovering;
  return gapsM2.flatMap((gapM2, storey): RoomLoad[] => {
    if (gapM2 === 0) return [];
    const areaM2 = restM2 * (gapM2 / allGapsM2);
    const room = { ...newRoom(`${REST_ID_PREFIX}${storey + 1}`, 'other', areaM2, storey), covering };
    const lossW = areaM2 * basis.effectiveWm2;
    return [{ room, isRest: true, storey, tempC: basis.indoorC, source: 'estimated', lossW, calculation: null }];
  });
}

export function solveFlatLoad(layout: Layout, place: FlatPlace, basis: LossBasis): FlatLoad {
  const coveredM2 = sumOf(layout.rooms, ({ areaM2 }) => areaM2);
  const hasRest = exceeds(place.areaM2, coveredM2);
  const excessM2 = exceeds(coveredM2, place.areaM2) ? coveredM2 - place.areaM2 : 0;
  const surfaces = layout.rooms.map((room) =>
    room.envelope && room.heatLossW === null
      ? surfacesOf(room, room.envelope, surroundingsOf(place, Math.min(room.storey, place.storeys - 1)), basis)
      : null,
  );
  const dwellingLeakM3h = hasRest
    ? Infinity
    : sumOf(surfaces, (ofRoom) => (ofRoom ? leakM3h(outerAreaM2(ofRoom), basis.permeabilityM3hM2) : Infinity));

  let estimatedM2 = place.areaM2 + excessM2;
  let ownLossW = 0;
  const rooms = layout.rooms.map((room, index): RoomLoad => {
    const tempC = room.tempC ?? assumedRoomC(room, basis.indoorC);
    const ofRoom = surfaces[index];
    const calculation = ofRoom ? calculateLoss(room, tempC, ofRoom, dwellingLeakM3h, basis) : null;
    const ownW = room.heatLossW ?? calculation?.lossW;
    if (ownW !== undefined) {
      estimatedM2 -= room.areaM2;
      ownLossW += ownW;
    }
    const storey = Math.min(room.storey, place.storeys - 1);
    const lossW = ownW ?? room.areaM2 * basis.effectiveWm2;
    return { room, isRest: false, storey, tempC, source: lossSourceOf(room), lossW, calculation };
  });
  if (hasRest) rooms.push(...restRooms(rooms, place.areaM2 - coveredM2, place, basis));
  else if (rooms.every(({ source }) => source !== 'estimated')) estimatedM2 = 0;

  // Not the sum of the rooms, which differs in its last digit: with nothing typed, this is area × W/m² exactly.
  const loadW = ownLossW + estimatedM2 * basis.effectiveWm2;
  return { layout, storeys: place.storeys, rooms, loadW, estimatedM2, ownLossW, excessM2 };
}
