import { FLOW_CONSTANT, flowStep, USUAL_DELTA_TK } from '@/core/formulas/flow';
import { velocityMs } from '@/core/formulas/friction';
import { steelWithBore } from '@/core/formulas/pipeSizing';
import { boreForVelocityMm, SEPARATOR_BODY_MS, SEPARATOR_NOZZLE_MS, separatorSteps } from '@/core/formulas/separator';
import { positive } from '@/core/numberRule';
import { exceeds } from '@/core/tolerance';
import { q } from '@/core/units';

import { DELTA_TK, FLOW_M3H, LOAD_KW } from './commonInputs';
import { calculator, sharing } from './declaration';

export const separator = calculator({
  inputs: {
    ...sharing(
      { quick: true },
      {
        loadKw: { ...LOAD_KW, example: 120 },
        primaryDeltaTK: { ...DELTA_TK, assumed: USUAL_DELTA_TK, usual: [3, 40] },
        secondaryDeltaTK: { ...DELTA_TK, assumed: USUAL_DELTA_TK, usual: [3, 40] },
      },
    ),
    primaryFlowM3h: FLOW_M3H,
    secondaryFlowM3h: FLOW_M3H,
    ...sharing(
      { group: 'limits' },
      {
        bodyMs: { ...positive('ms', 10), assumed: SEPARATOR_BODY_MS, usual: [0.05, SEPARATOR_BODY_MS] },
        nozzleMs: { ...positive('ms', 10), assumed: SEPARATOR_NOZZLE_MS, usual: [0.3, 1.2] },
      },
    ),
  },
  outputs: {
    primaryFlowM3h: 'm3h',
    secondaryFlowM3h: 'm3h',
    flowM3h: 'm3h',
    bodyMm: 'mm',
    nozzleMm: 'mm',
    bodySize: 'name',
    nozzleSize: 'name',
    bodyVelocityMs: 'ms',
    supplyDropK: 'K',
    returnRiseK: 'K',
  },
  answer: ['bodyMm'],
  figures: ['bodySize', 'nozzleSize', 'flowM3h'],
  calculate(values, sheet) {
    const { loadKw, bodyMs, nozzleMs } = values;
    const fromLoad = (deltaTK: number) => (loadKw === undefined ? undefined : flowStep(loadKw, deltaTK));
    const V1 = sheet.typedOr('primaryFlowM3h', values.primaryFlowM3h, fromLoad(values.primaryDeltaTK));
    const V2 = sheet.typedOr('secondaryFlowM3h', values.secondaryFlowM3h, fromLoad(values.secondaryDeltaTK));
    // Sized on one side alone, the body could look right and be too small.
    if (!V1 || !V2) return sheet.ask(V1 || V2 ? { primaryFlowM3h: V1, secondaryFlowM3h: V2 } : { loadKw });

    const V = sheet.work('flowM3h', 'max({V1}; {V2})', { V1, V2 }, Math.max(V1.value, V2.value));
    sheet.borrow(separatorSteps(V.value, bodyMs, nozzleMs), { separatorBody: 'bodyMm', separatorNozzle: 'nozzleMm' });
    const body = steelWithBore(boreForVelocityMm(V.value, bodyMs));
    const nozzle = steelWithBore(boreForVelocityMm(V.value, nozzleMs));
    if (body) sheet.state('bodySize', body.label);
    if (nozzle) sheet.state('nozzleSize', nozzle.label);

    sheet.beginDetail();
    if (body) {
      const terms = { V, D: q(body.boreMm, 'mm') };
      sheet.work('bodyVelocityMs', '{V} / (900 × π × ({D} / 1000)²)', terms, velocityMs(V.value, body.boreMm));
    }
    // Both sides carry the same heat, so the side with the smaller flow has the larger ΔT, and the rest is blended.
    if (loadKw === undefined) return;
    const shiftK = loadKw * FLOW_CONSTANT * Math.abs(1 / V1.value - 1 / V2.value);
    const terms = { Q: q(loadKw, 'kW'), V1, V2 };
    if (exceeds(V2.value, V1.value)) {
      const drop = sheet.work('supplyDropK', `{Q} × ${FLOW_CONSTANT} × (1 / {V1} − 1 / {V2})`, terms, shiftK);
      sheet.note('supplyDiluted', { drop });
    } else if (exceeds(V1.value, V2.value)) {
      const rise = sheet.work('returnRiseK', `{Q} × ${FLOW_CONSTANT} × (1 / {V2} − 1 / {V1})`, terms, shiftK);
      sheet.note('returnWarmed', { rise });
    }
  },
});
