import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { nodeBox, rearranged } from '@/documents/diagram/arrangement';
import { drawPlant } from '@/documents/diagram/drawing';
import { grown } from '@/documents/diagram/geometry';
import type { DiagramNode } from '@/documents/diagram/graph';
import { pipePen } from '@/documents/diagram/pipework';
import type { Point } from '@/documents/diagram/primitives';
import type { Diagram } from '@/documents/diagram/scene';
import { COMPOSITED } from '@/platform/canvas';
import { usePalette } from '@/ui/theme';

import { offsetAfter, splitByDrag } from './dragging';
import { LABELS_FROM } from './DrawingWindow';
import type { Lens, Size } from './lens';
import { Layers, Shapes } from './Shapes';

export interface Drag {
  node: DiagramNode;
  /** The camera stands still during a drag. */
  lens: Lens;
  /** In the drawing's units. */
  by: Point;
}

/** The dragged node and its pipes, over a drawing that leaves them out. Only this is drawn again as the finger moves. */
export function DragLayer({ diagram, drag, viewport }: { diagram: Diagram; drag: Drag; viewport: Size }): ReactElement {
  const { accent } = usePalette();
  const { arrangement, words } = diagram;
  const { node, lens, by } = drag;
  const split = useMemo(() => splitByDrag(node), [node]);
  const carried = useMemo(
    () =>
      drawPlant(arrangement, words, split.carried).filter(({ name }) => name !== 'labels' || lens.scale >= LABELS_FROM),
    [arrangement, words, split, lens],
  );
  const stretched = useMemo(
    () => arrangement.plan.pipes.flatMap((pipe, index) => (split.isStretched(pipe) ? { pipe, index } : [])),
    [arrangement, split],
  );
  const now = rearranged(arrangement, { ...arrangement.moved, [node.id]: offsetAfter(arrangement, node, by) });
  const routed = stretched.map(({ pipe, index }) => ({ pipe, route: now.routes[index]! }));
  const [from, to] = [nodeBox(node, arrangement), nodeBox(node, now)];
  const { left, top, right, bottom } = grown(to, 8);
  return (
    <View aria-hidden testID="diagram-drag" style={[styles.layer, COMPOSITED]}>
      <Svg {...viewport}>
        <G transform={`translate(${lens.x} ${lens.y}) scale(${lens.scale})`}>
          <Shapes primitives={routed.flatMap(pipePen(routed))} />
          <G transform={`translate(${to.left - from.left} ${to.top - from.top})`}>
            <Layers layers={carried} />
          </G>
          <Rect
            x={left}
            y={top}
            width={right - left}
            height={bottom - top}
            rx={8}
            fill="none"
            stroke={accent}
            strokeWidth={2 / lens.scale}
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
