import { OFFSET_RULE, type NodeOffset } from '@/core/project/diagram';
import { movesWith, type Arrangement } from '@/documents/diagram/arrangement';
import { EVERYTHING, type Selection } from '@/documents/diagram/drawing';
import type { DiagramNode, Pipe } from '@/documents/diagram/graph';
import type { Point } from '@/documents/diagram/primitives';

import { clamp } from './lens';

/** Moves snap to this, counted from a node's default place, so that pipes can be lined up again. */
export const GRID = 10;

export function snapped(distance: number): number {
  'worklet';
  // Adding zero turns −0 into 0.
  return Math.round(distance / GRID) * GRID + 0;
}

export function offsetAfter({ moved }: Arrangement, node: DiagramNode, by: Point): NodeOffset {
  const { dx, dy } = moved[node.id] ?? { dx: 0, dy: 0 };
  const { min, max } = OFFSET_RULE;
  return { dx: clamp(snapped(dx + by.x), min, max), dy: clamp(snapped(dy + by.y), min, max) };
}

/** While a node is dragged, the drawing is what stays, what slides along whole, and the pipes between the two. */
export function splitByDrag(leader: DiagramNode): {
  staying: Selection;
  carried: Selection;
  isStretched: Selection['pipe'];
} {
  const endsCarried = ({ from, to }: Pipe): number =>
    [from, to].filter(({ part }) => movesWith(part.node, leader)).length;
  return {
    staying: { ...EVERYTHING, node: (node) => !movesWith(node, leader), pipe: (pipe) => endsCarried(pipe) === 0 },
    carried: { ...EVERYTHING, node: (node) => movesWith(node, leader), pipe: (pipe) => endsCarried(pipe) === 2 },
    isStretched: (pipe) => endsCarried(pipe) === 1,
  };
}
