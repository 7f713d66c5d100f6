import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import type { Colour } from './palette';
import { Text } from './Text';
import { RADIUS, SPACE, usePalette } from './theme';

/** Each tone has its own icon, so that colour never speaks alone. */
export const TONES = {
  ok: { glyph: CircleCheck, ink: 'ok', fill: 'okSoft' },
  note: { glyph: Info, ink: 'accent', fill: 'accentSoft' },
  warning: { glyph: TriangleAlert, ink: 'warning', fill: 'warningSoft' },
  missing: { glyph: CircleQuestionMark, ink: 'missing', fill: 'missingSoft' },
  error: { glyph: CircleAlert, ink: 'danger', fill: 'dangerSoft' },
  disabled: { glyph: CircleMinus, ink: 'muted', fill: 'well' },
} as const satisfies Record<string, { glyph: Glyph; ink: Colour; fill: Colour }>;

export type Tone = keyof typeof TONES;

export interface NoticeProps {
  tone: Tone;
  title?: string;
  message: string;
  actions?: readonly Pick<ButtonProps, 'label' | 'onPress' | 'busy'>[];
  testID?: string;
}

export function Notice({ tone, title, message, actions = [], testID }: NoticeProps): ReactElement {
  const { glyph, ink, fill } = TONES[tone];
  const palette = usePalette();
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: palette[fill], borderColor: palette[ink] }]}
    >
      <View style={styles.message}>
        <Icon glyph={glyph} colour={ink} size={22} />
        <View style={styles.words}>
          {!!title && <Text kind="strong">{title}</Text>}
          <Text>{message}</Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} fill={actions.length > 1} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

export function Badge({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const { glyph, ink, fill } = TONES[tone];
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[fill] }]}>
      <Icon glyph={glyph} colour={ink} size={15} />
      <Text kind="label" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: RADIUS.s, padding: SPACE.m, gap: SPACE.s },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.s },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.s },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
    borderRadius: RADIUS.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
  },
});
