import {
  DIN_CONSTANTS,
  DIN_RANGE_LS,
  dinPeakFlowLs,
  FIXTURES,
  LOAD_UNIT_CONSTANT,
  loadUnitFlowLs,
  LOSSES_M,
  peakHourShare,
  PRESSURE_TANK_CONSTANT,
  pressureTankL,
  RESIDUAL_M,
  type BuildingUse,
} from '@/core/formulas/peakWater';
import { positive, wholeNumber } from '@/core/numberRule';
import { exceeds } from '@/core/tolerance';
import { convert, q, type Quantity } from '@/core/units';
import { step } from '@/core/working';

import { HEIGHT_M } from './commonInputs';
import { calculator, sharing, type Known, type SheetOf, type Values } from './declaration';
import { fixtureCount, fixtureSumStep, flatsInput } from './fixtures';

const BAR_PER_MWC = convert(1, 'mWC', 'bar');
const HEAD_M = { ...HEIGHT_M, unit: 'mWC' } as const;

const hasFlats = (known: Known): boolean => known.flats !== undefined;
const unless = (method: string) => (known: Known) => known.method !== method;
const forPersons = { applies: hasFlats, detail: unless('byPersons') };
const countsFixtures = ({ method, loadUnits, summedFlowLs }: Known): boolean =>
  method !== 'byPersons' && (method === 'byDin' ? summedFlowLs : loadUnits) === undefined;

const inputs = {
  ...sharing(
    { quick: true },
    {
      flats: { ...flatsInput(FIXTURES), example: 6 },
      loadUnits: { ...positive('loadUnits', 1e7), replaces: 'flats' },
      staticHeightM: { ...HEIGHT_M, example: 9 },
      lossesM: { ...HEAD_M, assumed: LOSSES_M },
    },
  ),
  ...sharing(
    { group: 'fixtures', applies: hasFlats, detail: (known) => !countsFixtures(known) },
    {
      basins: fixtureCount(1),
      wcs: fixtureCount(1),
      taharetTaps: fixtureCount(1),
      showers: fixtureCount(1),
      baths: fixtureCount(0),
      sinks: fixtureCount(1),
      washers: fixtureCount(1),
      dishwashers: fixtureCount(1),
      urinals: fixtureCount(0),
      taps: fixtureCount(0),
    },
  ),
  ...sharing(
    { group: 'methods' },
    {
      method: { options: ['byLoadUnits', 'byPersons', 'byDin'], assumed: 'byLoadUnits' },
      personsPerFlat: { ...positive('none', 1000), assumed: 4, usual: [1, 8], ...forPersons },
      dailyUseL: { ...positive('Lday', 10_000), assumed: 150, usual: [50, 300], ...forPersons },
      peakShare: { ...positive('none', 1), ...forPersons },
      buildingUse: {
        options: Object.keys(DIN_CONSTANTS) as BuildingUse[],
        assumed: 'residential',
        detail: unless('byDin'),
      },
      summedFlowLs: { ...positive('Ls', 1e6), detail: unless('byDin') },
    },
  ),
  ...sharing(
    { group: 'pressures' },
    {
      residualM: { ...HEAD_M, assumed: RESIDUAL_M, usual: [5, 40] },
      inletM: { ...HEAD_M, assumed: 0 },
      gapBar: { ...positive('bar', 20), assumed: 1.5, usual: [0.5, 2.5], detail: true },
      maxOutletBar: { ...positive('bar', 100), assumed: 5, detail: true },
    },
  ),
  ...sharing(
    { group: 'pumpSet', detail: true },
    {
      dutyPumps: { ...wholeNumber(1, 100), assumed: 1, usual: [1, 6] },
      standbyPumps: { ...wholeNumber(0, 100), assumed: 1 },
      startsPerH: { ...positive('perH', 1000), assumed: 20, usual: [5, 40] },
    },
  ),
};

const outputs = {
  loadUnits: 'loadUnits',
  loadUnitFlowM3h: 'm3h',
  peakShare: 'none',
  personsFlowM3h: 'm3h',
  summedFlowLs: 'Ls',
  dinFlowM3h: 'm3h',
  flowM3h: 'm3h',
  headM: 'mWC',
  pressureBar: 'bar',
  pumps: 'none',
  pumpFlowM3h: 'm3h',
  cutInBar: 'bar',
  cutOutBar: 'bar',
  pressureTankL: 'L',
} as const;

type BoosterValues = Values<typeof inputs>;
type BoosterSheet = SheetOf<typeof inputs, typeof outputs>;
type Method = (values: BoosterValues, sheet: BoosterSheet) => Quantity | undefined;

const byLoadUnits: Method = (values, sheet) => {
  const counted = fixtureSumStep(values, FIXTURES, ({ loadUnits }) => loadUnits, 'loadUnits');
  const LU = sheet.typedOr('loadUnits', values.loadUnits, counted);
  if (!LU) return undefined;
  const flowM3h = convert(loadUnitFlowLs(LU.value), 'Ls', 'm3h');
  return sheet.work('loadUnitFlowM3h', `${LOAD_UNIT_CONSTANT} × √({LU}) × 3.6`, { LU }, flowM3h);
};

