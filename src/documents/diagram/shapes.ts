import type { Box } from './geometry';
import type { Circle, Ink, Line, Point, Polygon, Stroke } from './primitives';

export const OUTLINE: Stroke = { ink: 'ink', width: 1.3 };
export const HEAVY: Stroke = { ink: 'ink', width: 1.8 };
export const HAIRLINE: Stroke = { ink: 'muted', width: 0.8 };

/** x, y, x, y, … */
export function pointsOf(numbers: readonly number[]): Point[] {
  return numbers.flatMap((x, index) => (index % 2 === 0 ? [{ x, y: numbers[index + 1]! }] : []));
}

export function line(numbers: readonly number[], stroke = OUTLINE): Line {
  return { kind: 'line', points: pointsOf(numbers), stroke };
}

export function polygon(numbers: readonly number[], fill: Ink = 'paper', stroke = OUTLINE): Polygon {
  return { kind: 'polygon', points: pointsOf(numbers), fill, stroke };
}

export function circle(x: number, y: number, radius: number, fill: Ink = 'paper', stroke = OUTLINE): Circle {
  return { kind: 'circle', centre: { x, y }, radius, fill, stroke };
}

/** Clockwise from the x axis, in pieces short enough to look round at the closest zoom. */
export function arcPoints({ x, y }: Point, radius: number, fromDeg: number, toDeg: number): Point[] {
  const pieces = Math.ceil((Math.abs(toDeg - fromDeg) / 45) * Math.sqrt(radius));
  return Array.from({ length: pieces + 1 }, (_, index) => {
    const angle = ((fromDeg + ((toDeg - fromDeg) * index) / pieces) * Math.PI) / 180;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}

export function rounded(box: Box, radius: number, paint: Pick<Polygon, 'fill' | 'stroke'>): Polygon {
  const { left, top, right, bottom } = box;
  const points = [
    ...arcPoints({ x: left + radius, y: top + radius }, radius, 180, 270),
    ...arcPoints({ x: right - radius, y: top + radius }, radius, 270, 360),
    ...arcPoints({ x: right - radius, y: bottom - radius }, radius, 0, 90),
    ...arcPoints({ x: left + radius, y: bottom - radius }, radius, 90, 180),
  ];
  return { kind: 'polygon', points, ...paint };
}

/** A solid arrowhead about its middle, pointing along `step`. */
export function arrowhead({ x, y }: Point, step: Point, fill: Ink, half = 5): Polygon {
  const [alongX, alongY] = [step.x * half, step.y * half];
  const [acrossX, acrossY] = [-alongY * 0.85, alongX * 0.85];
  const points = [
    { x: x + alongX, y: y + alongY },
    { x: x - alongX + acrossX, y: y - alongY + acrossY },
    { x: x - alongX - acrossX, y: y - alongY - acrossY },
  ];
  return { kind: 'polygon', points, fill };
}
