import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { useApp, useLocale } from '@/features/shared/contexts';
import { dataText } from '@/i18n/text/shell';
import { backupIsDue, editsSinceBackup, putOffBackup } from '@/state/backupStatus';
import { Notice } from '@/ui/Notice';

export const BackupReminder = observer(function BackupReminder() {
  const app = useApp();
  const { t } = useLocale();
  if (!backupIsDue(app)) return null;
  return (
    <Notice
      tone="note"
      message={t(dataText.notBackedUp, { count: editsSinceBackup(app).length })}
      actions={[
        { label: t(dataText.later), onPress: () => putOffBackup(app) },
        { label: t(dataText.backUp), onPress: () => router.push('/settings/data') },
      ]}
    />
  );
});
