import { boxOf, grown, overlap, plus, runLength, samePoint, segmentsOf, STEPS, type Box } from './geometry';
import type { Point } from './primitives';
import type { Port } from './symbols/shape';

/** What a route keeps clear of, where it can. */
export interface Surroundings {
  symbols: readonly Box[];
  /** The segments of other pipes, which it may cross but should not run along. */
  pipes: readonly Box[];
}

/** How far a pipe leaves a port before it may turn, and how far it stays from a symbol. */
const CLEARANCE = 10;
const SEARCH_MARGIN = 90;
/** In units of length. */
const COSTS = { bend: 30, throughSymbol: 3000, alongPipe: 600 };
const PIPE_SPACING = 4;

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

function clashCost(route: readonly Point[], { symbols, pipes }: Surroundings): number {
  let cost = 0;
  for (const segment of segmentsOf(route)) {
    const box = boxOf(segment);
    const upright = isUpright(box);
    const lane = upright
      ? { ...box, left: box.left - PIPE_SPACING, right: box.right + PIPE_SPACING }
      : { ...box, top: box.top - PIPE_SPACING, bottom: box.bottom + PIPE_SPACING };
    for (const symbol of symbols) if (overlap(box, symbol)) cost += COSTS.throughSymbol;
    for (const pipe of pipes) if (isUpright(pipe) === upright && overlap(lane, pipe)) cost += COSTS.alongPipe;
  }
  return cost;
}

/** Lines on one axis that a route may run along: between its ends first, then round the symbols. */
function channels(from: number, to: number, edges: readonly number[]): number[] {
  const middle = Math.round((from + to) / 2);
  const beside = [0, 1, -1, 2, -2].flatMap((lanes) => [middle, from, to].map((line) => line + lanes * CLEARANCE));
  return [...new Set([...beside, ...edges])];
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
  const area = grown(boxOf([start, end]), SEARCH_MARGIN);
  const symbols = surroundings.symbols.filter((box) => overlap(box, area));
  const near = { symbols, pipes: surroundings.pipes.filter((box) => overlap(box, area)) };
  const clear = symbols.map((box) => grown(box, CLEARANCE));

  const xs = channels(
    start.x,
    end.x,
    clear.flatMap(({ left, right }) => [left, right]),
  );
  const ys = channels(
    start.y,
    end.y,
    clear.flatMap(({ top, bottom }) => [top, bottom]),
  );
  const middles = [
    ...xs.map((x) => [
      { x, y: start.y },
      { x, y: end.y },
    ]),
    ...ys.map((y) => [
      { x: start.x, y },
      { x: end.x, y },
    ]),
  ];
  let best = { cost: Infinity, route: directRoute(from, to) };
  for (const middle of middles) {
    const route = tidied([from.at, start, ...middle, end, to.at]);
    if (!route) continue;
    let cost = route.length * COSTS.bend;
    for (const [a, b] of segmentsOf(route)) cost += runLength(a, b);
    if (cost < best.cost) cost += clashCost(route, near);
    if (cost < best.cost) best = { cost, route };
  }
  return best.route;
}
