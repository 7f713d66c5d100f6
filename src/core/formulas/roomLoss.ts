/** A room's design heat loss by the method of EN 12831-1:2017, for dwellings without fans and rooms under 4 m high. */

/** Heat that one m³ of air takes for each K, in Wh. */
export const AIR_WH_M3K = 0.34;
/** The share of the leakage at 50 Pa that passes at design conditions. */
export const LEAK_SHARE = 0.05;

/** A wall, window, roof or floor with the outside air behind it: A × (U + ΔU) × ΔT, where ΔU allows for thermal bridges. */
export function outerLossW(areaM2: number, uWm2K: number, bridgeWm2K: number, deltaTK: number): number {
  return areaM2 * (uWm2K + bridgeWm2K) * deltaTK;
}

/** One with the ground or another space behind it: A × U × f × ΔT, where f is the share of ΔT that lies across it. */
export function shelteredLossW(areaM2: number, uWm2K: number, temperatureFactor: number, deltaTK: number): number {
  return areaM2 * uWm2K * temperatureFactor * deltaTK;
}

export function ventilationLossW(airM3h: number, deltaTK: number): number {
  return AIR_WH_M3K * airM3h * deltaTK;
}

/** Air through a room's outer surfaces, from their permeability at 50 Pa in m³/h for each m². */
export function leakM3h(outerAreaM2: number, permeabilityM3hM2: number): number {
  return LEAK_SHARE * permeabilityM3hM2 * outerAreaM2;
}

/**
 * The air that a room must warm. Facing the wind it takes twice its own leak, though never more than the whole
 * dwelling's, and never less than it needs for fresh air.
 */
export function roomAirM3h(roomLeakM3h: number, freshAirM3h: number, dwellingLeakM3h = Infinity): number {
  return Math.max(Math.min(2 * roomLeakM3h, dwellingLeakM3h), freshAirM3h);
}
