import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Basis } from '@/core/project/basis';
import type { BuildingFacts, Project } from '@/core/project/project';
import { LoadPlate } from '@/features/building/LoadPlate';
import { useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { commonText } from '@/i18n/text/common';
import { wizardStepText, wizardText } from '@/i18n/text/wizard';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { Stepper } from '@/ui/Stepper';
import { FieldError } from '@/ui/TextField';

import type { Answers } from './answers';
import { AreaStep } from './AreaStep';
import { FloorsStep } from './FloorsStep';
import { InsulationStep } from './InsulationStep';
import { PlaceStep } from './PlaceStep';
import { SummaryStep } from './SummaryStep';
import { LAST_STEP, useWizardReading } from './useWizard';

const STEPS = [
  { Step: PlaceStep, scroll: true },
  { Step: FloorsStep, scroll: false },
  { Step: AreaStep, scroll: false },
  { Step: InsulationStep, scroll: true },
  { Step: SummaryStep, scroll: false },
];

export interface WizardProps {
  answers: Answers;
  onAnswers: (answers: Answers) => void;
  existing: Project | null;
  basis: Basis;
  onFinish: (facts: BuildingFacts) => void;
  saving?: boolean;
  /** Above the first step, or for a failure, above the last. */
  notice?: { step: number; content: ReactNode };
}

export function Wizard({ answers, onAnswers, existing, basis, onFinish, saving, notice }: WizardProps): ReactElement {
  const { t } = useLocale();
  const reading = useWizardReading(answers, existing, basis);
  const { reachableStep, result, badEntry } = reading;
  const wanted = Math.floor(Number(useLocalSearchParams<{ step?: string }>().step)) || 1;
  const step = Math.max(1, Math.min(wanted, reachableStep));
  const [insistOn, setInsistOn] = useState(0);
  const goTo = (next: number): void => {
    if (next > reachableStep) setInsistOn(reachableStep);
    router.setParams({ step: Math.min(next, reachableStep) });
  };

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 1) return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        router.setParams({ step: step - 1 });
        return true;
      });
      return () => listener.remove();
    }, [step]),
  );

  const { Step, scroll } = STEPS[step - 1]!;
  const insist = insistOn === step;
  return (
    <Screen
      title={t(wizardText.title)}
      subtitle={t(wizardText.stepOf, { step, steps: LAST_STEP })}
      onBack={() => goBack('/')}
      scroll={scroll}
      pinned={
        <>
          <Stepper labels={wizardStepText.map((text) => t(text))} current={step} onSelect={goTo} />
          {step > 1 && <LoadPlate draft={result?.draft ?? null} bare={step < LAST_STEP} />}
          {insist && badEntry && <FieldError message={t(commonText.check, { fields: badEntry })} />}
          {notice?.step === step && notice.content}
        </>
      }
      footer={
        <>
          {step > 1 && <Button label={t(wizardText.previous)} disabled={saving} onPress={() => goTo(step - 1)} />}
          {step < LAST_STEP || !result ? (
            <Button fill kind="primary" label={t(commonText.next)} onPress={() => goTo(step + 1)} />
          ) : (
            <Button
              fill
              kind="primary"
              label={t(saving ? commonText.saving : commonText.finish)}
              busy={saving}
              onPress={() => onFinish(result.facts)}
            />
          )}
        </>
      }
    >
      <Step
        {...reading}
        answers={answers}
        change={(changes) => onAnswers({ ...answers, ...changes })}
        insist={insist}
      />
    </Screen>
  );
}
