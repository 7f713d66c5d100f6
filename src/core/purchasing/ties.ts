import { designOf, type Design } from '@/core/design/design';
import { findEquipment, type Capacity } from '@/core/design/plant/equipment';
import { ruleBreach } from '@/core/numberRule';
import type { ProjectEdit } from '@/core/project/project';
import { exceeds, sameNumber } from '@/core/tolerance';
import { canConvert, convert, q, type Unit } from '@/core/units';

import { editLine } from './edits';
import type { PartLine } from './partLine';
import { allPartsOf } from './parts';
import { blankProduct, capacityOf, PRODUCT_UNITS, type Product } from './product';

// The design is a pure function of the project, so a tied product's capacity is copied into the project.

export function capacitiesOf({ equipmentKey }: PartLine, { equipment }: Design): Capacity[] {
  return (equipmentKey !== null && findEquipment(equipment, equipmentKey)?.capacities) || [];
}

/** Catalogues print a Kvs as plain m³/h. */
const asTyped = (unit: Unit): Unit => (unit === 'kv' ? 'm3h' : unit);

/** What the product gives for this capacity, in the capacity's unit; null where it says nothing that can be used. */
function ratingFor(product: Product, { code, rule }: Capacity): number | null {
  const given = code === 'head' && product.headM !== null ? q(product.headM, 'mWC') : capacityOf(product);
  if (!given || !canConvert(asTyped(given.unit), asTyped(rule.unit))) return null;
  const value = convert(given.value, asTyped(given.unit), asTyped(rule.unit));
  return ruleBreach(value, rule) ? null : value;
}

/** False once the design has been given another capacity than the product's. */
export function isAssigned(line: PartLine, product: Product, design: Design): boolean {
  return capacitiesOf(line, design).every((capacity) =>
    sameNumber(ratingFor(product, capacity) ?? capacity.value, capacity.value),
  );
}

/**
 * `differs`: its price is for something other than the design uses.
 * `unchecked`: the product lacks a usable figure for at least one capacity.
 */
export type Fit = 'fits' | 'undersized' | 'differs' | 'unchecked';

export function fitOf(line: PartLine, product: Product, design: Design): Fit {
  const rated = capacitiesOf(line, design).map((capacity) => ({ ...capacity, rating: ratingFor(product, capacity) }));
  if (rated.some(({ rating, need }) => rating !== null && need !== null && exceeds(need, rating))) return 'undersized';
  if (!isAssigned(line, product, design)) return 'differs';
  return rated.some(({ rating }) => rating === null) ? 'unchecked' : 'fits';
}

export interface Tie {
  lineKey: string;
  /** Null unties. */
  product: Product | null;
  /** The product that the line had. What it assigned, and the new one does not, goes back to the suggestion. */
  previous?: Product | null;
}

export function tie(...ties: Tie[]): ProjectEdit {
  return (project) => {
    const design = designOf(project);
    const lines = new Map(allPartsOf(project, design).map((line) => [line.key, line]));
    const edits = ties.flatMap(({ lineKey, product, previous }) => {
      const line = lines.get(lineKey);
      const assignments = (line ? capacitiesOf(line, design) : []).flatMap((capacity) => {
        const rating = product && ratingFor(product, capacity);
        if (rating !== null) return [capacity.set(rating)];
        const old = previous ? ratingFor(previous, capacity) : null;
        return old !== null && capacity.override !== null && sameNumber(old, capacity.override)
          ? [capacity.set(null)]
          : [];
      });
      return [editLine(lineKey, { productId: product?.id ?? null }), ...assignments];
    });
    return edits.reduce((edited, edit) => edit(edited), project);
  };
}

/** For products that only stand for their line, to carry its price. The user chose no size, so none is assigned. */
export function tieForPrice(...ties: Tie[]): ProjectEdit {
  return (project) =>
    ties.reduce(
      (edited, { lineKey, product }) => editLine(lineKey, { productId: product?.id ?? null })(edited),
      project,
    );
}

export function ratedAlike(a: Product, b: Product): boolean {
  return a.nominalValue === b.nominalValue && a.unit === b.unit && a.headM === b.headM;
}

/** Carries a product's new capacity to every line that is tied to it. */
export function followProduct(previous: Product, product: Product): ProjectEdit {
  return (project) => {
    const tied = Object.entries(project.purchasing.edits).filter(([, { productId }]) => productId === product.id);
    return tie(...tied.map(([lineKey]) => ({ lineKey, product, previous })))(project);
  };
}

/** A product with just what the line asks for, so that tying it changes nothing in the design. */
export function productOfLine(line: PartLine, design: Design, words: Pick<Product, 'id' | 'name' | 'notes'>): Product {
  const [nominal, head] = capacitiesOf(line, design);
  const unit = PRODUCT_UNITS.find((known) => known === nominal?.rule.unit);
  const rating = nominal && unit ? { nominalValue: nominal.value, unit, headM: head?.value ?? null } : {};
  return { ...blankProduct(words.id, line.category), ...words, ...rating };
}

/** Equal for products that are the same thing, so that one is reused with its quotes and not made again. */
export function productLikeness({ category, name, notes, nominalValue, unit, headM }: Product): string {
  return JSON.stringify([category, name, notes, nominalValue, unit, headM]);
}
