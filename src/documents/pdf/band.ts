import type { Anchor } from '@/documents/diagram/primitives';

import type { Canvas } from './canvas';
import { lineHeight, type TextStyle } from './style';

/** A strip across the page that is never split. Every block becomes some of these. */
export interface Band {
  height: number;
  /** Above it, except at the top of a page. */
  gap?: number;
  keepWithNext?: boolean;
  /** It moves to the next page unless this much is left. */
  room?: number;
  /** Drawn again above it where it opens a page: a table's head, and the group that it is in. */
  heads?: readonly Band[];
  /** The heading that it stands under, which a new page repeats. */
  under?: string;
  draw: (top: number) => void;
}

export interface Line {
  text: string;
  style: TextStyle;
}

/** Lines under one another. `x` is where the anchor is. */
export interface Stack {
  x: number;
  anchor?: Anchor;
  lines: readonly Line[];
  /** Lowers smaller text to its neighbour's baseline. */
  drop?: number;
}

export function wrapped(canvas: Canvas, text: string | undefined, style: TextStyle, width: number): Line[] {
  return text ? canvas.wrap(text, style, width).map((line) => ({ text: line, style })) : [];
}

export function heightOf(lines: readonly Line[]): number {
  let height = 0;
  for (const { style } of lines) height += lineHeight(style);
  return height;
}

export function drawStack(canvas: Canvas, { x, anchor, lines, drop = 0 }: Stack, top: number): void {
  let y = top + drop;
  for (const { text, style } of lines) {
    canvas.text(text, x, y + style.size, style, anchor);
    y += lineHeight(style);
  }
}

const MAX_BAND_LINES = 8;

export interface RowLook {
  /** Above the text and below it. */
  padding?: number;
  /** Draws what lies behind each of the row's bands. */
  behind?: (top: number, height: number, isLast: boolean) => void;
}

/** Stacks side by side. A long text makes several bands, so that it can run over a page's end. */
export function rowBands(canvas: Canvas, stacks: readonly Stack[], { padding = 0, behind }: RowLook = {}): Band[] {
  let longest = 1;
  for (const { lines } of stacks) longest = Math.max(longest, lines.length);
  const bands: Band[] = [];
  for (let first = 0; first < longest; first += MAX_BAND_LINES) {
    const part =
      longest <= MAX_BAND_LINES
        ? stacks
        : stacks.map((stack) => ({ ...stack, lines: stack.lines.slice(first, first + MAX_BAND_LINES) }));
    const isLast = first + MAX_BAND_LINES >= longest;
    const above = first === 0 ? padding : 0;
    let textHeight = 0;
    for (const { lines } of part) textHeight = Math.max(textHeight, heightOf(lines));
    const height = above + textHeight + (isLast ? padding : 0);
    const draw = (top: number): void => {
      behind?.(top, height, isLast);
      for (const stack of part) drawStack(canvas, stack, top + above);
    };
    bands.push({ height, draw });
  }
  return bands;
}

export function spaced(gap: number, bands: Band[]): Band[] {
  if (bands[0]) bands[0].gap = gap;
  return bands;
}

export function keptWithNext(bands: Band[]): Band[] {
  for (const band of bands) band.keepWithNext = true;
  return bands;
}

/** No lone first or last band on a page, and a short run stays whole. */
export function keptTogether(bands: Band[], wholeUpTo = 0): Band[] {
  bands.forEach((band, index) => {
    const last = bands.length - 1;
    if (index < last && (bands.length <= wholeUpTo || index < 2 || index >= last - 2)) band.keepWithNext = true;
  });
  return bands;
}
