import { plus, runLength, segmentsOf, sideTowards, STEPS, type Segment } from './geometry';
import type { Pipe } from './graph';
import { PIPE_STROKES } from './inks';
import type { Point, Primitive } from './primitives';
import { arrowhead } from './shapes';

export interface RoutedPipe {
  pipe: Pipe;
  route: readonly Point[];
}

interface Crosser {
  segment: Segment;
  upright: boolean;
  width: number;
}

/** On each side of the pipe that is crossed. */
const GAP = 3.5;
const SHORTEST_WITH_ARROW = 42;
/** Beside the longest piece of a pipe, any piece this long has an arrow too. */
const LONG_PIECE = 130;

const isUpright = ([a, b]: Segment): boolean => a.x === b.x;
const isBetween = (value: number, a: number, b: number): boolean => (value - a) * (value - b) < 0;

/** Where a segment gives way, as distances from its start. The lighter pipe does, and of equals the level one. */
function gapsIn(segment: Segment, width: number, crossers: readonly Crosser[]): { from: number; to: number }[] {
  const [start, end] = segment;
  const upright = isUpright(segment);
  const [along, across] = upright ? (['y', 'x'] as const) : (['x', 'y'] as const);
  const gaps = [];
  for (const other of crossers) {
    if (other.upright === upright || other.width < width || (other.width === width && upright)) continue;
    const [a, b] = other.segment;
    if (!isBetween(a[along], start[along], end[along]) || !isBetween(start[across], a[across], b[across])) continue;
    const [distance, half] = [Math.abs(a[along] - start[along]), GAP + other.width / 2];
    gaps.push({ from: Math.max(0, distance - half), to: Math.min(runLength(start, end), distance + half) });
  }
  return gaps.sort((a, b) => a.from - b.from);
}

function piecesOf(route: readonly Point[], width: number, crossers: readonly Crosser[]): Point[][] {
  const pieces = [[route[0]!]];
  for (const segment of segmentsOf(route)) {
    const [start, end] = segment;
    const step = STEPS[sideTowards(start, end)];
    let drawnTo = 0;
    for (const { from, to } of gapsIn(segment, width, crossers)) {
      if (from > drawnTo) pieces.at(-1)!.push(plus(start, step, from));
      pieces.push([plus(start, step, to)]);
      drawnTo = to;
    }
    pieces.at(-1)!.push(end);
  }
  return pieces.filter((piece) => piece.length > 1);
}

/** Arrows go between crossings, whichever of the two pipes has the gap. */
function arrowsOn({ pipe, route }: RoutedPipe, crossers: readonly Crosser[]): Primitive[] {
  if (pipe.deadEnd) return [];
  const stretches = piecesOf(route, 0, crossers).flatMap(segmentsOf);
  const longest = Math.max(SHORTEST_WITH_ARROW, ...stretches.map(([a, b]) => runLength(a, b)));
  const half = 3.4 + PIPE_STROKES[pipe.medium].width * 0.8;
  return stretches
    .filter(([a, b]) => runLength(a, b) >= Math.min(longest, LONG_PIECE))
    .map(([a, b]) =>
      arrowhead({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, STEPS[sideTowards(a, b)], pipe.medium, half),
    );
}

/** Draws any of these pipes, with its arrows, and with a gap wherever it passes under another. */
export function pipePen(pipes: readonly RoutedPipe[]): (routed: RoutedPipe) => Primitive[] {
  const crossers = pipes.flatMap(({ pipe, route }) =>
    segmentsOf(route).map((segment) => ({
      segment,
      upright: isUpright(segment),
      width: PIPE_STROKES[pipe.medium].width,
    })),
  );
  return (routed) => {
    const stroke = PIPE_STROKES[routed.pipe.medium];
    const lines = piecesOf(routed.route, stroke.width, crossers).map((points): Primitive => ({
      kind: 'line',
      points,
      stroke,
    }));
    return [...lines, ...arrowsOn(routed, crossers)];
  };
}
