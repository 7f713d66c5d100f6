import { q } from '@/core/units';
import { step, type Step } from '@/core/working';

export interface EmitterTemperatures {
  supplyC: number;
  returnC: number;
  roomC: number;
}

/**
 * By how much an emitter's water exceeds the room, as the logarithmic mean:
 * (supply − return) / ln((supply − room) / (return − room)). Null unless room < return ≤ supply.
 */
export function logMeanExcessK(supplyC: number, returnC: number, roomC: number): number | null {
  if (!(roomC < returnC && returnC <= supplyC)) return null;
  const dropK = supplyC - returnC;
  return dropK === 0 ? returnC - roomC : dropK / Math.log1p(dropK / (returnC - roomC));
}

export function temperatureTerms({ supplyC, returnC, roomC }: EmitterTemperatures): Step['terms'] {
  return { Ts: q(supplyC, 'C'), Tr: q(returnC, 'C'), Ti: q(roomC, 'C') };
}

export function logExcessStep(temperatures: EmitterTemperatures, excessK: number): Step<'logExcess'> {
  const formula =
    temperatures.supplyC === temperatures.returnC
      ? '({Ts} + {Tr}) / 2 − {Ti}'
      : '({Ts} − {Tr}) / ln(({Ts} − {Ti}) / ({Tr} − {Ti}))';
  return step('logExcess', formula, temperatureTerms(temperatures), q(excessK, 'K'));
}
