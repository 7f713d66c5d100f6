import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { commonText } from '@/i18n/text/common';
import { dataText, shellText } from '@/i18n/text/shell';
import { stayOffline } from '@/platform/session';
import { Column } from '@/ui/layout';
import { Notice, type NoticeProps } from '@/ui/Notice';
import { SPACE } from '@/ui/theme';

/** What must stay under every screen until it is dealt with, the most urgent only. */
export const Banners = observer(function Banners() {
  const { projects, services } = useApp();
  const { saves } = services;
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { busy, run } = useTask();
  const [update, setUpdate] = useState<{ restart: () => void } | null>(null);
  useEffect(() => stayOffline((restart) => setUpdate({ restart })), []);

  let notice: NoticeProps;
  if (saves.hasFailed) {
    const retry = { label: t(commonText.retry), busy, onPress: () => run(() => saves.flush()) };
    notice = { tone: 'error', title: t(shellText.notSavedTitle), message: t(shellText.notSaved), actions: [retry] };
  } else if (projects.refusedAnEdit) {
    const close = { label: t(commonText.close), onPress: projects.dismissRefusal };
    notice = { tone: 'error', title: t(shellText.tooLargeTitle), message: t(shellText.tooLarge), actions: [close] };
  } else if (update) {
    const later = { label: t(dataText.later), onPress: () => setUpdate(null) };
    const restart = {
      label: t(shellText.restart),
      busy,
      onPress: () => run(() => saves.finish().then(update.restart)),
    };
    notice = { tone: 'note', message: t(shellText.updateReady), actions: [later, restart] };
  } else {
    return null;
  }
  return (
    <Column padding="$s" paddingBottom={insets.bottom + SPACE.s}>
      <Notice {...notice} />
    </Column>
  );
});
