import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { BODY_FONT, SLAB_FONT } from './fonts';
import type { Colour } from './palette';
import { BROWSER_TEXT_SCALE } from './textScale';
import { usePalette } from './theme';

const SIZES = {
  display: [34, 42],
  title: [21, 28],
  figure: [17, 24],
  body: [16, 22],
  strong: [16, 22],
  label: [13, 18],
  caption: [13, 18],
  tiny: [11, 16],
} as const;

type Kind = keyof typeof SIZES;

function sizeOf(kind: Kind, scale = BROWSER_TEXT_SCALE): TextStyle {
  return { fontSize: SIZES[kind][0] * scale, lineHeight: SIZES[kind][1] * scale };
}

export const TYPE = StyleSheet.create({
  display: { ...sizeOf('display'), fontFamily: SLAB_FONT },
  title: { ...sizeOf('title'), fontFamily: SLAB_FONT },
  figure: { ...sizeOf('figure'), fontFamily: SLAB_FONT },
  body: { ...sizeOf('body'), fontFamily: BODY_FONT },
  strong: { ...sizeOf('strong'), fontFamily: BODY_FONT, fontWeight: '600' },
  label: { ...sizeOf('label'), fontFamily: BODY_FONT, fontWeight: '600' },
  caption: { ...sizeOf('caption'), fontFamily: BODY_FONT },
  tiny: { ...sizeOf('tiny'), fontFamily: BODY_FONT, fontWeight: '500' },
});

/** Large type grows less, as on both phone systems: doubled, one word would fill the screen. */
const MAX_SCALES: Partial<Record<Kind, number>> = { display: 1.3, title: 1.4, figure: 1.7 };

export interface TextProps extends NativeTextProps {
  kind?: Kind;
  /** A caption is muted and the rest is ink, unless this says otherwise. */
  colour?: Colour;
  align?: 'center' | 'right';
  /** Takes the free width of its row. */
  fill?: boolean;
}

export const Text = memo(function Text({ kind = 'body', colour, align, fill, style, ...props }: TextProps) {
  const color = usePalette()[colour ?? (kind === 'caption' ? 'muted' : 'ink')];
  const maxScale = props.maxFontSizeMultiplier ?? MAX_SCALES[kind];
  const capped = maxScale !== undefined && BROWSER_TEXT_SCALE > maxScale && sizeOf(kind, maxScale);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxScale}
      style={[TYPE[kind], capped, fill ? styles.fill : styles.shrink, { color, textAlign: align }, style]}
    />
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
