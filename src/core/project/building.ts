import { object, type ObjectSchema } from 'yup';

import { groupsOf, idMaker } from '@/core/lists';
import { memoByIdentity } from '@/core/memo';
import { wholeNumber, type NumberRule } from '@/core/numberRule';
import { choiceSchema, idSchema, numberSchema, optionalNumberSchema, textSchema } from '@/core/schemas';

const UNIT_KINDS = ['flat', 'shop', 'house'] as const;
export type UnitKind = (typeof UNIT_KINDS)[number];

/** One heated unit: a flat, a shop, or a whole house. */
export interface Apartment {
  id: string;
  kind: UnitKind;
  /** 0 is the ground floor. */
  floor: number;
  /** Above 1 for a house only. */
  storeys: number;
  /** The door number, counted upwards within its kind. */
  number: number;
  /** The user's own name for it; empty for none. */
  label: string;
  /** Net, over all its storeys. */
  areaM2: number;
  /** Null is missing, except in a shop, which has none. */
  occupants: number | null;
  layoutId: string | null;
}

const DEFAULT_OCCUPANTS = 3;
export const MAX_FLOORS = 100;
export const MAX_UNITS_PER_FLOOR = 50;

export const BUILDING_RULES = {
  floors: wholeNumber(1, MAX_FLOORS),
  flatsPerFloor: wholeNumber(1, MAX_UNITS_PER_FLOOR),
  unitsOfOneKind: wholeNumber(0, MAX_UNITS_PER_FLOOR),
  storeys: wholeNumber(1, 6),
  areaM2: { unit: 'm2', min: 1, max: 10_000 },
  occupants: wholeNumber(1, 200),
} satisfies Record<string, NumberRule>;

export const apartmentSchema: ObjectSchema<Apartment> = object({
  id: idSchema(),
  kind: choiceSchema(UNIT_KINDS),
  floor: numberSchema(wholeNumber(0, MAX_FLOORS - 1)),
  storeys: numberSchema(BUILDING_RULES.storeys),
  number: numberSchema(wholeNumber(1, MAX_FLOORS * MAX_UNITS_PER_FLOOR)),
  label: textSchema(),
  areaM2: numberSchema(BUILDING_RULES.areaM2),
  occupants: optionalNumberSchema(BUILDING_RULES.occupants),
  layoutId: idSchema().nullable(),
});

export interface FloorPlan {
  flats: number;
  shops: number;
}

export type BuildingShape = { kind: 'block'; floors: FloorPlan[] } | { kind: 'house'; storeys: number };

export function evenBlock(floors: number, flatsPerFloor: number): BuildingShape {
  return { kind: 'block', floors: Array.from({ length: floors }, () => ({ flats: flatsPerFloor, shops: 0 })) };
}

export const floorCount = memoByIdentity((apartments: readonly Apartment[]): number => {
  let floors = 0;
  for (const { floor, storeys } of apartments) if (floor + storeys > floors) floors = floor + storeys;
  return floors;
});

export function shapeOf(apartments: readonly Apartment[]): BuildingShape {
  if (apartments[0]?.kind === 'house') return { kind: 'house', storeys: apartments[0].storeys };
  const floors = Array.from({ length: floorCount(apartments) }, () => ({ flats: 0, shops: 0 }));
  for (const { floor, kind } of apartments) floors[floor]![kind === 'shop' ? 'shops' : 'flats']++;
  return { kind: 'block', floors };
}

/**
 * The units of a building of this shape, lowest floor first and shops before flats. A unit whose place is still there
 * keeps all its data; new ones take the area of their kind.
 */
export function reshape(
  existing: readonly Apartment[],
  shape: BuildingShape,
  newAreasM2: Record<UnitKind, number>,
): Apartment[] {
  const byPlace = groupsOf(existing, ({ floor, kind }) => `${floor}:${kind}`);
  const nextId = idMaker('u', existing);
  const counted = { flat: 0, shop: 0, house: 0 };
  const unitsAt = (floor: number, kind: UnitKind, count: number, storeys = 1): Apartment[] => {
    const there = byPlace.get(`${floor}:${kind}`);
    return Array.from({ length: count }, (_, index) => {
      const number = ++counted[kind];
      const kept = there?.[index];
      if (kept) return kept.number === number && kept.storeys === storeys ? kept : { ...kept, number, storeys };
      const occupants = kind === 'shop' ? null : DEFAULT_OCCUPANTS;
      const areaM2 = newAreasM2[kind];
      return { id: nextId(), kind, floor, storeys, number, label: '', areaM2, occupants, layoutId: null };
    });
  };
  if (shape.kind === 'house') return unitsAt(0, 'house', 1, shape.storeys);
  return shape.floors.flatMap(({ flats, shops }, floor) => [
    ...unitsAt(floor, 'shop', shops),
    ...unitsAt(floor, 'flat', flats),
  ]);
}

/** The area that most units of this kind have; null where there are none. */
export function usualAreaM2(apartments: readonly Apartment[], kind: UnitKind): number | null {
  let most: Apartment[] = [];
  const ofKind = apartments.filter((unit) => unit.kind === kind);
  for (const group of groupsOf(ofKind, ({ areaM2 }) => areaM2).values()) if (group.length > most.length) most = group;
  return most[0]?.areaM2 ?? null;
}

/** The units that a change would remove and that hold something of their own: a name, rooms, occupants or an area. */
export function removedWithOwnData(before: readonly Apartment[], after: readonly Apartment[]): Apartment[] {
  const keptIds = new Set(after.map(({ id }) => id));
  const usual = new Map(UNIT_KINDS.map((kind) => [kind, usualAreaM2(before, kind)]));
  return before.filter(
    (unit) =>
      !keptIds.has(unit.id) &&
      (unit.label !== '' ||
        unit.layoutId !== null ||
        unit.areaM2 !== usual.get(unit.kind) ||
        (unit.kind !== 'shop' && unit.occupants !== DEFAULT_OCCUPANTS)),
  );
}

/** Gives every dwelling the same occupants, or with null clears them. */
export function withOccupants(apartments: readonly Apartment[], occupants: number | null): Apartment[] {
  return apartments.map((unit) =>
    unit.kind === 'shop' || unit.occupants === occupants ? unit : { ...unit, occupants },
  );
}

export interface BuildingTotals {
  areaM2: number;
  dwellings: number;
  shops: number;
  /** Of the dwellings that state theirs. */
  occupants: number;
  withoutOccupants: Apartment[];
}

export const buildingTotals = memoByIdentity((apartments: readonly Apartment[]): BuildingTotals => {
  const totals: BuildingTotals = { areaM2: 0, dwellings: 0, shops: 0, occupants: 0, withoutOccupants: [] };
  for (const unit of apartments) {
    totals.areaM2 += unit.areaM2;
    if (unit.kind === 'shop') totals.shops++;
    else if (unit.occupants === null) totals.withoutOccupants.push(unit);
    else totals.occupants += unit.occupants;
  }
  totals.dwellings = apartments.length - totals.shops;
  return totals;
});
