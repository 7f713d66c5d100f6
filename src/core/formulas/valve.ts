import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

/** Below this share of its circuit's drop, a control valve does little until it is nearly shut. */
export const MIN_AUTHORITY = 0.3;
export const CV_PER_KV = 1.156;
/** The Kvs values that control valves are made in. */
export const KVS_SERIES = [0.4, 0.63, 1, 1.6, 2.5, 4, 6.3, 10, 16, 25, 40, 63, 100, 160, 250, 400, 630, 1000];

/** Kv = V × √((ρ / 1000) / Δp in bar), for a turbulent liquid without cavitation. Δp is above 0. */
export function kvFor(flowM3h: number, dropKpa: number, densityKgM3: number): number {
  return flowM3h * Math.sqrt(densityKgM3 / (10 * dropKpa));
}

export function valveDropKpa(flowM3h: number, kv: number, densityKgM3: number): number {
  const ratio = flowM3h / kv;
  return (ratio * ratio * densityKgM3) / 10;
}

/** The loss coefficient of a valve, referred to the velocity in a bore: 200 × (3600 A / Kv)². */
export function zetaOfKv(kv: number, boreMm: number): number {
  return 200 * ((900e-6 * Math.PI * boreMm * boreMm) / kv) ** 2;
}

/** The open valve's share of the drop in the circuit that it controls; `restKpa` is that circuit without the valve. */
export function valveAuthority(valveKpa: number, restKpa: number): number {
  return valveKpa / (valveKpa + restKpa);
}

export type ValveStepCode = 'valveKv' | 'valveDrop' | 'valveAuthority';

export function kvStep(flowM3h: number, dropKpa: number, densityKgM3: number): Step<'valveKv'> {
  const terms = { V: q(flowM3h, 'm3h'), ρ: q(densityKgM3, 'kgM3'), Δp: q(dropKpa, 'kPa') };
  return step('valveKv', '{V} × √(({ρ} / 1000) / ({Δp} / 100))', terms, q(kvFor(flowM3h, dropKpa, densityKgM3), 'kv'));
}

export function valveDropStep(flowM3h: number, kv: number, densityKgM3: number): Step<'valveDrop'> {
  const terms = { V: q(flowM3h, 'm3h'), Kv: q(kv, 'kv'), ρ: q(densityKgM3, 'kgM3') };
  return step('valveDrop', '100 × ({V} / {Kv})² × {ρ} / 1000', terms, q(valveDropKpa(flowM3h, kv, densityKgM3), 'kPa'));
}

export function authorityStep(valveKpa: number, restKpa: number): Step<'valveAuthority'> {
  const terms = { Δpv: q(valveKpa, 'kPa'), Δpc: q(restKpa, 'kPa') };
  return step('valveAuthority', '{Δpv} / ({Δpv} + {Δpc})', terms, q(valveAuthority(valveKpa, restKpa)));
}
