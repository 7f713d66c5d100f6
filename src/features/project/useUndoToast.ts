import { useApp, useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { useToast, type Toast } from '@/ui/Toast';

import { useProject } from './ProjectContext';

/** Confirms the edit that was just made, and offers Undo until the project changes again. */
export function useUndoToast(): (message: string) => void {
  const { projects } = useApp();
  const { project, undo } = useProject();
  const { t } = useLocale();
  const toast = useToast();
  // The toast can outlive the project's screens. Unless it holds the project, Undo would save a stale copy.
  const whileShown: Toast['whileShown'] = (withdraw) => {
    const { opening, release } = projects.hold(project.id);
    const watching = opening.then((open) => open?.watch(withdraw));
    return () => {
      void watching.then((stop) => stop?.());
      release();
    };
  };
  return (message) => toast({ message, action: { label: t(commonText.undo), onPress: undo }, whileShown });
}
