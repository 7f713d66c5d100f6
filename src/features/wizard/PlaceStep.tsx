import type { ReactElement } from 'react';

import { findPlace } from '@/core/data/places';
import { outdoorRule } from '@/core/project/project';
import { MAX_NAME_LENGTH, nameSchema } from '@/core/schemas';
import { PlaceField } from '@/features/building/PlaceField';
import { useLocale } from '@/features/shared/contexts';
import { NumberInput } from '@/features/shared/NumberInput';
import { fieldText } from '@/i18n/numberEntry';
import { buildingText } from '@/i18n/text/building';
import { entryText } from '@/i18n/text/entry';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';

import type { StepProps } from './useWizard';

export function PlaceStep({ answers, change, insist, indoorC }: StepProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const place = (answers.place && findPlace(answers.place)) ?? null;
  return (
    <Section>
      <TextField
        label={t(buildingText.projectName)}
        value={answers.name}
        onChangeText={(name) => change({ name })}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus={answers.name === ''}
        error={insist && !nameSchema().isValidSync(answers.name) ? t(entryText.empty) : null}
      />
      <PlaceField
        place={place}
        indoorC={indoorC}
        insist={insist}
        onChange={({ outdoorOverrideC, ...chosen }) =>
          change({ place: chosen, outdoor: outdoorOverrideC === null ? '' : fieldText(outdoorOverrideC, 'C', locale) })
        }
      />
      {place && (
        <NumberInput
          label={t(buildingText.outdoor)}
          rule={outdoorRule(indoorC)}
          fallback={place.designOutdoorC === null ? null : { kind: 'assumed', value: place.designOutdoorC }}
          required
          insist={insist}
          text={answers.outdoor}
          onText={(outdoor) => change({ outdoor })}
        />
      )}
    </Section>
  );
}
