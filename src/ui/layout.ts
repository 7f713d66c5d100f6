import { styled, View } from '@tamagui/core';
import { useWindowDimensions } from 'react-native';

export const Column = styled(View, { flexDirection: 'column', minWidth: 0 });

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center', gap: '$s', minWidth: 0 });

export const Divider = styled(View, { height: 1, backgroundColor: '$line' });

export const Panel = styled(Column, {
  backgroundColor: '$panel',
  borderColor: '$line',
  borderWidth: 1,
  borderRadius: '$s',
  overflow: 'hidden',
});

/** Free content inside a section, padded like its rows. */
export const Inset = styled(Column, { paddingHorizontal: '$l', paddingVertical: '$m', gap: '$m' });

const TABLET_WIDTH = 840;
const TABLET_HEIGHT = 500;

/** True where list and detail stand side by side. A phone on its side is too low for that. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= TABLET_WIDTH && height >= TABLET_HEIGHT;
}
