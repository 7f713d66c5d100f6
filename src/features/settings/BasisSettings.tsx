import { observer } from 'mobx-react-lite';

import { basisKey, DEFAULT_BASIS, type Basis } from '@/core/project/basis';
import { setting } from '@/core/project/project';
import { BasisEditor } from '@/features/basis/BasisEditor';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import { commonText } from '@/i18n/text/common';
import { settingsText } from '@/i18n/text/settings';
import { Notice } from '@/ui/Notice';
import { useToast } from '@/ui/Toast';

export const BasisSettings = observer(function BasisSettings() {
  const app = useApp();
  const { t } = useLocale();
  const toast = useToast();
  const task = useTask();
  const { basis } = app.settings;
  const key = basisKey(basis);
  const differing = app.projects.list.filter((summary) => summary.basisKey !== key);
  const update = (): void =>
    task.run(async () => {
      for (const { id } of differing) await app.projects.edit(id, setting({ basis }));
    });
  const change = (changed: Basis): void => {
    app.changeSettings({ basis: changed });
    if (changed !== DEFAULT_BASIS) return;
    // Settings have no undo arrow, and this one tap drops all the user's own lists.
    const undo = { label: t(commonText.undo), onPress: () => app.changeSettings({ basis }) };
    toast({ message: t(settingsText.defaultsRestored), action: undo });
  };
  return (
    <>
      {differing.length > 0 && (
        <Notice
          tone="note"
          message={t(settingsText.projectsDiffer, { count: differing.length })}
          actions={[{ label: t(settingsText.updateProjects), busy: task.busy, onPress: update }]}
        />
      )}
      {task.failed && <WriteFailure />}
      <BasisEditor basis={basis} onChange={change} />
    </>
  );
});
