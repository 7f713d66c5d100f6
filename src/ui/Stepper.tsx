import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACE, usePalette } from './theme';
import { Touchable } from './Touchable';

export interface StepperProps {
  labels: readonly string[];
  /** From 1. */
  current: number;
  onSelect: (step: number) => void;
}

export function Stepper({ labels, current, onSelect }: StepperProps): ReactElement {
  const palette = usePalette();
  return (
    <View role="tablist" style={styles.steps}>
      {labels.map((label, index) => {
        const here = index + 1 === current;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={here}
            onPress={() => onSelect(index + 1)}
            style={styles.step}
          >
            <View style={[styles.bar, { backgroundColor: index < current ? palette.accent : palette.line }]} />
            <Text
              kind={here ? 'label' : 'caption'}
              colour={here ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACE.xs },
  step: { flex: 1, gap: SPACE.xs },
  bar: { height: 4, borderRadius: 2 },
});
