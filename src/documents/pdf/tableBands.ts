import { sumOf } from '@/core/lists';
import {
  numberStyle,
  styledNumber,
  valueOf,
  type Cell,
  type Column,
  type NumberStyle,
  type Table,
  type Tone,
} from '@/documents/report/table';
import type { Locale } from '@/i18n/locale';

import { keptTogether, keptWithNext, rowBands, spaced, wrapped, type Band, type Line, type Stack } from './band';
import type { Canvas } from './canvas';
import { PAGE, TEXT_WIDTH, toned, TYPE, type TextStyle } from './style';

const PADDING = { across: 4, down: 2.6, downToWriteIn: 4 };
const WRITE_IN_WIDTH = 54;
/** More than this between a name and its figures, and the eye loses the row. */
const MAX_SPARE_PER_COLUMN = 40;
const GAP_AFTER_FIGURES = 8;
const CODE_WIDTH = 35;
const KEPT_WHOLE_BANDS = 12;
const STRONG = toned(TYPE.cell, 'strong');

interface SetCell {
  text: string;
  style: TextStyle;
  note?: string;
}

interface Track {
  column: Column;
  numbers: NumberStyle;
  right: boolean;
  left: number;
  width: number;
}

function tracksOf({ columns, rows, totals = [] }: Table, locale: Locale): Track[] {
  return columns.map((column, index) => {
    const values: number[] = [];
    for (const row of [...rows, ...totals]) {
      const value = 'group' in row ? null : valueOf(row[index]);
      if (typeof value === 'number') values.push(value);
    }
    const right = Boolean(column.right || column.writeIn) || column.unit !== undefined || values.length > 0;
    return { column, numbers: numberStyle(column, values, locale), right, left: 0, width: 0 };
  });
}

function setRow(row: readonly Cell[], tracks: readonly Track[], locale: Locale, rowTone?: Tone): SetCell[] {
  return tracks.map(({ numbers }, index) => {
    const cell = row[index];
    const rich = typeof cell === 'object' ? cell : null;
    const value = valueOf(cell);
    const text = typeof value === 'number' ? styledNumber(value, numbers, locale) : (value ?? '');
    return { text, style: toned(TYPE.cell, rich?.tone ?? rowTone), note: rich?.note };
  });
}

/** Every column gets what its widest cell needs. Where that is too much, the widest columns give way and wrap. */
function fitTracks(canvas: Canvas, tracks: Track[], rows: readonly SetCell[][]): void {
  tracks.forEach((track, index) => {
    const { title, writeIn } = track.column;
    let widest = canvas.width(track.numbers.symbol, TYPE.label);
    for (const word of title.split(' ')) widest = Math.max(widest, canvas.width(word, TYPE.columnTitle));
    for (const row of rows) {
      const { text, style, note } = row[index]!;
      widest = Math.max(widest, canvas.width(text, style), note ? canvas.width(note, TYPE.label) : 0);
    }
    track.width = Math.max(widest + 2 * PADDING.across, writeIn ? WRITE_IN_WIDTH : 0);
  });

  let free = TEXT_WIDTH;
  [...tracks]
    .sort((a, b) => a.width - b.width)
    .forEach((track, done) => (free -= track.width = Math.min(track.width, free / (tracks.length - done))));

  // What is left goes to the figures, up to a point, and then to the words. A code or a unit needs none of it.
  const figures = tracks.filter(({ right }) => right);
  const words = tracks.filter(({ right, width }) => !right && width > CODE_WIDTH);
  const forEach = Math.min(free / (figures.length + words.length), words.length > 0 ? MAX_SPARE_PER_COLUMN : Infinity);
  const wordsWidth = sumOf(words, ({ width }) => width);
  for (const track of figures) track.width += forEach;
  for (const track of words) track.width += ((free - forEach * figures.length) * track.width) / wordsWidth;
  let left = PAGE.left;
  tracks.forEach((track, index) => {
    // Words that follow figures take some of their spare room as a gap.
    const next = tracks[index + 1];
    const gap = track.right && next && !next.right ? Math.min(forEach, GAP_AFTER_FIGURES) : 0;
    track.left = left;
    left += track.width;
    track.width -= gap;
  });
}

const innerWidth = ({ width }: Track): number => width - 2 * PADDING.across;

