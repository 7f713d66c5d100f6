import { idMaker, updateById } from '@/core/lists';

import type { Apartment } from './building';
import type { Project, ProjectEdit } from './project';
import { MAX_ROOMS, type Layout, type Room } from './rooms';

export type LayoutEdit = (layout: Layout) => Layout;

export function withRoom(id: string, changes: Partial<Room>): LayoutEdit {
  return (layout) => ({ ...layout, rooms: updateById(layout.rooms, id, changes) });
}

export function nextRoomId({ rooms }: Layout): string {
  return idMaker('r', rooms)();
}

export function addRoom(room: Room): LayoutEdit {
  return (layout) => (layout.rooms.length < MAX_ROOMS ? { ...layout, rooms: [...layout.rooms, room] } : layout);
}

/** Its circuits leave their manifolds, since a later room may be given its id. */
export function removeRoom(id: string): LayoutEdit {
  const isOthers = (circuitId: string) => circuitId.slice(0, circuitId.lastIndexOf('-')) !== id;
  return (layout) => ({
    ...layout,
    rooms: layout.rooms.filter((room) => room.id !== id),
    manifolds:
      layout.manifolds &&
      layout.manifolds.map((manifold) => ({ ...manifold, circuitIds: manifold.circuitIds.filter(isOthers) })),
  });
}

export function replaceRooms(rooms: Room[]): LayoutEdit {
  return (layout) => ({ ...layout, rooms, manifolds: null });
}

/** Flats are alike when they share a layout, or have none and are of one kind and size. */
export function likenessOf({ layoutId, kind, areaM2 }: Apartment): string {
  return layoutId ?? `${kind} ${areaM2}`;
}

/** The flat itself included. */
export function likeFlats(apartments: readonly Apartment[], unit: Apartment): Apartment[] {
  return apartments.filter((other) =>
    unit.layoutId === null ? likenessOf(other) === likenessOf(unit) : other.layoutId === unit.layoutId,
  );
}

export function withoutUnusedLayouts(project: Project): Project {
  const used = new Set(project.apartments.map(({ layoutId }) => layoutId));
  return { ...project, layouts: project.layouts.filter(({ id }) => used.has(id)) };
}

/** Points these flats at a layout, or at none. */
export function assignLayout(layoutId: string | null, unitIds: Iterable<string>): ProjectEdit {
  const chosen = new Set(unitIds);
  return (project) => {
    const apartments = project.apartments.map((unit) =>
      chosen.has(unit.id) && unit.layoutId !== layoutId ? { ...unit, layoutId } : unit,
    );
    return withoutUnusedLayouts({ ...project, apartments });
  };
}

export type EditScope = 'thisFlat' | 'likeFlats';

/** Gives the flats in scope a layout that no other flat has: a copy of the present one, or an empty one. */
export function ownLayout(unitId: string, scope: EditScope): ProjectEdit {
  return (project) => {
    const unit = project.apartments.find(({ id }) => id === unitId);
    if (!unit || (unit.layoutId !== null && scope === 'likeFlats')) return project;
    const alike = likeFlats(project.apartments, unit);
    if (unit.layoutId !== null && alike.length === 1) return project;
    const present = project.layouts.find(({ id }) => id === unit.layoutId);
    const copy: Layout = { rooms: [], manifolds: null, ...present, id: idMaker('l', project.layouts)() };
    const unitIds = scope === 'likeFlats' ? alike.map(({ id }) => id) : [unitId];
    return assignLayout(copy.id, unitIds)({ ...project, layouts: [...project.layouts, copy] });
  };
}

/** Edits a flat's layout, for it alone or for all like it. */
export function editLayout(unitId: string, scope: EditScope, edit: LayoutEdit): ProjectEdit {
  return (given) => {
    const project = ownLayout(unitId, scope)(given);
    const layoutId = project.apartments.find(({ id }) => id === unitId)?.layoutId;
    return { ...project, layouts: project.layouts.map((layout) => (layout.id === layoutId ? edit(layout) : layout)) };
  };
}

/** Edits the layouts of many flats, given by their ids, in one pass. Flats without a layout are passed over. */
export function editLayoutsOf(edits: ReadonlyMap<string, LayoutEdit>): ProjectEdit {
  return (project) => {
    const layouts = new Map<string | null, Layout>(project.layouts.map((layout) => [layout.id, layout]));
    for (const { id, layoutId } of project.apartments) {
      const [edit, layout] = [edits.get(id), layouts.get(layoutId)];
      if (edit && layout) layouts.set(layoutId, edit(layout));
    }
    return { ...project, layouts: [...layouts.values()] };
  };
}
