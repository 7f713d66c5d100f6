import { findPlace, type PlaceRef } from '@/core/data/places';
import type { NumberRule } from '@/core/numberRule';
import type { Insulation } from '@/core/project/basis';
import {
  BUILDING_RULES,
  MAX_UNITS_PER_FLOOR,
  reshape,
  shapeOf,
  usualAreaM2,
  type Apartment,
  type BuildingShape,
  type FloorPlan,
  type UnitKind,
} from '@/core/project/building';
import { outdoorRule, type BuildingFacts, type Project } from '@/core/project/project';
import { nameSchema } from '@/core/schemas';
import type { Locale } from '@/i18n/locale';
import { fieldText, numberOf, readEntry } from '@/i18n/numberEntry';

/** What the wizard holds, with numbers as typed. An empty override takes the value above it. */
export interface Answers {
  name: string;
  place: PlaceRef | null;
  outdoor: string;
  kind: BuildingShape['kind'];
  floors: string;
  flatsPerFloor: string;
  storeys: string;
  uneven: boolean;
  byFloor: Record<number, Partial<Record<keyof FloorPlan, string>>>;
  sameArea: boolean;
  areas: Record<UnitKind, string>;
  /** By `slotsOf`. */
  areaBySlot: Record<string, string>;
  insulation: Insulation;
}

export const FRESH_ANSWERS: Answers = {
  name: '',
  place: null,
  outdoor: '',
  kind: 'block',
  floors: '4',
  flatsPerFloor: '2',
  storeys: '2',
  uneven: false,
  byFloor: {},
  sameArea: true,
  areas: { flat: '100', shop: '100', house: '200' },
  areaBySlot: {},
  insulation: 'current',
};

/** Each unit's place in the building, which stays the same when other floors change. */
export function slotsOf(apartments: readonly Apartment[]): string[] {
  let position = 0;
  return apartments.map(({ floor, kind }, index) => {
    const before = apartments[index - 1];
    position = before?.floor === floor && before.kind === kind ? position + 1 : 0;
    return `${floor}:${kind}:${position}`;
  });
}

/** The answers that give this very project. */
export function answersOf(project: Project, locale: Locale): Answers {
  const { apartments, name, provinceCode, district, outdoorOverrideC, insulation } = project;
  const areaText = (areaM2: number): string => fieldText(areaM2, 'm2', locale);
  const areas = { ...FRESH_ANSWERS.areas };
  const areaBySlot: Answers['areaBySlot'] = {};
  const slots = slotsOf(apartments);
  for (const kind of new Set(apartments.map((unit) => unit.kind))) {
    const usualM2 = usualAreaM2(apartments, kind)!;
    areas[kind] = areaText(usualM2);
    apartments.forEach((unit, index) => {
      if (unit.kind === kind && unit.areaM2 !== usualM2) areaBySlot[slots[index]!] = areaText(unit.areaM2);
    });
  }
  const answers: Answers = {
    ...FRESH_ANSWERS,
    name,
    place: { provinceCode, district },
    outdoor: fieldText(outdoorOverrideC, 'C', locale),
    insulation,
    areas,
    areaBySlot,
    sameArea: Object.keys(areaBySlot).length === 0,
  };
  const shape = shapeOf(apartments);
  if (shape.kind === 'house') return { ...answers, kind: 'house', storeys: String(shape.storeys) };
  const flats = Math.max(1, shape.floors.at(-1)!.flats);
  const byFloor: Answers['byFloor'] = {};
  shape.floors.forEach((plan, floor) => {
    if (plan.flats !== flats || plan.shops > 0)
      byFloor[floor] = { flats: String(plan.flats), shops: String(plan.shops) };
  });
  const uneven = Object.keys(byFloor).length > 0;
  return { ...answers, floors: String(shape.floors.length), flatsPerFloor: String(flats), uneven, byFloor };
}

