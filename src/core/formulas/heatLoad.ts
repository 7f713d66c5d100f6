/** The temperature difference at which the factor table is stated. */
export const FACTOR_DELTA_TK = 30;

/** Heat loss of one m² of floor: factor × (indoor − outdoor) / 30. An estimate for whole flats, not a room method. */
export function effectiveWm2(factorWm2: number, indoorC: number, outdoorC: number): number {
  return (factorWm2 * (indoorC - outdoorC)) / FACTOR_DELTA_TK;
}
