import { convert, q } from '@/core/units';

import { calculator } from './declaration';

const GRAVITY = 9.80665;
const US_GALLON_L = 3.785411784;
const BTU_J = 1055.05585262;
const KCAL_J = 4186.8;

interface Scale {
  kind: 'power' | 'pressure' | 'flow' | 'temperature' | 'energy';
  /** In the kind's base unit: W, kPa, L/h, K or kWh. */
  size: number;
  /** Where the trade rounds the factor, the one by definition. */
  exactSize?: number;
  /** The reading at the base unit's zero. */
  zero?: number;
}

const SCALES = {
  kW: { kind: 'power', size: convert(1, 'kW', 'W') },
  kcalH: { kind: 'power', size: convert(1, 'kcalH', 'W'), exactSize: KCAL_J / 3600 },
  btuH: { kind: 'power', size: BTU_J / 3600 },
  W: { kind: 'power', size: 1 },
  bar: { kind: 'pressure', size: convert(1, 'bar', 'kPa') },
  mWC: { kind: 'pressure', size: convert(1, 'mWC', 'kPa'), exactSize: GRAVITY },
  kPa: { kind: 'pressure', size: 1 },
  psi: { kind: 'pressure', size: 6.894757293168 },
  mbar: { kind: 'pressure', size: 0.1 },
  mmWC: { kind: 'pressure', size: convert(0.001, 'mWC', 'kPa'), exactSize: GRAVITY / 1000 },
  m3h: { kind: 'flow', size: convert(1, 'm3h', 'Lh') },
  Lmin: { kind: 'flow', size: convert(1, 'Lmin', 'Lh') },
  Ls: { kind: 'flow', size: convert(1, 'Ls', 'Lh') },
  Lh: { kind: 'flow', size: 1 },
  gpm: { kind: 'flow', size: US_GALLON_L * 60 },
  C: { kind: 'temperature', size: 1, zero: -273.15 },
  F: { kind: 'temperature', size: 5 / 9, zero: -459.67 },
  K: { kind: 'temperature', size: 1 },
  kWh: { kind: 'energy', size: 1 },
  kcal: { kind: 'energy', size: convert(1, 'kcalH', 'kW'), exactSize: KCAL_J / 3.6e6 },
  MJ: { kind: 'energy', size: 1 / 3.6 },
  btu: { kind: 'energy', size: BTU_J / 3.6e6 },
} satisfies Record<string, Scale>;

export type ConverterUnit = keyof typeof SCALES;
const UNITS = Object.keys(SCALES) as ConverterUnit[];

/** Its outputs have no unit of their own: each is named by one, and must not follow the user's preference. */
export const converter = calculator({
  inputs: {
    value: { unit: 'none', min: -1e12, max: 1e12, quick: true, example: 24 },
    from: { options: UNITS, assumed: 'kW', quick: true },
    constants: { options: ['trade', 'exact'], assumed: 'trade' },
  },
  outputs: Object.fromEntries(UNITS.map((unit) => [unit, 'none'])) as Record<ConverterUnit, 'none'>,
  answer: UNITS,
  figures: [],
  digits: 6,
  calculate({ value, from, constants }, sheet) {
    if (value === undefined) return sheet.ask({ value });
    const sizeOf = ({ size, exactSize = size }: Scale): number => (constants === 'exact' ? exactSize : size);
    const source: Scale = SCALES[from];
    if (source.kind === 'temperature' && value < (source.zero ?? 0))
      return sheet.refuse('belowAbsoluteZero', {}, { at: 'value' });

    for (const unit of UNITS) {
      const target: Scale = SCALES[unit];
      if (unit === from || target.kind !== source.kind) continue;
      const k = q(sizeOf(source) / sizeOf(target));
      const shift = (target.zero ?? 0) - (source.zero ?? 0) * k.value;
      if (shift === 0) sheet.work(unit, '{x} × {k}', { x: q(value), k }, value * k.value);
      else
        sheet.work(
          unit,
          '{x} × {k} + {c}',
          { x: q(value), k, c: q(shift) },
          Number((value * k.value + shift).toFixed(9)),
        );
    }
  },
});
