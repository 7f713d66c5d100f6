import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { TEXT_SCALE } from './textScale';
import { SPACE, usePalette } from './theme';

export interface TableProps {
  header: readonly string[];
  rows: readonly (readonly string[])[];
  /** The chosen row, column, or with both, cell. */
  marked?: { row?: number; column?: number };
  /** How much wider the first column is than the others. */
  firstWidth?: number;
}

/** What a small phone gives a table. */
const NARROWEST = 330;

/** A short table of figures, with names in the first column. */
export function Table({ header, rows, marked, firstWidth = 1.4 }: TableProps): ReactElement {
  const palette = usePalette();
  const line = (cells: readonly string[], row: number) => (
    <View key={row} role="row" style={[styles.row, row >= 0 && [styles.ruled, { borderColor: palette.line }]]}>
      {cells.map((cell, column) => {
        const chosen = !!marked && (marked.row ?? row) === row && (marked.column ?? column) === column;
        const ground = chosen && { backgroundColor: palette.accentSoft };
        return (
          <View
            key={column}
            role={row < 0 && cell ? 'columnheader' : 'cell'}
            style={[styles.cell, { flex: column === 0 ? firstWidth : 1 }, ground]}
          >
            <Text
              kind={chosen || row < 0 ? 'label' : 'caption'}
              colour={chosen ? 'accent' : row < 0 ? 'muted' : 'ink'}
              align={column === 0 ? undefined : 'right'}
            >
              {cell}
            </Text>
          </View>
        );
      })}
    </View>
  );
  const table = (
    <View role="table" style={[styles.table, TEXT_SCALE > 1 && styles.enlarged]}>
      {line(header, -1)}
      {rows.map(line)}
    </View>
  );
  if (TEXT_SCALE <= 1) return table;
  // Large text scrolls sideways, since narrower columns would break inside a number.
  return (
    <ScrollView horizontal tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
      {table}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  scrolled: { flexGrow: 1 },
  enlarged: { flexGrow: 1, width: NARROWEST * TEXT_SCALE },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1 },
  cell: { justifyContent: 'center', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.s },
});
