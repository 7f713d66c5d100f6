import { memo, type ComponentType } from 'react';
import { View } from 'react-native';

import type { Colour } from './palette';
import { usePalette } from './theme';

/** An icon from `lucide-react-native/icons/NAME`. */
export type Glyph = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

export const Icon = memo(function Icon(props: { glyph: Glyph; colour?: Colour; size?: number }) {
  const { glyph: Drawing, colour = 'muted', size = 20 } = props;
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Drawing size={size} color={palette[colour]} strokeWidth={1.9} />
    </View>
  );
});
