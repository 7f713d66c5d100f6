import AppWindow from 'lucide-react-native/icons/app-window';
import { useState, type ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { shellText } from '@/i18n/text/shell';
import { askToTakeOver } from '@/platform/session';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

/** The app starts by itself as soon as the other tab lets go. */
export function OtherTab(): ReactElement {
  const { t } = useLocale();
  const [asked, setAsked] = useState(false);
  const ask = (): void => {
    askToTakeOver();
    setAsked(true);
  };
  return (
    <Screen title={t(commonText.appName)}>
      <EmptyState icon={AppWindow} title={t(shellText.otherTabTitle)} message={t(shellText.otherTab)}>
        <Button kind="primary" label={t(shellText.continueHere)} onPress={ask} />
        {asked && (
          <Text kind="caption" align="center">
            {t(shellText.otherTabStays)}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}
