/** "How was this calculated?" for one room. Built on demand, never during an edit. */
import type { RoomLoad } from '@/core/design/loads';
import { outerAreaM2, type CalculatedLoss, type LossBasis, type LossPart } from '@/core/design/roomLoads';
import {
  floorOutput,
  floorOutputSteps,
  limitWm2,
  meanSurfaceC,
  surfaceStep,
  type FloorStepCode,
} from '@/core/formulas/floorOutput';
import { litreFlowStep } from '@/core/formulas/flow';
import { frictionSteps, pipeDropStep, type FrictionStepCode } from '@/core/formulas/friction';
import { loopSteps, type LoopStepCode } from '@/core/formulas/loops';
import { radiatorSteps, ratedFrom9070Step, type RadiatorStepCode } from '@/core/formulas/radiator';
import { AIR_WH_M3K, LEAK_SHARE } from '@/core/formulas/roomLoss';
import { sumOf } from '@/core/lists';
import type { EmitterSettings } from '@/core/project/rooms';
import { q } from '@/core/units';
import { step, sumFormula, type Step } from '@/core/working';

import { buildUpOf, floorsOf, ratedFor9070Wm } from './basis';
import { maxSurfaceC } from './floor';
import type { Emitters, RoomEmitters, Terminal } from './types';

export type LossStepCode = LossPart | 'estimatedLoss' | 'typedLoss' | 'airFlow' | 'roomLoss' | 'scaledLoss';
export type RoomStepCode =
  | LossStepCode
  | FloorStepCode
  | LoopStepCode
  | RadiatorStepCode
  | FrictionStepCode
  | 'pipeDrop'
  | 'neededOutput'
  | 'terminalFlow';

function airFlowStep(areaM2: number, loss: CalculatedLoss, basis: LossBasis): Step<LossStepCode> {
  const fresh = { n: q(loss.airChangesPerH, 'perH'), A: q(areaM2, 'm2'), h: q(basis.roomHeightM, 'm') };
  const against = (leak: string, terms: Step['terms']) =>
    step('airFlow', `max(${leak}; {n} × {A} × {h})`, { ...terms, ...fresh }, q(loss.airM3h, 'airM3h'));
  const outerM2 = outerAreaM2(loss.surfaces);
  if (basis.blowerDoor && outerM2 > 0) {
    const { n50PerH, shielding, forHeight } = basis.blowerDoor;
    return against('2 × {A} × {h} × {n50} × {e} × {ε}', { n50: q(n50PerH, 'perH'), e: q(shielding), ε: q(forHeight) });
  }
  const leak = `2 × ${LEAK_SHARE} × {q50} × {Ae}`;
  const terms = { q50: q(basis.permeabilityM3hM2), Ae: q(outerM2, 'm2') };
  return Number.isFinite(loss.dwellingLeakM3h)
    ? against(`min(${leak}; {ΣV})`, { ...terms, ΣV: q(loss.dwellingLeakM3h, 'airM3h') })
    : against(leak, terms);
}

function calculatedLossSteps({ room }: RoomLoad, loss: CalculatedLoss, basis: LossBasis): Step<LossStepCode>[] {
  const ΔT = q(loss.deltaTK, 'K');
  const floorArea = q(room.areaM2, 'm2');
  const parts = loss.surfaces
    .filter(({ areaM2 }) => areaM2 > 0)
    .map(({ part, areaM2, uWm2K, factor }) => {
      const [A, U, result] = [q(areaM2, 'm2'), q(uWm2K, 'Wm2K'), q(loss.partsW[part], 'W')];
      return factor === null
        ? step(part, '{A} × ({U} + {ΔU}) × {ΔT}', { A, U, ΔU: q(basis.bridgeWm2K, 'Wm2K'), ΔT }, result)
        : step(part, '{A} × {U} × {f} × {ΔT}', { A, U, f: q(factor), ΔT }, result);
    });
  const airFlow = airFlowStep(room.areaM2, loss, basis);
  const V = airFlow.result;
  const others: Step<LossPart>[] = [step('air', `${AIR_WH_M3K} × {V} × {ΔT}`, { V, ΔT }, q(loss.partsW.air, 'W'))];
  if (basis.warmUpWm2 > 0) {
    others.push(
      step('warmUp', '{A} × {q}', { A: floorArea, q: q(basis.warmUpWm2, 'Wm2') }, q(loss.partsW.warmUp, 'W')),
    );
  }
  const terms = Object.fromEntries([...parts, ...others].map(({ result }, index) => [`Q${index + 1}`, result]));

  return [...parts, airFlow, ...others, step('roomLoss', sumFormula(terms), terms, q(loss.lossW, 'W'))];
}

