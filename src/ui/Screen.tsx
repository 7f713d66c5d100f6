import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { READING_WIDTH, SPACE, useLook, usePalette } from './theme';

/** True where a tab bar below the screen already keeps clear of the home bar. */
export const AboveTabBar = createContext(false);

export const IsPinned = createContext(false);

/** What stays in view above a scrolling part. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[screenStyles.column, screenStyles.pinned]}>
      <IsPinned value>{children}</IsPinned>
    </View>
  );
}

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view above the scrolling part, also while the keyboard is up: the plate, or a search field. */
  pinned?: ReactNode;
  /** A row of buttons that stays at the bottom. */
  footer?: ReactNode;
  /** False where the child scrolls or fills by itself, as a `List` does. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, onBack, actions, pinned, footer, scroll = true, children } = props;
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const { words } = useLook();
  const bottom = useContext(AboveTabBar) ? 0 : insets.bottom;
  const clear = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={[screenStyles.fill, { backgroundColor: palette.ground }]}
    >
      <View style={[screenStyles.fill, clear, !footer && { paddingBottom: bottom }]}>
        <Row gap={0} minHeight={56} paddingLeft={onBack ? '$xs' : '$l'} paddingRight="$xs">
          {onBack && <IconButton label={words.back} icon={ArrowLeft} onPress={onBack} />}
          <Column flex={1} paddingVertical="$xs">
            <Text kind="title" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text kind="caption" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {subtitle}
              </Text>
            )}
          </Column>
          {actions}
        </Row>
        {pinned && <Pinned>{pinned}</Pinned>}
        {scroll ? (
          <Scroller contentContainerStyle={[screenStyles.column, screenStyles.content]}>{children}</Scroller>
        ) : (
          <View style={screenStyles.fill}>{children}</View>
        )}
        {footer && (
          <Column backgroundColor="$panel" borderTopWidth={1} borderColor="$line" paddingBottom={bottom}>
            <View style={[screenStyles.column, screenStyles.footer]}>{footer}</View>
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  fill: { flex: 1, minHeight: 0 },
  column: { width: '100%', maxWidth: READING_WIDTH, marginHorizontal: 'auto', paddingHorizontal: SPACE.m },
  pinned: { gap: SPACE.s, paddingBottom: SPACE.s },
  content: { gap: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s, paddingVertical: SPACE.s },
});
