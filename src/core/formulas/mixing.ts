import { atLeast } from '@/core/tolerance';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

/** A circuit behind a three-way valve, which blends header water with the circuit's own return. */
export interface MixedCircuit {
  /** Through the circuit: port AB. */
  flowM3h: number;
  supplyC: number;
  returnC: number;
  headerC: number;
}

export interface MixerFlows {
  /** From the header: port A. */
  hotM3h: number;
  /** From the circuit's return: port B. */
  bypassM3h: number;
}

/** The heat balance A × (header − return) = AB × (supply − return). Null where the header is cooler than the supply. */
export function mixerFlows({ flowM3h, supplyC, returnC, headerC }: MixedCircuit): MixerFlows | null {
  if (!atLeast(headerC, supplyC) || supplyC <= returnC) return null;
  const hotM3h = flowM3h * Math.min(1, (supplyC - returnC) / (headerC - returnC));
  return { hotM3h, bypassM3h: flowM3h - hotM3h };
}

export type MixingStepCode = 'mixerHotFlow' | 'mixerBypassFlow';

export function mixingSteps(circuit: MixedCircuit, flows: MixerFlows): Step<MixingStepCode>[] {
  const AB = q(circuit.flowM3h, 'm3h');
  const A = q(flows.hotM3h, 'm3h');
  const terms = { AB, Ts: q(circuit.supplyC, 'C'), Tr: q(circuit.returnC, 'C'), Th: q(circuit.headerC, 'C') };
  return [
    step('mixerHotFlow', '{AB} × ({Ts} − {Tr}) / ({Th} − {Tr})', terms, A),
    step('mixerBypassFlow', '{AB} − {A}', { AB, A }, q(flows.bypassM3h, 'm3h')),
  ];
}
