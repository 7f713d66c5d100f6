import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

/** The trade's constant: 1 kW is 860 kcal/h, and a litre of water carries 1 kcal per K. */
export const FLOW_CONSTANT = 0.86;
/** Of boilers and radiators. */
export const USUAL_DELTA_TK = 20;

/**
 * Water flow that carries a load: kW × 0.86 / ΔT, in m³/h. With the load in W the result is in L/h.
 * `glycolFactor` is ρ·cp of water over ρ·cp of the fluid.
 */
export function flowForLoad(load: number, deltaTK: number, glycolFactor = 1): number {
  return (load * FLOW_CONSTANT * glycolFactor) / deltaTK;
}

export function flowStep(loadKw: number, deltaTK: number, glycolFactor = 1): Step<'waterFlow'> {
  const terms = { Q: q(loadKw, 'kW'), ΔT: q(deltaTK, 'K') };
  const flow = q(flowForLoad(loadKw, deltaTK, glycolFactor), 'm3h');
  return glycolFactor === 1
    ? step('waterFlow', `{Q} × ${FLOW_CONSTANT} / {ΔT}`, terms, flow)
    : step('waterFlow', `{Q} × ${FLOW_CONSTANT} × {g} / {ΔT}`, { ...terms, g: q(glycolFactor) }, flow);
}

/** The same for a room: with the load in W it gives L/h. */
export function litreFlowStep(loadW: number, deltaTK: number, glycolFactor = 1): Step<'waterFlow'> {
  const worked = flowStep(loadW, deltaTK, glycolFactor);
  return { ...worked, terms: { ...worked.terms, Q: q(loadW, 'W') }, result: q(worked.result.value, 'Lh') };
}
