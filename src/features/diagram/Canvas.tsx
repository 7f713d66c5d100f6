import { useCallback, useImperativeHandle, useMemo, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { moveNode } from '@/core/project/diagram';
import { nodeBox } from '@/documents/diagram/arrangement';
import { centreOf, ORIGIN, plus, STEPS } from '@/documents/diagram/geometry';
import type { DiagramNode } from '@/documents/diagram/graph';
import type { Point } from '@/documents/diagram/primitives';
import type { Diagram } from '@/documents/diagram/scene';
import { useProject } from '@/features/project/ProjectContext';
import { CLIPPED, useWheel } from '@/platform/canvas';
import { SPACE, usePalette } from '@/ui/theme';

import { NudgeControls, ZoomControls } from './Controls';
import { GRID, offsetAfter } from './dragging';
import { DragLayer, type Drag, type DragHandle } from './DragLayer';
import { DrawingWindow } from './DrawingWindow';
import { centredOn, onScreen, stageOf, ZOOM, type Lens, type Size } from './lens';
import { NodeTargets } from './NodeTargets';
import { useCamera } from './useCamera';
import { useDiagramGesture } from './useDiagramGesture';

export interface CanvasHandle {
  /** Centres a node, near enough to read its label. */
  zoomTo: (node: DiagramNode) => void;
}

export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  diagram: Diagram;
  viewport: Size;
  editing: boolean;
  selected: DiagramNode | null;
  onSelect: (node: DiagramNode | null) => void;
  /** How much of the right side a panel covers while a node is selected. */
  panelWidth: number;
}

const READING_SCALE = 0.9;
const CLICK_AFTER_PAN_MS = 100;
/** Pixels of the wheel that double the zoom. */
const WHEEL_DOUBLING = 360;

export function Canvas({ ref, diagram, viewport, editing, selected, onSelect, panelWidth }: CanvasProps): ReactElement {
  const { edit } = useProject();
  const { panel } = usePalette();
  const { arrangement, words, sheet } = diagram;
  const { nodes } = arrangement.plan;
  const camera = useCamera(useMemo(() => stageOf(viewport, sheet), [viewport, sheet]));
  const boxes = useMemo(() => nodes.map((node) => nodeBox(node, arrangement)), [nodes, arrangement]);
  const [drag, setDrag] = useState<Drag | null>(null);
  const dragLayer = useRef<DragHandle>(null);

  const centre = useCallback(
    (node: DiagramNode, scale: number, covered: number): void =>
      camera.glideTo(
        centredOn(centreOf(nodeBox(node, arrangement)), scale, { ...viewport, width: viewport.width - covered }),
      ),
    [camera, arrangement, viewport],
  );
  const keepInView = useCallback(
    (index: number, covered = 0): void => {
      const { x, y } = centreOf(onScreen(boxes[index]!, camera.lens()));
      if (x < 0 || y < 0 || x > viewport.width - covered || y > viewport.height)
        centre(nodes[index]!, camera.scale.get(), covered);
    },
    [camera, nodes, boxes, viewport, centre],
  );
  useImperativeHandle(ref, () => ({
    zoomTo: (node) =>
      centre(
        node,
        Math.max(camera.scale.get(), Math.min(READING_SCALE, camera.stage.get().unitScale * ZOOM.max)),
        panelWidth,
      ),
  }));

  const onTap = useCallback(
    (index: number): void => {
      if (index >= 0) keepInView(index, panelWidth);
      onSelect(nodes[index] ?? null);
    },
    [nodes, onSelect, keepInView, panelWidth],
  );
  const move = useCallback(
    (node: DiagramNode, by: Point): void => {
      // The paper grows and shrinks with a move, and must not slip from under the finger.
      camera.fitted.set(false);
      edit(moveNode(node.id, offsetAfter(arrangement, node, by)));
    },
    [camera, edit, arrangement],
  );
  const onDrag = useCallback(
    (index: number, lens: Lens, by: Point): void =>
      dragLayer.current ? dragLayer.current.moveBy(by) : setDrag({ node: nodes[index]!, lens, by }),
    [nodes],
  );
  const onDrop = useCallback(
    (index: number, by: Point | null): void => {
      setDrag(null);
      if (by) move(nodes[index]!, by);
    },
    [nodes, move],
  );
  const { gesture, releasedAt } = useDiagramGesture({ camera, boxes, editing, onTap, onDrag, onDrop });
  // A mouse that pans from a node also clicks it, since the node travels with the pointer.
  const onActivate = useCallback(
    (index: number): void => {
      if (Date.now() - releasedAt.get() > CLICK_AFTER_PAN_MS) onTap(index);
    },
    [releasedAt, onTap],
  );
  const surface = useRef<View>(null);
  useWheel(
    surface,
    useCallback((x, y, turn) => camera.zoomBy(2 ** (-turn / WHEEL_DOUBLING), { x, y }), [camera]),
  );

  const targets = useMemo(
    () => nodes.map(({ id, key }, index) => ({ id, box: boxes[index]!, spoken: words.captionOf(key).spoken })),
    [nodes, boxes, words],
  );
  const nudged = editing && selected;
  return (
    <>
      <View ref={surface} testID="diagram" style={[StyleSheet.absoluteFill, CLIPPED, { backgroundColor: panel }]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <DrawingWindow camera={camera} viewport={viewport} diagram={diagram} dragged={drag?.node ?? null} />
            <NodeTargets
              camera={camera}
              paper={sheet.box}
              targets={targets}
              selectedId={drag ? null : (selected?.id ?? null)}
              outlined={editing && !drag}
              onActivate={onActivate}
              onFocus={keepInView}
            />
            {drag && <DragLayer ref={dragLayer} diagram={diagram} drag={drag} viewport={viewport} />}
          </View>
        </GestureDetector>
      </View>
      <View style={styles.controls}>
        {nudged && <NudgeControls onNudge={(side) => move(nudged, plus(ORIGIN, STEPS[side], GRID))} />}
        <ZoomControls camera={camera} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: SPACE.m,
    bottom: SPACE.s,
    gap: SPACE.s,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
});
