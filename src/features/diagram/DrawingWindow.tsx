import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import type { Layer, Primitive } from '@/documents/diagram/primitives';
import { COMPOSITED, groupTransform } from '@/platform/canvas';

import { relativeTo, windowMargin, windowServes, type Lens, type Size } from './lens';
import { Layers, Shapes } from './Shapes';
import type { Camera } from './useCamera';

/** Below each scale the labels give way to an overview, in letters of this size. */
export const OVERVIEWS = [
  { from: 0, below: 0.33, size: 46 },
  { from: 0.33, below: 0.52, size: 28 },
] as const;
export const LABELS_FROM = OVERVIEWS[1].below;

/** After this long without a move the window is drawn anew, sharp. */
const SETTLE = { duration: 90 };

const AnimatedGroup = Animated.createAnimatedComponent(G);

function AtScales(props: { lens: SharedValue<Lens>; from: number; below: number; children: ReactNode }): ReactElement {
  const { lens, from, below, children } = props;
  const shown = useAnimatedProps((): object => {
    const { scale } = lens.get();
    return { display: scale >= from && scale < below ? 'inline' : 'none' };
  });
  return <AnimatedGroup animatedProps={shown}>{children}</AnimatedGroup>;
}

export interface DrawingWindowProps {
  camera: Camera;
  viewport: Size;
  paper: readonly Primitive[];
  /** Frame, legend and title block. */
  sheet: readonly Primitive[];
  plant: readonly Layer[];
  /** One for each of `OVERVIEWS`. */
  overviews: readonly (readonly Primitive[])[];
}

/** While the camera moves, the picture is only slid and stretched. It is drawn again when that no longer serves. */
export const DrawingWindow = memo(function DrawingWindow(props: DrawingWindowProps) {
  const { camera, viewport, paper, sheet, plant, overviews } = props;
  const margin = useMemo(() => windowMargin(viewport, PixelRatio.get()), [viewport]);
  const { scale, x, y, stage } = camera;
  const drawn = useSharedValue(camera.lens());
  const settling = useSharedValue(0);
  useAnimatedReaction(
    () => ({ scale: scale.get(), x: x.get(), y: y.get() }),
    (live) => {
      if (!windowServes(stage.get(), margin, drawn.get(), live)) drawn.set(live);
      settling.set(
        withTiming(settling.get() + 1, SETTLE, (finished) => {
          if (finished) drawn.set(live);
        }),
      );
    },
  );
  const slid = useAnimatedStyle(() => {
    const moved = relativeTo(drawn.get(), { scale: scale.get(), x: x.get(), y: y.get() });
    return { transform: [{ translateX: moved.x }, { translateY: moved.y }, { scale: moved.scale }] };
  });
  const placed = useAnimatedProps(() => {
    const lens = drawn.get();
    return groupTransform(lens.scale, lens.x + margin.x, lens.y + margin.y);
  });

  const size = { width: viewport.width + 2 * margin.x, height: viewport.height + 2 * margin.y };
  const frame = { ...size, left: -margin.x, top: -margin.y, transformOrigin: `${margin.x}px ${margin.y}px` };
  const [labels, figures] = useMemo(
    () => [plant.filter(({ name }) => name === 'labels'), plant.filter(({ name }) => name !== 'labels')],
    [plant],
  );
  return (
    <Animated.View aria-hidden testID="diagram-drawing" style={[styles.window, COMPOSITED, frame, slid]}>
      <Svg {...size}>
        <AnimatedGroup animatedProps={placed}>
          <Shapes primitives={paper} />
          <Shapes primitives={sheet} />
          <Layers layers={figures} />
          <AtScales lens={drawn} from={LABELS_FROM} below={Infinity}>
            <Layers layers={labels} />
          </AtScales>
          {OVERVIEWS.map(({ from, below }, index) => (
            <AtScales key={from} lens={drawn} from={from} below={below}>
              <Shapes primitives={overviews[index]!} />
            </AtScales>
          ))}
        </AnimatedGroup>
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({ window: { position: 'absolute', pointerEvents: 'none' } });
