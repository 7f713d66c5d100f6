import type { RoomLoad } from '@/core/design/loads';
import { MAX_ROOM_TERMINALS, type Heating, type Room } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';

import type { EmitterBasis, FloorBasis, RadiatorBasis } from './basis';
import { designFloor, floorRemedies, neededSupplyC } from './floor';
import { flatIssue, type Report } from './issues';
import { automaticLoops, editedLoops } from './loops';
import { outputWmIn, radiatorsOf, sizeRadiators } from './radiators';
import type { FlatIssue, FloorDesign, Loop, Radiator, RoomEmitters } from './types';

/** A room's own choice counts only while both systems are on. */
export function heatingOf(room: Room, basis: EmitterBasis): Heating | null {
  if (!basis.radiators) return basis.floor ? 'floor' : null;
  if (!basis.floor) return 'radiator';
  return room.heating ?? (room.kind === 'bathroom' && basis.bathroomRadiators ? 'radiator' : 'both');
}

interface Demand {
  load: RoomLoad;
  needW: number;
  supplyLenM: number;
  report: Report;
}

/** Radiators for what the floor leaves. A typed one is fitted even where the floor is enough, and the two share the room. */
function fitRadiators({ load, needW, supplyLenM, report }: Demand, floorCapacityW: number, basis: RadiatorBasis) {
  const restW = exceeds(needW, floorCapacityW) ? needW - floorCapacityW : 0;
  const typed = load.room.radiatorCount !== null || load.room.radiatorLengthMm !== null;
  const none = { radiators: [] as Radiator[], heatW: 0, shortW: restW };
  if (restW === 0 && !typed) return none;
  const outputWm = outputWmIn(load, basis);
  if (outputWm === null) {
    report('radiatorWaterInvalid', restW, ['resetRadiatorWater']);
    return none;
  }
  const split = sizeRadiators(load, restW / outputWm, floorCapacityW === 0, basis);
  if (split.count > MAX_ROOM_TERMINALS) {
    report('roomTooManyTerminals', split.count);
    return none;
  }
  const capacityW = (split.count * split.lengthMm * outputWm) / 1000;
  const heatW = typed ? Math.max(restW, needW * (capacityW / (capacityW + floorCapacityW))) : restW;
  const shortW = exceeds(restW, capacityW) ? restW - capacityW : 0;
  if (shortW > 0) report('radiatorsShort', shortW, ['resetRadiators']);
  return { radiators: radiatorsOf(load, split, { heatW, outputWm, supplyLenM }, basis), heatW, shortW };
}

function layLoops({ load, supplyLenM, report }: Demand, floor: FloorDesign, heatW: number, basis: FloorBasis): Loop[] {
  if (!(heatW > 0 && floor.heatedM2 > 0)) return [];
  const { circuits } = load.room;
  const loops = circuits
    ? editedLoops(load, floor, heatW, circuits, basis, report)
    : automaticLoops(load, floor, heatW, supplyLenM, basis, report);
  for (const { dropKpa } of loops) if (exceeds(dropKpa, basis.maxLoopDropKpa)) report('loopDropHigh', dropKpa);
  return loops;
}

export function designRoom(load: RoomLoad, basis: EmitterBasis): RoomEmitters {
  const { room } = load;
  const needW = load.lossW * basis.loadScale;
  const heating = heatingOf(room, basis);
  const issues: FlatIssue[] = [];
  const report: Report = (...issue) => issues.push({ ...flatIssue(...issue), roomId: room.id });
  const demand = { load, needW, supplyLenM: room.supplyLenM ?? basis.supplyLenM, report };
  const floor = basis.floor && heating !== 'radiator' ? designFloor(load, needW, basis.floor) : null;
  const result: RoomEmitters = { load, needW, heating, floor, loops: [], radiators: [], shortW: needW, issues };
  if (needW === 0) return result;

  let floorW = needW;
  if (basis.radiators && heating !== 'floor') {
    const { radiators, heatW, shortW } = fitRadiators(demand, floor?.capacityW ?? 0, basis.radiators);
    result.radiators = radiators;
    result.shortW = shortW;
    floorW = Math.min(needW - heatW, floor?.capacityW ?? 0);
  }
  if (!floor || !basis.floor) return result;

  // A floor that stands alone keeps the flow for the whole load even where it falls short, so no pump comes out small.
  result.loops = layLoops(demand, floor, floorW, basis.floor);
  if (result.loops.length > 0) floor.neededSupplyC = neededSupplyC(load, floor, floorW, basis.floor);
  if (heating === 'floor') {
    result.shortW = exceeds(needW, floor.capacityW) ? needW - floor.capacityW : 0;
    if (result.shortW > 0) report('floorShort', result.shortW, floorRemedies(load, floor, needW, basis.floor));
  }
  return result;
}
