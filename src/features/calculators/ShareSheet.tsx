import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';

import { withLists } from '@/core/calculators/evaluate';
import { CALCULATORS } from '@/core/calculators/registry';
import { calculationAsText, describeCalculation } from '@/i18n/calculation';
import { calculatorScreenText as text } from '@/i18n/text/calculators/screens';
import { commonText } from '@/i18n/text/common';
import { CAN_SHARE_TEXT, shareText } from '@/platform/shareText';
import { Button } from '@/ui/Button';
import { ToggleRow } from '@/ui/choices';
import { Inset } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/Toast';

import type { CalculatorForm } from './useCalculatorForm';

export function ShareSheet({
  form,
  name,
  onClose,
}: {
  form: CalculatorForm;
  name: string;
  onClose: () => void;
}): ReactElement {
  const { id, draft, basis, words } = form;
  const { locale } = words;
  const { t } = locale;
  const toast = useToast();
  const [withSteps, setWithSteps] = useState(false);
  const [failed, setFailed] = useState(false);
  const inputs = withLists(CALCULATORS[id], draft.inputs, basis);
  const message = calculationAsText(
    describeCalculation({ calcType: id, mode: draft.mode, name, inputs }, locale),
    locale,
    withSteps,
  );

  // Browsers allow both only straight from the tap, so neither waits for a spinner.
  const share = (): void => void shareText(message).catch(() => setFailed(true));
  const copy = async (): Promise<void> => {
    if (!(await setStringAsync(message).catch(() => false))) return setFailed(true);
    onClose();
    toast({ message: t(text.copied) });
  };
  return (
    <Sheet
      title={t(commonText.share)}
      onClose={onClose}
      pinned={failed && <Notice tone="error" message={t(text.shareFailed)} />}
      footer={
        <>
          <Button
            fill
            kind={CAN_SHARE_TEXT ? 'secondary' : 'primary'}
            icon={Copy}
            label={t(text.copy)}
            onPress={() => void copy()}
          />
          {CAN_SHARE_TEXT && <Button fill kind="primary" icon={Share2} label={t(commonText.share)} onPress={share} />}
        </>
      }
    >
      <Section>
        <ToggleRow label={t(text.withWorking)} value={withSteps} onChange={setWithSteps} />
        <Inset>
          <Text selectable kind="caption" colour="ink">
            {message}
          </Text>
        </Inset>
      </Section>
    </Sheet>
  );
}
