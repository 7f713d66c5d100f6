import type { PipeSeriesId } from '@/core/data/pipes';
import type { MessageParams } from '@/core/design/results';
import type { PartUnit } from '@/core/project/purchasing';
import type { Quantity } from '@/core/units';

import type { Category } from './terms';

/** Each kind of line, with the category that it is listed and bought under. */
export const PART_CATEGORIES = {
  boiler: 'boiler',
  tank: 'tank',
  'pump:boiler': 'pump',
  'pump:ufh': 'pump',
  'pump:radiators': 'pump',
  'pump:tank': 'pump',
  'pump:recirculation': 'pump',
  'expansion:boiler': 'vessel',
  'expansion:primary': 'vessel',
  'expansion:main': 'vessel',
  'expansion:potable': 'vessel',
  separator: 'separator',
  heatExchanger: 'exchanger',
  'safetyValve:boiler': 'valve',
  'safetyValve:secondary': 'valve',
  'safetyValve:tank': 'valve',
  'mixer:ufh': 'valve',
  'mixer:radiators': 'valve',
  shutOff: 'valve',
  checkValve: 'valve',
  balancing: 'valve',
  strainer: 'valve',
  heatMeter: 'valve',
  radiatorValves: 'valve',
  floorManifold: 'manifold',
  radiatorManifold: 'manifold',
  radiator: 'radiator',
  floorPipe: 'pipe',
  pipe: 'pipe',
} as const satisfies Record<string, Category>;

export type PartKind = keyof typeof PART_CATEGORIES | 'own';

export type SpecLabel = 'kvs' | 'coil' | 'precharge' | 'relieves' | 'standsAtLeast' | 'ratedOutput';

/** A capacity or duty, a size such as "DN50", or a figure that needs a word beside it. */
export type Spec = Quantity | string | { label: SpecLabel; figure: Quantity };

/** A line as the design or the user first gives it. */
export interface PartNeed {
  /** Stable while the design changes: `boiler`, `pump:ufh`, `floorManifold:8`, `own:o1`. */
  key: string;
  kind: PartKind;
  category: Category;
  /** As on the diagram: "P3", "K1–K4"; empty where it has none. */
  tag: string;
  /** Fills the kind's phrase. */
  params: MessageParams;
  /** What a supplier needs to know. */
  specs: Spec[];
  /** Of pipe only. */
  series?: PipeSeriesId;
  unit: PartUnit;
  /** With the waste allowance, for pipe. */
  calculated: number;
  /** The equipment whose capacity a tied product sets, if any. */
  equipmentKey: string | null;
}

/** A line of the parts list, with the user's edits. */
export interface PartLine extends PartNeed {
  /** What is bought: typed, or else calculated. */
  quantity: number;
  typedQuantity: number | null;
  struck: boolean;
  /** It may name a product that has been deleted. */
  productId: string | null;
}
