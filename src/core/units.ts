/** Every unit that a number is held or shown in. `mWC` is metres of water column, the trade's mSS. */
// prettier-ignore
export type Unit =
  | 'none' | 'pct'
  | 'kW' | 'W' | 'kcalH' | 'Wm2' | 'kcalHm2' | 'Wm' | 'kcalHm' | 'kWh' | 'Wm2K' | 'WmK' | 'm2KW'
  | 'C' | 'K'
  | 'mWC' | 'kPa' | 'bar' | 'PaM'
  | 'm3h' | 'Lh' | 'Lmin' | 'Ls' | 'kv' | 'airM3h' | 'gasM3h'
  | 'm' | 'cm' | 'mm' | 'm2' | 'm3' | 'L' | 'LkW' | 'Lday' | 'ms'
  | 'min' | 'h' | 'perH' | 'kgM3' | 'kWhM3' | 'mPaS' | 'loadUnits';

export interface Quantity {
  value: number;
  unit: Unit;
}

export function q(value: number, unit: Unit = 'none'): Quantity {
  return { value, unit };
}

export const POWER_UNITS = ['kW', 'kcalH'] as const;
export const PRESSURE_UNITS = ['mWC', 'kPa', 'bar'] as const;
export const FLOW_UNITS = ['m3h', 'Lh', 'Lmin'] as const;

/** For display and entry only: stored values keep the unit in their name. */
export interface UnitPreferences {
  power: (typeof POWER_UNITS)[number];
  pressure: (typeof PRESSURE_UNITS)[number];
  flow: (typeof FLOW_UNITS)[number];
}

export const DEFAULT_UNITS: UnitPreferences = { power: 'kW', pressure: 'mWC', flow: 'm3h' };

export const KPA_PER_MWC = 9.81;
/** The trade's round figure; the exact one is 859.85. */
const KCAL_H_PER_KW = 860;

/** Units that convert into each other, each with its size in the group's first unit. */
const CONVERTIBLE: Partial<Record<Unit, number>>[] = [
  { W: 1, kW: 1000, kcalH: 1000 / KCAL_H_PER_KW },
  { Wm2: 1, kcalHm2: 1000 / KCAL_H_PER_KW },
  { Wm: 1, kcalHm: 1000 / KCAL_H_PER_KW },
  { kPa: 1, bar: 100, mWC: KPA_PER_MWC },
  { Lh: 1, m3h: 1000, Lmin: 60, Ls: 3600 },
  { mm: 1, cm: 10, m: 1000 },
  { L: 1, m3: 1000 },
  { min: 1, h: 60 },
];

function conversionFactor(from: Unit, to: Unit): number | null {
  if (from === to) return 1;
  for (const { [from]: fromSize, [to]: toSize } of CONVERTIBLE) {
    if (fromSize && toSize) return fromSize / toSize;
  }
  return null;
}

export function canConvert(from: Unit, to: Unit): boolean {
  return conversionFactor(from, to) !== null;
}

export function convert(value: number, from: Unit, to: Unit): number {
  const factor = conversionFactor(from, to);
  if (factor === null) throw new RangeError(`${from} does not convert to ${to}`);
  return value * factor;
}

/**
 * The unit in which the user sees a value. Heads and pressure drops follow the preference; gauge pressures stay in bar,
 * as valves and vessels are marked. A loop's small flow never goes up to m³/h.
 */
export function shownUnit(unit: Unit, preferences: UnitPreferences): Unit {
  const kcal = preferences.power === 'kcalH';
  switch (unit) {
    case 'kW':
    case 'W':
      return kcal ? 'kcalH' : unit;
    case 'Wm2':
      return kcal ? 'kcalHm2' : unit;
    case 'Wm':
      return kcal ? 'kcalHm' : unit;
    case 'mWC':
    case 'kPa':
      return preferences.pressure;
    case 'm3h':
      return preferences.flow;
    case 'Lh':
      return preferences.flow === 'm3h' ? unit : preferences.flow;
    default:
      return unit;
  }
}
