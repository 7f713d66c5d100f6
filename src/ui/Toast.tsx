import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { RADIUS, SPACE, usePalette } from './theme';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** An effect for as long as it shows, which may withdraw it early. Gives its own clean-up. */
  whileShown?: (withdraw: () => void) => () => void;
}

const SHOWN_MS = 6000;
/** Clear of the tab bar and of a screen's footer. */
const RAISED_BY = 132;

const ShowToast = createContext<(toast: Toast) => void>(() => undefined);

/** For a short confirmation. It passes by itself, so an error never goes here. */
export function useToast(): (toast: Toast) => void {
  return useContext(ShowToast);
}

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const timer = toast && setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);
  useEffect(() => toast?.whileShown?.(() => setToast((shown) => (shown === toast ? null : shown))), [toast]);
  const act = (): void => {
    toast?.action?.onPress();
    setToast(null);
  };
  return (
    <ShowToast value={setToast}>
      {children}
      {toast && (
        <View pointerEvents="box-none" style={[styles.stage, { bottom: insets.bottom + RAISED_BY }]}>
          <View
            role="status"
            aria-live="polite"
            style={[styles.toast, { backgroundColor: palette.enamel, borderColor: palette.brass }]}
          >
            <Text colour="onEnamel" numberOfLines={3}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable onPress={act}>
                <Text kind="strong" colour="brass">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ShowToast>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: SPACE.l, right: SPACE.l, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderRadius: RADIUS.s,
  },
});
