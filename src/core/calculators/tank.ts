import { flowStep } from '@/core/formulas/flow';
import {
  equivalentVolumeL,
  HOT_FIXTURES_LH,
  hotWaterSimultaneity,
  STORAGE_FACTOR,
} from '@/core/formulas/hotWaterDemand';
import { RECIRCULATION, recirculationLossStep } from '@/core/formulas/pump';
import {
  COLD_WATER_C,
  reheatMinutesStep,
  reheatPowerStep,
  STORE_C,
  storedEnergyStep,
} from '@/core/formulas/storedHeat';
import { sizeUnits } from '@/core/formulas/unitSizing';
import { positive, wholeNumber } from '@/core/numberRule';
import { PROJECT_RULES } from '@/core/project/project';
import { exceeds } from '@/core/tolerance';
import { q, type Quantity } from '@/core/units';
import { step } from '@/core/working';

import { DELTA_TK, LOAD_KW, roundedUp } from './commonInputs';
import { calculator, sharing, type Known, type SheetOf, type Values } from './declaration';
import { fixtureCount, fixtureSumStep, flatsInput } from './fixtures';

const VOLUME_L = positive('L', 1e9);
const WATER_C = { unit: 'C', min: 0, max: 100 } as const;

const by = (method: string) => (known: Known) => known.method === method;

function impliedMethod(known: Known): 'byOccupants' | 'byFixtures' | 'byMixedWater' {
  if (known.occupants !== undefined) return 'byOccupants';
  if (known.flats !== undefined || Object.keys(HOT_FIXTURES_LH).some((name) => name in known)) return 'byFixtures';
  return known.mixedNeedL === undefined ? 'byOccupants' : 'byMixedWater';
}

const inputs = {
  method: { options: ['byOccupants', 'byFixtures', 'byMixedWater'], assumed: impliedMethod, example: 'byOccupants' },
  ...sharing(
    { quick: true },
    {
      occupants: { ...wholeNumber(1, 10_000_000), example: 18, applies: by('byOccupants') },
      flats: { ...flatsInput(HOT_FIXTURES_LH), example: 6, applies: by('byFixtures') },
      mixedNeedL: { ...VOLUME_L, example: 1200, applies: by('byMixedWater') },
      volumeL: { ...VOLUME_L, replaces: 'occupants' },
      coilKw: { ...LOAD_KW, example: 30 },
    },
  ),
  litresPerPerson: {
    ...positive('L', 10_000),
    assumed: PROJECT_RULES.litresPerPerson.assumed,
    usual: [20, 120],
    applies: by('byOccupants'),
  },
  ...sharing(
    { group: 'fixtures', applies: by('byFixtures') },
    {
      basins: fixtureCount(1),
      showers: fixtureCount(1),
      baths: fixtureCount(0),
      sinks: fixtureCount(1),
      washers: fixtureCount(0),
      dishwashers: fixtureCount(0),
      drawLh: positive('Lh', 1e9),
      simultaneity: positive('none', 1),
      storageFactor: { ...positive('none', 24), assumed: STORAGE_FACTOR, usual: [0.6, 2] },
    },
  ),
  ...sharing(
    { group: 'temperatures' },
    {
      storeC: { ...WATER_C, assumed: STORE_C, usual: [55, 80] },
      coldC: { ...WATER_C, assumed: COLD_WATER_C, usual: [4, 25] },
      useC: {
        ...WATER_C,
        assumed: (known): number => Math.min(40, Number(known.storeC)),
        detail: (known) => !by('byMixedWater')(known),
      },
    },
  ),
  ...sharing(
    { group: 'heating', detail: true },
    {
      reheatTimeMin: { ...positive('min', 100_000), assumed: PROJECT_RULES.reheatMin.assumed },
      recirculationPct: { ...positive('pct', 100), assumed: RECIRCULATION.sharePct },
      recirculationK: { ...DELTA_TK, assumed: RECIRCULATION.deltaTK, usual: [2, 10] },
    },
  ),
  sizesL: { list: 'tankSizesL', group: 'units' },
} as const;

const outputs = {
  drawLh: 'Lh',
  simultaneity: 'none',
  demandLh: 'Lh',
  ratedNeedL: 'L',
  needL: 'L',
  tanks: 'none',
  tankL: 'L',
  volumeL: 'L',
  energyKwh: 'kWh',
  reheatMin: 'min',
  needEnergyKwh: 'kWh',
  demandKw: 'kW',
  coilNeedKw: 'kW',
  mixedYieldL: 'L',
  recirculationKw: 'kW',
  recirculationM3h: 'm3h',
} as const;

type TankValues = Values<typeof inputs>;
type TankSheet = SheetOf<typeof inputs, typeof outputs>;

/** Litres an hour at 60 °C. */
function demandOf(values: TankValues, sheet: TankSheet): Quantity | undefined {
  const D = sheet.typedOr(
    'drawLh',
    values.drawLh,
    fixtureSumStep(values, HOT_FIXTURES_LH, (litres) => litres, 'Lh'),
  );
  if (!D) return undefined;
  const listed = step('simultaneity', null, {}, q(hotWaterSimultaneity(values.flats ?? 1)));
  const f = sheet.typedOr('simultaneity', values.simultaneity, listed);
  return sheet.work('demandLh', '{D} × {f}', { D, f }, D.value * f.value);
}

