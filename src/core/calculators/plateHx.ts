import { exchangerAreaStep, exchangerFault, lmtdK, lmtdSteps } from '@/core/formulas/exchanger';
import { flowStep } from '@/core/formulas/flow';
import { WATER } from '@/core/formulas/fluid';
import { positive } from '@/core/numberRule';
import { PLANT_RULES } from '@/core/project/plant';
import { q } from '@/core/units';

import { acceptsFluid, flowFactorOf, FLUID_INPUTS, fluidOf, LOAD_KW, TEMPERATURE_C } from './commonInputs';
import { calculator, sharing } from './declaration';
import { temperatureProfile } from './pictures';

/** With less between the two sides at one end, the area grows out of proportion. */
const CLOSEST_USUAL_K = 1;

const WATER_C = { ...TEMPERATURE_C, usual: [0, 130] } as const;

const FAULTY_INPUT = {
  hotSideWarms: 'hotOutC',
  coldSideCools: 'coldOutC',
  hotEndCrosses: 'coldOutC',
  coldEndCrosses: 'coldInC',
} as const;

export const plateHx = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        loadKw: { ...LOAD_KW, example: 100 },
        hotInC: { ...WATER_C, min: 0, example: 80 },
        hotOutC: { ...WATER_C, min: 0, example: 60 },
        coldInC: { ...WATER_C, example: 35 },
        coldOutC: { ...WATER_C, example: 70 },
      },
    ),
    ...sharing(
      { group: 'surface', detail: true },
      {
        uWm2K: { ...positive('Wm2K', 100_000), assumed: PLANT_RULES.exchangerUWm2K.assumed, usual: [1000, 9000] },
        foulingM2KW: { unit: 'm2KW', min: 0, max: 1, assumed: 0.0001, usual: [0, 0.0005] },
      },
    ),
    ...FLUID_INPUTS,
  },
  outputs: {
    lmtdK: 'K',
    hotFlowM3h: 'm3h',
    coldFlowM3h: 'm3h',
    effectivenessPct: 'pct',
    fouledWm2K: 'Wm2K',
    areaM2: 'm2',
  },
  answer: ['lmtdK'],
  figures: ['hotFlowM3h', 'coldFlowM3h', 'areaM2'],
  calculate(values, sheet) {
    const { loadKw, hotInC, hotOutC, coldInC, coldOutC, uWm2K, foulingM2KW } = values;
    sheet.ask({ loadKw, hotInC, hotOutC, coldInC, coldOutC });
    if (hotInC === undefined || hotOutC === undefined || coldInC === undefined || coldOutC === undefined) return;
    const temperatures = { hotInC, hotOutC, coldInC, coldOutC };
    const fault = exchangerFault(temperatures);
    if (fault) return sheet.refuse(fault, {}, { at: FAULTY_INPUT[fault] });
    const fluid = fluidOf(values);
    if (fluid !== WATER && !acceptsFluid(sheet, fluid, coldInC, 'coldInC')) return;
    const coldFactor = flowFactorOf(sheet, values, (coldInC + coldOutC) / 2, 'coldInC');
    if (coldFactor === null) return;

    sheet.borrow(lmtdSteps(temperatures), { lmtd: 'lmtdK' });
    const hotK = hotInC - hotOutC;
    const coldK = coldOutC - coldInC;
    if (loadKw !== undefined && hotK > 0) sheet.take('hotFlowM3h', flowStep(loadKw, hotK));
    if (loadKw !== undefined && coldK > 0) sheet.take('coldFlowM3h', flowStep(loadKw, coldK, coldFactor));
    if (hotK === 0 || coldK === 0) sheet.warn('noWaterFlow');
    const approachK = Math.min(hotInC - coldOutC, hotOutC - coldInC);
    if (approachK < CLOSEST_USUAL_K) sheet.warn('closeApproach', { approach: q(approachK, 'K') });

    sheet.beginDetail();
    sheet.picture = temperatureProfile(temperatures);
    sheet.work(
      'effectivenessPct',
      'max({ΔTh}; {ΔTc}) / ({T1} − {T3}) × 100',
      { ΔTh: q(hotK, 'K'), ΔTc: q(coldK, 'K'), T1: q(hotInC, 'C'), T3: q(coldInC, 'C') },
      (Math.max(hotK, coldK) / (hotInC - coldInC)) * 100,
    );
    if (loadKw === undefined) return;
    const terms = { U0: q(uWm2K, 'Wm2K'), Rf: q(foulingM2KW, 'm2KW') };
    const U = sheet.work('fouledWm2K', '1 / (1 / {U0} + {Rf})', terms, 1 / (1 / uWm2K + foulingM2KW));
    sheet.take('areaM2', exchangerAreaStep(loadKw, U.value, lmtdK(temperatures)!));
  },
});
