import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './layout';
import type { Colour } from './palette';
import { Text } from './Text';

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
  return (
    <Column
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      backgroundColor={`$${fill}`}
      borderColor={`$${ink}`}
      borderWidth={1}
      borderRadius="$s"
      padding="$m"
      gap="$s"
    >
      <Row alignItems="flex-start">
        <Icon glyph={glyph} colour={ink} size={22} />
        <Column flex={1}>
          {!!title && <Text kind="strong">{title}</Text>}
          <Text>{message}</Text>
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row flexWrap="wrap" justifyContent="flex-end">
          {actions.map((action) => (
            <Button key={action.label} fill={actions.length > 1} {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function Badge({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const { glyph, ink, fill } = TONES[tone];
  return (
    <Row
      gap="$xs"
      backgroundColor={`$${fill}`}
      borderRadius="$s"
      paddingHorizontal="$s"
      paddingVertical={2}
      flexShrink={1}
    >
      <Icon glyph={glyph} colour={ink} size={15} />
      <Text kind="label" colour={ink}>
        {label}
      </Text>
    </Row>
  );
}