/** Litres at the store's temperature. Daily and hourly figures are for 60 °C, so another store needs more or less. */
function needOf(values: TankValues, demand: Quantity | undefined, sheet: TankSheet): Quantity | undefined {
  const { occupants, litresPerPerson, storageFactor, mixedNeedL, storeC, coldC } = values;
  const stored = (V: Quantity, atC: number) =>
    sheet.work(
      'needL',
      '{V} × ({T} − {Tc}) / ({Ts} − {Tc})',
      { V, T: q(atC, 'C'), Tc: q(coldC, 'C'), Ts: q(storeC, 'C') },
      equivalentVolumeL(V.value, atC, storeC, coldC),
    );
  if (mixedNeedL !== undefined) return stored(q(mixedNeedL, 'L'), values.useC);

  const name = storeC === STORE_C ? 'needL' : 'ratedNeedL';
  const rated = demand
    ? sheet.work(name, '{Dh} × {s}', { Dh: demand, s: q(storageFactor) }, demand.value * storageFactor)
    : occupants === undefined
      ? undefined
      : sheet.work(name, '{N} × {v}', { N: q(occupants), v: q(litresPerPerson, 'L') }, occupants * litresPerPerson);
  return rated && name === 'ratedNeedL' ? stored(rated, STORE_C) : rated;
}

function volumeOf({ volumeL, sizesL }: TankValues, need: Quantity | undefined, sheet: TankSheet): Quantity | undefined {
  if (!need) return sheet.typedOr('volumeL', volumeL, undefined);
  const { count, size } = sizeUnits(need.value, sizesL);
  if (volumeL === undefined) {
    sheet.state('tanks', count);
    sheet.state('tankL', size);
  } else if (exceeds(need.value, volumeL)) {
    sheet.warn('tankShort', { short: q(need.value - volumeL, 'L') }, { cure: { input: 'volumeL', value: null } });
  }
  return sheet.typedOr(
    'volumeL',
    volumeL,
    step('volumeL', '{n} × {V1}', { n: q(count), V1: q(size, 'L') }, q(count * size, 'L')),
  );
}

/** The coil must reheat the tank in time, and where fixtures were counted, also keep up with their hourly demand. */
function workCoil(values: TankValues, E: Quantity, demand: Quantity | undefined, sheet: TankSheet): void {
  const { reheatTimeMin, recirculationPct, coilKw } = values;
  const reheat = reheatPowerStep(E.value, reheatTimeMin);
  const hourly = demand && storedEnergyStep(demand.value, STORE_C, values.coldC);
  const Pd = hourly && sheet.take('demandKw', { ...hourly, result: q(hourly.result.value, 'kW') });
  const P = Pd
    ? sheet.work(
        'coilNeedKw',
        `max(${reheat.formula}; {Pd})`,
        { ...reheat.terms, Pd },
        Math.max(reheat.result.value, Pd.value),
      )
    : sheet.take('coilNeedKw', reheat);
  if (coilKw !== undefined && exceeds(P.value, coilKw)) {
    const enoughKw = roundedUp(P.value);
    const cure = enoughKw <= LOAD_KW.max ? ({ input: 'coilKw', value: enoughKw } as const) : undefined;
    sheet.warn('reheatSlow', { need: P, time: q(reheatTimeMin, 'min') }, { cure });
  }
  const loss = sheet.take('recirculationKw', recirculationLossStep(P.value, recirculationPct));
  sheet.take('recirculationM3h', flowStep(loss.value, values.recirculationK));
}

export const tank = calculator({
  inputs,
  outputs,
  answer: ['tankL', 'volumeL'],
  times: 'tanks',
  figures: ['needL', 'energyKwh', 'reheatMin'],
  calculate(values, sheet) {
    const { method, storeC, coldC, useC, coilKw } = values;
    if (coldC >= Math.min(storeC, STORE_C)) return sheet.refuse('storeNotAboveCold', {}, { at: 'coldC' });
    const mixes = useC > coldC && useC <= storeC;
    if (!mixes && (method === 'byMixedWater' || !sheet.isAssumed('useC')))
      return sheet.refuse('useNotBetween', {}, { at: 'useC' });

    const demand = method === 'byFixtures' ? demandOf(values, sheet) : undefined;
    if (demand?.value === 0) return sheet.refuse('noFixtures', {}, { at: 'flats' });
    const need = needOf(values, demand, sheet);
    const V = volumeOf(values, need, sheet);
    const needed = ({ byOccupants: 'occupants', byFixtures: 'flats', byMixedWater: 'mixedNeedL' } as const)[method];
    sheet.ask({ [needed]: V, coilKw });
    if (!V) return;
    const E = sheet.take('energyKwh', storedEnergyStep(V.value, storeC, coldC));
    if (coilKw !== undefined) sheet.take('reheatMin', reheatMinutesStep(E.value, coilKw));

    sheet.beginDetail();
    if (need) sheet.take('needEnergyKwh', storedEnergyStep(need.value, storeC, coldC));
    if (mixes) {
      const terms = { V, Ts: q(storeC, 'C'), Tc: q(coldC, 'C'), Tu: q(useC, 'C') };
      sheet.work(
        'mixedYieldL',
        '{V} × ({Ts} − {Tc}) / ({Tu} − {Tc})',
        terms,
        equivalentVolumeL(V.value, storeC, useC, coldC),
      );
    }
    workCoil(values, E, demand, sheet);
    if (!need) return;
    const bars = [
      { name: 'needL', quantity: need },
      { name: 'volumeL', quantity: V, chosen: true },
    ];
    sheet.picture = { kind: 'bars', bars };
  },
});
