import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { installedEquipment, tagRange, type Equipment } from '@/core/design/plant/equipment';
import { groupsOf } from '@/core/lists';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { equipmentName } from '@/i18n/equipment';
import { findingText, missingText } from '@/i18n/findings';
import type { Locale } from '@/i18n/locale';
import { dotted } from '@/i18n/strings';
import { statusText } from '@/i18n/text/common';
import { diagramText } from '@/i18n/text/diagram';
import { Icon } from '@/ui/Icon';
import { Column, Panel, Row } from '@/ui/layout';
import { TONES, type Tone } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { SPACE, usePalette } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** The drawing keeps the rest of the screen; a longer list scrolls. */
const MAX_SHARE_OF_HEIGHT = 0.2;

/** One quiet line above the drawing. */
export function Hint({ tone, message }: { tone: Tone; message: string }): ReactElement {
  return (
    <Row paddingHorizontal="$l" paddingBottom="$s" minHeight={44}>
      <Icon glyph={TONES[tone].glyph} colour={TONES[tone].ink} />
      <Text kind="caption" fill maxFontSizeMultiplier={1.5}>
        {message}
      </Text>
    </Row>
  );
}

function problemsOf({ missing, findings }: Equipment, locale: Locale): string {
  const warnings = findings.filter(({ severity }) => severity === 'warning');
  return dotted(
    ...missing.map((item) => missingText(item, locale)),
    ...warnings.map((item) => findingText(item, locale)),
  );
}

/** A circuit's pump and mixer share its problem. The row is about the circuit, and names them too. */
function leadOf(group: readonly Equipment[]): Equipment {
  return group.find(({ type }) => type !== 'pump' && type !== 'mixer') ?? group[0]!;
}

/** Each problem once, with the equipment that has it. */
export function Summary({ onJump }: { onJump: (item: Equipment) => void }): ReactElement {
  const { design } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const open = installedEquipment(design.equipment).filter(({ status }) => status !== 'ok');
  if (open.length === 0) return <Hint tone="ok" message={t(diagramText.allInOrder)} />;
  return (
    <Panel
      testID="diagram-summary"
      role="group"
      aria-label={t(diagramText.toCheck)}
      marginHorizontal="$m"
      marginBottom="$s"
    >
      <ScrollView style={{ maxHeight: height * MAX_SHARE_OF_HEIGHT }}>
        {[...groupsOf(open, (item) => problemsOf(item, locale))].map(([problems, group], index) => {
          const item = leadOf(group);
          const others = group.filter((other) => other !== item).map(tagRange);
          const names = [`${tagRange(item)} ${equipmentName(item, locale)}`, ...others].join(', ');
          const { glyph, ink, fill } = TONES[item.status];
          const look = {
            backgroundColor: palette[fill],
            borderColor: palette.line,
            borderTopWidth: Math.min(index, 1),
          };
          return (
            <Touchable key={item.key} onPress={() => onJump(item)} style={[styles.row, look]}>
              <Icon glyph={glyph} colour={ink} />
              <Column flex={1}>
                <Text kind="label" colour={ink}>
                  {`${names} · ${t(statusText[item.status])}`}
                </Text>
                <Text kind="caption" colour="ink">
                  {problems}
                </Text>
              </Column>
              <Icon glyph={ChevronRight} size={18} />
            </Touchable>
          );
        })}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
  },
});