export function lossSteps({ load, needW }: RoomEmitters, basis: LossBasis): Step<LossStepCode>[] {
  const Q = q(load.lossW, 'W');
  const estimate = { A: q(load.room.areaM2, 'm2'), q: q(basis.effectiveWm2, 'Wm2') };
  const steps: Step<LossStepCode>[] = load.calculation
    ? calculatedLossSteps(load, load.calculation, basis)
    : [load.source === 'typed' ? step('typedLoss', null, {}, Q) : step('estimatedLoss', '{A} × {q}', estimate, Q)];
  if (needW === load.lossW) return steps;
  return [...steps, step('scaledLoss', '{Q} × {k}', { Q, k: q(needW / load.lossW) }, q(needW, 'W'))];
}

function flowStep(terminal: Terminal, deltaTK: number, glycolFactor: number): Step<RoomStepCode> {
  return { ...litreFlowStep(terminal.heatW, deltaTK, glycolFactor), code: 'terminalFlow' };
}

/** A floor at the water temperatures that the building runs at. */
export interface FloorDuty {
  /** Its share of the room's heat, over the heated area. */
  neededWm2: number;
  /** With the valves open and no limit on the surface. */
  outputWm2: number;
  limitWm2: number;
  /** The mean, while it gives what is needed or as much of that as it can. */
  surfaceC: number;
  maxSurfaceC: number;
}

/** Null for a room without loops. */
export function floorDuty({ load, floor, loops }: RoomEmitters, { ufh, basis }: Emitters): FloorDuty | null {
  if (!floor || !ufh || !basis.floor || loops.length === 0) return null;
  const { room, tempC } = load;
  const neededWm2 = sumOf(loops, ({ heatW }) => heatW) / floor.heatedM2;
  const conditions = { supplyC: ufh.supplyC, returnC: ufh.returnC, roomC: tempC };
  const outputWm2 = floorOutput(buildUpOf(basis.floor, room.covering, floor.spacingCm), conditions)?.outputWm2 ?? 0;
  const limit = limitWm2(floorsOf(basis.floor)[room.covering][floor.spacingCm], tempC, maxSurfaceC(room));
  const surfaceC = meanSurfaceC(Math.min(neededWm2, outputWm2, limit), tempC);
  return { neededWm2, outputWm2, limitWm2: limit, surfaceC, maxSurfaceC: maxSurfaceC(room) };
}

/** Flow and pressure drop are those of the first loop. */
export function floorSteps(room: RoomEmitters, emitters: Emitters): Step<RoomStepCode>[] {
  const { load, floor, loops } = room;
  const [duty, loop, basis, ufh] = [floorDuty(room, emitters), loops[0], emitters.basis.floor, emitters.ufh];
  if (!duty || !floor || !loop || !basis || !ufh) return [];
  const conditions = { supplyC: ufh.supplyC, returnC: ufh.returnC, roomC: load.tempC, maxSurfaceC: duty.maxSurfaceC };
  const need = { Q: q(duty.neededWm2 * floor.heatedM2, 'W'), A: q(floor.heatedM2, 'm2') };
  const { circuits } = load.room;
  const flowIsTyped = circuits?.some(({ number, flowLh }) => number === loop.number && flowLh !== null);
  return [
    step('neededOutput', '{Q} / {A}', need, q(duty.neededWm2, 'Wm2')),
    ...floorOutputSteps(buildUpOf(basis, load.room.covering, floor.spacingCm), conditions),
    surfaceStep(Math.min(duty.neededWm2, duty.outputWm2, duty.limitWm2), load.tempC),
    ...(circuits ? [] : loopSteps(floor.heatedM2, floor.spacingCm, loop.supplyLenM)),
    flowIsTyped
      ? step('terminalFlow', null, {}, q(loop.flowLh, 'Lh'))
      : flowStep(loop, basis.deltaTK, basis.glycolFactor),
    ...frictionSteps(loop.flowLh / 1000, basis.pipe, basis.fluid),
    pipeDropStep(loop.flowLh / 1000, basis.pipe, basis.fluid, loop.lengthM, 0),
  ];
}

export function roomRadiatorSteps(
  room: RoomEmitters,
  emitters: Emitters,
  settings: EmitterSettings,
): Step<RoomStepCode>[] {
  const [radiator, basis] = [room.radiators[0], emitters.basis.radiators];
  if (!radiator || !basis) return [];
  const { supplyC, returnC, exponent } = basis;
  const printedWm = ratedFor9070Wm(settings);
  const heatW = radiator.heatW * room.radiators.length;
  return [
    ...(printedWm === null ? [] : [ratedFrom9070Step(printedWm, exponent)]),
    ...radiatorSteps(heatW, basis.ratedWm, { supplyC, returnC, roomC: room.load.tempC }, exponent),
    flowStep(radiator, supplyC - returnC, basis.glycolFactor),
  ];
}
