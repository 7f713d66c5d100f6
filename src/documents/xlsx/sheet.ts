import type { Column, Value } from '@/documents/report/table';

export interface SheetColumn extends Column {
  /** Its cells are formulas that multiply those of these two columns, and are blank while one of those is. */
  productOf?: readonly [SheetColumn, SheetColumn];
  /** Added up under the last row. */
  summed?: boolean;
  /** Shown with two decimals. */
  money?: boolean;
  /** Its numbers differ in kind, so each keeps its own decimals. */
  mixed?: boolean;
}

/** One table under a title. A row holds no value for a column that is a product. */
export interface Sheet {
  name: string;
  /** The first is the title. */
  above: readonly string[];
  columns: readonly SheetColumn[];
  rows: readonly (readonly Value[])[];
  below?: readonly string[];
}
