import { useMemo, useState } from 'react';
import { Gesture, PointerType, type ComposedGesture } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Box } from '@/documents/diagram/geometry';
import type { Point } from '@/documents/diagram/primitives';

import { snapped } from './dragging';
import { clamp, nearestTo, type Lens } from './lens';
import type { Camera } from './useCamera';

/** In points. A finger need not hit a small symbol, least of all when zoomed out. */
const REACH = { tap: 48, drag: 22 };
const { KEY } = PointerType;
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

interface Grip {
  index: number;
  from: Point;
  by: Point;
}

/** What one touch remembers. It outlasts the gesture, which is made anew when the drawing changes. */
interface Touch {
  grip: SharedValue<Grip | null>;
  pinched: SharedValue<boolean>;
  /** When the last pan or drag ended. */
  releasedAt: SharedValue<number>;
}

function createGesture(options: DiagramGestureOptions, { grip, pinched, releasedAt }: Touch): ComposedGesture {
  const { camera, boxes, editing, onTap, onDrag, onDrop } = options;
  const { lens, jumpTo, panBy, zoomBy, fling, stage } = camera;
  const pan = Gesture.Pan()
    .withTestId('diagram-pan')
    .minDistance(SLOP)
    .averageTouches(true)
    .onBegin(({ x, y, pointerType }) => {
      if (pointerType === KEY) return;
      // Catches the paper in mid-glide.
      jumpTo(lens());
      pinched.set(false);
      const index = editing ? nearestTo({ x, y }, boxes, lens(), REACH.drag) : -1;
      grip.set(index < 0 ? null : { index, from: { x, y }, by: { x: 0, y: 0 } });
    })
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
      releasedAt.set(Date.now());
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
    .onEnd(({ x, y, pointerType }, completed) => {
      // In a browser Enter arrives as a tap too, but it belongs to the focused node.
      if (completed && pointerType !== KEY) scheduleOnRN(onTap, nearestTo({ x, y }, boxes, lens(), REACH.tap));
    });
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

export function useDiagramGesture(
  options: DiagramGestureOptions,
): { gesture: ComposedGesture } & Pick<Touch, 'releasedAt'> {
  const { camera, boxes, editing, onTap, onDrag, onDrop } = options;
  const [touch] = useState((): Touch => ({
    grip: makeMutable<Grip | null>(null),
    pinched: makeMutable(false),
    releasedAt: makeMutable(0),
  }));
  const gesture = useMemo(
    () => createGesture({ camera, boxes, editing, onTap, onDrag, onDrop }, touch),
    [camera, boxes, editing, onTap, onDrag, onDrop, touch],
  );
  return { gesture, releasedAt: touch.releasedAt };
}
