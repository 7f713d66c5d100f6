import { FLOW_CONSTANT, flowForLoad } from '@/core/formulas/flow';
import {
  RADIATOR_EXPONENT,
  radiatorOutputWm,
  radiatorSteps,
  ratedFrom9070Step,
  splitRadiators,
} from '@/core/formulas/radiator';
import { positive } from '@/core/numberRule';
import { EMITTER_RULES, RADIATOR_RATINGS } from '@/core/project/rooms';
import { q } from '@/core/units';

import { acceptsEmitter, LOAD_W, WARM_C } from './commonInputs';
import { calculator, sharing } from './declaration';
import { ROOM_C } from './floorInputs';
import type { ResultTable } from './pictures';

// prettier-ignore
const REGIMES_C = [[90, 70], [80, 60], [75, 65], [70, 50], [60, 40], [55, 45], [45, 35]] as const;

function regimeTable(
  needW: number,
  ratedWm: number,
  { roomC, exponent, ...chosen }: { supplyC: number; returnC: number; roomC: number; exponent: number },
): ResultTable {
  return {
    first: 'regime',
    columns: [
      { name: 'outputWm', unit: 'Wm' },
      { name: 'lengthM', unit: 'm' },
    ],
    rows: REGIMES_C.flatMap(([supplyC, returnC]) => {
      const outputWm = radiatorOutputWm(ratedWm, { supplyC, returnC, roomC }, exponent);
      const marked = supplyC === chosen.supplyC && returnC === chosen.returnC;
      return outputWm ? [{ name: `${supplyC}/${returnC} °C`, cells: [outputWm, needW / outputWm], marked }] : [];
    }),
  };
}

export const radiator = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        needW: { ...LOAD_W, example: 1500 },
        ratedWm: { ...positive('Wm', 1e6), example: EMITTER_RULES.radiatorRatedWm.assumed, usual: [200, 5000] },
        supplyC: { ...WARM_C, assumed: 75, usual: [35, 95] },
        returnC: { ...WARM_C, assumed: (known): number => Number(known.supplyC) - 10 },
      },
    ),
    roomC: ROOM_C,
    ...sharing(
      { group: 'rating' },
      {
        rating: { options: RADIATOR_RATINGS, assumed: '75/65' },
        exponent: { unit: 'none', min: 0.5, max: 3, assumed: RADIATOR_EXPONENT, usual: [1.1, 1.5] },
        maxLengthMm: {
          unit: 'mm',
          min: 400,
          max: 6000,
          whole: true,
          assumed: EMITTER_RULES.radiatorMaxLengthMm.assumed,
        },
      },
    ),
  },
  outputs: {
    ratedAt50Wm: 'Wm',
    excessK: 'K',
    outputWm: 'Wm',
    lengthM: 'm',
    radiators: 'none',
    eachMm: 'mm',
    installedW: 'W',
    flowLh: 'Lh',
    regime: 'name',
  },
  answer: ['lengthM'],
  figures: ['outputWm', 'excessK'],
  calculate(values, sheet) {
    const { needW, supplyC, returnC, exponent } = values;
    if (!acceptsEmitter(sheet, values)) return;
    sheet.ask({ needW, ratedWm: values.ratedWm });
    if (needW === undefined || values.ratedWm === undefined) return;

    const ratedWm =
      values.rating === '90/70'
        ? sheet.take('ratedAt50Wm', ratedFrom9070Step(values.ratedWm, exponent)).value
        : values.ratedWm;
    sheet.borrow(radiatorSteps(needW, ratedWm, values, exponent), {
      logExcess: 'excessK',
      meanExcess: 'excessK',
      radiatorOutput: 'outputWm',
      radiatorLength: 'lengthM',
    });
    const outputWm = radiatorOutputWm(ratedWm, values, exponent)!;
    const { count, lengthMm } = splitRadiators(needW / outputWm, values.maxLengthMm);
    sheet.state('radiators', count);
    sheet.state('eachMm', lengthMm);

    sheet.beginDetail();
    const installed = { n: q(count), L: q(lengthMm, 'mm'), q: q(outputWm, 'Wm') };
    sheet.work('installedW', '{n} × {L} / 1000 × {q}', installed, (count * lengthMm * outputWm) / 1000);
    if (supplyC > returnC) {
      const terms = { Q: q(needW, 'W'), ΔT: q(supplyC - returnC, 'K') };
      sheet.work('flowLh', `{Q} × ${FLOW_CONSTANT} / {ΔT}`, terms, flowForLoad(needW, supplyC - returnC));
    }
    sheet.table = regimeTable(needW, ratedWm, values);
  },
});
