import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLAT_TYPES, likeliestType, type FlatType } from '@/core/project/typicalRooms';
import { useLocale } from '@/features/shared/contexts';
import { roomsText } from '@/i18n/text/rooms';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** 1+1 to 4+1, with the likeliest for this area standing out. */
export function TypicalRooms({
  areaM2,
  onChoose,
}: {
  areaM2: number;
  onChoose: (type: FlatType) => void;
}): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <Row flexWrap="wrap">
      {FLAT_TYPES.map((type) => {
        const likeliest = type === likeliestType(areaM2);
        return (
          <Touchable
            key={type}
            aria-label={t(roomsText.addTypical, { type })}
            onPress={() => onChoose(type)}
            style={[styles.type, { backgroundColor: likeliest ? palette.accent : palette.accentSoft }]}
          >
            <Text kind="figure" colour={likeliest ? 'onAccent' : 'accent'} align="center">
              {type}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ type: { flexGrow: 1, borderRadius: RADIUS.s } });
