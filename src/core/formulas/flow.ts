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
