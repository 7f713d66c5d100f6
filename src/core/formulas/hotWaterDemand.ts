import { along } from './interpolation';

/** Hot water that each fixture of a dwelling draws, in L/h at 60 °C, from an Alarko tank manual. */
export const HOT_FIXTURES_LH = { basins: 9, showers: 136, baths: 90, sinks: 45, washers: 90, dishwashers: 68 };

/** Stored litres for each litre an hour of demand, in flats. */
export const STORAGE_FACTOR = 1.25;

/** Flats, and the share of their fixtures in use at once, from the same manual. */
// prettier-ignore
const SIMULTANEITY = [
  [1, 1], [2, 0.75], [3, 0.6], [4, 0.58], [5, 0.55], [8, 0.51], [10, 0.49], [15, 0.45], [18, 0.42], [20, 0.4],
  [25, 0.38], [30, 0.36], [40, 0.34], [50, 0.32], [60, 0.31], [70, 0.3],
] as const;

const LISTED_FLATS = SIMULTANEITY.map(([flats]) => flats);

export function hotWaterSimultaneity(flats: number): number {
  return along(LISTED_FLATS, flats, (row) => SIMULTANEITY[row]![1]);
}

/** The litres at `toC` that hold the heat of these litres at `fromC`, both counted from cold water. */
export function equivalentVolumeL(volumeL: number, fromC: number, toC: number, coldC: number): number {
  return (volumeL * (fromC - coldC)) / (toC - coldC);
}
