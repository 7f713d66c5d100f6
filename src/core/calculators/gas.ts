import { GAS_EFFICIENCY_PCT, GAS_KWH_M3, gasFlowStep } from '@/core/formulas/gas';
import { positive, wholeNumber } from '@/core/numberRule';
import { q } from '@/core/units';

import { LOAD_KW } from './commonInputs';
import { calculator, sharing } from './declaration';

/** Turkish gas bills turn m³ into kWh by the gross heating value, 9,155 kcal/m³. */
const BILLED_KWH_M3 = 10.64;

export const gas = calculator({
  inputs: {
    outputKw: { ...LOAD_KW, quick: true, example: 60 },
    count: { ...wholeNumber(1, 100_000), quick: true, assumed: 1 },
    // On the net heating value a condensing boiler passes 100 %, and 111 % is all that the gas holds.
    efficiencyPct: { ...positive('pct', 111), assumed: GAS_EFFICIENCY_PCT, usual: [80, 109] },
    heatingKwhM3: { ...positive('kWhM3', 100), assumed: GAS_KWH_M3, usual: [8, 12] },
    ...sharing(
      { group: 'season', detail: true },
      {
        fullLoadH: positive('h', 8784),
        billedKwhM3: { ...positive('kWhM3', 100), assumed: BILLED_KWH_M3, usual: [9, 13] },
      },
    ),
  },
  outputs: { eachM3h: 'gasM3h', gasM3h: 'gasM3h', inputKw: 'kW', seasonM3: 'm3', billedKwh: 'kWh' },
  answer: ['gasM3h'],
  figures: ['eachM3h', 'inputKw', 'seasonM3'],
  calculate({ outputKw, count, efficiencyPct, heatingKwhM3, fullLoadH, billedKwhM3 }, sheet) {
    if (outputKw === undefined) return sheet.ask({ outputKw });
    const B1 = sheet.take(count === 1 ? 'gasM3h' : 'eachM3h', gasFlowStep(outputKw, efficiencyPct, heatingKwhM3));
    const B = count === 1 ? B1 : sheet.work('gasM3h', '{n} × {B1}', { n: q(count), B1 }, count * B1.value);
    sheet.work('inputKw', '{B} × {Hu}', { B, Hu: q(heatingKwhM3, 'kWhM3') }, B.value * heatingKwhM3);

    sheet.beginDetail();
    if (fullLoadH === undefined) return;
    const V = sheet.work('seasonM3', '{B} × {t}', { B, t: q(fullLoadH, 'h') }, B.value * fullLoadH);
    sheet.work('billedKwh', '{V} × {Ho}', { V, Ho: q(billedKwhM3, 'kWhM3') }, V.value * billedKwhM3);
  },
});
