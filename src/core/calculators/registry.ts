import { CALCULATOR_IDS, type CalculatorId } from '@/core/project/calculations';

import { booster } from './booster';
import { cascade } from './cascade';
import { coldWater } from './coldWater';
import { converter } from './converter';
import type { Calculator } from './declaration';
import { expansion } from './expansion';
import { fancoil } from './fancoil';
import { floorOutput } from './floorOutput';
import { gas } from './gas';
import { mixing } from './mixing';
import { pipe } from './pipe';
import { plateHx } from './plateHx';
import { pump } from './pump';
import { radiator } from './radiator';
import { separator } from './separator';
import { tank } from './tank';
import { ufh } from './ufh';
import { uValue } from './uValue';
import { valve } from './valve';

// prettier-ignore
export const CALCULATORS: Record<CalculatorId, Calculator> = {
  pump, booster, expansion, ufh, radiator, tank, fancoil, plateHx,
  cascade, pipe, valve, floorOutput, separator, mixing, uValue, gas, coldWater, converter,
};

/** The list's sections, each in the order of a job. */
export const CALCULATOR_FAMILIES = {
  hydraulics: ['pump', 'pipe', 'valve', 'mixing'],
  plantRoom: ['cascade', 'expansion', 'plateHx', 'separator', 'gas'],
  rooms: ['ufh', 'floorOutput', 'radiator', 'fancoil', 'uValue'],
  water: ['tank', 'booster', 'coldWater'],
  tools: ['converter'],
} satisfies Record<string, CalculatorId[]>;

export type CalculatorFamily = keyof typeof CALCULATOR_FAMILIES;

export function isCalculatorId(id: unknown): id is CalculatorId {
  return CALCULATOR_IDS.includes(id as CalculatorId);
}
