import {
  boxOf,
  grown,
  overlapCount,
  overlapping,
  plus,
  runLength,
  samePoint,
  segmentsOf,
  STEPS,
  type Box,
} from './geometry';
import type { Point } from './primitives';
import type { Port } from './symbols/shape';

/** What a route keeps clear of, where it can. */
export interface Surroundings {
  symbols: readonly Box[];
  labels: readonly Box[];
  /** The segments of other pipes, which it may cross but should not run along. */
  pipes: readonly Box[];
}

/** How far a pipe leaves a port before it may turn, and how far it stays from a symbol. */
const CLEARANCE = 10;
const SEARCH_MARGIN = 90;
/** In units of length. */
const COSTS = { bend: 30, throughSymbol: 3000, alongPipe: 600, throughLabel: 50 };
const PIPE_SPACING = 4;
const LANES = [0, 10, -10, 20, -20];
const SIDE_STEPS = [0, 24, -24];
const DETOUR_CHANNELS = 8;

/** Without repeated and in-line points; null where it doubles back on itself. */
function tidied(points: readonly Point[]): Point[] | null {
  const kept: Point[] = [];
  for (const point of points) {
    const [before, last] = [kept.at(-2), kept.at(-1)];
    if (last && samePoint(last, point)) continue;
    if (before && last && (before.x === point.x ? last.x === point.x : before.y === point.y && last.y === point.y)) {
      if (runLength(before, point) < runLength(before, last) + runLength(last, point)) return null;
      kept.pop();
    }
    kept.push(point);
  }
  return kept;
}

const isUpright = (box: Box): boolean => box.left === box.right;

/** The surroundings within reach of one route, with the pipes sorted by their direction. */
interface Near extends Omit<Surroundings, 'pipes'> {
  upright: readonly Box[];
  level: readonly Box[];
}

function nearTo(area: Box, { symbols, labels, pipes }: Surroundings): Near {
  const nearPipes = overlapping(area, pipes);
  return {
    symbols: overlapping(area, symbols),
    labels: overlapping(area, labels),
    upright: nearPipes.filter(isUpright),
    level: nearPipes.filter((pipe) => !isUpright(pipe)),
  };
}

/** Stops counting at `limit`, and looks at the dearest clashes first. */
function clashCost(route: readonly Point[], { symbols, labels, upright, level }: Near, limit: number): number {
  const boxes = segmentsOf(route).map(boxOf);
  let cost = 0;
  for (const box of boxes) {
    cost += overlapCount(box, symbols) * COSTS.throughSymbol;
    if (cost >= limit) return cost;
  }
  for (const box of boxes) {
    const alongside = isUpright(box)
      ? overlapCount({ ...box, left: box.left - PIPE_SPACING, right: box.right + PIPE_SPACING }, upright)
      : overlapCount({ ...box, top: box.top - PIPE_SPACING, bottom: box.bottom + PIPE_SPACING }, level);
    cost += alongside * COSTS.alongPipe + overlapCount(box, labels) * COSTS.throughLabel;
    if (cost >= limit) return cost;
  }
  return cost;
}

type Axis = 'x' | 'y';
const AXES: readonly Axis[] = ['x', 'y'];

interface Choice {
  route: Point[];
  cost: number;
  clash: number;
}

/** A way along a channel that lies at `place` on an axis, entered and left a side-step from its ends. */
interface Way {
  axis: Axis;
  place: number;
  first: number;
  last: number;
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

function lengthAlong({ start, end }: Ends, { axis, place, first, last }: Way): number {
  const along = axis === 'x' ? 'y' : 'x';
  const across = Math.abs(place - start[axis]) + Math.abs(place - end[axis]);
  return across + Math.abs(first) + Math.abs(last) + Math.abs(end[along] + last - start[along] - first);
}

/** Short ways are tried first, so that most of the others need not even be built. */
function cheapest(ends: Ends, ways: readonly Way[], near: Near, toBeat: Choice): Choice {
  let best = toBeat;
  // Every way runs along both stubs, so it pays for the symbols that lie on them.
  const stubs = [boxOf([ends.from, ends.start]), boxOf([ends.end, ends.to])];
  const unavoidable = new Set(stubs.flatMap((stub) => overlapping(stub, near.symbols))).size * COSTS.throughSymbol;
  const byLength = ways.map((way) => ({ way, length: lengthAlong(ends, way) })).sort((a, b) => a.length - b.length);
  for (const { way, length } of byLength) {
    if (length + unavoidable >= best.cost) break;
    const route = tidied(pointsAlong(ends, way));
    if (!route) continue;
    const cost = length + (route.length - 2) * COSTS.bend;
    if (cost + unavoidable >= best.cost) continue;
    const clash = clashCost(route, near, best.cost - cost);
    if (cost + clash < best.cost) best = { route, cost: cost + clash, clash };
  }
  return best;
}

/** Where a channel may lie on an axis: between the ends first, then beside what is in the way. */
function channels(start: Point, end: Point, axis: Axis, obstacles: readonly Box[]): number[] {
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
function detours(start: Point, end: Point, axis: Axis, symbols: readonly Box[]): Way[] {
  const distance = (place: number): number => Math.abs(place - start[axis]) + Math.abs(place - end[axis]);
  const isFree = (place: number): boolean => {
    const channel = boxOf([start, end].map((point) => ({ ...point, [axis]: place })));
    return overlapCount(channel, symbols) === 0;
  };
  return channels(start, end, axis, symbols)
    .filter(isFree)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, DETOUR_CHANNELS)
    .flatMap((place) => SIDE_STEPS.flatMap((first) => SIDE_STEPS.map((last) => ({ axis, place, first, last }))));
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
  const near = nearTo(grown(boxOf([start, end]), SEARCH_MARGIN), surroundings);
  const ends = { from: from.at, start, end, to: to.at };

  const plain = AXES.flatMap((axis) =>
    channels(start, end, axis, near.symbols).map((place) => ({ axis, place, first: 0, last: 0 })),
  );
  const best = cheapest(ends, plain, near, { route: directRoute(from, to), cost: Infinity, clash: Infinity });
  // An end that the user has put on top of a symbol has no clear way out.
  const buried = [start, end].some((point) => overlapCount(boxOf([point]), near.symbols) > 0);
  if (best.clash < COSTS.alongPipe || buried) return best.route;
  return cheapest(
    ends,
    AXES.flatMap((axis) => detours(start, end, axis, near.symbols)),
    near,
    best,
  ).route;
}
