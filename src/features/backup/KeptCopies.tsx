import History from 'lucide-react-native/icons/history';
import { useEffect, useState, type ReactElement } from 'react';

import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { commonText } from '@/i18n/text/common';
import { backupText } from '@/i18n/text/files';
import { goBackTo, keptCopies, type Copy } from '@/state/backups';
import { Question } from '@/ui/Question';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { useAfterRestore } from './useAfterRestore';

/** What was there before each of the last restores and migrations. */
export function KeptCopies(): ReactElement | null {
  const app = useApp();
  const { t, date } = useLocale();
  const afterRestore = useAfterRestore();
  const task = useTask();
  const [copies, setCopies] = useState<Copy[]>([]);
  const [chosen, setChosen] = useState<Copy | null>(null);
  useEffect(() => void keptCopies(app).then(setCopies, () => setCopies([])), [app]);
  if (copies.length === 0) return null;

  const goBack = (copy: Copy): void =>
    task.run(async () => {
      await goBackTo(app, copy);
      setChosen(null);
      afterRestore();
    });
  return (
    <>
      <Section title={t(backupText.copies)} footnote={t(backupText.copiesNote)}>
        {copies.map((copy) => (
          <ListRow
            key={copy.number}
            icon={History}
            title={t(copy.before === 'restore' ? backupText.restoreCopy : backupText.migrationCopy)}
            subtitle={`${date(copy.madeAt)} · ${t(backupText.projectCount, { count: copy.projects })}`}
            onPress={() => setChosen(copy)}
          />
        ))}
      </Section>
      {chosen && (
        <Question
          title={t(backupText.goBackTitle)}
          message={t(task.failed ? commonText.writeFailed : backupText.replaces)}
          answers={[{ label: t(backupText.goBack), busy: task.busy, onPress: () => goBack(chosen) }]}
          onCancel={() => setChosen(null)}
        />
      )}
    </>
  );
}
