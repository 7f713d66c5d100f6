import { convert, q } from '@/core/units';
import { step, type Step } from '@/core/working';

/** Net heating value of natural gas as Turkish gas projects take it: 8,250 kcal/m³. */
export const GAS_KWH_M3 = convert(8250, 'kcalH', 'kW');
export const GAS_EFFICIENCY_PCT = 90;

/** Gas that boilers burn at full output: kW / (heating value × efficiency). */
export function gasFlowM3h(outputKw: number, efficiencyPct = GAS_EFFICIENCY_PCT, heatingKwhM3 = GAS_KWH_M3): number {
  return (outputKw * 100) / (heatingKwhM3 * efficiencyPct);
}

export function gasFlowStep(
  outputKw: number,
  efficiencyPct = GAS_EFFICIENCY_PCT,
  heatingKwhM3 = GAS_KWH_M3,
): Step<'gasFlow'> {
  const terms = { P: q(outputKw, 'kW'), Hu: q(heatingKwhM3, 'kWhM3'), η: q(efficiencyPct, 'pct') };
  const flow = q(gasFlowM3h(outputKw, efficiencyPct, heatingKwhM3), 'gasM3h');
  return step('gasFlow', '{P} × 100 / ({Hu} × {η})', terms, flow);
}
