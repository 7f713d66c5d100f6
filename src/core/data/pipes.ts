export const PIPE_SERIES_IDS = ['steel', 'ppr', 'multilayer', 'copper'] as const;
export type PipeSeriesId = (typeof PIPE_SERIES_IDS)[number];

export interface PipeSize {
  /** `steel-50`, `ppr-32`: stored in projects and parts lists. */
  id: string;
  series: PipeSeriesId;
  /** As the trade writes it in any language: DN50, Ø32. */
  label: string;
  /** The nominal size of the valves that fit it. */
  dn: number;
  outerMm: number;
  wallMm: number;
  boreMm: number;
  roughnessMm: number;
}

export const ROUGHNESS_MM = { steel: 0.045, plastic: 0.007, drawn: 0.0015 };

type Row = [dn: number, outerMm: number, wallMm: number];

function seriesOf(series: PipeSeriesId, roughnessMm: number, rows: Row[]): PipeSize[] {
  return rows.map(([dn, outerMm, wallMm]) => ({
    id: `${series}-${series === 'steel' ? dn : outerMm}`,
    series,
    label: series === 'steel' ? `DN${dn}` : `Ø${outerMm}`,
    dn,
    outerMm,
    wallMm,
    boreMm: Math.round((outerMm - 2 * wallMm) * 100) / 100,
    roughnessMm,
  }));
}

/** Each from its smallest size up. Origins are in docs/methods/pipes.md. */
// prettier-ignore
export const PIPE_SERIES: Record<PipeSeriesId, readonly PipeSize[]> = {
  // Medium series to DN150, schedule 20 above.
  steel: seriesOf('steel', ROUGHNESS_MM.steel, [
    [15, 21.3, 2.6], [20, 26.9, 2.6], [25, 33.7, 3.2], [32, 42.4, 3.2], [40, 48.3, 3.2], [50, 60.3, 3.6],
    [65, 76.1, 3.6], [80, 88.9, 4], [100, 114.3, 4.5], [125, 139.7, 5], [150, 165.1, 5], [200, 219.1, 6.35],
    [250, 273, 6.35], [300, 323.8, 6.35], [350, 355.6, 7.92], [400, 406.4, 7.92], [450, 457, 7.92], [500, 508, 9.53],
    [600, 610, 9.53],
  ]),
  // PN20, SDR 6.
  ppr: seriesOf('ppr', ROUGHNESS_MM.plastic, [
    [15, 20, 3.4], [20, 25, 4.2], [25, 32, 5.4], [32, 40, 6.7], [40, 50, 8.3], [50, 63, 10.5], [65, 75, 12.5],
    [80, 90, 15], [100, 110, 18.3],
  ]),
  multilayer: seriesOf('multilayer', ROUGHNESS_MM.plastic, [
    [15, 16, 2], [15, 20, 2], [20, 26, 3], [25, 32, 3], [32, 40, 3.5], [40, 50, 4], [50, 63, 4.5],
  ]),
  copper: seriesOf('copper', ROUGHNESS_MM.drawn, [
    [15, 15, 1], [15, 18, 1], [20, 22, 1], [25, 28, 1.5], [32, 35, 1.5], [40, 42, 1.5], [50, 54, 2], [65, 76, 2],
    [80, 89, 2], [100, 108, 2.5],
  ]),
};

/** Every size of every series. */
export const PIPE_SIZES: readonly PipeSize[] = PIPE_SERIES_IDS.flatMap((series) => PIPE_SERIES[series]);

const SIZES_BY_ID = new Map(PIPE_SIZES.map((size) => [size.id, size]));

export function pipeSizeById(id: string): PipeSize | undefined {
  return SIZES_BY_ID.get(id);
}
