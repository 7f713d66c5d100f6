import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACE, usePalette } from './theme';

export interface TableProps {
  header: readonly string[];
  rows: readonly (readonly string[])[];
  /** The chosen row, column, or with both, cell. */
  marked?: { row?: number; column?: number };
  /** How much wider the first column is than the others. */
  firstWidth?: number;
}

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
  return (
    <View role="table" style={styles.table}>
      {line(header, -1)}
      {rows.map(line)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.xs },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1 },
  cell: { justifyContent: 'center', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.s },
});
