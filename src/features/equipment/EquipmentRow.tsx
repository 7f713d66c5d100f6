import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/core/design/results';
import { StatusBadge } from '@/features/shared/StatusBadge';
import { rowStyles } from '@/ui/rows';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export interface EquipmentRowProps {
  equipmentKey: string;
  tag: string;
  name: string;
  summary: string;
  status: Status;
  onOpen: (key: string) => void;
}

/** Takes plain text, so that an edit renders only the rows whose words change. */
export const EquipmentRow = memo(function EquipmentRow(props: EquipmentRowProps) {
  const { equipmentKey, tag, name, summary, status, onOpen } = props;
  const palette = usePalette();
  const off = status === 'disabled';
  return (
    <Touchable
      testID={`equipment-${equipmentKey}`}
      onPress={() => onOpen(equipmentKey)}
      style={[rowStyles.row, styles.row]}
    >
      <View style={[styles.tag, { backgroundColor: off ? palette.well : palette.enamel }]}>
        <Text kind="label" colour={off ? 'muted' : 'onEnamel'} maxFontSizeMultiplier={1.4}>
          {tag}
        </Text>
      </View>
      <View style={styles.words}>
        <Text kind="strong">{name}</Text>
        <View style={styles.under}>
          {!!summary && <Text colour="muted">{summary}</Text>}
          <View style={styles.status}>
            <StatusBadge status={status} />
          </View>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.m },
  tag: { minWidth: 48, alignItems: 'center', borderRadius: RADIUS.s, padding: SPACE.xs },
  words: { flex: 1 },
  status: { marginLeft: 'auto' },
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
  },
});
