import { useState, type ReactElement } from 'react';

import { evaluate } from '@/core/calculators/evaluate';
import { projectSources, type ProjectSource } from '@/core/calculators/projectSources';
import { CALCULATORS } from '@/core/calculators/registry';
import { designOf } from '@/core/design/design';
import type { Project } from '@/core/project/project';
import { useApp } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { equipmentName } from '@/i18n/equipment';
import type { Locale } from '@/i18n/locale';
import { unitName } from '@/i18n/names';
import { roomName } from '@/i18n/roomNames';
import { calculatorScreenText as text, sourcePartNames } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { Loading } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { ListRow } from '@/ui/rows';
import { SectionTitle } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/Toast';

import { filledDraft } from './draft';
import { ProjectPicker } from './ProjectPicker';
import type { CalculatorForm } from './useCalculatorForm';

function sourceName({ about }: ProjectSource, locale: Locale): string {
  if ('part' in about) return locale.t(sourcePartNames[about.part]);
  if ('equipment' in about) return equipmentName({ kind: about.equipment }, locale);
  return `${unitName(about.apartment, locale)} · ${roomName(about.room, about.flat, locale)}`;
}

export interface FillSheetProps {
  form: CalculatorForm;
  /** Without one, the user chooses it first. */
  project?: Project;
  onClose: () => void;
}

export function FillSheet({ form, project: given, onClose }: FillSheetProps): ReactElement {
  const { id, draft, basis, words } = form;
  const { locale } = words;
  const { t } = locale;
  const { projects } = useApp();
  const toast = useToast();
  const task = useTask();
  const offerOf = (project: Project) => ({ project, sources: projectSources(id, project, designOf(project)) });
  const [offer, setOffer] = useState(() => given && offerOf(given));

  const draftFrom = (project: Project, source: ProjectSource) =>
    filledDraft(id, draft, { projectId: project.id, source }, basis);
  const fill = (project: Project, source: ProjectSource): void => {
    form.replace(draftFrom(project, source));
    onClose();
    toast({
      message: t(text.filled, { name: `${project.name} · ${sourceName(source, locale)}` }),
      action: { label: t(commonText.undo), onPress: () => form.replace(draft) },
    });
  };
  const open = (projectId: string): void =>
    task.run(async () => {
      const opened = offerOf(await projects.read(projectId));
      if (opened.sources.length === 1) fill(opened.project, opened.sources[0]!);
      else setOffer(opened);
    });

  return (
    <Sheet title={t(text.fill)} subtitle={offer?.project.name} scroll={false} onClose={onClose}>
      {task.busy ? (
        <Loading />
      ) : offer ? (
        <List
          items={offer.sources}
          keyOf={({ key }) => key}
          header={offer.sources.length > 0 && <SectionTitle title={t(text.choosePart)} />}
          empty={<Notice tone="note" message={t(text.nothingToFill)} />}
          row={(source) => (
            <ListRow
              title={sourceName(source, locale)}
              value={
                words.headline(evaluate(CALCULATORS[id], draftFrom(offer.project, source).inputs, basis)) ?? undefined
              }
              onPress={() => fill(offer.project, source)}
            />
          )}
        />
      ) : (
        <ProjectPicker
          header={task.failed && <Notice tone="error" message={t(text.readFailed)} />}
          onPick={(summary) => open(summary.id)}
          onLeave={onClose}
        />
      )}
    </Sheet>
  );
}
