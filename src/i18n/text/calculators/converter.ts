import type { converter, ConverterUnit } from '@/core/calculators/converter';
import { phrase, type Phrase } from '@/i18n/phrase';
import { UNIT_SYMBOLS } from '@/i18n/text/units';

import type { TextOf } from './types';

const symbols: Record<ConverterUnit, string | Phrase> = {
  ...UNIT_SYMBOLS,
  btuH: 'BTU/h',
  psi: 'psi',
  mbar: 'mbar',
  mmWC: 'mmSS',
  gpm: 'US gpm',
  F: '°F',
  kcal: 'kcal',
  MJ: 'MJ',
  btu: 'BTU',
};

const unitLabels = Object.fromEntries(
  Object.entries(symbols).map(([unit, symbol]) => [unit, typeof symbol === 'string' ? phrase(symbol, symbol) : symbol]),
) as Record<ConverterUnit, Phrase>;

export const converterText: TextOf<typeof converter> = {
  title: phrase('Unit converter', 'Birim çevirici'),
  summary: phrase('Power, pressure, flow, temperature, energy', 'Güç, basınç, debi, sıcaklık, enerji'),
  keywords: 'dönüştürücü kW kcal kalori BTU bar mSS kPa psi gpm fahrenheit',
  method: phrase(
    'The trade’s round factors, 860 kcal/h to the kW and 9.81 kPa to the mSS, as everywhere in this app. The exact ones are 859.845 and 9.80665. All others are exact by definition.',
    'Uygulamanın her yerinde olduğu gibi yuvarlak katsayılar kullanılır: 1 kW = 860 kcal/h, 1 mSS = 9,81 kPa. Tam değerler 859,845 ve 9,80665’tir. Diğer katsayılar tanım gereği tamdır.',
  ),
  limits: phrase(
    'Temperatures are readings, not differences. Gauge pressure stays gauge pressure.',
    'Sıcaklıklar fark değil, okuma değeridir. Gösterge basıncı yine gösterge basıncı olarak çevrilir.',
  ),
  note: phrase('= {value} {from}', '= {value} {from}'),
  labels: {
    ...unitLabels,
    value: phrase('Value', 'Değer'),
    from: phrase('Its unit', 'Birimi'),
    constants: phrase('Factors', 'Katsayılar'),
    trade: phrase('The trade’s round ones', 'Yuvarlak'),
    exact: phrase('Exact', 'Tam'),
  },
};
