import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';

import { commonText, tabText } from '@/i18n/text/common';
import { shellText } from '@/i18n/text/shell';
import { startAgain } from '@/platform/session';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useLocale } from './contexts';
import { goBack } from './navigation';

export interface ScreenBoundaryProps {
  /** The open project, whose last edit may be the cause. */
  history?: { canUndo: boolean; undo: () => void };
  children: ReactNode;
}

function Failure(props: Pick<ScreenBoundaryProps, 'history'> & { error: Error; onReset: () => void }): ReactElement {
  const { error, history, onReset } = props;
  const { t } = useLocale();
  const thenReset = (act: () => void) => (): void => {
    act();
    onReset();
  };
  // A part that failed to load may be from a version that is gone, so the web reloads.
  const retry = error.name === 'AsyncRequireError' ? () => startAgain(onReset) : onReset;
  return (
    <Screen title={t(commonText.appName)} onBack={router.canGoBack() ? () => goBack('/') : undefined}>
      <EmptyState icon={TriangleAlert} title={t(shellText.screenFailedTitle)} message={t(shellText.screenFailed)}>
        <Button kind="primary" label={t(commonText.retry)} onPress={retry} />
        {history?.canUndo && <Button label={t(shellText.undoLastEdit)} onPress={thenReset(history.undo)} />}
        <Button
          label={t(tabText.projects)}
          onPress={thenReset(() => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/')))}
        />
        <Text kind="caption" align="center" selectable>
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}

/** Keeps an error in one screen from taking the app, and the edits that are waiting to be saved, down with it. */
export class ScreenBoundary extends Component<ScreenBoundaryProps, { error: Error | null }> {
  override state: { error: Error | null } = { error: null };

  static getDerivedStateFromError(error: unknown): { error: Error } {
    return { error: error instanceof Error ? error : new Error(String(error)) };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <Failure error={error} history={this.props.history} onReset={() => this.setState({ error: null })} />;
  }
}

/** For a navigator's `screenLayout`. */
export function guardedScreen({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
