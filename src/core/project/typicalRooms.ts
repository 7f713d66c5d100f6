import { idMaker, sumOf } from '@/core/lists';
import { tenths } from '@/core/tolerance';

import type { Apartment } from './building';
import { withoutUnusedLayouts } from './layoutEdits';
import { NEW_ENVELOPE, newRoom } from './newRoom';
import type { Project, ProjectEdit } from './project';
import type { Layout, Room, RoomKind } from './rooms';

/** Bedrooms + living room, as Turkish flats are named. */
export const FLAT_TYPES = ['1+1', '2+1', '3+1', '4+1'] as const;
export type FlatType = (typeof FLAT_TYPES)[number];

type Plan = [kind: RoomKind, areaM2: number][];

/** Plausible flats of 50, 80, 100 and 140 m²; assumptions, not surveys. The living room comes first. */
// prettier-ignore
const PLANS: Record<FlatType, Plan> = {
  '1+1': [['living', 21], ['kitchen', 7], ['bedroom', 13], ['bathroom', 4], ['hall', 5]],
  '2+1': [['living', 26], ['kitchen', 11], ['bedroom', 16], ['bedroom', 12], ['bathroom', 5], ['hall', 10]],
  '3+1': [['living', 28], ['kitchen', 13], ['bedroom', 17], ['bedroom', 12], ['bedroom', 11], ['bathroom', 6], ['hall', 13]],
  '4+1': [
    ['living', 36], ['kitchen', 17], ['bedroom', 20], ['bedroom', 14], ['bedroom', 13], ['bedroom', 12],
    ['bathroom', 6], ['bathroom', 4], ['hall', 18],
  ],
};

const SMALLEST_ROOM_M2 = 0.5;

const planM2 = (plan: Plan) => sumOf(plan, ([, areaM2]) => areaM2);

export function likeliestType(areaM2: number): FlatType {
  const distance = (type: FlatType) => Math.abs(planM2(PLANS[type]) - areaM2);
  return FLAT_TYPES.reduce((best, type) => (distance(type) < distance(best) ? type : best));
}

/** A house lives downstairs and sleeps upstairs, with a hall and a bathroom on each storey. */
function storeyPlans(type: FlatType, storeys: number): Plan[] {
  if (storeys === 1) return [PLANS[type]];
  const bedrooms = PLANS[type].filter(([kind]) => kind === 'bedroom');
  const upper = Array.from({ length: storeys - 1 }, (_, storey): Plan => {
    const own = bedrooms.filter((_bedroom, index) => index % (storeys - 1) === storey);
    return [...(own.length > 0 ? own : ([['other', 30]] as Plan)), ['bathroom', 6], ['hall', 9]];
  });
  return [PLANS[type].filter(([kind], index, plan) => kind !== 'bedroom' && plan[index - 1]?.[0] !== kind), ...upper];
}

/** To 0.1 m², with the first room taking the remainder, so that they add up to the area and leave the load as it was. */
function scaled(plan: Plan, areaM2: number): Plan {
  const others = plan
    .slice(1)
    .map(([kind, planned]): Plan[number] => [kind, tenths((planned * areaM2) / planM2(plan))]);
  const kept = others.filter(([, roomM2]) => roomM2 >= SMALLEST_ROOM_M2);
  return [[plan[0]![0], Number((areaM2 - planM2(kept)).toPrecision(13))], ...kept];
}

export function typicalRooms(type: FlatType, { areaM2, storeys }: Pick<Apartment, 'areaM2' | 'storeys'>): Room[] {
  let count = 0;
  return storeyPlans(type, storeys).flatMap((plan, storey) =>
    scaled(plan, areaM2 / storeys).map(([kind, roomM2]) => newRoom(`r${++count}`, kind, roomM2, storey)),
  );
}

/** A shop is left as one space. */
export function dwellingsWithoutRooms({ apartments, layouts }: Project): Apartment[] {
  const furnished = new Set<string | null>(layouts.filter(({ rooms }) => rooms.length > 0).map(({ id }) => id));
  return apartments.filter(({ kind, layoutId }) => kind !== 'shop' && !furnished.has(layoutId));
}

/** For every dwelling that has no rooms yet. Those of one size share a layout. */
export function giveTypicalRooms(type: FlatType): ProjectEdit {
  return (project) => {
    const bare = new Set(dwellingsWithoutRooms(project));
    const nextId = idMaker('l', project.layouts);
    const byArea = new Map<number, Layout>();
    const apartments = project.apartments.map((unit) => {
      if (!bare.has(unit)) return unit;
      const layout = byArea.get(unit.areaM2) ?? { id: nextId(), rooms: typicalRooms(type, unit), manifolds: null };
      byArea.set(unit.areaM2, layout);
      return { ...unit, layoutId: layout.id };
    });
    return withoutUnusedLayouts({ ...project, apartments, layouts: [...project.layouts, ...byArea.values()] });
  };
}

/** Turns each estimated room into a calculated one. */
export function calculateEstimatedRooms(layout: Layout): Layout {
  const calculated = (room: Room): Room =>
    room.heatLossW === null && room.envelope === null ? { ...room, envelope: NEW_ENVELOPE } : room;
  return { ...layout, rooms: layout.rooms.map(calculated) };
}
