import type { Status } from '@/core/design/results';
import type { Locale } from '@/i18n/locale';
import { buildingText } from '@/i18n/text/building';
import { statusText } from '@/i18n/text/common';
import { drawingText, mediumText, symbolText } from '@/i18n/text/drawing';

import { centreOf, cornersOf, grown, ORIGIN, plus, shifted, unionOf, type Box, type Side } from './geometry';
import type { Plan } from './graph';
import { PIPE_STROKES } from './inks';
import { clippedTo, shrunkTo, text, type TextStyle } from './lettering';
import { badge } from './marks';
import { MEDIA, type Primitive } from './primitives';
import { HAIRLINE, HEAVY, line } from './shapes';
import { placedShape, type SymbolName } from './symbols/symbols';

export interface TitleBlock {
  project: string;
  /** Client and place. */
  about: string;
  title: string;
  subtitle: string;
  load: string;
  date: string;
  revision: string;
}

interface LegendEntry {
  /** About the origin. */
  sample: readonly Primitive[];
  name: string;
}

const MARGIN = 26;
const BORDER = 10;
const PADDING = 12;
const BLOCK = { width: 400, height: 222 };
const LEGEND = { column: 168, row: 26, heading: 28, sample: 44, symbol: 22 };
const LEGEND_FACING: Partial<Record<SymbolName, Side>> = { airVent: 'up', smallVessel: 'down', heatMeter: 'down' };
/** Width over height of the A series, on its side. */
const PAPER_SHAPE = Math.SQRT2;

/** Only what this drawing holds. */
function legendOf(plan: Plan, statuses: readonly Status[], { t }: Locale): LegendEntry[] {
  const media = MEDIA.filter((medium) => plan.pipes.some((pipe) => pipe.medium === medium));
  const symbols = (Object.keys(symbolText) as (keyof typeof symbolText)[]).filter((name) =>
    plan.parts.some(({ symbol }) => symbol === name),
  );
  return [
    ...media.map((medium) => ({ sample: [line([-18, 0, 18, 0], PIPE_STROKES[medium])], name: t(mediumText[medium]) })),
    ...symbols.map((name) => {
      const facing = LEGEND_FACING[name];
      const { left, top, right, bottom } = placedShape(name, ORIGIN, facing).box;
      const scale = Math.min(1, LEGEND.symbol / (bottom - top), (LEGEND.sample - 8) / (right - left));
      const { primitives, box } = placedShape(name, ORIGIN, facing, scale);
      return { sample: shifted(primitives, plus(ORIGIN, centreOf(box), -1)), name: t(symbolText[name]) };
    }),
    ...statuses.map((status) => ({ sample: badge(status, ORIGIN), name: t(statusText[status]) })),
  ];
}

function legendRows(count: number, width: number): number {
  return Math.ceil(count / Math.max(1, Math.floor((width - PADDING) / LEGEND.column)));
}

const legendHeight = (rows: number): number => LEGEND.heading + rows * LEGEND.row + PADDING / 2;

function drawLegend(entries: readonly LegendEntry[], box: Box, { t }: Locale): Primitive[] {
  const rows = legendRows(entries.length, box.right - box.left);
  const column = (box.right - box.left - PADDING) / Math.ceil(entries.length / rows);
  const heading = text(t(drawingText.legend), { x: box.left + PADDING, y: box.top + 21 }, { bold: true, size: 14 });
  const drawn = entries.flatMap(({ sample, name }, index) => {
    const x = box.left + PADDING + Math.floor(index / rows) * column;
    const y = box.top + LEGEND.heading + ((index % rows) + 0.5) * LEGEND.row;
    const label = text(name, { x: x + LEGEND.sample + 2, y: y + 4 }, { size: 12 });
    return [...shifted(sample, { x: x + LEGEND.sample / 2 - 2, y }), shrunkTo(column - LEGEND.sample - 6, label)];
  });
  return [heading, ...drawn];
}

