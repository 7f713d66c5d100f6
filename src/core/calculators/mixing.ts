import { flowStep } from '@/core/formulas/flow';
import { fluidProperties, glycolFlowFactor } from '@/core/formulas/fluid';
import { mixerFlows, mixingSteps } from '@/core/formulas/mixing';
import { PLANT_RULES } from '@/core/project/plant';
import { q } from '@/core/units';

import { acceptsFluid, FLOW_M3H, FLUID_INPUTS, fluidOf, LOAD_KW, WARM_C } from './commonInputs';
import { calculator, sharing } from './declaration';
import { VALVE_DROP_KPA, VALVE_INPUTS, VALVE_OUTPUTS, workValve } from './valve';

export const mixing = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        loadKw: { ...LOAD_KW, example: 45 },
        supplyC: { ...WARM_C, example: 40 },
        returnC: { ...WARM_C, example: 33 },
        headerC: { ...WARM_C, example: 70 },
      },
    ),
    flowM3h: { ...FLOW_M3H, replaces: 'loadKw' },
    ...sharing(
      { group: 'valve', detail: true },
      { pressureDropKpa: { ...VALVE_DROP_KPA, assumed: PLANT_RULES.mixerDropKpa.assumed }, ...VALVE_INPUTS },
    ),
    ...FLUID_INPUTS,
  },
  outputs: { flowM3h: 'm3h', hotFlowM3h: 'm3h', bypassFlowM3h: 'm3h', hotSharePct: 'pct', ...VALVE_OUTPUTS },
  answer: ['hotFlowM3h'],
  figures: ['bypassFlowM3h', 'flowM3h', 'kvs'],
  calculate(values, sheet) {
    const { loadKw, supplyC, returnC, headerC } = values;
    sheet.ask({ loadKw: loadKw ?? values.flowM3h, supplyC, returnC, headerC });
    if (supplyC === undefined || returnC === undefined || headerC === undefined) return;
    if (returnC >= supplyC) return sheet.refuse('noTemperatureDrop', {}, { at: 'returnC' });
    if (headerC < supplyC) return sheet.refuse('headerBelowSupply', {}, { at: 'headerC' });
    const fluid = fluidOf(values);
    const meanC = (supplyC + returnC) / 2;
    if (!acceptsFluid(sheet, fluid, meanC, 'supplyC')) return;

    const fromLoad =
      loadKw === undefined ? undefined : flowStep(loadKw, supplyC - returnC, glycolFlowFactor(fluid, meanC));
    const AB = sheet.typedOr('flowM3h', values.flowM3h, fromLoad);
    if (!AB) return;
    const circuit = { flowM3h: AB.value, supplyC, returnC, headerC };
    const flows = mixerFlows(circuit)!;
    sheet.borrow(mixingSteps(circuit, flows), { mixerHotFlow: 'hotFlowM3h', mixerBypassFlow: 'bypassFlowM3h' });
    const A = q(flows.hotM3h, 'm3h');
    sheet.work('hotSharePct', '{A} / {AB} × 100', { A, AB }, (A.value / AB.value) * 100);

    sheet.beginDetail();
    workValve(sheet, { ...values, flowM3h: AB.value, densityKgM3: fluidProperties(fluid, meanC).densityKgM3 });
  },
});
