import { useEffect, useState } from 'react';
import { makeMutable, withDecay, withTiming, type SharedValue } from 'react-native-reanimated';

import type { Point } from '@/documents/diagram/primitives';

import { carriedOver, confined, travelOf, zoomed, type Lens, type Stage } from './lens';

/** The lens, held outside React so that panning and zooming render nothing. Every function is a worklet. */
export interface Camera {
  /** For a first render, which may not read the shared values. */
  opening: Lens;
  scale: SharedValue<number>;
  x: SharedValue<number>;
  y: SharedValue<number>;
  stage: SharedValue<Stage>;
  /** True until the user looks elsewhere; the view then no longer follows the size of the plant or the screen. */
  fitted: SharedValue<boolean>;
  lens: () => Lens;
  jumpTo: (lens: Lens) => void;
  glideTo: (lens: Lens) => void;
  panBy: (dx: number, dy: number) => void;
  zoomBy: (factor: number, focus: Point) => void;
  fling: (velocityX: number, velocityY: number) => void;
}

const GLIDE = { duration: 220 };
const DECELERATION = 0.994;

function createCamera(first: Stage): Camera {
  const scale = makeMutable(first.fitted.scale);
  const x = makeMutable(first.fitted.x);
  const y = makeMutable(first.fitted.y);
  const stage = makeMutable(first);
  const fitted = makeMutable(true);
  const lens = (): Lens => {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  };
  const jumpTo = (to: Lens): void => {
    'worklet';
    scale.set(to.scale);
    x.set(to.x);
    y.set(to.y);
  };
  return {
    opening: first.fitted,
    scale,
    x,
    y,
    stage,
    fitted,
    lens,
    jumpTo,
    glideTo: (to) => {
      'worklet';
      fitted.set(false);
      scale.set(withTiming(to.scale, GLIDE));
      x.set(withTiming(to.x, GLIDE));
      y.set(withTiming(to.y, GLIDE));
    },
    panBy: (dx, dy) => {
      'worklet';
      fitted.set(false);
      jumpTo(confined(stage.get(), { scale: scale.get(), x: x.get() + dx, y: y.get() + dy }));
    },
    zoomBy: (factor, focus) => {
      'worklet';
      fitted.set(false);
      jumpTo(zoomed(stage.get(), lens(), factor, focus));
    },
    fling: (velocityX, velocityY) => {
      'worklet';
      const travel = travelOf(stage.get(), scale.get());
      x.set(withDecay({ velocity: velocityX, deceleration: DECELERATION, clamp: travel.x }));
      y.set(withDecay({ velocity: velocityY, deceleration: DECELERATION, clamp: travel.y }));
    },
  };
}

/** One camera for as long as the component is mounted. It follows the stage as the plant or the screen changes. */
export function useCamera(stage: Stage): Camera {
  const [camera] = useState(() => createCamera(stage));
  useEffect(() => {
    const before = camera.stage.get();
    camera.stage.set(stage);
    camera.jumpTo(camera.fitted.get() ? stage.fitted : carriedOver(camera.lens(), before, stage));
  }, [camera, stage]);
  return camera;
}
