import { pipeSizeById, type PipeSize } from '@/core/data/pipes';
import { memoByIdentity } from '@/core/memo';

import type { CircuitKey } from './types';

/** A run's place among those of its riser or its flat. */
export const RUN_PLACES = {
  /** The stretch of main that leads to the riser. */
  main: 'main',
  floor: (floor: number): string => `floor-${floor}`,
  branch: 'branch',
  feed: (manifoldId: string): string => `feed-${manifoldId}`,
  lead: (radiatorId: string): string => `lead-${radiatorId}`,
};

/** `ufh/riser/0/floor-3`: where a typed size is stored. */
export function riserRunKey(circuit: CircuitKey, riser: number, place: string): string {
  return `${circuit}/riser/${riser}/${place}`;
}

/** `radiators/flat/u7/branch` */
export function flatRunKey(circuit: CircuitKey, apartmentId: string, place: string): string {
  return `${circuit}/flat/${apartmentId}/${place}`;
}

export type SizesByPlace = ReadonlyMap<string, PipeSize>;

/** One circuit's typed sizes, by riser number and by apartment id. */
export type TypedSizes = Record<'riser' | 'flat', Map<string, Map<string, PipeSize>>>;

/** Sorted once, so that no run has to build its key. What names no circuit or size is left out. */
export const typedSizesOf = memoByIdentity((sizes: Record<string, string>): Record<CircuitKey, TypedSizes> => {
  const none = (): TypedSizes => ({ riser: new Map(), flat: new Map() });
  const typed = { ufh: none(), radiators: none() };
  for (const [key, sizeId] of Object.entries(sizes)) {
    const [circuit, level, owner = '', place = ''] = key.split('/');
    const size = pipeSizeById(sizeId);
    if (!size || (circuit !== 'ufh' && circuit !== 'radiators') || (level !== 'riser' && level !== 'flat')) continue;
    const owners = typed[circuit][level];
    owners.set(owner, (owners.get(owner) ?? new Map<string, PipeSize>()).set(place, size));
  }
  return typed;
});
