import { HALF_CAPITAL, type Point, type Primitive } from './primitives';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type Side = 'left' | 'right' | 'up' | 'down';

export const ORIGIN: Point = { x: 0, y: 0 };

export const STEPS: Record<Side, Point> = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
};

export function sideTowards(from: Point, to: Point): Side {
  if (Math.abs(to.x - from.x) > Math.abs(to.y - from.y)) return to.x > from.x ? 'right' : 'left';
  return to.y > from.y ? 'down' : 'up';
}

export function plus(point: Point, step: Point, times = 1): Point {
  return { x: point.x + step.x * times, y: point.y + step.y * times };
}

export function samePoint(a: Point, b: Point): boolean {
  return a.x === b.x && a.y === b.y;
}

/** Along the axes, as a pipe runs. */
export function runLength(a: Point, b: Point): number {
  return Math.abs(a.x - b.x) + Math.abs(a.y - b.y);
}

export type Segment = readonly [Point, Point];

export function segmentsOf(points: readonly Point[]): Segment[] {
  return points.slice(1).map((point, index) => [points[index]!, point]);
}

export function boxOf(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < box.left) box.left = x;
    if (y < box.top) box.top = y;
    if (x > box.right) box.right = x;
    if (y > box.bottom) box.bottom = y;
  }
  return box;
}

export function cornersOf({ left, top, right, bottom }: Box): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
}

export function unionOf(boxes: readonly Box[]): Box {
  return boxOf(boxes.flatMap(cornersOf));
}

export function centreOf({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function grown({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export function boxAround(centre: Point, halfWidth: number, halfHeight = halfWidth): Box {
  const { x, y } = centre;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function shiftedBox({ left, top, right, bottom }: Box, { x, y }: Point): Box {
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Boxes that only touch do not overlap. Either may be as thin as a line. */
export function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function overlapping(box: Box, others: readonly Box[]): Box[] {
  return others.filter((other) => overlap(box, other));
}

/** Moves every point. Text stays upright and keeps its size. */
export function mapped(primitive: Primitive, move: (point: Point) => Point): Primitive {
  switch (primitive.kind) {
    case 'line':
    case 'polygon':
      return { ...primitive, points: primitive.points.map(move) };
    case 'circle':
      return { ...primitive, centre: move(primitive.centre) };
    case 'text': {
      const rise = { x: 0, y: -primitive.size * HALF_CAPITAL };
      return { ...primitive, at: plus(move(plus(primitive.at, rise)), rise, -1) };
    }
  }
}

/** About the origin, with strokes and letters. */
export function scaled(primitives: readonly Primitive[], by: number): Primitive[] {
  return primitives.map((original) => {
    const move = (point: Point): Point => plus(ORIGIN, point, by);
    if (original.kind === 'text') return { ...original, at: move(original.at), size: original.size * by };
    const stroke = original.stroke && { stroke: { ...original.stroke, width: original.stroke.width * by } };
    const sized = original.kind === 'circle' ? { ...original, radius: original.radius * by } : original;
    return mapped({ ...sized, ...stroke }, move);
  });
}

export function shifted(primitives: readonly Primitive[], by: Point): Primitive[] {
  return primitives.map((primitive) => mapped(primitive, (point) => plus(point, by)));
}
