import { addTo, ascending } from '@/core/lists';
import { memoByIdentity } from '@/core/memo';

import type { FlatEmitters } from './types';

export interface EmitterQuantities {
  /** Underfloor manifolds, fewest ports first. */
  manifolds: { ports: number; count: number }[];
  /** Shortest first. */
  radiators: { lengthMm: number; count: number }[];
  /** Floor with pipe under it. */
  heatedM2: number;
}

/** For the parts list. The pipe's metres and the count of loops are on the circuit. */
export const emitterQuantities = memoByIdentity((flats: readonly FlatEmitters[]): EmitterQuantities => {
  const alike = new Map<FlatEmitters, number>();
  for (const flat of flats) addTo(alike, flat, 1);
  const manifolds = new Map<number, number>();
  const radiators = new Map<number, number>();
  let heatedM2 = 0;
  for (const [flat, times] of alike) {
    for (const { ports } of flat.manifolds) addTo(manifolds, ports, times);
    for (const { lengthMm } of flat.radiators) addTo(radiators, lengthMm, times);
    for (const { floor, loops } of flat.rooms) if (floor && loops.length > 0) heatedM2 += floor.heatedM2 * times;
  }
  return {
    manifolds: ascending(manifolds).map(([ports, count]) => ({ ports, count })),
    radiators: ascending(radiators).map(([lengthMm, count]) => ({ lengthMm, count })),
    heatedM2,
  };
});
