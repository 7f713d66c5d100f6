import { logExcessStep, logMeanExcessK, type EmitterTemperatures } from '@/core/formulas/excessTemperature';

import { litreFlowStep } from '@/core/formulas/flow';
import {
  RADIATOR_EXPONENT,
  radiatorSteps,
  ratedFrom9070Step,
  splitRadiators,
  type RadiatorStepCode,
} from '@/core/formulas/radiator';
import { positive } from '@/core/numberRule';
import { EMITTER_RULES, RADIATOR_RATINGS } from '@/core/project/rooms';
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { acceptsEmitter, LOAD_W, WARM_C } from './commonInputs';
import { calculator, sharing } from './declaration';
import { ROOM_C } from './floorInputs';
import type { ResultTable } from './pictures';

// prettier-ignore
const REGIMES_C = [[90, 70], [80, 60], [75, 65], [70, 50], [60, 40], [55, 45], [45, 35]] as const;

const RATED_LOG_EXCESS_K = { '75/65': logMeanExcessK(75, 65, 20)!, '90/70': logMeanExcessK(90, 70, 20)! };

interface Radiator extends EmitterTemperatures {
  needW: number;
  ratedWm: number;
  rating: keyof typeof RATED_LOG_EXCESS_K;
  exponent: number;
  mean: 'usualMean' | 'logMean';
}

/** They end with the output of a metre and then the length. Empty for impossible temperatures. */
function lengthSteps(radiator: Radiator): Step<RadiatorStepCode>[] {
  const { needW, ratedWm, rating, exponent, supplyC, returnC, roomC } = radiator;
  const excessK = logMeanExcessK(supplyC, returnC, roomC);
  if (excessK === null) return [];
  if (radiator.mean === 'usualMean') {
    const converted = rating === '90/70' ? [ratedFrom9070Step(ratedWm, exponent)] : [];
    return [...converted, ...radiatorSteps(needW, converted[0]?.result.value ?? ratedWm, radiator, exponent)];
  }
  // Some makers' tables take the logarithmic mean throughout, at the rating point too.
  const terms = { q0: q(ratedWm, 'Wm'), ΔT: q(excessK, 'K'), ΔT0: q(RATED_LOG_EXCESS_K[rating], 'K'), n: q(exponent) };
  const output = q(ratedWm * (excessK / terms.ΔT0.value) ** exponent, 'Wm');
  return [
    logExcessStep(radiator, excessK),
    step('radiatorOutput', '{q0} × ({ΔT} / {ΔT0})^{n}', terms, output),
    step('radiatorLength', '{Q} / {q}', { Q: q(needW, 'W'), q: output }, q(needW / output.value, 'm')),
  ];
}

const outputAndLength = (steps: Step[]): number[] => steps.slice(-2).map(({ result }) => result.value);

function regimeTable(radiator: Radiator): ResultTable {
  const rows = REGIMES_C.map(([supplyC, returnC]) => ({
    name: `${supplyC}/${returnC} °C`,
    cells: outputAndLength(lengthSteps({ ...radiator, supplyC, returnC })),
    marked: supplyC === radiator.supplyC && returnC === radiator.returnC,
  }));
  return {
    first: 'regime',
    columns: [
      { name: 'outputWm', unit: 'Wm' },
      { name: 'lengthM', unit: 'm' },
    ],
    rows: rows.filter(({ cells }) => cells.length > 0),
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
        mean: { options: ['usualMean', 'logMean'], assumed: 'usualMean' },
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
    const { needW, ratedWm, supplyC, returnC } = values;
    if (!acceptsEmitter(sheet, values)) return;
    sheet.ask({ needW, ratedWm });
    if (needW === undefined || ratedWm === undefined) return;

    const steps = lengthSteps({ ...values, needW, ratedWm });
    sheet.borrow(steps, {
      ratedAt50K: 'ratedAt50Wm',
      logExcess: 'excessK',
      meanExcess: 'excessK',
      radiatorOutput: 'outputWm',
      radiatorLength: 'lengthM',
    });
    const [outputWm, lengthM] = outputAndLength(steps) as [number, number];
    const { count, lengthMm } = splitRadiators(lengthM, values.maxLengthMm);
    sheet.state('radiators', count);
    sheet.state('eachMm', lengthMm);

    sheet.beginDetail();
    const installed = { n: q(count), L: q(lengthMm, 'mm'), q: q(outputWm, 'Wm') };
    sheet.work('installedW', '{n} × {L} / 1000 × {q}', installed, (count * lengthMm * outputWm) / 1000);
    if (supplyC > returnC) sheet.take('flowLh', litreFlowStep(needW, supplyC - returnC));
    sheet.table = regimeTable({ ...values, needW, ratedWm });
  },
});
