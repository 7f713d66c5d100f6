import fc from 'fast-check';

export const between = (min, max) => fc.double({ min, max, noNaN: true });

/** Within a share of the expected value, or all but 0 where that is 0. */
export function expectNear(actual, expected, share = 1e-9) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(share * Math.abs(expected) || 1e-9);
}
