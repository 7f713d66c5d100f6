import { useState, type ReactElement } from 'react';

import { withLists } from '@/core/calculators/evaluate';
import { CALCULATORS } from '@/core/calculators/registry';
import { recordOf } from '@/core/calculators/saved';
import { designOf } from '@/core/design/design';
import { savingCalculation } from '@/core/project/calculations';
import type { ProjectEdit } from '@/core/project/project';
import type { ProjectSummary } from '@/core/project/summary';
import { MAX_NAME_LENGTH } from '@/core/schemas';
import { openSection } from '@/features/project/sections';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { Loading } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { useToast } from '@/ui/Toast';

import { ProjectPicker } from './ProjectPicker';
import type { CalculatorForm } from './useCalculatorForm';

/** With an `id`, it replaces that record. */
export function savingForm(
  { id: calcType, draft, basis }: CalculatorForm,
  as: { id?: string; name: string; createdAt: string },
): ProjectEdit {
  return (project) => {
    const { mode, filledFrom } = draft;
    const inputs = withLists(CALCULATORS[calcType], draft.inputs, basis);
    const source = filledFrom?.projectId === project.id ? filledFrom.source : null;
    const saving = { calcType, mode, inputs, source, name: as.name.trim(), createdAt: as.createdAt };
    return savingCalculation({ ...recordOf(saving, project, designOf(project)), id: as.id })(project);
  };
}

export function NameField({ name, onChange }: { name: string; onChange: (name: string) => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Section>
      <TextField
        label={t(text.recordName)}
        placeholder={t(commonText.optional)}
        maxLength={MAX_NAME_LENGTH}
        value={name}
        onChangeText={onChange}
      />
    </Section>
  );
}

export function SaveSheet({ form, onClose }: { form: CalculatorForm; onClose: () => void }): ReactElement {
  const { t } = useLocale();
  const { projects, services } = useApp();
  const toast = useToast();
  const task = useTask();
  const [name, setName] = useState('');
  const save = (project: ProjectSummary): void =>
    task.run(async () => {
      await projects.edit(project.id, savingForm(form, { name, createdAt: services.now() }));
      // An edit that has not reached the disk stays queued, and the app's own banner says so.
      const onDisk = await services.saves.flush();
      onClose();
      const action = { label: t(commonText.open), onPress: () => openSection(project.id, 'calculations') };
      if (onDisk) toast({ message: t(text.saved, { name: project.name }), action });
    });
  return (
    <Sheet
      title={t(text.saveToProject)}
      subtitle={`${form.words.title}: ${form.words.headline(form.calculation)}`}
      scroll={false}
      onClose={onClose}
    >
      {task.busy ? (
        <Loading />
      ) : (
        <ProjectPicker
          header={
            <>
              {task.failed && <Notice tone="error" message={t(text.readFailed)} />}
              <NameField name={name} onChange={setName} />
            </>
          }
          onPick={save}
          onLeave={onClose}
        />
      )}
    </Sheet>
  );
}
