import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Box } from '@/documents/diagram/geometry';
import type { Point } from '@/documents/diagram/primitives';

import { snapped } from './dragging';
import { clamp, nearestTo, type Lens } from './lens';
import type { Camera } from './useCamera';

/** In points. A finger need not hit a small symbol, least of all when zoomed out. */
const REACH = { tap: 48, drag: 22 };
const SLOP = 6;
const LONGEST_TAP_MS = 800;

export interface DiagramGestureOptions {
  camera: Camera;
  /** Of the nodes, which the handlers name by index. */
  boxes: readonly Box[];
  editing: boolean;
  /** With −1 for a tap far from every node. */
  onTap: (index: number) => void;
  onDrag: (index: number, lens: Lens, by: Point) => void;
  /** With null where the drag was called off. */
  onDrop: (index: number, by: Point | null) => void;
}

/** `moved` tells whether the last touch became a pan or a drag. */
export function useDiagramGesture(options: DiagramGestureOptions): {
  gesture: ComposedGesture;
  moved: SharedValue<boolean>;
} {
  const { camera, boxes, editing, onTap, onDrag, onDrop } = options;
  const moved = useSharedValue(false);
  const pinched = useSharedValue(false);
  const grip = useSharedValue<{ index: number; from: Point; by: Point } | null>(null);
  const gesture = useMemo(() => {
    const { lens, jumpTo, panBy, zoomBy, fling, stage } = camera;
    const pan = Gesture.Pan()
      .withTestId('diagram-pan')
      .minDistance(SLOP)
      .averageTouches(true)
      .onBegin(({ x, y }) => {
        // Catches the paper in mid-glide.
        jumpTo(lens());
        moved.set(false);
        pinched.set(false);
        const index = editing ? nearestTo({ x, y }, boxes, lens(), REACH.drag) : -1;
        grip.set(index < 0 ? null : { index, from: { x, y }, by: { x: 0, y: 0 } });
      })
      .onStart(() => moved.set(true))
      .onChange((event) => {
        const held = grip.get();
        if (held && event.numberOfPointers > 1) {
          grip.set(null);
          scheduleOnRN(onDrop, held.index, null);
        } else if (held) {
          const now = lens();
          const { width, height } = stage.get().viewport;
          const by = {
            x: snapped((clamp(event.x, 0, width) - held.from.x) / now.scale),
            y: snapped((clamp(event.y, 0, height) - held.from.y) / now.scale),
          };
          if (by.x === held.by.x && by.y === held.by.y) return;
          grip.set({ ...held, by });
          scheduleOnRN(onDrag, held.index, now, by);
        } else {
          panBy(event.changeX, event.changeY);
        }
      })
      .onEnd(({ velocityX, velocityY }, completed) => {
        const held = grip.get();
        if (held) scheduleOnRN(onDrop, held.index, completed ? held.by : null);
        else if (completed && !pinched.get()) fling(velocityX, velocityY);
      });
    const pinch = Gesture.Pinch()
      .withTestId('diagram-pinch')
      .onChange(({ scaleChange, focalX, focalY }) => {
        pinched.set(true);
        zoomBy(scaleChange, { x: focalX, y: focalY });
      });
    const tap = Gesture.Tap()
      .withTestId('diagram-tap')
      .maxDistance(SLOP)
      .maxDuration(LONGEST_TAP_MS)
      .onEnd(({ x, y }, completed) => {
        if (completed) scheduleOnRN(onTap, nearestTo({ x, y }, boxes, lens(), REACH.tap));
      });
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [camera, boxes, editing, onTap, onDrag, onDrop, moved, pinched, grip]);
  return { gesture, moved };
}
