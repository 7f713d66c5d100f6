import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';

import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import { projectsText } from '@/i18n/text/projects';
import { Button } from '@/ui/Button';

const loadSample = async () => (await import('@/core/project/sample')).sampleProject;

/** The sample becomes an ordinary project, to change or delete. */
export function SampleButton(): ReactElement {
  const app = useApp();
  const { t } = useLocale();
  const task = useTask();
  const open = (): void =>
    task.run(async () => {
      const words = { name: t(projectsText.sampleName), notes: t(projectsText.sampleNotes) };
      const project = (await loadSample())(words, { id: app.services.newId(), now: app.services.now() });
      await app.projects.add(project);
      router.push(`/project/${project.id}`);
    });
  return (
    <>
      <Button icon={Eye} label={t(projectsText.openSample)} busy={task.busy} onPress={open} />
      {task.failed && <WriteFailure />}
    </>
  );
}
