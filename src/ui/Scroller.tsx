import type { ReactElement, Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';

/** What every vertical scroller takes. As a flex box, a browser's would lay its content out twice for each key. */
export const SCROLLING = {
  keyboardShouldPersistTaps: 'handled',
  style: Platform.select({ web: { display: 'block' } as unknown as ViewStyle }),
} as const;

export function Scroller({ style, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView {...SCROLLING} {...props} style={[SCROLLING.style, style]} />;
}
