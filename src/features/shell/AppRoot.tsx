import { SplashScreen, Stack } from 'expo-router';
import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { AppContext, useApp } from '@/features/shared/contexts';
import { askForLastingStorage, guardEdits, openAlone, startAgain } from '@/platform/session';
import type { App } from '@/state/app';
import { startOnDevice } from '@/state/start';
import { Loading } from '@/ui/EmptyState';
import { useFontsReady } from '@/ui/fonts';
import { Column } from '@/ui/layout';
import { usePalette } from '@/ui/theme';
import { ToastHost } from '@/ui/Toast';

import { Appearance } from './Appearance';
import { Banners } from './Banners';
import { DatabaseFailure } from './DatabaseFailure';
import { OtherTab } from './OtherTab';
import { guardedScreen } from './ScreenBoundary';

void SplashScreen.preventAutoHideAsync();

function Routes(): ReactElement {
  const { ground } = usePalette();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}
      screenLayout={guardedScreen}
    />
  );
}

/** Lets tests and the benchmark wait for the disk. */
const SaveMarker = observer(function SaveMarker() {
  return <View testID={`save-${useApp().services.saves.status}`} />;
});

function Running({ app }: { app: App }): ReactElement {
  const { saves } = app.services;
  useEffect(() => guardEdits(saves), [saves]);
  // Firefox puts the question to the user, so it waits until there is something to lose.
  useEffect(() => when(() => app.projects.list.length > 0, askForLastingStorage), [app]);
  return (
    <AppContext value={app}>
      <Column flex={1} backgroundColor="$ground">
        <ToastHost>
          <Routes />
        </ToastHost>
        <Banners />
        <SaveMarker />
      </Column>
    </AppContext>
  );
}

type Start = { stage: 'opening' | 'elsewhere' } | { stage: 'running'; app: App } | { stage: 'failed'; error: Error };

export const AppRoot = observer(function AppRoot() {
  const [start, setStart] = useState<Start>({ stage: 'opening' });
  const open = useCallback(() => {
    openAlone(startOnDevice, () => setStart({ stage: 'elsewhere' })).then(
      (app) => setStart({ stage: 'running', app }),
      (error: Error) => setStart({ stage: 'failed', error }),
    );
  }, []);
  useEffect(open, [open]);
  const ready = useFontsReady() && start.stage !== 'opening';
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  const app = start.stage === 'running' ? start.app.latest : null;
  return (
    <Appearance settings={app?.settings ?? DEFAULT_SETTINGS}>
      {!ready && <Loading />}
      {ready && start.stage === 'elsewhere' && <OtherTab />}
      {ready && start.stage === 'failed' && <DatabaseFailure error={start.error} onRetry={() => startAgain(open)} />}
      {ready && app && <Running app={app} />}
    </Appearance>
  );
});
