/** Shared by every comparison and ceiling, so that 50 × 1.1 fits a 55 kW boiler. */
const RELATIVE_TOLERANCE = 1e-9;

export function atLeast(value: number, bound: number): boolean {
  return value >= bound - Math.abs(bound) * RELATIVE_TOLERANCE;
}

export function exceeds(value: number, bound: number): boolean {
  return !atLeast(bound, value);
}

export function sameNumber(a: number, b: number): boolean {
  return atLeast(a, b) && atLeast(b, a);
}

export function ceilTolerant(value: number): number {
  // Adding 0 turns the −0 of a tiny negative input into 0.
  return Math.ceil(value - Math.abs(value) * RELATIVE_TOLERANCE) + 0;
}

/** The smallest size that covers the need, from an ascending list; null when none does. */
export function smallestCovering(ascendingSizes: readonly number[], need: number): number | null {
  return ascendingSizes.find((size) => atLeast(size, need)) ?? null;
}

export function tenths(value: number): number {
  return Math.round(value * 10) / 10;
}
