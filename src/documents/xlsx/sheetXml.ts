import { sumOf } from '@/core/lists';
import { numberStyle, type Value } from '@/documents/report/table';
import type { Locale } from '@/i18n/locale';
import { commonText } from '@/i18n/text/common';

import type { Sheet, SheetColumn } from './sheet';
import { styleId, type Look } from './styles';

/** Gives a text's number in the workbook's list of texts. */
export type TextIndex = (text: string) => number;

/** A column, ready to write. */
interface Track {
  column: SheetColumn;
  letter: string;
  title: string;
  /** In the user's units, products worked out. */
  values: Value[];
  numeric: boolean;
  decimals: number | null;
}

const WIDTH = { least: 6, most: 52, writeIn: 16 };

function tracksOf({ columns, rows }: Sheet, locale: Locale): Track[] {
  const given = columns.filter(({ productOf }) => !productOf);
  const valuesOf = (column: SheetColumn): Value[] => {
    const index = given.indexOf(column);
    if (!column.productOf) return rows.map((row) => row[index] ?? null);
    const [each, times] = column.productOf.map(valuesOf);
    return each!.map((value, row) => {
      const factor = times![row];
      return typeof value === 'number' && typeof factor === 'number' ? value * factor : null;
    });
  };
  return columns.map((column, index) => {
    const raw = valuesOf(column);
    const numbers = raw.filter((value) => typeof value === 'number');
    const { symbol, factor, decimals } = numberStyle(column, numbers, locale);
    return {
      column,
      letter: String.fromCharCode(65 + index),
      title: symbol ? `${column.title} (${symbol})` : column.title,
      values: factor === 1 ? raw : raw.map((value) => (typeof value === 'number' ? value * factor : value)),
      numeric: numbers.length > 0 || column.unit !== undefined || Boolean(column.money),
      decimals: column.money ? 2 : column.mixed || numbers.length === 0 ? null : decimals,
    };
  });
}

function widthOf({ column, title, values, numeric }: Track): number {
  let longest = Math.max(
    column.writeIn || column.money ? WIDTH.writeIn : WIDTH.least,
    ...title.split(' ').map(({ length }) => length + 2),
  );
  for (const value of values) if (typeof value === 'string') longest = Math.max(longest, value.length);
  return Math.min(numeric ? Math.max(longest, column.summed ? 12 : 8) : longest, WIDTH.most) + 3;
}

/** Formulas carry their values too, because previews on phones do not calculate. */
function formulaCell(at: string, style: number, formula: string, value: Value): string {
  return `<c r="${at}" s="${style}"${value === null ? ' t="str"' : ''}><f>${formula}</f><v>${value ?? ''}</v></c>`;
}

export function sheetXml(sheet: Sheet, textIndex: TextIndex, locale: Locale): string {
  const tracks = tracksOf(sheet, locale);
  const cell = (at: string, style: number, value: Value): string => {
    if (value === null || value === '') return `<c r="${at}" s="${style}"/>`;
    if (typeof value === 'number') return `<c r="${at}" s="${style}"><v>${value}</v></c>`;
    return `<c r="${at}" s="${style}" t="s"><v>${textIndex(value)}</v></c>`;
  };
  const line = (row: number, look: Look, text: string): string =>
    `<row r="${row}">${cell(`A${row}`, styleId(look), text)}</row>`;

  const headRow = sheet.above.length + 2;
  const lastRow = headRow + sheet.rows.length;
  const bodyCells = tracks.map(({ column, letter, values, numeric, decimals }) => {
    const style = styleId(column.writeIn ? 'writeIn' : numeric ? 'number' : 'text', decimals);
    const factors = tracks.filter((track) => column.productOf?.includes(track.column));
    const awaited = factors.find((track) => track.column.writeIn);
    return (index: number, row: number): string => {
      if (factors.length === 0) return cell(letter + row, style, values[index]!);
      const product = factors.map((track) => track.letter + row).join('*');
      const formula = awaited ? `IF(${awaited.letter}${row}="","",${product})` : product;
      return formulaCell(letter + row, style, formula, values[index]!);
    };
  });
  const totalCell = ({ column, letter, values, decimals }: Track, index: number): string => {
    const [at, style] = [`${letter}${lastRow + 1}`, styleId('total', decimals)];
    if (!column.summed) return cell(at, style, index === 0 ? locale.t(commonText.total) : null);
    const sum = sumOf(values, (value) => (typeof value === 'number' ? value : 0));
    return formulaCell(at, style, `SUM(${letter}${headRow + 1}:${letter}${lastRow})`, sum);
  };
  const heads = tracks.map(({ letter, title, numeric }) =>
    cell(letter + headRow, styleId(numeric ? 'headRight' : 'head'), title),
  );

  const rows = sheet.above.map((text, index) => line(index + 1, index === 0 ? 'title' : 'remark', text));
  rows.push(`<row r="${headRow}" ht="46" customHeight="1">${heads.join('')}</row>`);
  for (let index = 0; index < sheet.rows.length; index++) {
    const row = headRow + 1 + index;
    let cells = '';
    for (const bodyCell of bodyCells) cells += bodyCell(index, row);
    rows.push(`<row r="${row}">${cells}</row>`);
  }
  if (sheet.rows.length > 0 && tracks.some(({ column }) => column.summed)) {
    rows.push(`<row r="${lastRow + 1}" ht="20" customHeight="1">${tracks.map(totalCell).join('')}</row>`);
  }
  sheet.below?.forEach((text, index) => rows.push(line(lastRow + 3 + index, 'remark', text)));

  const widths = tracks.map(
    (track, index) => `<col min="${index + 1}" max="${index + 1}" width="${widthOf(track)}" customWidth="1"/>`,
  );
  return [
    '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
    `<dimension ref="A1:${tracks.at(-1)!.letter}${lastRow + 2 + (sheet.below?.length ?? 0)}"/>`,
    '<sheetViews><sheetView showGridLines="0" workbookViewId="0">',
    `<pane ySplit="${headRow}" topLeftCell="A${headRow + 1}" activePane="bottomLeft" state="frozen"/>`,
    `</sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>${rows.join('')}</sheetData>`,
    '<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>',
  ].join('');
}
