import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './Touchable';

export interface TabBarProps {
  tabs: readonly { label: string; icon: Glyph; selected: boolean; onPress: () => void }[];
  /** Down the left side instead of along the bottom. */
  rail: boolean;
}

export function TabBar({ tabs, rail }: TabBarProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const shape = rail
    ? [styles.rail, { paddingTop: insets.top + SPACE.l }]
    : [styles.bar, { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }];
  return (
    <View role="tablist" style={[shape, { backgroundColor: palette.enamel }]}>
      {tabs.map(({ label, icon, selected, onPress }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={selected}
          onPress={onPress}
          style={[styles.tab, !rail && styles.grow]}
        >
          <View
            style={[styles.mark, selected && { borderColor: palette.brass, backgroundColor: palette.enamelRaised }]}
          >
            <Icon glyph={icon} colour={selected ? 'onEnamel' : 'onEnamelMuted'} />
          </View>
          <Text
            kind={rail ? 'label' : 'tiny'}
            colour={selected ? 'brass' : 'onEnamelMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  rail: { width: 108, gap: SPACE.m },
  tab: { alignItems: 'center', paddingTop: 6, paddingBottom: 2 },
  grow: { flexGrow: 1, flexShrink: 1 },
  mark: {
    paddingHorizontal: SPACE.m,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.s,
  },
});
