/**
 * Loss coefficients ζ for DN10–15, DN20–25, DN32–40 and DN50 up, from notes on a German trade table book. Sources differ
 * by a factor of two, so these are assumptions.
 */
const ZETA_BY_SIZE = {
  elbow: [2, 1.5, 1, 1],
  teeDividing: [1.5, 1.5, 1.5, 1.5],
  teeJoining: [1, 1, 1, 1],
  teeStraight: [0.5, 0.5, 0.5, 0.5],
  ballValve: [0.5, 0.6, 0.8, 0.8],
  strainer: [7.5, 5, 2, 1.2],
  radiator: [2.5, 2.5, 2.5, 2.5],
  header: [0.5, 0.5, 0.5, 0.5],
} as const;

export type Fitting = keyof typeof ZETA_BY_SIZE;
export type FittingCounts = Partial<Record<Fitting, number>>;

/** Σζ of so many of each fitting, in a pipe of this nominal size. */
export function zetaOf(fittings: FittingCounts, dn: number): number {
  const column = dn <= 15 ? 0 : dn <= 25 ? 1 : dn <= 40 ? 2 : 3;
  let sum = 0;
  for (const fitting of Object.keys(fittings) as Fitting[]) sum += fittings[fitting]! * ZETA_BY_SIZE[fitting][column];
  return sum;
}
