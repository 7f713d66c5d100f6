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
