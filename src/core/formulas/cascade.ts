import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

import { sizeUnits, type UnitSet } from './unitSizing';

export const RESERVE_FACTOR = 1.1;
export const MAX_USUAL_BOILERS = 16;

/** Equal boilers that cover the load with 10 % in reserve. */
export function sizeCascade(
  loadKw: number,
  ascendingSizesKw: readonly number[],
  fixed?: { count?: number | null; size?: number | null },
): UnitSet {
  return sizeUnits(loadKw * RESERVE_FACTOR, ascendingSizesKw, fixed);
}

/** Capacity beyond the load; negative when the boilers fall short. */
export function reservePct({ count, size }: UnitSet, loadKw: number): number {
  return ((count * size) / loadKw - 1) * 100;
}

/** The fewest boilers that cover the bare load. They have less than the reserve, so each is of the largest size. */
export function fewestBoilers(loadKw: number, largestKw: number): UnitSet {
  return sizeUnits(loadKw, [largestKw]);
}

export type CascadeStepCode = 'needWithReserve' | 'boilerCount' | 'needPerBoiler' | 'boilerSize' | 'boilerReserve';

/** `countedOnKw` is the size that the count was worked out from, or null where the count was given. */
export function cascadeSteps(loadKw: number, boilers: UnitSet, countedOnKw: number | null): Step<CascadeStepCode>[] {
  const Q = q(loadKw, 'kW');
  const Qr = q(loadKw * RESERVE_FACTOR, 'kW');
  const n = q(boilers.count);
  const P = q(boilers.size, 'kW');
  return [
    step('needWithReserve', `{Q} × ${RESERVE_FACTOR}`, { Q }, Qr),
    countedOnKw === null
      ? step('boilerCount', null, {}, n)
      : step('boilerCount', 'ceil({Qr} / {Pmax})', { Qr, Pmax: q(countedOnKw, 'kW') }, n),
    step('needPerBoiler', '{Qr} / {n}', { Qr, n }, q(Qr.value / boilers.count, 'kW')),
    step('boilerSize', null, {}, P),
    step('boilerReserve', '({n} × {P} / {Q} − 1) × 100', { n, P, Q }, q(reservePct(boilers, loadKw), 'pct')),
  ];
}
