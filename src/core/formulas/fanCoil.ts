export const AIR_KG_M3 = 1.2;
export const AIR_KJ_KG_K = 1.005;

/** Air that carries a sensible load: kW × 3600 / (ρ × cp × ΔT), in m³/h. */
export function airFlowM3h(sensibleKw: number, deltaTK: number, densityKgM3 = AIR_KG_M3): number {
  return (sensibleKw * 3600) / (densityKgM3 * AIR_KJ_KG_K * deltaTK);
}
