import { SplashScreen, Stack } from 'expo-router';
import { when } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { AppContext, useApp } from '@/features/shared/contexts';
import { guardedScreen } from '@/features/shared/ScreenBoundary';
import { askForLastingStorage, guardEdits, startAgain } from '@/platform/session';
import type { App } from '@/state/app';
import { Loading } from '@/ui/EmptyState';
import { useFontsReady } from '@/ui/fonts';
import { Column } from '@/ui/layout';
import { usePalette } from '@/ui/theme';
import { ToastHost } from '@/ui/Toast';

import { Appearance } from './Appearance';
import { Banners } from './Banners';
import { DatabaseFailure } from './DatabaseFailure';
import { takeLaunch } from './launch';
import { OtherTab } from './OtherTab';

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

export const AppRoot = observer(function AppRoot() {
  const [launch] = useState(takeLaunch);
  const { stage } = launch;
  const ready = useFontsReady() && stage.name !== 'opening';
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  const app = stage.name === 'running' ? stage.app.latest : null;
  return (
    <Appearance settings={app?.settings ?? DEFAULT_SETTINGS}>
      {!ready && <Loading />}
      {ready && stage.name === 'elsewhere' && <OtherTab />}
      {ready && stage.name === 'failed' && (
        <DatabaseFailure error={stage.error} onRetry={() => startAgain(launch.open)} />
      )}
      {ready && app && <Running app={app} />}
    </Appearance>
  );
});
