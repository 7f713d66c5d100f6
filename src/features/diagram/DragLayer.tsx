import { useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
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

export interface DragHandle {
  moveBy: (by: Point) => void;
}

export interface DragLayerProps {
  ref: Ref<DragHandle>;
  diagram: Diagram;
  /** As it began. Later steps come through the handle, so that they render nothing above this. */
  drag: Drag;
  viewport: Size;
}

/** The dragged node and its pipes, over a drawing that leaves them out. Only this is drawn again as the finger moves. */
export function DragLayer({ ref, diagram, drag, viewport }: DragLayerProps): ReactElement {
  const { accent } = usePalette();
  const { arrangement, words } = diagram;
  const { node, lens } = drag;
  const [by, moveBy] = useState(drag.by);
  useImperativeHandle(ref, () => ({ moveBy }), []);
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
        <G transform={[lens.scale, 0, 0, lens.scale, lens.x, lens.y]}>
          <Shapes primitives={routed.flatMap(pipePen(routed))} />
          <G transform={[1, 0, 0, 1, to.left - from.left, to.top - from.top]}>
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
