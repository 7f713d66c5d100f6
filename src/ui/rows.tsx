import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import type { Colour } from './palette';
import { steady } from './steady';
import { Text } from './Text';
import { TEXT_SCALE } from './textScale';
import { SPACE, usePalette } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  /** A result at the end of the row. */
  value?: string;
  /** In place of the chevron, inside the tapped area: a badge or a mark. */
  end?: ReactNode;
  /** After the tapped area: buttons of its own. */
  actions?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  expanded?: boolean;
  colour?: Colour;
}

function PlainListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, value, end, actions, onPress, selected, expanded, colour, testID, ...access } = props;
  const palette = usePalette();
  const content = (
    <>
      {icon && <Icon glyph={icon} colour={colour ?? 'accent'} size={22} />}
      <View style={rowStyles.words}>
        <View style={rowStyles.label}>
          <Text kind={subtitle ? 'strong' : 'body'} colour={colour} numberOfLines={3}>
            {title}
          </Text>
          {!!subtitle && <Text kind="caption">{subtitle}</Text>}
        </View>
        {!!value && <Text kind="figure">{value}</Text>}
      </View>
      {end ?? (onPress && !actions && <Icon glyph={ChevronRight} size={18} />)}
    </>
  );
  const style = [rowStyles.row, styles.main, !!actions && styles.beforeActions];
  return (
    <View testID={testID} style={[styles.line, selected && { backgroundColor: palette.accentSoft }]}>
      {onPress ? (
        <Touchable {...access} aria-expanded={expanded} onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {actions}
    </View>
  );
}

export const ListRow = steady(PlainListRow);

export interface ValueRowProps {
  label: string;
  value: string;
  note?: string;
  colour?: Colour;
  testID?: string;
}

/** A result with its name. */
export const ValueRow = memo(function ValueRow({ label, value, note, colour, testID }: ValueRowProps) {
  return (
    <View testID={testID} style={rowStyles.row}>
      <View style={rowStyles.words}>
        <View style={rowStyles.label}>
          <Text>{label}</Text>
          {!!note && <Text kind="caption">{note}</Text>}
        </View>
        <Text kind="figure" colour={colour}>
          {value}
        </Text>
      </View>
    </View>
  );
});

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 48,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  /** Label and value side by side, and one under the other once large text leaves no room. */
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    rowGap: SPACE.xs,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * TEXT_SCALE },
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  beforeActions: { paddingRight: 0 },
});
