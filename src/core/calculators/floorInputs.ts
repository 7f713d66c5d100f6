import {
  FLOOR_METHOD_RULES,
  floorCharacteristic,
  MAX_SURFACE_C,
  MIN_SCREED_M2KW,
  PEX_WMK,
} from '@/core/formulas/floorOutput';
import type { NumberRule } from '@/core/numberRule';
import { COVERINGS, EMITTER_RULES, type Covering } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';

import { WARM_C } from './commonInputs';
import type { Known, Values } from './declaration';
import type { Worksheet } from './worksheet';

/** Beyond the range of the method's tables, a value is calculated and flagged. */
const usualFor = ({ unit, min, max }: NumberRule) => ({ unit, usual: [min, max] as const });

export const SPACING_CM = { ...usualFor(FLOOR_METHOD_RULES.spacingCm), min: 1, max: 100, assumed: 15 };

export const ROOM_C = { ...WARM_C, max: 60, assumed: 20, usual: [10, 30] } as const;

export const COVERING_INPUTS = {
  covering: { options: COVERINGS, assumed: 'parquet', applies: (known: Known) => known.coveringM2KW === undefined },
  coveringM2KW: {
    ...usualFor(FLOOR_METHOD_RULES.coveringM2KW),
    min: 0,
    max: 1,
    assumed: (known: Known): number =>
      (EMITTER_RULES[`${known.covering as Covering}M2KW`] ?? EMITTER_RULES.parquetM2KW).assumed,
  },
} as const;

/** A room kept at 24 °C is taken for a bathroom, which is allowed 33 °C: the same 9 K. */
export function assumedSurfaceC(roomC: number): number {
  return roomC >= 24 ? MAX_SURFACE_C.bathroom : MAX_SURFACE_C.occupied;
}

export const BUILD_UP_INPUTS = {
  pipeOuterMm: { ...usualFor(FLOOR_METHOD_RULES.pipeOuterMm), min: 6, max: 40, assumed: 16 },
  pipeWallMm: { ...usualFor(FLOOR_METHOD_RULES.pipeWallMm), min: 0.1, max: 10, assumed: 2 },
  pipeWmK: { unit: 'WmK', min: 0.05, max: 400, assumed: PEX_WMK, usual: [0.15, 0.5] },
  screedMm: { ...usualFor(FLOOR_METHOD_RULES.screedMm), min: 1, max: 500, assumed: EMITTER_RULES.screedMm.assumed },
  screedWmK: { ...usualFor(FLOOR_METHOD_RULES.screedWmK), min: 0.1, max: 5, assumed: EMITTER_RULES.screedWmK.assumed },
  maxSurfaceC: {
    ...WARM_C,
    assumed: ({ roomC }: Known): number => assumedSurfaceC(Number(roomC)),
    usual: [26, MAX_SURFACE_C.edgeZone],
  },
} as const;

type Floor = Values<typeof BUILD_UP_INPUTS> & { spacingCm: number; coveringM2KW: number };

/** Refuses a floor that cannot be built, or for which the method gives no sensible coefficient. */
export function acceptsFloor(sheet: Worksheet<'pipeWallMm' | 'screedMm', never>, floor: Floor): boolean {
  if (2 * floor.pipeWallMm >= floor.pipeOuterMm) sheet.refuse('wallFillsPipe', {}, { at: 'pipeWallMm' });
  else if (!(floorCharacteristic(floor).limitAt9KWm2 > 0)) sheet.refuse('floorBeyondMethod');
  else if (exceeds(MIN_SCREED_M2KW, floor.screedMm / 1000 / floor.screedWmK)) {
    sheet.warn('thinScreed', {}, { at: 'screedMm' });
  }
  return !sheet.refusal;
}
