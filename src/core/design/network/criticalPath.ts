import { sumOf } from '@/core/lists';
import { q } from '@/core/units';
import { step, sumFormula, type Step } from '@/core/working';

import type { Solution } from './circuit';
import {
  flatBalance,
  mainSegment,
  riserSegments,
  teeOf,
  type FlatBalance,
  type Segment,
  type TerminalBalance,
} from './detail';

export type PathPart = 'mains' | 'riser' | 'flatPipes' | 'heatMeter' | 'flatValve' | 'terminal' | 'terminalValve';

/** The way from the plant room to the loop or radiator that is hardest to reach. */
export interface CriticalPath {
  flat: FlatBalance;
  terminal: TerminalBalance;
  /** In the direction of the supply. */
  segments: Segment[];
  /** They add up to the circuit's drop. Parts that the path lacks are left out. */
  parts: { part: PathPart; dropKpa: number }[];
}

/** From the plant room to the foot of a riser that carries water. */
export function mainsTo(solution: Solution, riser: number): Segment[] {
  const mains: Segment[] = [];
  for (let at = riser; mains[0]?.sizer.kind !== 'mainStart'; at--) mains.unshift(mainSegment(solution, at)!);
  return mains;
}

/** From the plant room to a flat's tee. */
export function trunkPathTo(solution: Solution, flat: number): { mains: Segment[]; riser: Segment[] } {
  const { riser, floor } = teeOf(solution, flat);
  const whole = riserSegments(solution, riser);
  const last = whole.findIndex(({ place }) => place.kind === 'riser' && place.floor === floor);
  return { mains: mainsTo(solution, riser), riser: whole.slice(0, last + 1) };
}

function dropOf(segments: readonly Segment[]): number {
  return sumOf(segments, ({ dropKpa }) => dropKpa);
}

export function criticalPath(solution: Solution): CriticalPath {
  const flat = flatBalance(solution, solution.criticalFlat)!;
  const { feed, terminals } = flat.manifolds.find((manifold) => manifold.terminals.some(({ critical }) => critical))!;
  const terminal = terminals.find(({ critical }) => critical)!;
  const { mains, riser } = trunkPathTo(solution, flat.flat);
  const inFlat = feed ? [flat.branch, feed] : [flat.branch];
  const parts: CriticalPath['parts'] = [
    { part: 'mains', dropKpa: dropOf(mains) },
    { part: 'riser', dropKpa: dropOf(riser) },
    { part: 'flatPipes', dropKpa: dropOf(inFlat) },
    { part: 'heatMeter', dropKpa: flat.heatMeterKpa },
    { part: 'flatValve', dropKpa: flat.valve?.dropKpa ?? 0 },
    { part: 'terminal', dropKpa: terminal.pipeKpa },
    { part: 'terminalValve', dropKpa: terminal.valve.dropKpa },
  ];
  return {
    flat,
    terminal,
    segments: [...mains, ...riser, ...inFlat, ...(terminal.lead ? [terminal.lead] : [])],
    parts: parts.filter(({ dropKpa }) => dropKpa > 0),
  };
}

export type NetworkStepCode = PathPart | 'criticalPath' | 'dropToFlat' | 'dropInFlat' | 'flatValveDrop';

/** Each part of the critical path, then their sum. */
export function criticalPathSteps(solution: Solution): Step<NetworkStepCode>[] {
  const { parts } = criticalPath(solution);
  const terms = Object.fromEntries(parts.map(({ dropKpa }, index) => [`Δp${index + 1}`, q(dropKpa, 'kPa')]));

  return [
    ...parts.map(({ part, dropKpa }) => step(part, null, {}, q(dropKpa, 'kPa'))),
    step('criticalPath', sumFormula(terms), terms, q(solution.dropKpa, 'kPa')),
  ];
}

/** What is left for a flat's balancing valve to take. */
export function flatValveSteps(solution: Solution, flat: number, valve: { dropKpa: number }): Step<NetworkStepCode>[] {
  const Δpr = q(solution.trunk.teeKpa[solution.placement.teeOfFlat[flat]!]!, 'kPa');
  const Δpf = q(solution.flats[flat]!.dropKpa, 'kPa');
  const terms = { Δpc: q(solution.dropKpa, 'kPa'), Δpr, Δpf };
  return [
    step('dropToFlat', null, {}, Δpr),
    step('dropInFlat', null, {}, Δpf),
    step('flatValveDrop', '{Δpc} − {Δpr} − {Δpf}', terms, q(valve.dropKpa, 'kPa')),
  ];
}
