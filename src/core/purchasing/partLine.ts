import type { MessageParams } from '@/core/design/results';
import type { PartUnit } from '@/core/project/purchasing';
import type { Quantity } from '@/core/units';

import type { Category } from './terms';

/** Each kind of line, with the category that it is listed and bought under. */
export const PART_CATEGORIES = {
  boiler: 'boiler',
  tank: 'tank',
} as const satisfies Record<string, Category>;

export type PartKind = keyof typeof PART_CATEGORIES | 'own';

/** A line as the design or the user first gives it. */
export interface PartNeed {
  /** Stable while the design changes: `boiler`, `pump:ufh`, `manifold:8`, `own:o1`. */
  key: string;
  kind: PartKind;
  category: Category;
  /** As on the diagram: "P3", "K1–K4"; empty where it has none. */
  tag: string;
  /** Fills the kind's phrase. */
  params: MessageParams;
  /** What a supplier needs to know: a capacity, a duty, a size such as "DN50". */
  specs: (Quantity | string)[];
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
