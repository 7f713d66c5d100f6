import { useState, type ReactElement } from 'react';

import type { Backup } from '@/core/files/backup';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import type { Phrase } from '@/i18n/phrase';
import { tabText } from '@/i18n/text/common';
import { backupText, fileText } from '@/i18n/text/files';
import { restoreBackup } from '@/state/backups';
import { Progress } from '@/ui/Bars';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';

import { useAfterRestore } from './useAfterRestore';

export function RestorePreview({ backup, onDone }: { backup: Backup; onDone: () => void }): ReactElement {
  const app = useApp();
  const { t, number, date } = useLocale();
  const afterRestore = useAfterRestore();
  const task = useTask();
  const [share, setShare] = useState(0);
  const { projects, book, bin } = backup;
  const figure = (label: Phrase, records: readonly { id: string }[], deleted: ReadonlyMap<string, string>) => ({
    label: t(label),
    value: number(records.filter(({ id }) => !deleted.has(id)).length),
  });
  const restore = (): void =>
    task.run(async () => {
      await restoreBackup(app, backup, setShare);
      onDone();
      afterRestore();
    });
  return (
    <>
      <Plate
        label={t(backupText.backupOf)}
        number={date(backup.createdAt)}
        figures={[
          figure(tabText.projects, projects, bin.projects),
          figure(tabText.products, book.products, bin.products),
          figure(fileText.quotes, book.quotes, bin.quotes),
        ]}
      />
      <Notice tone="warning" message={t(backupText.replaces)} />
      {task.failed && <WriteFailure />}
      {task.busy && <Progress label={t(backupText.restoring)} share={share} />}
      <Button kind="primary" label={t(backupText.restore)} busy={task.busy} onPress={restore} />
    </>
  );
}
