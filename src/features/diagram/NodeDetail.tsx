import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Equipment } from '@/core/design/plant/equipment';
import { EquipmentDetail } from '@/features/equipment/EquipmentDetail';
import { useLocale } from '@/features/shared/contexts';
import { equipmentName } from '@/i18n/equipment';
import { commonText } from '@/i18n/text/common';
import { IconButton } from '@/ui/Button';
import { Column, Row, useIsTablet } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

export const PANEL_WIDTH = 380;

/** A sheet on a phone, and a panel over the drawing's right side on a tablet. */
export function NodeDetail({ item, onClose }: { item: Equipment; onClose: () => void }): ReactElement | null {
  const locale = useLocale();
  const tablet = useIsTablet();
  const focused = useIsFocused();
  const title = `${item.tag} ${equipmentName(item, locale)}`;
  const detail = <EquipmentDetail key={item.key} equipmentKey={item.key} />;
  if (!tablet) {
    // A sheet would cover the screen that a link opens, so it steps aside until Back.
    return focused ? (
      <Sheet title={title} onClose={onClose}>
        {detail}
      </Sheet>
    ) : null;
  }
  return (
    <Column
      testID="node-panel"
      role="complementary"
      aria-label={title}
      position="absolute"
      top={0}
      right={0}
      bottom={0}
      width={PANEL_WIDTH}
      backgroundColor="$ground"
      borderColor="$line"
      borderLeftWidth={1}
    >
      <Row paddingLeft="$l" paddingRight="$xs" paddingVertical="$s">
        <Text kind="title" role="heading" fill>
          {title}
        </Text>
        <IconButton label={locale.t(commonText.close)} icon={X} colour="muted" onPress={onClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {detail}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.l, paddingHorizontal: SPACE.m, paddingBottom: SPACE.xl } });