/** Null for text that the rule refuses, and for empty text without a fallback. */
export function numberIn(text: string | undefined, rule: NumberRule, fallback: number | null = null): number | null {
  const number = numberOf(readEntry(text ?? '', rule)) ?? fallback;
  return Number.isNaN(number) ? null : number;
}

export type PlaceFacts = Pick<BuildingFacts, 'name' | 'provinceCode' | 'district' | 'outdoorOverrideC'>;

export function readPlace({ name, place, outdoor }: Answers, indoorC: number): PlaceFacts | null {
  const listed = place && findPlace(place);
  if (!listed || !nameSchema().isValidSync(name)) return null;
  const outdoorC = numberIn(outdoor, outdoorRule(indoorC), listed.designOutdoorC);
  if (outdoorC === null) return null;
  return { ...place, name: name.trim(), outdoorOverrideC: outdoor.trim() ? outdoorC : null };
}

export function readFloor(
  typed: Answers['byFloor'][number] | undefined,
  flatsPerFloor: number,
): FloorPlan | 'badNumber' | 'badTotal' {
  const flats = numberIn(typed?.flats, BUILDING_RULES.unitsOfOneKind, flatsPerFloor);
  const shops = numberIn(typed?.shops, BUILDING_RULES.unitsOfOneKind, 0);
  if (flats === null || shops === null) return 'badNumber';
  return flats + shops >= 1 && flats + shops <= MAX_UNITS_PER_FLOOR ? { flats, shops } : 'badTotal';
}

/** Where a long list holds the bad entry, it is named, since it may be far off screen. */
export type Reading<Value, Where> = { value: Value; where?: never } | { value: null; where?: Where };

export function readShape(
  answers: Pick<Answers, 'kind' | 'floors' | 'flatsPerFloor' | 'storeys' | 'uneven' | 'byFloor'>,
): Reading<BuildingShape, number> {
  if (answers.kind === 'house') {
    const storeys = numberIn(answers.storeys, BUILDING_RULES.storeys);
    return storeys === null ? { value: null } : { value: { kind: 'house', storeys } };
  }
  const count = numberIn(answers.floors, BUILDING_RULES.floors);
  const flatsPerFloor = numberIn(answers.flatsPerFloor, BUILDING_RULES.flatsPerFloor);
  if (count === null || flatsPerFloor === null) return { value: null };
  const floors: FloorPlan[] = [];
  for (let floor = 0; floor < count; floor++) {
    const plan = readFloor(answers.uneven ? answers.byFloor[floor] : undefined, flatsPerFloor);
    if (typeof plan === 'string') return { value: null, where: floor };
    floors.push(plan);
  }
  return { value: { kind: 'block', floors } };
}

/** The shape's units. Those that the project has keep their data; new ones get their area from `readAreas`. */
export function unitsOf(shape: BuildingShape, existing: readonly Apartment[]): Apartment[] {
  return reshape(existing, shape, { flat: 0, shop: 0, house: 0 });
}

export function readAreas(
  answers: Pick<Answers, 'kind' | 'sameArea' | 'areas' | 'areaBySlot'>,
  units: readonly Apartment[],
): Reading<Apartment[], Apartment> {
  const rule = BUILDING_RULES.areaM2;
  const { flat, shop, house } = answers.areas;
  const usual = { flat: numberIn(flat, rule), shop: numberIn(shop, rule), house: numberIn(house, rule) };
  const slots = answers.sameArea || answers.kind === 'house' ? null : slotsOf(units);
  const apartments: Apartment[] = [];
  for (const unit of units) {
    if (usual[unit.kind] === null) return { value: null };
    const typed = slots && answers.areaBySlot[slots[apartments.length]!];
    const areaM2 = typed ? numberIn(typed, rule, usual[unit.kind]) : usual[unit.kind];
    if (areaM2 === null) return { value: null, where: unit };
    apartments.push(areaM2 === unit.areaM2 ? unit : { ...unit, areaM2 });
  }
  return { value: apartments };
}
