import { memoByIdentity, memoLast } from '@/core/memo';
import { floorCount, type Apartment } from '@/core/project/building';
import { networkValue, type NetworkSettings } from '@/core/project/network';

import { overridable, type Overridable } from '../results';

/** One shaft usually serves this many doors on a landing. */
export const FLATS_PER_RISER = 4;

const unitsByFloor = memoByIdentity((apartments: readonly Apartment[]): Int32Array => {
  const counts = new Int32Array(floorCount(apartments));
  for (let index = 0; index < apartments.length; index++) counts[apartments[index]!.floor]!++;
  return counts;
});

/** More risers than this would serve no flat. */
export function mostUnitsOnAFloor(apartments: readonly Apartment[]): number {
  return Math.max(...unitsByFloor(apartments));
}

export function riserCountOf(apartments: readonly Apartment[], settings: NetworkSettings): Overridable {
  const most = mostUnitsOnAFloor(apartments);
  const count = overridable(Math.ceil(most / FLATS_PER_RISER), settings.risers);
  return { ...count, value: Math.min(count.value, most) };
}

export function mainCountOf(settings: NetworkSettings, risers: number): number {
  return Math.min(networkValue(settings, 'mains'), risers);
}

/** Deals `count` things in a row out to `groups` neighbouring groups, as evenly as can be. */
export function groupOf(index: number, count: number, groups: number): number {
  return Math.floor((index * groups) / count);
}

/** Where each flat joins a riser. The tee of riser r on floor f has the index r × floors + f. */
export interface Placement {
  floors: number;
  risers: number;
  /** In the order of the apartments. */
  teeOfFlat: Int32Array;
}

export function placeFlats(apartments: readonly Apartment[], risers: number): Placement {
  const onFloor = unitsByFloor(apartments);
  const floors = onFloor.length;
  const placed = new Int32Array(floors);
  const teeOfFlat = new Int32Array(apartments.length);
  for (let index = 0; index < apartments.length; index++) {
    const { floor } = apartments[index]!;
    teeOfFlat[index] = groupOf(placed[floor]!++, onFloor[floor]!, risers) * floors + floor;
  }
  return { floors, risers, teeOfFlat };
}

export const placementOf = memoLast(placeFlats);

export function isHouse(apartments: readonly Apartment[]): boolean {
  return apartments.length === 1 && apartments[0]!.kind === 'house';
}
