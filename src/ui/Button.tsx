import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type Glyph } from './Icon';
import type { Colour } from './palette';
import { steady } from './steady';
import { Text } from './Text';
import { RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ink: 'onAccent', fill: 'accent', border: 'accent' },
  secondary: { ink: 'accent', fill: 'panel', border: 'edge' },
  danger: { ink: 'danger', fill: 'panel', border: 'danger' },
  quiet: { ink: 'accent' },
} satisfies Record<string, { ink: Colour; fill?: Colour; border?: Colour }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  disabled?: boolean;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  /** Shares its row's width. */
  fill?: boolean;
  testID?: string;
}

function PlainButton({ label, kind = 'secondary', icon, disabled, busy, fill, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  const look = KINDS[kind];
  const box = 'fill' in look && [
    styles.box,
    { backgroundColor: palette[look.fill], borderColor: palette[look.border] },
  ];
  return (
    <Touchable {...props} disabled={disabled || busy} aria-busy={busy} style={[styles.row, box, fill && styles.fill]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[look.ink]} />
      ) : (
        icon && <Icon glyph={icon} colour={look.ink} size={18} />
      )}
      <Text kind={box ? 'strong' : 'label'} colour={look.ink} align={box ? 'center' : undefined}>
        {label}
      </Text>
    </Touchable>
  );
}

export const Button = steady(PlainButton);

export interface IconButtonProps {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
  onPress: () => void;
  colour?: Colour;
  disabled?: boolean;
}

function PlainIconButton({ label, icon, colour = 'accent', ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={styles.icon}>
      <Icon glyph={icon} colour={colour} size={22} />
    </Touchable>
  );
}

export const IconButton = steady(PlainIconButton);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: SPACE.s, maxWidth: '100%' },
  box: {
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
  icon: { alignItems: 'center' },
});
