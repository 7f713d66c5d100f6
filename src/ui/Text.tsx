import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { BODY_FONT, SLAB_FONT } from './fonts';
import type { Colour } from './palette';
import { usePalette } from './theme';

export const TYPE = StyleSheet.create({
  display: { fontFamily: SLAB_FONT, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: SLAB_FONT, fontSize: 21, lineHeight: 28 },
  figure: { fontFamily: SLAB_FONT, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: BODY_FONT, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: BODY_FONT, fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontFamily: BODY_FONT, fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontFamily: BODY_FONT, fontSize: 13, lineHeight: 18 },
});

export interface TextProps extends NativeTextProps {
  kind?: keyof typeof TYPE;
  /** A caption is muted and the rest is ink, unless this says otherwise. */
  colour?: Colour;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  fill?: boolean;
}

export function Text({ kind = 'body', colour, align, fill, style, ...props }: TextProps): ReactElement {
  const color = usePalette()[colour ?? (kind === 'caption' ? 'muted' : 'ink')];
  return (
    <NativeText
      {...props}
      style={[TYPE[kind], fill ? styles.fill : styles.shrink, { color, textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
