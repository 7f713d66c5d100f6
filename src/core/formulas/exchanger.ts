// Counterflow heat exchangers, by the logarithmic mean temperature difference.
import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

export interface ExchangerTemperatures {
  hotInC: number;
  hotOutC: number;
  coldInC: number;
  coldOutC: number;
}

export type ExchangerFault = 'hotSideWarms' | 'coldSideCools' | 'hotEndCrosses' | 'coldEndCrosses';

/**
 * Why no exchanger can work at these temperatures; null where one can. The cold outlet may lie above the hot outlet.
 * A side may keep its temperature, as steam does; it then has a mean difference, but no water flow.
 */
export function exchangerFault({ hotInC, hotOutC, coldInC, coldOutC }: ExchangerTemperatures): ExchangerFault | null {
  if (hotOutC > hotInC) return 'hotSideWarms';
  if (coldOutC < coldInC) return 'coldSideCools';
  if (coldOutC >= hotInC) return 'hotEndCrosses';
  return coldInC >= hotOutC ? 'coldEndCrosses' : null;
}

/** Closer than this, the plain mean is the logarithmic one to seven digits, and the logarithm loses its own. */
const nearlyEqual = (aK: number, bK: number): boolean => Math.abs(aK - bK) <= 1e-3 * Math.max(aK, bK);

/** (a − b) / ln(a / b), of the differences at the two ends. Null for impossible temperatures. */
export function lmtdK(temperatures: ExchangerTemperatures): number | null {
  if (exchangerFault(temperatures)) return null;
  const aK = temperatures.hotInC - temperatures.coldOutC;
  const bK = temperatures.hotOutC - temperatures.coldInC;
  return nearlyEqual(aK, bK) ? (aK + bK) / 2 : (aK - bK) / Math.log(aK / bK);
}

/** A = Q / (U × LMTD). */
export function exchangerAreaM2(loadKw: number, uWm2K: number, meanDifferenceK: number): number {
  return (loadKw * 1000) / (uWm2K * meanDifferenceK);
}

export type ExchangerStepCode = 'hotEnd' | 'coldEnd' | 'lmtd' | 'exchangerArea';

/** Empty for impossible temperatures. */
export function lmtdSteps(temperatures: ExchangerTemperatures): Step<ExchangerStepCode>[] {
  const meanK = lmtdK(temperatures);
  if (meanK === null) return [];
  const { hotInC, hotOutC, coldInC, coldOutC } = temperatures;
  const a = q(hotInC - coldOutC, 'K');
  const b = q(hotOutC - coldInC, 'K');
  const formula = nearlyEqual(a.value, b.value) ? '({a} + {b}) / 2' : '({a} − {b}) / ln({a} / {b})';
  return [
    step('hotEnd', '{T1} − {T4}', { T1: q(hotInC, 'C'), T4: q(coldOutC, 'C') }, a),
    step('coldEnd', '{T2} − {T3}', { T2: q(hotOutC, 'C'), T3: q(coldInC, 'C') }, b),
    step('lmtd', formula, { a, b }, q(meanK, 'K')),
  ];
}

export function exchangerAreaStep(loadKw: number, uWm2K: number, meanDifferenceK: number): Step<'exchangerArea'> {
  const terms = { Q: q(loadKw, 'kW'), U: q(uWm2K, 'Wm2K'), ΔTm: q(meanDifferenceK, 'K') };
  const area = q(exchangerAreaM2(loadKw, uWm2K, meanDifferenceK), 'm2');
  return step('exchangerArea', '{Q} × 1000 / ({U} × {ΔTm})', terms, area);
}