const byPersons: Method = ({ flats, personsPerFlat, dailyUseL, peakShare }, sheet) => {
  if (flats === undefined) return undefined;
  const f = sheet.typedOr('peakShare', peakShare, step('peakShare', null, {}, q(peakHourShare(flats))));
  const terms = { N: q(flats), n: q(personsPerFlat), v: q(dailyUseL, 'Lday'), f };
  const flowM3h = (flats * personsPerFlat * dailyUseL * f.value) / 1000;
  return sheet.work('personsFlowM3h', '{N} × {n} × {v} × {f} / 1000', terms, flowM3h);
};

const byDin: Method = (values, sheet) => {
  const counted = fixtureSumStep(values, FIXTURES, ({ flowLs }) => flowLs, 'Ls');
  const S = sheet.typedOr('summedFlowLs', values.summedFlowLs, counted);
  if (!S) return undefined;
  const [min, max] = DIN_RANGE_LS;
  if (S.value < min || S.value > max) sheet.note('beyondDin', { sum: S, min: q(min, 'Ls'), max: q(max, 'Ls') });
  const peakLs = dinPeakFlowLs(S.value, values.buildingUse);
  const [a, b, c] = DIN_CONSTANTS[values.buildingUse];
  const formula = peakLs === S.value ? '{S} × 3.6' : `(${a} × {S}^${b} − ${c}) × 3.6`;
  return sheet.work('dinFlowM3h', formula, { S }, convert(peakLs, 'Ls', 'm3h'));
};

const METHODS = { byLoadUnits, byPersons, byDin };

function workHead({ staticHeightM, residualM, lossesM, inletM }: BoosterValues, sheet: BoosterSheet): void {
  if (staticHeightM === undefined) return;
  const needM = staticHeightM + residualM + lossesM;
  const terms = { h: q(staticHeightM, 'm'), Hr: q(residualM, 'mWC'), Hl: q(lossesM, 'mWC') };
  const H =
    inletM === 0
      ? sheet.work('headM', '{h} + {Hr} + {Hl}', terms, needM)
      : sheet.work(
          'headM',
          'max({h} + {Hr} + {Hl} − {Hi}; 0)',
          { ...terms, Hi: q(inletM, 'mWC') },
          Math.max(needM - inletM, 0),
        );
  sheet.work('pressureBar', '{H} × 9.81 / 100', { H }, H.value * BAR_PER_MWC);
  if (H.value === 0) sheet.note('mainsSuffice');
}

function workPumpSet(values: BoosterValues, V: Quantity, sheet: BoosterSheet): void {
  const { staticHeightM, residualM, lossesM, dutyPumps, gapBar, maxOutletBar, startsPerH } = values;
  sheet.state('pumps', dutyPumps + values.standbyPumps);
  const Vp = sheet.work('pumpFlowM3h', '{V} / {n}', { V, n: q(dutyPumps) }, V.value / dutyPumps);
  if (staticHeightM === undefined) return;

  const terms = { h: q(staticHeightM, 'm'), Hr: q(residualM, 'mWC'), Hl: q(lossesM, 'mWC') };
  const cutInBar = (staticHeightM + residualM + lossesM) * BAR_PER_MWC;
  const p1 = sheet.work('cutInBar', '({h} + {Hr} + {Hl}) × 9.81 / 100', terms, cutInBar);
  const Δp = q(gapBar, 'bar');
  const p2 = sheet.work('cutOutBar', '{p1} + {Δp}', { p1, Δp }, cutInBar + gapBar);
  sheet.work(
    'pressureTankL',
    `${PRESSURE_TANK_CONSTANT} × {Vp} × ({p2} + 1) / ({Δp} × {S})`,
    { Vp, p2, Δp, S: q(startsPerH, 'perH') },
    pressureTankL(Vp.value, p2.value, gapBar, startsPerH),
  );
  // With no flow there are no losses, so an outlet sees the whole cut-out pressure less its own height.
  if (exceeds(p2.value, maxOutletBar)) {
    const height = q((p2.value - maxOutletBar) / BAR_PER_MWC, 'm');
    sheet.warn('needsZoning', { pressure: p2, limit: q(maxOutletBar, 'bar'), height });
  }
}

export const booster = calculator({
  inputs,
  outputs,
  answer: ['flowM3h'],
  figures: ['headM', 'pressureBar'],
  calculate(values, sheet) {
    const { method, staticHeightM } = values;
    const V = METHODS[method](values, sheet);
    if (V?.value === 0) return sheet.refuse('noFixtures', {}, { at: 'flats' });
    if (V) sheet.state('flowM3h', V.value);
    sheet.ask({ [method === 'byLoadUnits' ? 'loadUnits' : 'flats']: V, staticHeightM });
    workHead(values, sheet);
    if (!V) return;

    sheet.beginDetail();
    const bars = Object.entries(METHODS).flatMap(([name, work]) => {
      const quantity = name === method ? V : work(values, sheet);
      return quantity ? [{ name, quantity, chosen: name === method }] : [];
    });
    if (bars.length > 1) sheet.picture = { kind: 'bars', bars };
    workPumpSet(values, V, sheet);
  },
});
