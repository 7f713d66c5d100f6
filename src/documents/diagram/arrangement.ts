import { memoByIdentity } from '@/core/memo';
import type { DiagramLayout } from '@/core/project/diagram';

import { boxOf, ORIGIN, plus, samePoint, segmentsOf, shiftedBox, type Box } from './geometry';
import { portOf, STACK_SHARES, type DiagramNode, type End, type Label, type Plan } from './graph';
import { LINE_HEIGHT } from './lettering';
import { ANCHOR_SHARES, type Point } from './primitives';
import { directRoute, findRoute } from './routing';
import type { Port } from './symbols/shape';

/** A plan with the user's moves. The graph is the plan's, so a move cannot change what is joined. */
export interface Arrangement {
  plan: Plan;
  moved: DiagramLayout['moved'];
  /** One for each of the plan's pipes. */
  routes: readonly (readonly Point[])[];
}

/** A node's own move and those of its carriers. */
export function shiftOf(node: DiagramNode | null, moved: Arrangement['moved']): Point {
  if (!node) return ORIGIN;
  const carried = shiftOf(node.carrier, moved);
  const own = moved[node.id];
  return own ? plus(carried, { x: own.dx, y: own.dy }) : carried;
}

export function nodeBox(node: DiagramNode, { moved }: Arrangement): Box {
  return shiftedBox(node.box, shiftOf(node, moved));
}

export function movesWith(node: DiagramNode | null, leader: DiagramNode): boolean {
  return node !== null && (node === leader || movesWith(node.carrier, leader));
}

export const defaultArrangement = memoByIdentity((plan: Plan): Arrangement => ({
  plan,
  moved: {},
  routes: plan.pipes.map(({ from, to }) => directRoute(portOf(from), portOf(to))),
}));

type Obstacle = { box: Box; node: DiagramNode | null };

/** The room that a label usually takes. Routes do not depend on the words, so they are the same in every language. */
function roomOf({ at, anchor, width, stack, subject, node }: Label): Obstacle {
  const further = 'key' in subject && !subject.tagOnly ? 2 * LINE_HEIGHT : 0;
  const left = at.x - width * ANCHOR_SHARES[anchor];
  const baseline = at.y - further * STACK_SHARES[stack];
  return {
    node,
    box: { left, right: left + width, top: baseline - LINE_HEIGHT * 0.75, bottom: baseline + further + 3 },
  };
}

const obstaclesOf = memoByIdentity(({ parts, labels }: Plan) => ({
  symbols: parts.filter(({ symbol, node }) => symbol !== 'tee' && !node?.off),
  labels: labels.map(roomOf),
}));

function movedBoxes(obstacles: readonly Obstacle[], moved: Arrangement['moved']): Box[] {
  return obstacles.map(({ box, node }) => {
    const shift = shiftOf(node, moved);
    return shift === ORIGIN ? box : shiftedBox(box, shift);
  });
}

/** Of what is installed. */
export function symbolBoxes(plan: Plan, moved: Arrangement['moved']): Box[] {
  return movedBoxes(obstaclesOf(plan).symbols, moved);
}

export const segmentBoxes = memoByIdentity((route: readonly Point[]): Box[] => segmentsOf(route).map(boxOf));

/** Only a pipe whose ends have moved apart is routed anew. One that has not moved at all keeps its identity. */
export function rearranged(before: Arrangement, moved: Arrangement['moved']): Arrangement {
  const { plan } = before;
  const travels = new Map(
    plan.nodes.map((node) => [node, plus(shiftOf(node, moved), shiftOf(node, before.moved), -1)]),
  );
  const travel = ({ part }: End): Point => (part.node ? travels.get(part.node)! : ORIGIN);
  const kept = plan.pipes.map(({ from, to }, index) => {
    const [route, step] = [before.routes[index]!, travel(from)];
    if (!samePoint(step, travel(to))) return null;
    return samePoint(step, ORIGIN) ? route : route.map((point) => plus(point, step));
  });
  const [symbols, labels] = [symbolBoxes(plan, moved), movedBoxes(obstaclesOf(plan).labels, moved)];
  const pipes: Box[] = [];
  for (const route of kept) if (route) pipes.push(...segmentBoxes(route));
  const movedPort = (end: End): Port => ({ ...portOf(end), at: plus(portOf(end).at, shiftOf(end.part.node, moved)) });
  const routes = plan.pipes.map(({ from, to }, index) => {
    if (kept[index]) return kept[index];
    const route = findRoute(movedPort(from), movedPort(to), { symbols, labels, pipes });
    pipes.push(...segmentBoxes(route));
    return route;
  });
  return { plan, moved, routes };
}
