import { grown, type Box } from '@/documents/diagram/geometry';
import type { Point } from '@/documents/diagram/primitives';
import type { Sheet } from '@/documents/diagram/sheet';

/** A point of the drawing shows at `point × scale + (x, y)` in the viewport. */
export interface Lens {
  scale: number;
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What limits a lens. */
export interface Stage {
  viewport: Size;
  paper: Box;
  /** The scale at 1×. */
  unitScale: number;
  fitted: Lens;
}

export const ZOOM = { min: 0.5, max: 3 };
/** Points for a unit of the drawing at 1×, unless the plant would then not fit at the least zoom. Labels are 13 at 2×. */
const USUAL_UNIT_SCALE = 0.5;

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(most, Math.max(least, value));
}

export function centredOn({ x, y }: Point, scale: number, { width, height }: Size): Lens {
  return { scale, x: width / 2 - x * scale, y: height / 2 - y * scale };
}

/** Fitted, the whole plant shows, and the legend under it as far as there is room. */
export function stageOf(viewport: Size, { box: paper, field }: Pick<Sheet, 'box' | 'field'>): Stage {
  const plant = grown(field, field.top - paper.top);
  const whole = Math.min(viewport.width / (plant.right - plant.left), viewport.height / (plant.bottom - plant.top));
  const unitScale = Math.min(USUAL_UNIT_SCALE, whole / ZOOM.min);
  const scale = Math.min(whole, unitScale * ZOOM.max);
  const shownHeight = Math.min(paper.bottom - paper.top, viewport.height / scale);
  const middle = { x: (plant.left + plant.right) / 2, y: paper.top + shownHeight / 2 };
  return { viewport, paper, unitScale, fitted: centredOn(middle, scale, viewport) };
}

/** How far the paper may slide: its edge stops at the middle of the viewport. */
export function travelOf({ viewport, paper }: Stage, scale: number): Record<'x' | 'y', [number, number]> {
  'worklet';
  return {
    x: [viewport.width / 2 - paper.right * scale, viewport.width / 2 - paper.left * scale],
    y: [viewport.height / 2 - paper.bottom * scale, viewport.height / 2 - paper.top * scale],
  };
}

export function confined(stage: Stage, { scale, x, y }: Lens): Lens {
  'worklet';
  const travel = travelOf(stage, scale);
  return { scale, x: clamp(x, travel.x[0], travel.x[1]), y: clamp(y, travel.y[0], travel.y[1]) };
}

/** What is under `focus` stays there. */
export function zoomed(stage: Stage, lens: Lens, factor: number, focus: Point): Lens {
  'worklet';
  const scale = clamp(lens.scale * factor, stage.unitScale * ZOOM.min, stage.unitScale * ZOOM.max);
  const growth = scale / lens.scale;
  return confined(stage, { scale, x: focus.x - (focus.x - lens.x) * growth, y: focus.y - (focus.y - lens.y) * growth });
}

/** The same point stays in the middle when the screen turns. */
export function carriedOver({ scale, x, y }: Lens, before: Stage, after: Stage): Lens {
  const { width, height } = after.viewport;
  const kept = { scale, x: x + (width - before.viewport.width) / 2, y: y + (height - before.viewport.height) / 2 };
  return zoomed(after, kept, 1, { x: width / 2, y: height / 2 });
}

export function onScreen({ left, top, right, bottom }: Box, { scale, x, y }: Lens): Box {
  'worklet';
  return { left: left * scale + x, top: top * scale + y, right: right * scale + x, bottom: bottom * scale + y };
}

/** The index of the box nearest to a touch, or −1 where none is within `reach` points of it. */
export function nearestTo(touch: Point, boxes: readonly Box[], lens: Lens, reach: number): number {
  'worklet';
  let nearest = -1;
  let least = reach;
  for (let index = 0; index < boxes.length; index++) {
    const { left, top, right, bottom } = onScreen(boxes[index]!, lens);
    const distance = Math.hypot(touch.x - clamp(touch.x, left, right), touch.y - clamp(touch.y, top, bottom));
    if (distance <= least) [nearest, least] = [index, distance];
  }
  return nearest;
}

/** Within what the graphics chips and memory of modest phones hold. */
const MAX_BITMAP = { side: 4096, pixels: 6_000_000 };
/** Of the viewport, on each side. */
const WANTED_MARGIN = 0.4;

/**
 * A phone draws an SVG into a bitmap of its view's size, so the whole sheet at 3× would be far too large. Only a window
 * is drawn: the viewport and this margin round it, which a pan can use up before the window is drawn anew.
 */
export function windowMargin({ width, height }: Size, pixelRatio: number): Point {
  const growth = Math.min(
    1 + 2 * WANTED_MARGIN,
    MAX_BITMAP.side / (Math.max(width, height) * pixelRatio),
    Math.sqrt(MAX_BITMAP.pixels / (width * height)) / pixelRatio,
  );
  const share = Math.max(0, (growth - 1) / 2);
  return { x: Math.floor(width * share), y: Math.floor(height * share) };
}

/** Moves what was drawn through `drawn` to where `live` wants it. */
export function relativeTo(drawn: Lens, live: Lens): Lens {
  'worklet';
  const scale = live.scale / drawn.scale;
  return { scale, x: live.x - drawn.x * scale, y: live.y - drawn.y * scale };
}

const MAX_STRETCH = 1.6;

/** False once the window as it was drawn is blurred, or leaves a part of the paper that is in view blank. */
export function windowServes({ viewport, paper }: Stage, margin: Point, drawn: Lens, live: Lens): boolean {
  'worklet';
  const moved = relativeTo(drawn, live);
  const { width, height } = viewport;
  const has = onScreen({ left: -margin.x, top: -margin.y, right: width + margin.x, bottom: height + margin.y }, moved);
  const needs = onScreen(paper, live);
  return (
    moved.scale < MAX_STRETCH &&
    has.left <= Math.max(0, needs.left) &&
    has.top <= Math.max(0, needs.top) &&
    has.right >= Math.min(width, needs.right) &&
    has.bottom >= Math.min(height, needs.bottom)
  );
}
