import { sumOf } from '@/core/lists';
import { memoByIdentity, memoLast } from '@/core/memo';
import { floorCount, type Apartment } from '@/core/project/building';
import type { Project } from '@/core/project/project';
import type { Layout } from '@/core/project/rooms';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { effectiveLoadStep, type Climate } from './climate';
import { solveFlatLoad, type FlatLoad, type FlatPlace } from './flatLoad';
import { interner } from './interner';
import { overridable, type Overridable } from './results';
import { lossBasisOf, lossSourceOf, type LossBasis } from './roomLoads';

export type { FlatLoad, RoomLoad } from './flatLoad';

export interface Loads {
  /** In the order of the project's apartments, before any override of the total. */
  flatsW: readonly number[];
  /** In the same order. Like flats share one object, which outlives edits that leave them alone. */
  flats: readonly FlatLoad[];
  loadKw: Overridable;
  basis: LossBasis;
}

/** Rooms may be typed as 0, but the boilers' reserve is a share of the building's load, which therefore may not. */
const LEAST_LOAD_KW = 0.001;

const NO_ROOMS: Layout = { id: '', rooms: [], manifolds: null };

export function placeOfFlat({ kind, areaM2, storeys, floor }: Apartment, floors: number): FlatPlace {
  return { kind, areaM2, storeys, lowest: floor === 0, highest: floor + storeys === floors };
}

const internBasis = interner<LossBasis>(5);

/** All that a flat's load depends on, with the keys under which like ones are found. */
interface FlatCase {
  floors: number;
  layoutId: string | null;
  place: FlatPlace;
  /** Equal for one layout, kind and size. */
  sizeKey: string;
  /** Equal where roof and floor are alike too. */
  key: string;
}

const knownCases = new WeakMap<Apartment, FlatCase>();

function caseOf(unit: Apartment, floors: number): FlatCase {
  let known = knownCases.get(unit);
  if (known?.floors !== floors) {
    const place = placeOfFlat(unit, floors);
    const sizeKey = `${unit.layoutId ?? ''} ${place.kind} ${place.areaM2} ${place.storeys}`;
    known = { floors, layoutId: unit.layoutId, place, sizeKey, key: `${sizeKey} ${place.lowest} ${place.highest}` };
    knownCases.set(unit, known);
  }
  return known;
}

/** The building's different cases, and which of them each flat is. An edit to rooms or climate leaves this as it is. */
const casesOf = memoByIdentity((apartments: readonly Apartment[]) => {
  const floors = floorCount(apartments);
  const cases: FlatCase[] = [];
  const indexByKey = new Map<string, number>();
  const caseOfFlat = apartments.map((unit) => {
    const flatCase = caseOf(unit, floors);
    let index = indexByKey.get(flatCase.key);
    if (index === undefined) indexByKey.set(flatCase.key, (index = cases.push(flatCase) - 1));
    return index;
  });
  return { cases, caseOfFlat };
});

const layoutsById = memoByIdentity((layouts: readonly Layout[]) => {
  const byId = new Map<string | null, Layout>();
  for (let index = 0; index < layouts.length; index++) byId.set(layouts[index]!.id, layouts[index]!);
  return byId;
});

/** An empty one for a flat without rooms. */
export function layoutOf({ layouts }: Project, { layoutId }: Apartment): Layout {
  return layoutsById(layouts).get(layoutId) ?? NO_ROOMS;
}

/** Solves each layout once for each size of flat, and for each exposure where a room is calculated from its envelope. */
const solverFor = memoByIdentity((basis: LossBasis) => {
  const solvedFor = memoByIdentity((layout: Layout) => ({
    exposed: layout.rooms.some((room) => lossSourceOf(room) === 'calculated'),
    solved: new Map<string, FlatLoad>(),
  }));
  const solve = (flatCase: FlatCase, layout: Layout): FlatLoad => {
    const { exposed, solved } = solvedFor(layout);
    const key = exposed ? flatCase.key : flatCase.sizeKey;
    let load = solved.get(key);
    if (!load) solved.set(key, (load = solveFlatLoad(layout, flatCase.place, basis)));
    return load;
  };
  let last = { cases: [] as FlatCase[], loads: [] as FlatLoad[] };
  return memoLast((apartments: readonly Apartment[], layouts: readonly Layout[]) => {
    const { cases, caseOfFlat } = casesOf(apartments);
    const byId = layoutsById(layouts);
    const loads = cases.map((flatCase, index) => {
      const layout = byId.get(flatCase.layoutId) ?? NO_ROOMS;
      const before = last.loads[index];
      return flatCase === last.cases[index] && before?.layout === layout ? before : solve(flatCase, layout);
    });
    last = { cases, loads };
    const flats = caseOfFlat.map((index) => loads[index]!);
    const flatsW = flats.map((flat) => flat.loadW);
    return { flats, flatsW, totalW: flatsW.reduce((sum, loadW) => sum + loadW, 0) };
  });
});

/** No flat is visited again while flats, layouts and basis are those of the last call. */
export function designLoads(project: Project, climate: Climate): Loads {
  const basis = internBasis(lossBasisOf(project, climate));
  const { flats, flatsW, totalW } = solverFor(basis)(project.apartments, project.layouts);
  return { flatsW, flats, loadKw: overridable(Math.max(totalW / 1000, LEAST_LOAD_KW), project.loadOverrideKw), basis };
}

export type LoadStepCode = 'effectiveLoad' | 'buildingLoad' | 'buildingLoadWithRooms';

export function loadSteps(climate: Climate, loads: Loads): Step<LoadStepCode>[] {
  const ownLossW = sumOf(loads.flats, (flat) => flat.ownLossW);
  const estimatedM2 = sumOf(loads.flats, (flat) => flat.estimatedM2);
  const terms = { A: q(estimatedM2, 'm2'), q: q(climate.effectiveWm2, 'Wm2') };
  const load = q((ownLossW + estimatedM2 * climate.effectiveWm2) / 1000, 'kW');
  return [
    effectiveLoadStep(climate),
    ownLossW === 0
      ? step('buildingLoad', '{A} × {q} / 1000', terms, load)
      : step('buildingLoadWithRooms', '({ΣQ} + {A} × {q}) / 1000', { ΣQ: q(ownLossW, 'W'), ...terms }, load),
  ];
}
