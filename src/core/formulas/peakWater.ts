export const LOAD_UNIT_CONSTANT = 0.25;

/** Peak flow in L/s by load units (yükleme birimi), the Turkish trade's usual rule: 0.25 × √LU. */
export function loadUnitFlowLs(loadUnits: number): number {
  return LOAD_UNIT_CONSTANT * Math.sqrt(loadUnits);
}

/** Up to so many flats, this share of a day's water is drawn in the peak hour. */
const PEAK_HOUR_SHARES = [
  [4, 0.66],
  [10, 0.45],
  [20, 0.4],
  [50, 0.35],
  [100, 0.3],
  [Infinity, 0.25],
] as const;

/** The factor f of the persons method, as Turkish booster makers tabulate it. It falls in steps. */
export function peakHourShare(flats: number): number {
  return PEAK_HOUR_SHARES.find(([upToFlats]) => flats <= upToFlats)![1];
}

/** The constants a, b and c of DIN 1988-300 for each use of a building. */
export const DIN_CONSTANTS = {
  residential: [1.48, 0.19, 0.94],
  hotel: [0.7, 0.48, 0.13],
  hospital: [0.75, 0.44, 0.18],
  office: [0.91, 0.31, 0.38],
  nursingHome: [1.4, 0.14, 0.92],
} as const;
export type BuildingUse = keyof typeof DIN_CONSTANTS;

export const DIN_RANGE_LS = [0.2, 500] as const;

/**
 * Peak flow in L/s by the method of DIN 1988-300: a × S^b − c, with S the fixtures' summed flows.
 * It never exceeds S. Below the method's range, where the curve dives under zero, it is S.
 */
export function dinPeakFlowLs(summedLs: number, use: BuildingUse): number {
  const [a, b, c] = DIN_CONSTANTS[use];
  return summedLs < DIN_RANGE_LS[0] ? summedLs : Math.min(summedLs, a * summedLs ** b - c);
}

/**
 * Each fixture's load units, and its design flow after DIN 1988-300. A mixer's flow counts twice, since the booster
 * feeds its hot side too. The standard has no taharet tap, which is taken as a bidet's cold side.
 */
export const FIXTURES = {
  basins: { loadUnits: 0.5, flowLs: 0.14 },
  wcs: { loadUnits: 0.25, flowLs: 0.13 },
  taharetTaps: { loadUnits: 0.25, flowLs: 0.07 },
  showers: { loadUnits: 2.5, flowLs: 0.3 },
  baths: { loadUnits: 2.5, flowLs: 0.3 },
  sinks: { loadUnits: 1, flowLs: 0.14 },
  washers: { loadUnits: 2.5, flowLs: 0.15 },
  dishwashers: { loadUnits: 2.5, flowLs: 0.07 },
  urinals: { loadUnits: 0.25, flowLs: 0.3 },
  taps: { loadUnits: 1.5, flowLs: 0.3 },
} as const;

/** Pressure left at the highest tap, and what is lost on the way there. */
export const RESIDUAL_M = 15;
export const LOSSES_M = 10;

export const PRESSURE_TANK_CONSTANT = 330;

/** A booster's pressure tank in L: 330 × Q × (cut-out + 1) / (switching gap × starts an hour), with one pump's m³/h. */
export function pressureTankL(pumpFlowM3h: number, cutOutBar: number, gapBar: number, startsPerH: number): number {
  return (PRESSURE_TANK_CONSTANT * pumpFlowM3h * (cutOutBar + 1)) / (gapBar * startsPerH);
}
