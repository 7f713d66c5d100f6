import type { Insulation } from '@/core/project/basis';

import type { Zone } from './places';

export interface EnvelopePreset {
  wallUWm2K: number;
  roofUWm2K: number;
  floorUWm2K: number;
  windowUWm2K: number;
  airChangesPerH: number;
}

type Row = [wall: number, roof: number, floor: number, window: number];

/** One surveyed block in Edirne (Mıhlayanlar and Meral, 2023). */
const UNINSULATED: Row = [1.31, 2.75, 3.09, 2.7];

/** By zone. Old is what TS 825:1998 recommends; current is TS 825:2024, whose zones 1, 2–3, 4 and 5–6 stand for these four. */
const U_VALUES: Record<Insulation, [Row, Row, Row, Row]> = {
  none: [UNINSULATED, UNINSULATED, UNINSULATED, UNINSULATED],
  old: [
    [0.8, 0.5, 0.8, 2.8],
    [0.6, 0.4, 0.6, 2.6],
    [0.5, 0.3, 0.45, 2.6],
    [0.4, 0.25, 0.4, 2.4],
  ],
  current: [
    [0.45, 0.35, 0.4, 1.8],
    [0.4, 0.3, 0.35, 1.8],
    [0.35, 0.25, 0.3, 1.8],
    [0.25, 0.2, 0.25, 1.8],
  ],
};

export function envelopePreset(insulation: Insulation, zone: Zone): EnvelopePreset {
  const [wallUWm2K, roofUWm2K, floorUWm2K, windowUWm2K] = U_VALUES[insulation][zone - 1]!;
  return { wallUWm2K, roofUWm2K, floorUWm2K, windowUWm2K, airChangesPerH: insulation === 'none' ? 1 : 0.5 };
}
