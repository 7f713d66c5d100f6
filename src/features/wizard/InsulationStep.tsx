import type { ReactElement } from 'react';

import { designDraft } from '@/core/design/draft';
import { INSULATION_LEVELS } from '@/core/project/basis';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { buildingText, insulationText } from '@/i18n/text/building';
import { insulationHints } from '@/i18n/text/wizard';
import { RadioList } from '@/ui/choices';
import { Section } from '@/ui/Section';

import type { StepProps } from './useWizard';

export function InsulationStep({ answers, change, result }: StepProps): ReactElement {
  const { t, quantity } = useLocale();
  const options = INSULATION_LEVELS.map((insulation) => ({
    value: insulation,
    label: t(insulationText[insulation]),
    description: t(insulationHints[insulation]),
    figure: quantity(q(designDraft({ ...result!.project, insulation }).loads.loadKw.calculated, 'kW')),
  }));
  return (
    <Section>
      <RadioList
        label={t(buildingText.insulation)}
        options={options}
        value={answers.insulation}
        onChange={(insulation) => change({ insulation })}
      />
    </Section>
  );
}
