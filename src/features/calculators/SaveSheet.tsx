import { useState, type ReactElement } from 'react';

import type { ProjectSummary } from '@/core/design/summary';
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

import { savingForm } from './draft';
import { ProjectPicker } from './ProjectPicker';
import type { CalculatorForm } from './useCalculatorForm';

export function RecordNameField({ name, onChange }: { name: string; onChange: (name: string) => void }): ReactElement {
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
              <RecordNameField name={name} onChange={setName} />
            </>
          }
          onPick={save}
          onLeave={onClose}
        />
      )}
    </Sheet>
  );
}
