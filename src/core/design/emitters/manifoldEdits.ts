/** Edits to manifolds and circuits. They start from a flat's result, since both are automatic until the first edit. */
import { MAX_PORTS } from '@/core/formulas/loops';
import { idMaker, updateById } from '@/core/lists';
import { withRoom, type LayoutEdit } from '@/core/project/layoutEdits';
import { circuitId, type Circuit, type Layout, type Manifold } from '@/core/project/rooms';
import { tenths } from '@/core/tolerance';

import { evenGroups } from './manifolds';
import type { FlatEmitters, Loop, RoomEmitters } from './types';

const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

function storedManifolds(layout: Layout, flat: FlatEmitters): Manifold[] {
  return (
    layout.manifolds ??
    flat.manifolds.map(({ id, storey, loops }) => ({ id, name: '', storey, ports: null, circuitIds: idsOf(loops) }))
  );
}

function editManifolds(flat: FlatEmitters, edit: (manifolds: Manifold[]) => Manifold[]): LayoutEdit {
  return (layout) => ({ ...layout, manifolds: edit(storedManifolds(layout, flat)) });
}

function nextManifoldId(flat: FlatEmitters): string {
  return idMaker('m', storedManifolds(flat.load.layout, flat))();
}

export function addManifold(flat: FlatEmitters, storey = 0): LayoutEdit {
  const added = { id: nextManifoldId(flat), name: '', storey, ports: null, circuitIds: [] };
  return editManifolds(flat, (manifolds) => [...manifolds, added]);
}

export function changeManifold(flat: FlatEmitters, id: string, changes: Partial<Manifold>): LayoutEdit {
  return editManifolds(flat, (manifolds) => updateById(manifolds, id, changes));
}

/** Its circuits become unassigned. */
export function removeManifold(flat: FlatEmitters, id: string): LayoutEdit {
  return editManifolds(flat, (manifolds) => manifolds.filter((manifold) => manifold.id !== id));
}

function moved(manifolds: Manifold[], loopId: string, toId: string | null): Manifold[] {
  return manifolds.map((manifold) => {
    const others = manifold.circuitIds.filter((id) => id !== loopId);
    return { ...manifold, circuitIds: manifold.id === toId ? [...others, loopId] : others };
  });
}

/** Null unassigns it. */
export function assignCircuit(flat: FlatEmitters, loopId: string, manifoldId: string | null): LayoutEdit {
  return editManifolds(flat, (manifolds) => moved(manifolds, loopId, manifoldId));
}

/** Fills the free ports on each circuit's storey, then adds manifolds for those that are left. */
export function assignUnassigned(flat: FlatEmitters): LayoutEdit {
  return editManifolds(flat, (manifolds) => {
    const assigned = new Set(manifolds.flatMap(({ circuitIds }) => circuitIds));
    const live = flat.manifolds.flatMap(({ loops }) => loops);
    const liveIds = new Set(idsOf(live));
    let left = live.filter(({ id }) => !assigned.has(id));
    const filled = manifolds.map((manifold) => {
      const free = (manifold.ports ?? MAX_PORTS) - manifold.circuitIds.filter((id) => liveIds.has(id)).length;
      const onStorey = left.filter(({ storey }) => storey === Math.min(manifold.storey, flat.load.storeys - 1));
      const taken = onStorey.slice(0, Math.max(free, 0));
      left = left.filter((loop) => !taken.includes(loop));
      return { ...manifold, circuitIds: [...manifold.circuitIds, ...idsOf(taken)] };
    });
    const nextId = idMaker('m', manifolds);
    const added = evenGroups(left).map((loops) => ({
      id: nextId(),
      name: '',
      storey: loops[0]!.storey,
      ports: null,
      circuitIds: idsOf(loops),
    }));
    return [...filled, ...added];
  });
}

/** As the user has edited them, or else as they have split themselves, to 0.1 m. */
export function circuitsOf({ load, loops }: RoomEmitters): Circuit[] {
  const stored = ({ number, lengthM, supplyLenM }: Loop) => ({
    number,
    lengthM: tenths(lengthM),
    supplyLenM,
    flowLh: null,
  });
  return load.room.circuits ?? loops.map(stored);
}

/** The spacing is fixed with them: their lengths would mean another area at another suggestion. */
function withCircuits(room: RoomEmitters, circuits: Circuit[]): LayoutEdit {
  return withRoom(room.load.room.id, { circuits, spacingCm: room.floor?.spacingCm ?? room.load.room.spacingCm });
}

/** Changes the circuit of that number, or adds it. */
export function putCircuit(room: RoomEmitters, circuit: Circuit): LayoutEdit {
  const others = circuitsOf(room).filter(({ number }) => number !== circuit.number);
  return withCircuits(
    room,
    [...others, circuit].sort((a, b) => a.number - b.number),
  );
}

export function nextCircuitNumber(room: RoomEmitters): number {
  return circuitsOf(room).reduce((highest, { number }) => Math.max(highest, number), 0) + 1;
}

export function removeCircuit(room: RoomEmitters, number: number): LayoutEdit {
  const without = withCircuits(
    room,
    circuitsOf(room).filter((circuit) => circuit.number !== number),
  );
  const loopId = circuitId(room.load.room.id, number);
  return (layout) => ({ ...without(layout), manifolds: layout.manifolds && moved(layout.manifolds, loopId, null) });
}
