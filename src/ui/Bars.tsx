import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colour } from './palette';
import { Text } from './Text';
import { SPACE, usePalette } from './theme';

/** A share from 0 to 1, as a bar on a track. */
export function Meter({ share, colour = 'accent' }: { share: number; colour?: Colour }): ReactElement {
  const palette = usePalette();
  const width = `${Math.min(1, Math.max(0, share)) * 100}%` as const;
  return (
    <View style={[styles.track, { backgroundColor: palette.line }]}>
      <View style={[styles.bar, { width, backgroundColor: palette[colour] }]} />
    </View>
  );
}

export interface Bar {
  label: string;
  value: number;
  /** The value as it is read. */
  text: string;
  colour?: Colour;
}

/** Values on one scale, each with its name and figure. */
export function Bars({ bars }: { bars: readonly Bar[] }): ReactElement {
  const longest = Math.max(Number.MIN_VALUE, ...bars.map(({ value }) => value));
  return (
    <View style={styles.bars}>
      {bars.map(({ label, value, text, colour }, index) => (
        <View key={index} style={styles.line}>
          <View style={styles.words}>
            <Text kind="caption">{label}</Text>
            <Text kind="label">{text}</Text>
          </View>
          <Meter share={value / longest} colour={colour} />
        </View>
      ))}
    </View>
  );
}

export function Progress({ label, share }: { label: string; share: number }): ReactElement {
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={Math.round(share * 100)} style={styles.line}>
      <Text kind="caption">{label}</Text>
      <Meter share={share} />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACE.s },
  line: { gap: 2 },
  words: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.s },
  track: { height: 10, borderRadius: 2, overflow: 'hidden' },
  bar: { height: '100%' },
});
