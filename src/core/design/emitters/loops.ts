import type { RoomLoad } from '@/core/design/loads';
import { flowForLoad } from '@/core/formulas/flow';
import { pipeDropKpa } from '@/core/formulas/friction';
import { laidPipeM, MAX_LOOP_M, splitLoops } from '@/core/formulas/loops';
import { sumOf } from '@/core/lists';
import { circuitId, MAX_ROOM_TERMINALS, type Circuit } from '@/core/project/rooms';
import { exceeds } from '@/core/tolerance';

import type { FloorBasis } from './basis';
import { freeFloorM2, laidM } from './floor';
import type { Report } from './issues';
import type { FloorDesign, Loop } from './types';

/** Edited lengths and flows may stray this far from the calculated ones before it is mentioned. */
const LEEWAY = 0.1;

function loopOf(load: RoomLoad, circuit: Circuit, heatW: number, basis: FloorBasis): Loop {
  const { number, lengthM, supplyLenM } = circuit;
  const flowLh = circuit.flowLh ?? flowForLoad(heatW, basis.deltaTK, basis.glycolFactor);
  const dropKpa = pipeDropKpa(flowLh / 1000, basis.pipe, basis.fluid, lengthM);
  const roomId = load.room.id;
  return {
    id: circuitId(roomId, number),
    roomId,
    number,
    storey: load.storey,
    supplyLenM,
    heatW,
    flowLh,
    lengthM,
    dropKpa,
  };
}

/** Equal loops; none where there would be too many. */
export function automaticLoops(
  load: RoomLoad,
  floor: FloorDesign,
  heatW: number,
  supplyLenM: number,
  basis: FloorBasis,
  report: Report,
): Loop[] {
  const { count, lengthM } = splitLoops(floor.heatedM2, floor.spacingCm, supplyLenM);
  if (count > MAX_ROOM_TERMINALS) {
    report('roomTooManyTerminals', count);
    return [];
  }
  const loops = [loopOf(load, { number: 1, lengthM, supplyLenM, flowLh: null }, heatW / count, basis)];
  for (let number = 2; number <= count; number++) {
    loops.push({ ...loops[0]!, id: circuitId(load.room.id, number), number });
  }
  return loops;
}

/** The room's heat is shared by the pipe that each has in the floor. One that never reaches the floor is left out. */
export function editedLoops(
  load: RoomLoad,
  floor: FloorDesign,
  heatW: number,
  circuits: readonly Circuit[],
  basis: FloorBasis,
  report: Report,
): Loop[] {
  const allLaidM = sumOf(circuits, laidM);
  const wantedM = laidPipeM(freeFloorM2(load.room), floor.spacingCm);
  if (Math.abs(allLaidM - wantedM) > LEEWAY * wantedM) {
    report('circuitsOutOfStep', Math.abs(allLaidM - wantedM), ['resplitCircuits']);
  }
  return circuits
    .filter((circuit) => laidM(circuit) > 0)
    .map((circuit) => {
      const loop = loopOf(load, circuit, (heatW * laidM(circuit)) / allLaidM, basis);
      if (exceeds(loop.lengthM, MAX_LOOP_M)) report('loopTooLong', loop.lengthM, ['resplitCircuits']);
      const neededLh = flowForLoad(loop.heatW, basis.deltaTK, basis.glycolFactor);
      if (loop.flowLh < (1 - LEEWAY) * neededLh) report('loopFlowLow', neededLh - loop.flowLh, ['resetFlows']);
      return loop;
    });
}
