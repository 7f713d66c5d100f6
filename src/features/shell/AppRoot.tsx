import { SplashScreen, Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { AppContext } from '@/features/shared/contexts';
import type { App } from '@/state/app';
import { startOnDevice } from '@/state/start';
import { Loading } from '@/ui/EmptyState';
import { useFontsReady } from '@/ui/fonts';
import { Column } from '@/ui/layout';
import { usePalette } from '@/ui/theme';
import { ToastHost } from '@/ui/Toast';

import { Appearance } from './Appearance';
import { SaveFailure } from './SaveFailure';
import { StartFailure } from './StartFailure';

void SplashScreen.preventAutoHideAsync();

function Routes(): ReactElement {
  const { ground } = usePalette();
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }} />;
}

export const AppRoot = observer(function AppRoot() {
  const [app, setApp] = useState<App | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const fontsReady = useFontsReady();
  useEffect(() => {
    if (!error) startOnDevice().then(setApp, setError);
  }, [error]);
  const ready = fontsReady && (app !== null || error !== null);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return (
    <Appearance settings={app?.settings ?? DEFAULT_SETTINGS}>
      {!ready && <Loading />}
      {ready && error && <StartFailure error={error} onRetry={() => setError(null)} />}
      {ready && app && (
        <AppContext value={app}>
          <Column flex={1} backgroundColor="$ground">
            <ToastHost>
              <Routes />
            </ToastHost>
            <SaveFailure />
          </Column>
        </AppContext>
      )}
    </Appearance>
  );
});
