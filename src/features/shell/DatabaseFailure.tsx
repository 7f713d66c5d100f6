import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type { ReactElement } from 'react';

import { DeliveryButtons } from '@/features/backup/DeliveryButtons';
import { useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { shellText } from '@/i18n/text/shell';
import type { Delivery } from '@/platform/outgoingFile';
import { readDatabaseFile } from '@/platform/session';
import { shareFile } from '@/platform/shareFile';
import { DATABASE_NAME, NewerDatabaseError } from '@/state/start';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

async function saveDatabase(delivery: Delivery): Promise<void> {
  await shareFile({ name: 'plumbcalc', type: 'db', content: await readDatabaseFile(DATABASE_NAME) }, delivery);
}

/** In place of the whole app, when the database is newer than it or does not open. */
export function DatabaseFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  const newer = error instanceof NewerDatabaseError;
  return (
    <Screen title={t(commonText.appName)}>
      <EmptyState
        icon={DatabaseZap}
        title={t(newer ? shellText.newerTitle : shellText.cannotOpenTitle)}
        message={t(newer ? shellText.newer : shellText.cannotStart)}
      >
        <DeliveryButtons label={t(shellText.saveDatabase)} deliver={saveDatabase} />
        <Button label={t(commonText.retry)} onPress={onRetry} />
        <Text kind="caption" align="center" selectable>
          {error.message}
        </Text>
      </EmptyState>
    </Screen>
  );
}
