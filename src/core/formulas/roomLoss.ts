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

/** A room's part in the whole dwelling's air: wind that blows into one room blows out of another, so it is less. */
export function dwellingShareM3h(roomLeakM3h: number, freshAirM3h: number): number {
  return Math.max(roomLeakM3h, freshAirM3h / 2);
}

const HEIGHT_FACTORS = [1, 1.2, 1.5, 1.7, 2, 2.1, 2.3, 2.4, 2.6, 2.8];
const HEIGHT_BAND_M = 10;

/** The 2003 edition's allowance for stronger wind higher up. Its table ends at 100 m. */
export function heightFactor(heightM: number): number {
  return HEIGHT_FACTORS[Math.min(Math.max(Math.ceil(heightM / HEIGHT_BAND_M) - 1, 0), HEIGHT_FACTORS.length - 1)]!;
}

/** Leakage from a blower-door result, by the 2003 edition: 2 × V × n50 × e × ε, with e for shelter and ε for height. */
export function infiltrationM3h(volumeM3: number, n50PerH: number, shielding: number, forHeight: number): number {
  return 2 * volumeM3 * n50PerH * shielding * forHeight;
}
