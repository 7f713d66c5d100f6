import { convert, shownUnit, type Unit } from '@/core/units';
import { decimalsFor, shownDecimals, type Locale } from '@/i18n/locale';
import type { Phrase } from '@/i18n/phrase';

export type Tone = 'plain' | 'muted' | 'strong' | 'typed' | 'ok' | 'warning' | 'missing';

export interface Column {
  title: string;
  /** Of its numbers, which are shown in the user's units. */
  unit?: Unit;
  /** Text that lines up like a number. */
  right?: boolean;
  /** Left empty, to be filled in by hand. */
  writeIn?: boolean;
}

/** A number is in its column's unit, and null is an empty cell. */
export type Value = string | number | null;

export interface RichCell {
  value: Value;
  tone?: Tone;
  /** In small print under the value. */
  note?: string;
}

export type Cell = Value | RichCell;

export type Row = readonly Cell[] | { group: string; aside?: string };

export interface Table {
  columns: readonly Column[];
  rows: readonly Row[];
  /** Under the rows, the last one the grand total. */
  totals?: readonly (readonly Cell[])[];
}

export function valueOf(cell: Cell | undefined): Value {
  return typeof cell === 'object' && cell !== null ? cell.value : (cell ?? null);
}

/** How one column's numbers are shown, on paper and in a workbook alike. */
export interface NumberStyle {
  symbol: string;
  /** From the column's unit to the one shown. */
  factor: number;
  decimals: number;
}

const MAX_DECIMALS = 3;

/** The same decimals all down a column: enough for two digits of its smallest number, and no row of zeros. */
export function numberStyle(column: Column, numbers: readonly number[], locale: Locale): NumberStyle {
  const given = column.unit ?? 'none';
  const unit = shownUnit(given, locale.units);
  const factor = convert(1, given, unit);
  let [smallest, largest] = [Infinity, 0];
  for (const value of numbers) {
    const size = Math.abs(value * factor);
    if (size > 0 && size < smallest) smallest = size;
    if (size > largest) largest = size;
  }
  const usual = Math.min(shownDecimals({ value: largest, unit }), unit === 'm' ? 1 : 2);
  let decimals = largest === 0 ? 0 : Math.min(Math.max(usual, decimalsFor(smallest, 2)), MAX_DECIMALS);
  const endsInZero = (value: number): boolean => Math.round(value * factor * 10 ** decimals) % 10 === 0;
  while (decimals > 0 && smallest >= 10 ** (1 - decimals) / 2 && numbers.every(endsInZero)) decimals--;
  return { symbol: locale.symbol(unit), factor, decimals };
}

export function styledNumber(value: number, { factor, decimals }: NumberStyle, locale: Locale): string {
  const digits = locale.number(value * factor, decimals);
  if (decimals === 0) return digits;
  const [whole, fraction = ''] = digits.split(locale.decimalMark);
  return `${whole}${locale.decimalMark}${fraction.padEnd(decimals, '0')}`;
}

/** Leaves out the columns that hold nothing in any row, such as radiators in a job without them. */
export function withoutEmptyColumns({ columns, rows, totals }: Table): Table {
  const filled = (row: Row, index: number): boolean => !('group' in row) && (valueOf(row[index]) ?? '') !== '';
  const kept = columns.map((column, index) => column.writeIn || rows.some((row) => filled(row, index)));
  const pick = <Item>(items: readonly Item[]): Item[] => items.filter((_, index) => kept[index]);
  return {
    columns: pick(columns),
    rows: rows.map((row) => ('group' in row ? row : pick(row))),
    totals: totals?.map(pick),
  };
}

/** A narrow table of many rows as several abreast, read across. */
export function abreast(columns: readonly Column[], rows: readonly (readonly Cell[])[], times: number): Table {
  const lines = Array.from({ length: Math.ceil(rows.length / times) }, (_, line) =>
    rows.slice(line * times, (line + 1) * times).flat(),
  );
  return { columns: Array.from({ length: Math.min(times, rows.length) }, () => columns).flat(), rows: lines };
}

export function columnsIn({ t }: Locale): (title: Phrase, unit?: Unit, more?: Partial<Column>) => Column {
  return (title, unit, more) => ({ title: t(title), unit, ...more });
}
