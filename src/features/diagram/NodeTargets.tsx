import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { grown, type Box } from '@/documents/diagram/geometry';
import { COMPOSITED } from '@/platform/canvas';
import { usePalette } from '@/ui/theme';

import type { Camera } from './useCamera';

export interface NodeTarget {
  id: string;
  box: Box;
  /** Tag, name, figures and status, as a screen reader says them. */
  spoken: string;
}

export interface NodeTargetsProps {
  camera: Camera;
  /** What the targets lie in. Android finds no child outside its parent. */
  paper: Box;
  targets: readonly NodeTarget[];
  selectedId: string | null;
  /** Outlines every node, to say that it can be moved. */
  outlined: boolean;
  onActivate: (index: number) => void;
  onFocus: (index: number) => void;
}

const RING = 7;
const ACTIONS = [{ name: 'activate' }];

/**
 * A button over each node, for screen readers and keyboards, which also shows the selection. Fingers go through the
 * gestures, and a `Pressable` would render at the start of every pan.
 */
export const NodeTargets = memo(function NodeTargets(props: NodeTargetsProps): ReactElement {
  const { camera, paper, targets, selectedId, outlined, onActivate, onFocus } = props;
  const { accent } = usePalette();
  const { scale, x, y } = camera;
  const { left: paperLeft, top: paperTop } = paper;
  const following = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() + paperLeft * scale.get() },
      { translateY: y.get() + paperTop * scale.get() },
      { scale: scale.get() },
    ],
  }));
  const size = { width: paper.right - paperLeft, height: paper.bottom - paperTop };
  return (
    <Animated.View style={[styles.layer, COMPOSITED, size, following]}>
      {targets.map(({ id, box, spoken }, index) => {
        const { left, top, right, bottom } = grown(box, RING);
        const place = { left: left - paperLeft, top: top - paperTop, width: right - left, height: bottom - top };
        const activation: ViewProps & { onClick: () => void } = {
          onClick: () => onActivate(index),
          accessibilityActions: ACTIONS,
          onAccessibilityAction: () => onActivate(index),
        };
        return (
          <View
            key={id}
            {...activation}
            accessible
            role="button"
            tabIndex={0}
            aria-label={spoken}
            testID={`node-${id}`}
            onFocus={() => onFocus(index)}
            style={[
              styles.target,
              place,
              { borderColor: accent },
              outlined && styles.movable,
              id === selectedId && styles.selected,
            ]}
          />
        );
      })}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: '0px 0px' },
  target: { position: 'absolute', borderRadius: 9 },
  movable: { borderWidth: 2, borderStyle: 'dashed' },
  selected: { borderWidth: 3, borderStyle: 'solid' },
});
