import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { commonText, tabText } from '@/i18n/text/common';
import { shellText } from '@/i18n/text/shell';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { useLocale } from './contexts';

export function NotFound(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen title={t(commonText.appName)}>
      <EmptyState icon={SearchX} title={t(shellText.notFoundTitle)} message={t(shellText.notFound)}>
        <Button kind="primary" label={t(tabText.projects)} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
