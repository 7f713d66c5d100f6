import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from './Bars';
import type { Colour } from './palette';
import { rowStyles } from './rows';
import { Text } from './Text';
import { TEXT_SCALE } from './textScale';
import { RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './Touchable';

export interface DetailRowProps {
  /** A rank or a diagram tag, stamped before the title. */
  mark?: string;
  title: string;
  value?: string;
  caption?: string;
  /** A bar from 0 to 1, with what it stands for beside it. */
  bar?: { share: number; text: string; colour: Colour };
  badges?: ReactNode;
  struck?: boolean;
  onPress?: () => void;
  testID?: string;
}

const strikeIf = (struck?: boolean) => (struck ? { colour: 'muted' as const, style: styles.struck } : {});

export function MarkedTitle({ mark, title, struck }: Pick<DetailRowProps, 'mark' | 'title' | 'struck'>): ReactElement {
  const { enamel } = usePalette();
  return (
    <View style={styles.name}>
      {!!mark && (
        <View style={[styles.mark, { backgroundColor: enamel }]}>
          <Text kind="label" colour="onEnamel" align="center">
            {mark}
          </Text>
        </View>
      )}
      <Text kind="strong" numberOfLines={3} {...strikeIf(struck)}>
        {title}
      </Text>
    </View>
  );
}

/** A row for things with a price: name and figure on one line, and the full width below for all that qualifies them. */
export function DetailRow(props: DetailRowProps): ReactElement {
  const { mark, title, value, caption, bar, badges, struck, ...touch } = props;
  const Frame = touch.onPress ? Touchable : View;
  return (
    <Frame {...touch} style={styles.row}>
      <View style={rowStyles.words}>
        <View style={rowStyles.label}>
          <MarkedTitle mark={mark} title={title} struck={struck} />
        </View>
        {!!value && (
          <Text kind="figure" {...strikeIf(struck)}>
            {value}
          </Text>
        )}
      </View>
      {bar && (
        <View style={styles.bar}>
          <View style={styles.meter}>
            <Meter share={bar.share} colour={bar.colour} />
          </View>
          <Text kind="label" colour={bar.colour} align="right" style={styles.barText}>
            {bar.text}
          </Text>
        </View>
      )}
      {!!caption && <Text kind="caption">{caption}</Text>}
      {!!badges && <View style={styles.badges}>{badges}</View>}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  mark: { minWidth: 24, paddingHorizontal: SPACE.xs, paddingVertical: 2, borderRadius: RADIUS.s },
  struck: { textDecorationLine: 'line-through' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  meter: { width: `${58 / TEXT_SCALE}%` },
  barText: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
