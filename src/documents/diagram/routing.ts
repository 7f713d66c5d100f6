import { boxOf, grown, overlapping, plus, runLength, samePoint, STEPS, type Box } from './geometry';
import type { Point } from './primitives';
import type { Port } from './symbols/shape';
import { TOLLS, tollsIn, type Axis, type Surroundings, type TollOf } from './tolls';

/** How far a pipe leaves a port before it may turn, and how far it stays from a symbol. */
const CLEARANCE = 10;
const SEARCH_MARGIN = 90;
/** In units of length. */
const BEND_COST = 30;
const LANES = [0, 10, -10, 20, -20];
const SIDE_STEPS = [0, 24, -24];
const DETOUR_CHANNELS = 8;

/** Without repeated and in-line points; null where it doubles back on itself. */
function tidied(points: readonly Point[]): Point[] | null {
  const kept: Point[] = [];
  for (const point of points) {
    const before = kept[kept.length - 2];
    const last = kept[kept.length - 1];
    if (last && samePoint(last, point)) continue;
    if (before && last && (before.x === point.x ? last.x === point.x : before.y === point.y && last.y === point.y)) {
      if (runLength(before, point) < runLength(before, last) + runLength(last, point)) return null;
      kept.pop();
    }
    kept.push(point);
  }
  return kept;
}

const AXES: readonly Axis[] = ['x', 'y'];
const OTHER_AXIS = { x: 'y', y: 'x' } as const;

interface Choice {
  route: Point[];
  cost: number;
  /** Of its cost. */
  toll: number;
}

/** A way along a channel that lies at `place` on an axis, entered and left a side-step from its ends. */
interface Way {
  axis: Axis;
  place: number;
  first: number;
  last: number;
  length: number;
}

/** The ends of a route, and the points a stub away from them between which it is free to turn. */
interface Ends {
  from: Point;
  start: Point;
  end: Point;
  to: Point;
}

function pointsAlong({ from, start, end, to }: Ends, { axis, place, first, last }: Way): Point[] {
  const along = axis === 'x' ? STEPS.down : STEPS.right;
  const [entry, exit] = [plus(start, along, first), plus(end, along, last)];
  const onChannel = ({ x, y }: Point): Point => (axis === 'x' ? { x: place, y } : { x, y: place });
  return [from, start, entry, onChannel(entry), onChannel(exit), exit, end, to];
}

function wayOf({ start, end }: Ends, axis: Axis, place: number, first = 0, last = 0): Way {
  const along = OTHER_AXIS[axis];
  const across = Math.abs(place - start[axis]) + Math.abs(place - end[axis]);
  const length = across + Math.abs(first) + Math.abs(last) + Math.abs(end[along] + last - start[along] - first);
  return { axis, place, first, last, length };
}

/** Whether its legs to the channel and the channel already pay this much. The legs share their lines, so they go first. */
function paysAtLeast(limit: number, { start, end }: Ends, { axis, place, first, last }: Way, tollOf: TollOf): boolean {
  const along = OTHER_AXIS[axis];
  const entry = start[along] + first;
  const exit = end[along] + last;
  // The two legs are then one run, which pays once for what both touch.
  if (entry === exit) return false;
  const legs = tollOf(along, entry, start[axis], place) + tollOf(along, exit, end[axis], place);
  return legs >= limit || legs + tollOf(axis, place, entry, exit) >= limit;
}

function tollAlong(route: readonly Point[], tollOf: TollOf): number {
  let toll = 0;
  for (let index = 1; index < route.length; index++) {
    const a = route[index - 1]!;
    const b = route[index]!;
    toll += a.x === b.x ? tollOf('x', a.x, a.y, b.y) : tollOf('y', a.y, a.x, b.x);
  }
  return toll;
}

