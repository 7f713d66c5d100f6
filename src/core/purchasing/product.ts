import { object, type ObjectSchema } from 'yup';

import { positive, type NumberRule } from '@/core/numberRule';
import { choiceSchema, idSchema, MAX_NOTES_LENGTH, nameSchema, optionalNumberSchema, textSchema } from '@/core/schemas';
import { q, type Quantity, type Unit } from '@/core/units';

import { CATEGORIES, type Category } from './terms';

// prettier-ignore
export const PRODUCT_UNITS = [
  'kW', 'kcalH', 'W', 'L', 'm3', 'm3h', 'Lh', 'Lmin', 'mWC', 'kPa', 'bar', 'kv', 'mm', 'm', 'none',
] as const satisfies Unit[];
export type ProductUnit = (typeof PRODUCT_UNITS)[number];

/** Something that the user buys, in the user's own words. */
export interface Product {
  id: string;
  category: Category;
  name: string;
  brandText: string;
  modelText: string;
  /** In `unit`, just as it was typed. */
  nominalValue: number | null;
  unit: ProductUnit;
  /** A pump's head at its nominal flow. */
  headM: number | null;
  notes: string;
}

export const PRODUCT_RULES = {
  nominalValue: positive('none', 1_000_000_000),
  headM: positive('mWC', 1000),
} satisfies Record<string, NumberRule>;

/** The rules of the form and of a backup file alike. */
export const productSchema: ObjectSchema<Product> = object({
  id: idSchema(),
  category: choiceSchema(CATEGORIES),
  name: nameSchema(),
  brandText: textSchema(),
  modelText: textSchema(),
  nominalValue: optionalNumberSchema(PRODUCT_RULES.nominalValue),
  unit: choiceSchema(PRODUCT_UNITS),
  headM: optionalNumberSchema(PRODUCT_RULES.headM),
  notes: textSchema(MAX_NOTES_LENGTH),
});

/** What each category is usually rated in. */
export const USUAL_UNITS: Record<Category, ProductUnit> = {
  boiler: 'kW',
  tank: 'L',
  pump: 'm3h',
  vessel: 'L',
  separator: 'm3h',
  exchanger: 'kW',
  valve: 'mm',
  manifold: 'none',
  radiator: 'W',
  pipe: 'mm',
  booster: 'm3h',
  fancoil: 'kW',
  other: 'none',
};

export function blankProduct(id: string, category: Category): Product {
  const unit = USUAL_UNITS[category];
  return { id, category, name: '', brandText: '', modelText: '', nominalValue: null, unit, headM: null, notes: '' };
}

export function capacityOf({ nominalValue, unit }: Product): Quantity | null {
  return nominalValue === null ? null : q(nominalValue, unit);
}