/** Its rows are measured from the bottom, and the project's takes what a tall legend adds. */
function drawTitleBlock(block: TitleBlock, { left, top, right, bottom }: Box, { t }: Locale): Primitive[] {
  const third = (right - left) / 3;
  const [titleY, cellsY, signY, noteY] = [bottom - 164, bottom - 114, bottom - 78, bottom - 42];
  const rule = (y: number): Primitive => line([left, y, right, y], HAIRLINE);
  const wide = (words: string, y: number, style: TextStyle): Primitive =>
    clippedTo(right - left - 2 * PADDING, text(words, { x: left + PADDING, y }, style));
  const cell = (column: number, y: number, name: string, value?: string): Primitive[] => {
    const x = left + column * third;
    const filled = value ? [text(value, { x: x + PADDING, y: y + 29 }, { bold: true })] : [];
    return [
      ...(column > 0 ? [line([x, y, x, y + 36], HAIRLINE)] : []),
      text(name, { x: x + PADDING, y: y + 13 }, { size: 10, ink: 'muted' }),
      ...filled.map((figure) => clippedTo(third - 2 * PADDING, figure)),
    ];
  };
  const middle = (top + titleY) / 2;
  return [
    ...[titleY, cellsY, signY, noteY].map(rule),
    wide(block.project, middle - 2, { size: 19, bold: true }),
    wide(block.about, middle + 17, { ink: 'muted' }),
    wide(block.title, titleY + 23, { size: 17, bold: true }),
    wide(block.subtitle, titleY + 40, { ink: 'muted' }),
    ...cell(0, cellsY, t(buildingText.heatLoad), block.load),
    ...cell(1, cellsY, t(drawingText.date), block.date),
    ...cell(2, cellsY, t(drawingText.scale), t(drawingText.notToScale)),
    ...cell(0, signY, t(drawingText.checkedBy)),
    ...cell(2, signY, t(drawingText.revision), block.revision),
    wide(t(drawingText.sample), noteY + 18, { size: 12, bold: true }),
    wide(t(drawingText.makerFirst), noteY + 33, { size: 12, ink: 'muted' }),
  ];
}

interface Partition {
  frame: Box;
  legend: Box;
  block: Box;
}

function stripBelow(field: Box, entries: number): Partition {
  const split = field.right - BLOCK.width;
  const height = Math.max(BLOCK.height, legendHeight(legendRows(entries, split - field.left)));
  const strip = { ...field, top: field.bottom, bottom: field.bottom + height };
  return { frame: unionOf([field, strip]), legend: { ...strip, right: split }, block: { ...strip, left: split } };
}

function columnBeside(field: Box, entries: number): Partition {
  const bottom = Math.max(field.bottom, field.top + legendHeight(legendRows(entries, BLOCK.width)) + BLOCK.height);
  const column = { left: field.right, top: field.top, right: field.right + BLOCK.width, bottom };
  const split = bottom - BLOCK.height;
  return { frame: unionOf([field, column]), legend: { ...column, bottom: split }, block: { ...column, top: split } };
}

const paperNeeded = ({ frame }: Partition): number =>
  Math.max(frame.right - frame.left, (frame.bottom - frame.top) * PAPER_SHAPE);

export interface SheetContent {
  plan: Plan;
  /** Of the plant as drawn. */
  extent: Box;
  block: TitleBlock;
  statuses: readonly Status[];
  /** Puts legend and title block beside a narrow plant, so that it prints larger. Otherwise they are under it. */
  forPaper: boolean;
}

export interface Sheet {
  primitives: Primitive[];
  /** The paper's edge. */
  box: Box;
  /** Inside the frame, what the plant takes. */
  field: Box;
}

/** The frame round the plant, with legend and title block. */
export function drawSheet({ plan, extent, block, statuses, forPaper }: SheetContent, locale: Locale): Sheet {
  const field = grown(extent, MARGIN);
  const entries = legendOf(plan, statuses, locale);
  const [below, beside] = [stripBelow(field, entries.length), columnBeside(field, entries.length)];
  const parts = forPaper && paperNeeded(beside) < paperNeeded(below) ? beside : below;
  return {
    box: grown(parts.frame, BORDER),
    field,
    primitives: [
      ...Object.values(parts).map((box): Primitive => ({ kind: 'polygon', points: cornersOf(box), stroke: HEAVY })),
      ...drawLegend(entries, parts.legend, locale),
      ...drawTitleBlock(block, parts.block, locale),
    ],
  };
}
