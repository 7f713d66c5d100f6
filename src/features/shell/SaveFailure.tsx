import { observer } from 'mobx-react-lite';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { commonText } from '@/i18n/text/common';
import { shellText } from '@/i18n/text/shell';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { SPACE } from '@/ui/theme';

/** Stays under every screen until the edits are on disk. */
export const SaveFailure = observer(function SaveFailure() {
  const { saves } = useApp().services;
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const task = useTask();
  if (saves.status !== 'failed') return null;
  const retry = { label: t(commonText.retry), busy: task.busy, onPress: () => task.run(() => saves.flush()) };
  return (
    <Column padding="$s" paddingBottom={insets.bottom + SPACE.s}>
      <Notice tone="error" title={t(shellText.notSavedTitle)} message={t(shellText.notSaved)} actions={[retry]} />
    </Column>
  );
});
