import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Apartment } from '@/core/project/building';
import { FLAT_TYPES, likeliestType, typicalRooms, type FlatType } from '@/core/project/typicalRooms';
import { useLocale } from '@/features/shared/contexts';
import { roomsText } from '@/i18n/text/rooms';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** 1+1 to 4+1, with the likeliest for this area standing out. */
export function TypicalRooms({
  unit,
  onChoose,
}: {
  unit: Apartment;
  onChoose: (type: FlatType) => void;
}): ReactElement {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <Row flexWrap="wrap">
      {FLAT_TYPES.map((type) => {
        const likeliest = type === likeliestType(unit.areaM2);
        return (
          <Touchable
            key={type}
            aria-label={t(roomsText.addTypical, { type })}
            onPress={() => onChoose(type)}
            style={[
              styles.type,
              likeliest
                ? { backgroundColor: palette.accentSoft, borderColor: palette.accent }
                : { borderColor: palette.edge },
            ]}
          >
            <Text kind="figure" colour="accent" align="center">
              {type}
            </Text>
            <Text kind="caption" align="center">
              {t(roomsText.spaceCount, { count: typicalRooms(type, unit).length })}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ type: { flexGrow: 1, borderWidth: 1, padding: SPACE.xs, borderRadius: RADIUS.s } });
