import type { FlatLoad, RoomLoad } from '@/core/design/loads';
import { litresPerMetre } from '@/core/formulas/friction';

import type { EmitterBasis } from './basis';
import { flatIssue } from './issues';
import { groupManifolds } from './manifolds';
import { designRoom } from './room';
import type { FlatEmitters, FlatIssue, Loop, Radiator, TerminalTotals } from './types';

export function noTerminals(): TerminalTotals {
  return { count: 0, heatW: 0, capacityW: 0, flowLh: 0, volumeL: 0, lengthM: 0 };
}

/** A calculated loss looks exact, and is often half the estimate, so the user is told where it is still a guess. */
export function restsOnTypicalWalls({ room: { envelope }, calculation }: RoomLoad): boolean {
  return envelope?.outerWallM === null && calculation !== null && calculation.partsW.walls > 0;
}

export function designFlat(load: FlatLoad, basis: EmitterBasis): FlatEmitters {
  const rooms = load.rooms.map((room) => designRoom(room, basis));
  const issues: FlatIssue[] = load.excessM2 > 0 ? [flatIssue('roomsExceedFlat', load.excessM2)] : [];
  const loops: Loop[] = [];
  const radiators: Radiator[] = [];
  const floorTotals = noTerminals();
  const radiatorTotals = noTerminals();
  let neededSupplyC: number | null = null;
  for (const room of rooms) {
    if (restsOnTypicalWalls(room.load)) issues.push(flatIssue('wallsAssumed', room.needW));
    for (const issue of room.issues) issues.push(issue);
    for (const loop of room.loops) {
      loops.push(loop);
      floorTotals.heatW += loop.heatW;
      floorTotals.flowLh += loop.flowLh;
      floorTotals.lengthM += loop.lengthM;
    }
    for (const radiator of room.radiators) {
      radiators.push(radiator);
      radiatorTotals.heatW += radiator.heatW;
      radiatorTotals.capacityW += radiator.outputW;
      radiatorTotals.flowLh += radiator.flowLh;
      radiatorTotals.volumeL += radiator.volumeL;
      radiatorTotals.lengthM += radiator.lengthMm / 1000;
    }
    if (room.floor && room.floor.neededSupplyC !== null) {
      floorTotals.capacityW += room.floor.capacityW;
      neededSupplyC = Math.max(neededSupplyC ?? 0, room.floor.neededSupplyC);
    }
  }
  floorTotals.count = loops.length;
  floorTotals.volumeL = floorTotals.lengthM * litresPerMetre(basis.floor?.pipe.boreMm ?? 0);
  radiatorTotals.count = radiators.length;
  const { manifolds, issues: manifoldIssues } = groupManifolds(load, loops);
  issues.push(...manifoldIssues);
  return { load, rooms, manifolds, radiators, floorTotals, radiatorTotals, neededSupplyC, issues };
}
