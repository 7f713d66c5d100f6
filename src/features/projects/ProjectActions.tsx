import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import type { ProjectSummary } from '@/core/design/summary';
import { MAX_NAME_LENGTH } from '@/core/schemas';
import { ExportProjectSheet } from '@/features/backup/ExportProjectSheet';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import { commonText } from '@/i18n/text/common';
import { projectsText } from '@/i18n/text/projects';
import { dataText } from '@/i18n/text/shell';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

export function ProjectActions({ summary, onClose }: { summary: ProjectSummary; onClose: () => void }): ReactElement {
  const { projects } = useApp();
  const { t } = useLocale();
  const toast = useToast();
  const task = useTask();
  const [confirming, setConfirming] = useState(false);
  const [exporting, setExporting] = useState(false);
  const { id, name } = summary;

  const open = (): void => {
    onClose();
    router.push(`/project/${id}`);
  };
  const duplicate = (): void => {
    const room = MAX_NAME_LENGTH - t(projectsText.copyName, { name: '' }).length;
    task.run(() => projects.duplicate(id, t(projectsText.copyName, { name: name.slice(0, room) })).then(onClose));
  };
  const offerUndo = (message: string): void => {
    const onPress = (): void => void projects.bringBack(summary).catch(() => offerUndo(t(commonText.writeFailed)));
    toast({ message, action: { label: t(commonText.undo), onPress } });
  };
  const remove = (): void =>
    task.run(async () => {
      await projects.moveToBin(id);
      onClose();
      offerUndo(t(commonText.deleted, { name }));
    });

  return (
    <Sheet title={confirming ? t(projectsText.deleteTitle) : name} onClose={onClose}>
      {task.failed && <WriteFailure />}
      {confirming ? (
        <>
          <Text>{t(projectsText.deleteMessage, { name })}</Text>
          <Button kind="danger" label={t(commonText.delete)} busy={task.busy} onPress={remove} />
          <Button label={t(commonText.cancel)} onPress={onClose} />
        </>
      ) : (
        <Section>
          <ListRow icon={FolderOpen} title={t(commonText.open)} end={false} onPress={open} />
          <ListRow
            icon={Copy}
            title={t(task.busy ? commonText.saving : commonText.duplicate)}
            end={false}
            onPress={duplicate}
          />
          <ListRow icon={Share2} title={t(dataText.exportProject)} end={false} onPress={() => setExporting(true)} />
          <ListRow
            icon={Trash2}
            colour="danger"
            title={t(commonText.delete)}
            end={false}
            onPress={() => setConfirming(true)}
          />
        </Section>
      )}
      {exporting && <ExportProjectSheet id={id} name={name} onClose={() => setExporting(false)} />}
    </Sheet>
  );
}
