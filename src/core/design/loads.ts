import { sumOf } from '@/core/lists';
import { memoByIdentity } from '@/core/memo';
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

/** Solves each layout once for each size of flat, and for each exposure where a room is calculated from its envelope. */
const solverFor = memoByIdentity((basis: LossBasis) => {
  const casesOf = memoByIdentity((layout: Layout) => ({
    exposed: layout.rooms.some((room) => lossSourceOf(room) === 'calculated'),
    solved: new Map<string, FlatLoad>(),
  }));
  const lastOf = new WeakMap<Apartment, { floors: number; load: FlatLoad }>();
  return (unit: Apartment, layout: Layout, floors: number): FlatLoad => {
    const last = lastOf.get(unit);
    if (last?.load.layout === layout && last.floors === floors) return last.load;
    const { exposed, solved } = casesOf(layout);
    const place = placeOfFlat(unit, floors);
    const key = `${place.kind} ${place.areaM2} ${place.storeys} ${exposed && place.lowest} ${exposed && place.highest}`;
    const load = solved.get(key) ?? solveFlatLoad(layout, place, basis);
    solved.set(key, load);
    lastOf.set(unit, { floors, load });
    return load;
  };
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

export function designLoads(project: Project, climate: Climate): Loads {
  const basis = internBasis(lossBasisOf(project, climate));
  const solve = solverFor(basis);
  const floors = floorCount(project.apartments);
  const byId = layoutsById(project.layouts);
  const flats = project.apartments.map((unit) => solve(unit, byId.get(unit.layoutId) ?? NO_ROOMS, floors));
  const flatsW = flats.map((flat) => flat.loadW);
  const totalW = flatsW.reduce((sum, loadW) => sum + loadW, 0);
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
