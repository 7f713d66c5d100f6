import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { evaluate } from '@/core/calculators/evaluate';
import { CALCULATORS } from '@/core/calculators/registry';
import { stalenessOf } from '@/core/calculators/saved';
import {
  deletingCalculation,
  savingCalculation,
  type CalcRecord,
  type CalculatorId,
} from '@/core/project/calculations';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useUndoToast } from '@/features/project/useUndoToast';
import { useLocale } from '@/features/shared/contexts';
import { CalculatorWords } from '@/i18n/calculation';
import { dotted, NO_VALUE } from '@/i18n/strings';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { ListRow } from '@/ui/rows';
import { Sheet } from '@/ui/Sheet';

import { CALCULATOR_ICONS, CalculatorList } from './CalculatorList';

function openCalculation(projectId: string, calculator: CalculatorId, record?: string): void {
  router.push({ pathname: '/project/[id]/calculations/[calculator]', params: { id: projectId, calculator, record } });
}

/** Says that a record is out of date, and offers to put that right. Null while it is current. */
export function useStaleNotice(record: CalcRecord | undefined): ReactElement | null {
  const { project, design, edit } = useProject();
  const locale = useLocale();
  const staleness = record && stalenessOf(record, project, design);
  if (!staleness) return null;
  const recalculates =
    staleness.reason === 'projectChanged'
      ? staleness.changes.some(({ followed }) => followed)
      : staleness.reason === 'resultsDiffer';
  return (
    <Notice
      testID="out-of-date"
      tone="warning"
      title={locale.t(text.outOfDate)}
      message={new CalculatorWords(record.calcType, locale).staleness(staleness)}
      actions={[
        {
          label: locale.t(recalculates ? text.update : text.keep),
          onPress: () => edit(savingCalculation(staleness.updated)),
        },
      ]}
    />
  );
}

function RecordRow({ record }: { record: CalcRecord }): ReactElement {
  const { project, edit } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const offerUndo = useUndoToast();
  const stale = useStaleNotice(record);
  const words = new CalculatorWords(record.calcType, locale);
  const name = record.name || words.title;
  const remove = (): void => {
    edit(deletingCalculation(record.id));
    offerUndo(t(commonText.deleted, { name }));
  };
  return (
    <Column testID="calculation-row">
      <ListRow
        icon={CALCULATOR_ICONS[record.calcType]}
        title={name}
        subtitle={dotted(record.name && words.title, locale.date(record.createdAt))}
        value={words.headline(evaluate(CALCULATORS[record.calcType], record.inputs)) ?? NO_VALUE}
        onPress={() => openCalculation(project.id, record.calcType, record.id)}
        actions={<IconButton label={t(text.deleteOne, { name })} icon={Trash2} colour="muted" onPress={remove} />}
      />
      {stale && <Inset paddingTop={0}>{stale}</Inset>}
    </Column>
  );
}

export function SavedCalculationsScreen(): ReactElement {
  const { project } = useProject();
  const { t } = useLocale();
  const [choosing, setChoosing] = useState(false);
  const empty = project.calculations.length === 0;
  const add = <Button fill kind="primary" icon={Plus} label={t(text.newRecord)} onPress={() => setChoosing(true)} />;
  const start = (id: CalculatorId): void => {
    setChoosing(false);
    openCalculation(project.id, id);
  };
  return (
    <ProjectScreen section="calculations" scroll={empty} footer={empty ? undefined : add}>
      {empty ? (
        <EmptyState icon={Calculator} title={t(text.noRecords)} message={t(text.noRecordsHint)}>
          {add}
        </EmptyState>
      ) : (
        <List items={project.calculations} keyOf={({ id }) => id} row={(record) => <RecordRow record={record} />} />
      )}
      {choosing && (
        <Sheet title={t(text.newRecord)} onClose={() => setChoosing(false)}>
          <CalculatorList onOpen={start} />
        </Sheet>
      )}
    </ProjectScreen>
  );
}
