import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';

import { commonText } from '@/i18n/text/common';
import { shellText } from '@/i18n/text/shell';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useLocale } from './contexts';

export function ReadFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t(commonText.appName)}>
      <EmptyState icon={DatabaseZap} title={t(shellText.cannotOpenTitle)} message={t(shellText.cannotOpen)}>
        <Button kind="primary" label={t(commonText.retry)} onPress={onRetry} />
        <Text kind="caption">{error.message}</Text>
      </EmptyState>
    </Screen>
  );
}
