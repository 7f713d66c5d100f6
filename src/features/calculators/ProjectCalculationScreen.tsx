import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { fillsFromProjects, projectSources } from '@/core/calculators/projectSources';
import { isCalculatorId } from '@/core/calculators/registry';
import { DEFAULT_BASIS } from '@/core/project/basis';
import type { CalcRecord, CalculatorId } from '@/core/project/calculations';
import { useProject, type ProjectView } from '@/features/project/ProjectContext';
import { sectionPath } from '@/features/project/sections';
import { useApp, useLocale } from '@/features/shared/contexts';
import { LeaveGuard } from '@/features/shared/LeaveGuard';
import { goBack } from '@/features/shared/navigation';
import { NotFound } from '@/features/shared/NotFound';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { Button } from '@/ui/Button';

import { CalculatorView } from './CalculatorView';
import { exampleDraft, filledDraft, savingForm, type CalculatorDraft } from './draft';
import { FillSheet } from './FillSheet';
import { useStaleNotice } from './SavedCalculationsScreen';
import { RecordNameField } from './SaveSheet';
import { useCalculatorForm } from './useCalculatorForm';

/** A record's lists are among its inputs, so what it leaves out are the app's own. */
const BASIS = DEFAULT_BASIS;

function openingDraft(
  id: CalculatorId,
  record: CalcRecord | undefined,
  { project, design }: ProjectView,
): CalculatorDraft {
  if (record) {
    return {
      mode: record.mode,
      inputs: record.inputs,
      examples: [],
      filledFrom: { projectId: project.id, source: record.source },
    };
  }
  const [source] = projectSources(id, project, design);
  return source ? filledDraft(id, exampleDraft(id), { projectId: project.id, source }, BASIS) : exampleDraft(id);
}

function ProjectCalculation({ id, record }: { id: CalculatorId; record: CalcRecord | undefined }): ReactElement {
  const view = useProject();
  const { project, edit } = view;
  const { t } = useLocale();
  const { services } = useApp();
  const [opening] = useState(() => openingDraft(id, record, view));
  const [own, setOwn] = useState<CalculatorDraft | null>(null);
  // Until something is entered the form follows its record, which "Recalculate" replaces.
  const followed = record ? openingDraft(id, record, view) : opening;
  const [mode, setMode] = useState(opening.mode);
  const draft = { ...(own ?? followed), mode };
  const setDraft = (changed: CalculatorDraft): void => {
    setMode(changed.mode);
    setOwn(changed.inputs === followed.inputs ? null : changed);
  };
  const [name, setName] = useState(record?.name ?? '');
  const [filling, setFilling] = useState(false);
  const [saved, setSaved] = useState(false);
  const form = useCalculatorForm(id, draft, setDraft, BASIS);
  const edited = own !== null || name !== (record?.name ?? '');
  const stale = useStaleNotice(own ? undefined : record);

  const listPath = sectionPath(project.id, 'calculations');
  useEffect(() => {
    if (saved) goBack(listPath);
  }, [saved, listPath]);
  const save = (): void => {
    edit(savingForm(form, { id: record?.id, name, createdAt: services.now() }));
    setSaved(true);
  };
  return (
    <>
      <CalculatorView
        form={form}
        name={name}
        subtitle={project.name}
        onBack={() => goBack(listPath)}
        lead={
          <>
            {stale}
            <RecordNameField name={name} onChange={setName} />
          </>
        }
        footer={
          <>
            {fillsFromProjects(id) && <Button fill label={t(text.fill)} onPress={() => setFilling(true)} />}
            <Button
              fill
              kind="primary"
              label={t(text.saveToProject)}
              disabled={saved || form.calculation.status !== 'ok'}
              onPress={save}
            />
          </>
        }
      />
      {filling && <FillSheet form={form} project={project} onClose={() => setFilling(false)} />}
      <LeaveGuard unsaved={edited && !saved} />
    </>
  );
}

/** A saved calculation reopened, or a new one filled from the open project. */
export function ProjectCalculationScreen(): ReactElement {
  const { calculator, record: recordId } = useLocalSearchParams<{ calculator: string; record?: string }>();
  const record = useProject().project.calculations.find(({ id }) => id === recordId);
  if (!isCalculatorId(calculator) || (recordId && record?.calcType !== calculator)) return <NotFound />;
  return <ProjectCalculation id={calculator} record={record} />;
}
