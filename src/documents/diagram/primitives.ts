/** In the drawing's own units, with x to the right and y downwards. */
export interface Point {
  x: number;
  y: number;
}

export const MEDIA = ['flow', 'return', 'cold', 'hot', 'recirculation', 'gas', 'flue', 'drain', 'control'] as const;
/** What a pipe or wire carries. */
export type Medium = (typeof MEDIA)[number];

/** A colour by its meaning. `PRINT_INKS` gives its value on paper. */
export type Ink =
  Medium | 'paper' | 'body' | 'ink' | 'muted' | 'faint' | 'ok' | 'warning' | 'warningSoft' | 'missing' | 'missingSoft';

export interface Stroke {
  ink: Ink;
  width: number;
  /** Lengths drawn and skipped in turn. */
  dash?: readonly number[];
}

/** An open run of straight pieces, with butt ends and round corners. */
export interface Line {
  kind: 'line';
  points: readonly Point[];
  stroke: Stroke;
}

export interface Polygon {
  kind: 'polygon';
  points: readonly Point[];
  stroke?: Stroke;
  fill?: Ink;
}

export interface Circle {
  kind: 'circle';
  centre: Point;
  radius: number;
  stroke?: Stroke;
  fill?: Ink;
}

/** How much of a line lies to the left of its anchor. */
export const ANCHOR_SHARES = { start: 0, middle: 0.5, end: 1 };
export type Anchor = keyof typeof ANCHOR_SHARES;

/** From a baseline up to the middle of the capitals, as a share of the font size. */
export const HALF_CAPITAL = 0.355;

/** One horizontal line of text, laid out for Roboto. It may hold users' words, so a writer must escape it. */
export interface Text {
  kind: 'text';
  /** On the baseline. */
  at: Point;
  text: string;
  /** The font size. */
  size: number;
  anchor: Anchor;
  bold: boolean;
  ink: Ink;
}

export type Primitive = Line | Polygon | Circle | Text;

/** From the bottom up. */
export const LAYERS = ['halos', ...MEDIA, 'symbols', 'labels', 'status', 'sheet'] as const;
export type LayerName = (typeof LAYERS)[number];

export interface Layer {
  name: LayerName;
  primitives: readonly Primitive[];
}

/** The whole sheet, with frame, legend and title block, between (0, 0) and (width, height). */
export interface Scene {
  title: string;
  width: number;
  height: number;
  /** In drawing order; none is empty. */
  layers: readonly Layer[];
}
