import type { Unit } from '@/core/units';
import { phrase, type Phrase } from '@/i18n/phrase';

/** A plain string is the same in both languages. */
// prettier-ignore
export const UNIT_SYMBOLS: Record<Unit, string | Phrase> = {
  none: '', pct: '%',
  kW: 'kW', W: 'W', kcalH: 'kcal/h', Wm2: 'W/m²', kcalHm2: 'kcal/h·m²', Wm: 'W/m', kcalHm: 'kcal/h·m', kWh: 'kWh',
  Wm2K: 'W/m²K', WmK: 'W/mK', m2KW: 'm²K/W',
  C: '°C', K: 'K',
  mWC: 'mSS', kPa: 'kPa', bar: 'bar', PaM: 'Pa/m',
  m3h: 'm³/h', Lh: 'L/h', Lmin: phrase('L/min', 'L/dk'), Ls: 'L/s', kv: 'm³/h', airM3h: 'm³/h', gasM3h: 'm³/h',
  m: 'm', cm: 'cm', mm: 'mm', m2: 'm²', m3: 'm³', L: 'L', LkW: 'L/kW', Lday: phrase('L/day', 'L/gün'), ms: 'm/s',
  min: phrase('min', 'dk'), h: phrase('h', 'sa'), perH: '1/h', kgM3: 'kg/m³', kWhM3: 'kWh/m³',
  mPaS: 'mPa·s', loadUnits: phrase('LU', 'YB'),
};
