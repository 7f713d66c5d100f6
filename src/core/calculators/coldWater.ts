import {
  DAILY_USE_L,
  DWELLINGS_IN_LEAST_TANK,
  EACH_FURTHER_DWELLING_L,
  LEAST_TANK_L,
  leastTankL,
  type BuildingClass,
} from '@/core/formulas/coldWaterStorage';
import { positive, wholeNumber } from '@/core/numberRule';
import { q } from '@/core/units';
import { step } from '@/core/working';

import { calculator, sharing } from './declaration';

type Bathroom = keyof typeof DAILY_USE_L;

export const coldWater = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        flats: { ...wholeNumber(1, 100_000), example: 20 },
        persons: { ...wholeNumber(1, 10_000_000), replaces: 'flats' },
        bathroom: {
          options: Object.keys(DAILY_USE_L) as Bathroom[],
          assumed: 'withBath',
          applies: (known) => known.dailyUseL === undefined,
        },
      },
    ),
    personsPerFlat: {
      ...positive('none', 1000),
      assumed: 4,
      usual: [1, 8],
      applies: (known) => known.persons === undefined,
    },
    dailyUseL: {
      ...positive('Lday', 10_000),
      assumed: (known): number => DAILY_USE_L[known.bathroom as Bathroom],
      usual: [40, 300],
    },
    storageH: { ...positive('h', 8784), assumed: 24, usual: [12, 72] },
    building: { options: Object.keys(LEAST_TANK_L) as BuildingClass[], assumed: 'dwellings' },
    extraL: { unit: 'L', min: 0, max: 1e9, assumed: 0 },
  },
  outputs: { persons: 'none', useL: 'L', leastL: 'L', volumeL: 'L', volumeM3: 'm3' },
  answer: ['volumeM3'],
  figures: ['useL', 'leastL'],
  calculate({ flats, persons, personsPerFlat, dailyUseL, storageH, building, extraL }, sheet) {
    const N = q(flats ?? 1);
    const counted = step('persons', '{N} × {n}', { N, n: q(personsPerFlat) }, q(N.value * personsPerFlat));
    const P = sheet.typedOr('persons', persons, flats === undefined ? undefined : counted);
    sheet.ask({ flats });
    if (!P) return;

    const terms = { P, v: q(dailyUseL, 'Lday'), t: q(storageH, 'h') };
    const Vu = sheet.work('useL', '{P} × {v} × {t} / 24', terms, (P.value * dailyUseL * storageH) / 24);
    const byDwellings = `${LEAST_TANK_L.dwellings} + max({N} − ${DWELLINGS_IN_LEAST_TANK}; 0) × ${EACH_FURTHER_DWELLING_L}`;
    const formula = building === 'dwellings' ? byDwellings : `max(${LEAST_TANK_L[building]}; ${byDwellings})`;
    const Vr = sheet.work('leastL', formula, { N }, leastTankL(building, N.value));
    const V = sheet.work(
      'volumeL',
      'max({Vu}; {Vr}) + {Vx}',
      { Vu, Vr, Vx: q(extraL, 'L') },
      Math.max(Vu.value, Vr.value) + extraL,
    );
    sheet.state('volumeM3', V.value / 1000);
    if (Vr.value > Vu.value) sheet.note('regulationDecides', { least: Vr, use: Vu });

    sheet.beginDetail();
    const bars = [
      { name: 'useL', quantity: Vu },
      { name: 'leastL', quantity: Vr },
      { name: 'volumeL', quantity: V, chosen: true },
    ];
    sheet.picture = { kind: 'bars', bars };
  },
});
