import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { Suspense, type ReactElement } from 'react';

import type { SettingsPage } from '@/features/settings/pages';
import { dataText } from '@/i18n/text/shell';
import { Loading } from '@/ui/EmptyState';

import { DataSettings } from './lazyParts';

function Content(): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <DataSettings />
    </Suspense>
  );
}

export const DATA_PAGE: SettingsPage = {
  name: 'data',
  title: dataText.title,
  hint: dataText.hint,
  icon: DatabaseBackup,
  Content,
};
