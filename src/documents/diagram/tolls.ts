import type { Box } from './geometry';

/** What a route keeps clear of, where it can. */
export interface Surroundings {
  symbols: readonly Box[];
  labels: readonly Box[];
  /** The segments of other pipes, which it may cross but should not run along. */
  pipes: readonly Box[];
}

/** In units of length. */
export const TOLLS = { throughSymbol: 3000, alongPipe: 600, throughLabel: 50 };
const PIPE_SPACING = 4;

export type Axis = 'x' | 'y';

/** What a straight run pays that lies at `place` on an axis, between two places on the other. */
export type TollOf = (axis: Axis, place: number, from: number, to: number) => number;

/** Lines that lie between `low` and `high` on an axis pass through it, from `start` to `end` on the other. */
interface Barrier {
  low: number;
  high: number;
  start: number;
  end: number;
  toll: number;
}

function barriersAt(place: number, barriers: readonly Barrier[]): Barrier[] {
  const found = [];
  for (let index = 0; index < barriers.length; index++) {
    const barrier = barriers[index]!;
    if (barrier.low < place && place < barrier.high) found.push(barrier);
  }
  return found;
}

/** Many runs lie on the same line, so each line's barriers are looked for once. Counted loops are the fastest without a JIT. */
export function tollsIn({ symbols, labels, pipes }: Surroundings): TollOf {
  const barriers: Record<Axis, Barrier[]> = { x: [], y: [] };
  const bar = (axis: Axis, { left, top, right, bottom }: Box, toll: number, margin = 0): void => {
    if (axis === 'x') barriers.x.push({ low: left - margin, high: right + margin, start: top, end: bottom, toll });
    else barriers.y.push({ low: top - margin, high: bottom + margin, start: left, end: right, toll });
  };
  for (const axis of ['x', 'y'] as const) {
    for (const box of symbols) bar(axis, box, TOLLS.throughSymbol);
    for (const box of labels) bar(axis, box, TOLLS.throughLabel);
  }
  for (const box of pipes) bar(box.left === box.right ? 'x' : 'y', box, TOLLS.alongPipe, PIPE_SPACING);

  const lines = { x: new Map<number, Barrier[]>(), y: new Map<number, Barrier[]>() };
  return (axis, place, from, to) => {
    if (from === to) return 0;
    let onLine = lines[axis].get(place);
    if (!onLine) lines[axis].set(place, (onLine = barriersAt(place, barriers[axis])));
    const near = from < to ? from : to;
    const far = from < to ? to : from;
    let sum = 0;
    for (let index = 0; index < onLine.length; index++) {
      const { start, end, toll } = onLine[index]!;
      if (near < end && start < far) sum += toll;
    }
    return sum;
  };
}