/** A drag asks this for hundreds of ways a frame. Short ones are tried first, so that few need even be built. */
function cheapest(ends: Ends, ways: Way[], tollOf: TollOf, toBeat: Choice): Choice {
  let best = toBeat;
  for (const way of ways.sort((a, b) => a.length - b.length)) {
    if (way.length >= best.cost) break;
    if (paysAtLeast(best.cost - way.length, ends, way, tollOf)) continue;
    const route = tidied(pointsAlong(ends, way));
    if (!route) continue;
    const toll = tollAlong(route, tollOf);
    const cost = way.length + (route.length - 2) * BEND_COST + toll;
    if (cost < best.cost) best = { route, cost, toll };
  }
  return best;
}

/** Where a channel may lie on an axis: between the ends first, then beside what is in the way. */
function channels({ start, end }: Ends, axis: Axis, obstacles: readonly Box[]): number[] {
  const [from, to] = [start[axis], end[axis]];
  const middle = Math.round((from + to) / 2);
  const places = new Set<number>();
  for (const lane of LANES)
    places
      .add(middle + lane)
      .add(from + lane)
      .add(to + lane);
  for (const box of obstacles) {
    places
      .add((axis === 'x' ? box.left : box.top) - CLEARANCE)
      .add((axis === 'x' ? box.right : box.bottom) + CLEARANCE);
  }
  return [...places];
}

/** For an end that is boxed in: the nearest channels that are free, reached by a side-step. */
function detours(ends: Ends, axis: Axis, symbols: readonly Box[]): Way[] {
  const { start, end } = ends;
  const distance = (place: number): number => Math.abs(place - start[axis]) + Math.abs(place - end[axis]);
  const between = overlapping(
    boxOf([
      { ...start, [axis]: -Infinity },
      { ...end, [axis]: Infinity },
    ]),
    symbols,
  );
  const [low, high] = axis === 'x' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
  return channels(ends, axis, symbols)
    .filter((place) => !between.some((box) => box[low] < place && place < box[high]))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, DETOUR_CHANNELS)
    .flatMap((place) => SIDE_STEPS.flatMap((first) => SIDE_STEPS.map((last) => wayOf(ends, axis, place, first, last))));
}

/** The plain way between two ports that face each other or meet in one bend. */
export function directRoute(from: Port, to: Port): Point[] {
  const corner = STEPS[from.side].x === 0 ? { x: from.at.x, y: to.at.y } : { x: to.at.x, y: from.at.y };
  return samePoint(corner, to.at) || samePoint(corner, from.at) ? [from.at, to.at] : [from.at, corner, to.at];
}

/** The cheapest right-angled way that leaves and enters each port on its own side. */
export function findRoute(from: Port, to: Port, surroundings: Surroundings): Point[] {
  const [out, into] = [STEPS[from.side], STEPS[to.side]];
  const ahead = (to.at.x - from.at.x) * out.x + (to.at.y - from.at.y) * out.y;
  const facing = samePoint(plus(out, into), { x: 0, y: 0 }) && ahead > 0;
  const stub = facing ? Math.min(CLEARANCE, ahead / 2) : CLEARANCE;
  const [start, end] = [plus(from.at, out, stub), plus(to.at, into, stub)];
  const ends = { from: from.at, start, end, to: to.at };
  const area = grown(boxOf([start, end]), SEARCH_MARGIN);
  const symbols = overlapping(area, surroundings.symbols);
  const tollOf = tollsIn({
    symbols,
    labels: overlapping(area, surroundings.labels),
    pipes: overlapping(area, surroundings.pipes),
  });

  const plain = AXES.flatMap((axis) => channels(ends, axis, symbols).map((place) => wayOf(ends, axis, place)));
  const best = cheapest(ends, plain, tollOf, { route: directRoute(from, to), cost: Infinity, toll: Infinity });
  if (best.toll < TOLLS.alongPipe) return best.route;
  // An end that the user has put on top of a symbol has no clear way out.
  if ([start, end].some((point) => overlapping(boxOf([point]), symbols).length > 0)) return best.route;
  const roundabout = AXES.flatMap((axis) => detours(ends, axis, symbols));
  return cheapest(ends, roundabout, tollOf, best).route;
}
