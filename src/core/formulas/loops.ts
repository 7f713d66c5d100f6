import { ceilTolerant } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

export const MAX_LOOP_M = 100;
export const MIN_PORTS = 2;
export const MAX_PORTS = 12;

export interface LoopSplit {
  count: number;
  /** Of each loop, its own supply and return pipes included. */
  lengthM: number;
}

/** Pipe laid in the floor itself: area / spacing. */
export function laidPipeM(areaM2: number, spacingCm: number): number {
  return (areaM2 * 100) / spacingCm;
}

/**
 * The fewest equal loops that stay within the longest allowed. Each pays for its own pipes to the manifold and back:
 * n = ceil(laid / (longest − 2 × supply)). Needs 2 × supply below the longest loop.
 */
export function splitLoops(areaM2: number, spacingCm: number, supplyLenM: number, maxLoopM = MAX_LOOP_M): LoopSplit {
  const roomForPipeM = maxLoopM - 2 * supplyLenM;
  if (!(roomForPipeM > 0)) throw new RangeError('The supply pipes alone fill the longest loop');
  const laidM = laidPipeM(areaM2, spacingCm);
  const count = Math.max(1, ceilTolerant(laidM / roomForPipeM));
  return { count, lengthM: Math.min(laidM / count + 2 * supplyLenM, maxLoopM) };
}

/** Loops on each manifold, split evenly and larger first: 13 are 7 + 6. */
export function manifoldGroups(loops: number, maxPorts = MAX_PORTS): number[] {
  const count = Math.ceil(loops / maxPorts);
  const groups: number[] = [];
  for (let index = 0; index < count; index++) groups.push(Math.ceil((loops - index) / count));
  return groups;
}

/** No manifold is made with a single port. */
export function portsFor(loops: number): number {
  return Math.min(Math.max(loops, MIN_PORTS), MAX_PORTS);
}

export type LoopStepCode = 'laidPipe' | 'loopCount' | 'loopLength' | 'manifoldCount';

export function loopSteps(
  areaM2: number,
  spacingCm: number,
  supplyLenM: number,
  maxLoopM = MAX_LOOP_M,
): Step<LoopStepCode>[] {
  const { count, lengthM } = splitLoops(areaM2, spacingCm, supplyLenM, maxLoopM);
  const L = q(laidPipeM(areaM2, spacingCm), 'm');
  const s = q(supplyLenM, 'm');
  return [
    step('laidPipe', '{A} / ({T} / 100)', { A: q(areaM2, 'm2'), T: q(spacingCm, 'cm') }, L),
    step('loopCount', 'ceil({L} / ({Lmax} − 2 × {s}))', { L, Lmax: q(maxLoopM, 'm'), s }, q(count)),
    step('loopLength', '{L} / {n} + 2 × {s}', { L, n: q(count), s }, q(lengthM, 'm')),
  ];
}

export function manifoldCountStep(loops: number, maxPorts = MAX_PORTS): Step<LoopStepCode> {
  return step('manifoldCount', 'ceil({n} / {p})', { n: q(loops), p: q(maxPorts) }, q(Math.ceil(loops / maxPorts)));
}
