import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, InteractionManager, Platform, StyleSheet, View } from 'react-native';

import { afterPaint } from '@/platform/afterPaint';

import { screenStyles } from './Screen';
import { SCROLLING } from './Scroller';
import { RADIUS, SPACE, usePalette } from './theme';

// Without a deadline the web's list waits for an idle browser before it fills in, and can stay blank after a scroll.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

export interface ListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  row: (item: Item, index: number) => ReactElement;
  /** Sections that scroll with the list, above and below it. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  /** True where each row brings its own panel; otherwise the rows form one. */
  separate?: boolean;
  /** About as many as fit on a phone. The others follow once these are painted. */
  firstRows?: number;
}

/** A virtualised list, for anything that can be long. It fills a `Screen` or `Sheet` whose `scroll` is off. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, keyOf, row, header, footer, empty, separate, firstRows = 8 } = props;
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  const palette = usePalette();
  const panel = { backgroundColor: palette.panel, borderColor: palette.line };
  const rowStyle = (index: number) =>
    separate
      ? styles.separate
      : [styles.row, panel, index === 0 && styles.first, index === items.length - 1 && styles.last];
  return (
    <FlatList
      {...SCROLLING}
      data={painted ? items : items.slice(0, firstRows)}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={rowStyle(index)}>{row(item, index)}</View>}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={[screenStyles.column, styles.content]}
      removeClippedSubviews={false}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={6}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  header: { gap: SPACE.l, paddingBottom: SPACE.s },
  footer: { gap: SPACE.l, paddingTop: SPACE.l },
  separate: { paddingBottom: SPACE.m },
  row: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.s, borderTopRightRadius: RADIUS.s },
  last: { borderBottomLeftRadius: RADIUS.s, borderBottomRightRadius: RADIUS.s },
});
