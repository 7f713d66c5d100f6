import type { ReactElement } from 'react';

import { q } from '@/core/units';
import { BuildingStack } from '@/features/building/BuildingStack';
import { LoadAssumptions } from '@/features/building/LoadAssumptions';
import { useLocale } from '@/features/shared/contexts';
import { floorName, unitName } from '@/i18n/names';
import { commonText } from '@/i18n/text/common';
import { wizardText } from '@/i18n/text/wizard';
import { Inset } from '@/ui/layout';
import { List } from '@/ui/List';
import { ValueRow } from '@/ui/rows';
import { Section, SectionTitle } from '@/ui/Section';

import type { StepProps } from './useWizard';

export function SummaryStep({ result }: StepProps): ReactElement {
  const locale = useLocale();
  const { t, quantity } = locale;
  const { project, draft } = result!;
  const { flatsW } = draft.loads;
  return (
    <List
      header={
        <>
          <Section footnote={t(commonText.disclaimer)}>
            <Inset>
              <BuildingStack apartments={project.apartments} flatsW={flatsW} />
            </Inset>
          </Section>
          <LoadAssumptions project={project} draft={draft} />
          <SectionTitle title={t(wizardText.loads)} />
        </>
      }
      items={project.apartments}
      keyOf={({ id }) => id}
      row={(unit, index) => (
        <ValueRow
          label={unitName(unit, locale)}
          note={`${floorName(unit.floor, locale)} · ${quantity(q(unit.areaM2, 'm2'))}`}
          value={quantity(q(flatsW[index]! / 1000, 'kW'))}
        />
      )}
    />
  );
}
