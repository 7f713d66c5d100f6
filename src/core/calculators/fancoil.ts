import { AIR_KG_M3, AIR_KJ_KG_K, airFlowM3h } from '@/core/formulas/fanCoil';
import { flowStep } from '@/core/formulas/flow';
import { sizeUnits } from '@/core/formulas/unitSizing';
import { positive } from '@/core/numberRule';
import { q } from '@/core/units';

import { DELTA_TK, flowFactorOf, FLUID_INPUTS, hasGlycol, LOAD_KW, TEMPERATURE_C } from './commonInputs';
import { calculator, sharing, type Known } from './declaration';

const cooling = (known: Known): boolean => known.duty === 'cooling';

export const fancoil = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        duty: { options: ['heating', 'cooling'], assumed: 'heating' },
        loadKw: { ...LOAD_KW, example: 12 },
        waterDeltaTK: { ...DELTA_TK, assumed: (known): number => (cooling(known) ? 5 : 10), usual: [3, 25] },
        airDeltaTK: { ...DELTA_TK, assumed: (known): number => (cooling(known) ? 10 : 15), usual: [5, 35] },
      },
    ),
    sensiblePct: { ...positive('pct', 100), assumed: 100, usual: [50, 100], applies: cooling },
    airKgM3: { unit: 'kgM3', min: 0.3, max: 3, assumed: AIR_KG_M3, usual: [0.9, 1.3] },
    unitKw: { ...LOAD_KW, group: 'units', detail: true },
    ...FLUID_INPUTS,
    tempC: {
      ...TEMPERATURE_C,
      group: 'fluid',
      assumed: (known): number => (cooling(known) ? 10 : 60),
      applies: hasGlycol,
    },
  },
  outputs: {
    waterFlowM3h: 'm3h',
    sensibleKw: 'kW',
    airFlowM3h: 'airM3h',
    units: 'none',
    unitWaterLh: 'Lh',
    unitAirM3h: 'airM3h',
  },
  answer: ['waterFlowM3h'],
  figures: ['airFlowM3h', 'units'],
  calculate(values, sheet) {
    const { loadKw, airDeltaTK, sensiblePct, airKgM3, unitKw } = values;
    const factor = flowFactorOf(sheet, values, values.tempC, 'tempC');
    if (factor === null) return;
    if (loadKw === undefined) return sheet.ask({ loadKw });

    const Q = q(loadKw, 'kW');
    const Vw = sheet.take('waterFlowM3h', flowStep(loadKw, values.waterDeltaTK, factor));
    const Qs =
      sensiblePct === 100
        ? Q
        : sheet.work('sensibleKw', '{Q} × {s} / 100', { Q, s: q(sensiblePct, 'pct') }, (loadKw * sensiblePct) / 100);
    const Va = sheet.work(
      'airFlowM3h',
      `{Qs} × 3600 / ({ρ} × ${AIR_KJ_KG_K} × {ΔT})`,
      { Qs, ρ: q(airKgM3, 'kgM3'), ΔT: q(airDeltaTK, 'K') },
      airFlowM3h(Qs.value, airDeltaTK, airKgM3),
    );

    sheet.beginDetail();
    if (unitKw === undefined) return;
    const n = sheet.work('units', 'ceil({Q} / {P})', { Q, P: q(unitKw, 'kW') }, sizeUnits(loadKw, [unitKw]).count);
    sheet.work('unitWaterLh', '{Vw} × 1000 / {n}', { Vw, n }, (Vw.value * 1000) / n.value);
    sheet.work('unitAirM3h', '{Va} / {n}', { Va, n }, Va.value / n.value);
  },
});
