import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import { drawPlant, EVERYTHING } from '@/documents/diagram/drawing';
import type { DiagramNode } from '@/documents/diagram/graph';
import { drawOverview } from '@/documents/diagram/overview';
import type { Diagram } from '@/documents/diagram/scene';
import { COMPOSITED, groupTransform } from '@/platform/canvas';

import { splitByDrag } from './dragging';
import { relativeTo, windowMargin, windowServes, type Lens, type Size } from './lens';
import { Layers, Shapes } from './Shapes';
import type { Camera } from './useCamera';

/** Below each scale the labels give way to an overview, in letters of this size. */
const OVERVIEWS = [
  { from: 0, below: 0.33, size: 46 },
  { from: 0.33, below: 0.52, size: 28 },
] as const;
export const LABELS_FROM = OVERVIEWS[1].below;

/** After this long without a move the window is drawn anew, sharp. It is a timer, so reduced motion must not skip it. */
const SETTLE = { duration: 90, reduceMotion: ReduceMotion.Never };

const AnimatedGroup = Animated.createAnimatedComponent(G);

function AtScales(props: { lens: SharedValue<Lens>; from: number; below: number; children: ReactNode }): ReactElement {
  const { lens, from, below, children } = props;
  const shown = useAnimatedProps((): object => {
    const { scale } = lens.get();
    // A native view knows no `inline`, and a browser shows an SVG group for any value but `none`.
    return { display: scale >= from && scale < below ? 'flex' : 'none' };
  });
  return <AnimatedGroup animatedProps={shown}>{children}</AnimatedGroup>;
}

function contentOf({ arrangement, words, plant, sheet }: Diagram, dragged: DiagramNode | null) {
  const staying = dragged ? splitByDrag(dragged).staying : EVERYTHING;
  const layers = dragged ? drawPlant(arrangement, words, staying) : plant;
  return {
    figures: layers.filter(({ name }) => name !== 'labels'),
    labels: layers.filter(({ name }) => name === 'labels'),
    overviews: OVERVIEWS.map(({ size }) =>
      drawOverview(arrangement, words, { size, within: sheet.field, shows: staying.node }),
    ),
  };
}

export interface DrawingWindowProps {
  camera: Camera;
  viewport: Size;
  diagram: Diagram;
  /** It is left out, with all that moves with it. */
  dragged: DiagramNode | null;
}

/** While the camera moves, the picture is only slid and stretched. It is drawn again when that no longer serves. */
export const DrawingWindow = memo(function DrawingWindow(props: DrawingWindowProps) {
  const { camera, viewport, diagram, dragged } = props;
  const margin = useMemo(() => windowMargin(viewport, PixelRatio.get()), [viewport]);
  const { scale, x, y, stage } = camera;
  const drawn = useSharedValue(camera.opening);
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
  const { figures, labels, overviews } = useMemo(() => contentOf(diagram, dragged), [diagram, dragged]);
  return (
    <Animated.View aria-hidden testID="diagram-drawing" style={[styles.window, COMPOSITED, frame, slid]}>
      <Svg {...size}>
        <AnimatedGroup animatedProps={placed}>
          <Shapes primitives={diagram.sheet.primitives} />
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
