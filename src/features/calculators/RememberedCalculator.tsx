import Eraser from 'lucide-react-native/icons/eraser';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';

import { fillsFromProjects } from '@/core/calculators/projectSources';
import type { CalculatorId } from '@/core/project/calculations';
import { useApp, useLocale } from '@/features/shared/contexts';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { Button, IconButton } from '@/ui/Button';
import { useToast } from '@/ui/Toast';

import { CalculatorView } from './CalculatorView';
import { exampleDraft } from './draft';
import { FillSheet } from './FillSheet';
import { SaveSheet } from './SaveSheet';
import { useCalculatorForm } from './useCalculatorForm';

/** A calculator outside any project, which keeps its last inputs. Give it its id as `key`. */
export const RememberedCalculator = observer(function RememberedCalculator(props: {
  id: CalculatorId;
  onBack?: () => void;
}) {
  const { id, onBack } = props;
  const { preferences, settings } = useApp();
  const { t } = useLocale();
  const toast = useToast();
  const [sheet, setSheet] = useState<'fill' | 'save' | null>(null);
  const remembered = useMemo(() => ({ key: `calculator:${id}`, initial: exampleDraft(id) }), [id]);
  const draft = preferences.get(remembered);
  const form = useCalculatorForm(id, draft, (changed) => preferences.set(remembered, changed), settings.basis);

  const startOver = (): void => {
    form.replace({ ...remembered.initial, mode: draft.mode });
    toast({ message: t(text.startedOver), action: { label: t(commonText.undo), onPress: () => form.replace(draft) } });
  };
  const close = (): void => setSheet(null);
  return (
    <>
      <CalculatorView
        form={form}
        onBack={onBack}
        actions={<IconButton label={t(text.startOver)} icon={Eraser} onPress={startOver} />}
        footer={
          <>
            {fillsFromProjects(id) && <Button fill label={t(text.fill)} onPress={() => setSheet('fill')} />}
            <Button
              fill
              kind="primary"
              label={t(text.saveToProject)}
              disabled={form.calculation.status !== 'ok'}
              onPress={() => setSheet('save')}
            />
          </>
        }
      />
      {sheet === 'fill' && <FillSheet form={form} onClose={close} />}
      {sheet === 'save' && <SaveSheet form={form} onClose={close} />}
    </>
  );
});
