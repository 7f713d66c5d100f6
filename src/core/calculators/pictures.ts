import type { ExchangerTemperatures } from '@/core/formulas/exchanger';
import type { Quantity, Unit } from '@/core/units';

export interface DutyPoint {
  flowM3h: number;
  headM: number;
}

/** The figures behind a calculator's drawing. */
export type Picture =
  | {
      kind: 'systemCurve';
      duty: DutyPoint;
      /** The user's own pump, and where it meets the system. */
      pump: { shutoffHeadM: number; maxFlowM3h: number; operating: DutyPoint } | null;
    }
  | {
      kind: 'pressureWindow';
      prechargeBar: number;
      fillMinBar: number;
      fillMaxBar: number;
      endBar: number;
      valveBar: number;
    }
  | {
      kind: 'temperatureProfile';
      /** At even shares of the area, from the hot side's inlet. */
      hotC: number[];
      coldC: number[];
    }
  | {
      kind: 'bars';
      /** Each is named by an input, an output or an option of the calculator. */
      bars: { name: string; quantity: Quantity; chosen?: boolean }[];
    };

/** The same results for other sizes or temperatures. Columns are named by inputs or outputs. */
export interface ResultTable {
  first: string;
  columns: { name: string; unit: Unit }[];
  rows: { name: string | Quantity; cells: number[]; marked: boolean }[];
}

const PROFILE_POINTS = 21;

/** Along the area the difference changes by a constant ratio, and each side's temperature follows the heat passed. */
export function temperatureProfile({ hotInC, hotOutC, coldInC, coldOutC }: ExchangerTemperatures): Picture {
  const growth = Math.log((hotOutC - coldInC) / (hotInC - coldOutC));
  const heatShares = Array.from({ length: PROFILE_POINTS }, (_, index) => {
    const areaShare = index / (PROFILE_POINTS - 1);
    return growth === 0 ? areaShare : Math.expm1(growth * areaShare) / Math.expm1(growth);
  });
  return {
    kind: 'temperatureProfile',
    hotC: heatShares.map((share) => hotInC - share * (hotInC - hotOutC)),
    coldC: heatShares.map((share) => coldOutC - share * (coldOutC - coldInC)),
  };
}
