import { ceilTolerant, smallestCovering } from '@/core/tolerance';

/** Equal units in parallel: boilers or tanks. */
export interface UnitSet {
  count: number;
  size: number;
}

/**
 * The fewest equal units that cover a need, then the smallest listed size that does at that count.
 * With the count or the size fixed, the other half is worked out; a fixed count that is too low gets the largest size.
 */
export function sizeUnits(
  need: number,
  ascendingSizes: readonly number[],
  fixed: { count?: number | null; size?: number | null } = {},
): UnitSet {
  const largest = fixed.size ?? Math.max(...ascendingSizes);
  const count = fixed.count ?? Math.max(1, ceilTolerant(need / largest));
  return { count, size: fixed.size ?? smallestCovering(ascendingSizes, need / count) ?? largest };
}
