import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { WORK_STEPS } from '@/core/project/progress';
import { openSection, SECTIONS, type SectionName } from '@/features/project/sections';
import { useLocale } from '@/features/shared/contexts';
import { sectionText } from '@/i18n/text/common';
import { stepText } from '@/i18n/text/overview';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { TEXT_SCALE } from '@/ui/textScale';
import { RADIUS, SPACE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const TILE_WIDTH = 150;
const ELSEWHERE: readonly SectionName[] = ['overview', ...WORK_STEPS];
const TILED = SECTIONS.filter(({ name }) => !ELSEWHERE.includes(name));

export const SectionTiles = memo(function SectionTiles({ projectId }: { projectId: string }) {
  const { t } = useLocale();
  const palette = usePalette();
  const tile = [styles.tile, { flexBasis: TILE_WIDTH * TEXT_SCALE, backgroundColor: palette.panel }];
  return (
    <View
      role="navigation"
      aria-label={t(stepText.more)}
      style={[styles.tiles, { backgroundColor: palette.line, borderColor: palette.line }]}
    >
      {TILED.map(({ name, icon }) => (
        <Touchable key={name} onPress={() => openSection(projectId, name)} style={tile}>
          <Icon glyph={icon} colour="accent" size={22} />
          <Text fill>{t(sectionText[name])}</Text>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // The ground shows through the gaps as the hairlines.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, borderWidth: 1, borderRadius: RADIUS.s, overflow: 'hidden' },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.s,
    minHeight: 56,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
});
