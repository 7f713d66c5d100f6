import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { useLocale } from '@/features/shared/contexts';
import { useLinkTarget } from '@/features/shared/fieldLinks';
import { goBack } from '@/features/shared/navigation';
import { commonText, sectionText } from '@/i18n/text/common';
import { IconButton } from '@/ui/Button';
import { useIsTablet } from '@/ui/layout';
import { Screen, type ScreenProps } from '@/ui/Screen';

import { useProject } from './ProjectContext';
import { sectionPath, type SectionName } from './sections';

export interface ProjectScreenProps extends Omit<ScreenProps, 'title'> {
  section: SectionName;
  /** For a screen below its section, such as one room. Back then leads to the section. */
  title?: string;
}

/** A `Screen` of the open project, with the way back, undo and redo. */
export function ProjectScreen({ section, title, actions, ...screen }: ProjectScreenProps): ReactElement {
  const { project, undo, redo, canUndo, canRedo } = useProject();
  const { t } = useLocale();
  const linkedTo = useLinkTarget().field !== undefined;
  const below = title !== undefined && section !== 'overview';
  // On a tablet the menu beside the screen leads to every section.
  const hasBack = !useIsTablet() || below || linkedTo;
  const parent = section === 'overview' ? '/' : sectionPath(project.id, below ? section : 'overview');
  return (
    <Screen
      title={title ?? t(sectionText[section])}
      subtitle={project.name}
      onBack={hasBack ? () => goBack(parent) : undefined}
      actions={
        <>
          {actions}
          <IconButton label={t(commonText.undo)} icon={Undo2} disabled={!canUndo} onPress={undo} />
          {canRedo && <IconButton label={t(commonText.redo)} icon={Redo2} onPress={redo} />}
        </>
      }
      {...screen}
    />
  );
}