function stackIn({ left, width, right }: Track, lines: Line[]): Stack {
  return right ? { x: left + width - PADDING.across, anchor: 'end', lines } : { x: left + PADDING.across, lines };
}

function headBand(canvas: Canvas, tracks: readonly Track[]): Band {
  const stacks = tracks.map((track) =>
    stackIn(track, [
      ...wrapped(canvas, track.column.title, TYPE.columnTitle, innerWidth(track)),
      ...wrapped(canvas, track.numbers.symbol, TYPE.label, innerWidth(track)),
    ]),
  );
  const behind = (top: number, height: number): void => {
    canvas.box(PAGE.left, top, TEXT_WIDTH, height, { fill: 'body' });
    canvas.rule(PAGE.left, PAGE.right, top + height, 'enamel', 0.7);
  };
  return rowBands(canvas, stacks, { padding: 3.5, behind })[0]!;
}

function groupBands(canvas: Canvas, title: string, aside = ''): Band[] {
  const asideWidth = Math.min(canvas.width(aside, TYPE.cell), TEXT_WIDTH * 0.65);
  const titleWidth = TEXT_WIDTH - asideWidth - 4 * PADDING.across;
  const stacks: Stack[] = [
    { x: PAGE.left + PADDING.across, lines: wrapped(canvas, title, { ...STRONG, colour: 'enamel' }, titleWidth) },
    {
      x: PAGE.right - PADDING.across,
      anchor: 'end',
      lines: wrapped(canvas, aside, toned(TYPE.cell, 'muted'), asideWidth),
    },
  ];
  const behind = (top: number, height: number, isLast: boolean): void => {
    if (isLast) canvas.rule(PAGE.left, PAGE.right, top + height, 'faint');
  };
  return spaced(4, keptWithNext(rowBands(canvas, stacks, { padding: PADDING.down, behind })));
}

export function tableBands(canvas: Canvas, table: Table, locale: Locale): Band[] {
  const tracks = tracksOf(table, locale);
  const rows = table.rows.map((row) => ('group' in row ? row : setRow(row, tracks, locale)));
  const totals = (table.totals ?? []).map((row, index, all) =>
    setRow(row, tracks, locale, index === all.length - 1 ? 'strong' : undefined),
  );
  fitTracks(canvas, tracks, [...rows.filter((row) => Array.isArray(row)), ...totals]);

  const blanks = tracks.filter(({ column }) => column.writeIn);
  const padding = blanks.length > 0 ? PADDING.downToWriteIn : PADDING.down;
  const stacksOf = (cells: readonly SetCell[]): Stack[] =>
    cells.map(({ text, style, note }, index) => {
      const track = tracks[index]!;
      const lines = wrapped(canvas, text, style, innerWidth(track));
      if (note) lines.push(...wrapped(canvas, note, TYPE.label, innerWidth(track)));
      return stackIn(track, lines);
    });
  const behindRow = (top: number, height: number, isLast: boolean): void => {
    if (!isLast) return;
    canvas.rule(PAGE.left, PAGE.right, top + height, 'line', 0.4);
    for (const { left, width } of blanks) {
      const boxWidth = Math.min(width - 2 * PADDING.across, WRITE_IN_WIDTH);
      canvas.box(left + width - boxWidth, top + 2, boxWidth, height - 4, { stroke: { ink: 'faint', width: 0.4 } });
    }
  };
  const behindTotal = (top: number): void => canvas.rule(PAGE.left, PAGE.right, top, 'ink', 0.6);

  const head = headBand(canvas, tracks);
  let heads = [head];
  const headed = (bands: Band[], by: readonly Band[]): Band[] =>
    bands.map((band) => Object.assign(band, { heads: by }));
  const body = rows.flatMap((row) => {
    if (Array.isArray(row)) return headed(rowBands(canvas, stacksOf(row), { padding, behind: behindRow }), heads);
    const group = groupBands(canvas, row.group, row.aside);
    heads = [head, group[0]!];
    return headed(group, [head]);
  });
  totals.forEach((row, index) => {
    const ruled = index === 0 || index === totals.length - 1;
    keptWithNext(body.slice(-1));
    body.push(
      ...headed(rowBands(canvas, stacksOf(row), { padding: 3.2, behind: ruled ? behindTotal : undefined }), [head]),
    );
  });

  return spaced(7, keptTogether([head, ...body], KEPT_WHOLE_BANDS));
}
