import X from 'lucide-react-native/icons/x';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Column, Row, useIsTablet } from './layout';
import { Pinned, screenStyles } from './Screen';
import { Scroller } from './Scroller';
import { Text } from './Text';
import { RADIUS, SPACE, useLook, usePalette } from './theme';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  pinned?: ReactNode;
  footer?: ReactNode;
  /** False for a `List`, which then gets the full height. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Tells the sheet around that another lies on it. */
const Cover = createContext<(covered: boolean) => void>(() => undefined);

/**
 * Shown while mounted: from the bottom on a phone, centred on a tablet.
 * iOS presents a second sheet only from inside the first, so nest it there.
 */
export function Sheet({ title, subtitle, onClose, pinned, footer, scroll = true, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const { words } = useLook();
  const insets = useSafeAreaInsets();
  const tablet = useIsTablet();
  const cover = useContext(Cover);
  const [covered, setCovered] = useState(false);
  useEffect(() => {
    cover(true);
    return () => cover(false);
  }, [cover]);
  const shape = tablet ? styles.centred : [styles.fromBottom, { paddingBottom: insets.bottom }];
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      // A browser's covered sheet stays `aria-modal` but is no dialog. On a phone the upper one is its child.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      <Cover value={setCovered}>
        <KeyboardAvoidingView
          behavior={Platform.OS === 'web' ? undefined : 'padding'}
          style={[screenStyles.fill, { backgroundColor: palette.scrim }]}
        >
          <View style={[styles.stage, { paddingTop: insets.top + SPACE.xl }, tablet && styles.tabletStage]}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            <View style={[styles.sheet, shape, !scroll && screenStyles.fill, { backgroundColor: palette.ground }]}>
              <Row paddingLeft="$l" paddingRight="$xs" paddingVertical="$s">
                <Column flex={1}>
                  <Text kind="title" role="heading" numberOfLines={3}>
                    {title}
                  </Text>
                  {!!subtitle && <Text kind="caption">{subtitle}</Text>}
                </Column>
                <IconButton label={words.close} icon={X} colour="muted" onPress={onClose} />
              </Row>
              {pinned && <Pinned>{pinned}</Pinned>}
              {scroll ? (
                <Scroller contentContainerStyle={[screenStyles.column, styles.content]}>{children}</Scroller>
              ) : (
                children
              )}
              {footer && <View style={[screenStyles.column, screenStyles.footer]}>{footer}</View>}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Cover>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  tabletStage: { justifyContent: 'center', paddingBottom: SPACE.xl },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 560 },
  fromBottom: { borderTopLeftRadius: RADIUS.l, borderTopRightRadius: RADIUS.l },
  centred: { borderRadius: RADIUS.l, paddingBottom: SPACE.xs },
  content: { gap: SPACE.l, paddingBottom: SPACE.m },
});
