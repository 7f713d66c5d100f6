import { memoByIdentity } from '@/core/memo';
import type { DiagramLayout } from '@/core/project/diagram';

import { boxOf, ORIGIN, plus, samePoint, segmentsOf, shiftedBox, type Box } from './geometry';
import { portOf, STACK_SHARES, type DiagramNode, type End, type Plan } from './graph';
import { ANCHOR_SHARES, LINE_HEIGHT } from './lettering';
import type { Point } from './primitives';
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

/** Of what is installed. */
export function symbolBoxes({ parts }: Plan, moved: Arrangement['moved']): Box[] {
  return parts.flatMap(({ symbol, box, node }) =>
    symbol === 'tee' || node?.off ? [] : [shiftedBox(box, shiftOf(node, moved))],
  );
}

/** The room that labels usually take. Routes do not depend on the words, so they are the same in every language. */
function labelBoxes({ labels }: Plan, moved: Arrangement['moved']): Box[] {
  return labels.map(({ at, anchor, width, stack, subject, node }) => {
    const further = 'key' in subject && !subject.tagOnly ? 2 * LINE_HEIGHT : 0;
    const left = at.x - width * ANCHOR_SHARES[anchor];
    const baseline = at.y - further * STACK_SHARES[stack];
    const box = { left, right: left + width, top: baseline - LINE_HEIGHT * 0.75, bottom: baseline + further + 3 };
    return shiftedBox(box, shiftOf(node, moved));
  });
}

const segmentBoxes = memoByIdentity((route: readonly Point[]): Box[] => segmentsOf(route).map(boxOf));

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
  const [symbols, labels] = [symbolBoxes(plan, moved), labelBoxes(plan, moved)];
  const pipes = kept.flatMap((route) => (route ? segmentBoxes(route) : []));
  const movedPort = (end: End): Port => ({ ...portOf(end), at: plus(portOf(end).at, shiftOf(end.part.node, moved)) });
  const routes = plan.pipes.map(({ from, to }, index) => {
    if (kept[index]) return kept[index];
    const route = findRoute(movedPort(from), movedPort(to), { symbols, labels, pipes });
    pipes.push(...segmentBoxes(route));
    return route;
  });
  return { plan, moved, routes };
}
