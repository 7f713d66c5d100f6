import type { ReactElement } from 'react';

import { ZONES } from '@/core/data/places';
import type { Draft } from '@/core/design/draft';
import { loadSteps } from '@/core/design/loads';
import { factorWm2, INSULATION_LEVELS } from '@/core/project/basis';
import type { Project } from '@/core/project/project';
import { q } from '@/core/units';
import { useLocale } from '@/features/shared/contexts';
import { Working } from '@/features/shared/Working';
import { buildingText, insulationText } from '@/i18n/text/building';
import { editorText } from '@/i18n/text/buildingEditor';
import { commonText } from '@/i18n/text/common';
import { loadStepTitles } from '@/i18n/text/loadSteps';
import { describeSteps } from '@/i18n/working';
import { Column, Inset } from '@/ui/layout';
import { ValueRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';
import { Table } from '@/ui/Table';
import { Text } from '@/ui/Text';

export interface LoadAssumptionsProps {
  project: Project;
  draft: Pick<Draft, 'climate' | 'loads'>;
  /** Folds the factor table away, where the user has seen it before. */
  brief?: boolean;
}

function FactorTable({ project, draft }: LoadAssumptionsProps): ReactElement {
  const { t, parts } = useLocale();
  return (
    <Column>
      <Inset paddingBottom={0}>
        <Text kind="label">{t(editorText.factorTable, { unit: parts(q(1, 'Wm2')).unit })}</Text>
      </Inset>
      <Table
        header={['', ...ZONES.map((zone) => t(buildingText.zone, { zone }))]}
        rows={INSULATION_LEVELS.map((level) => [
          t(insulationText[level]),
          ...ZONES.map((zone) => parts(q(factorWm2(project.basis, level, zone), 'Wm2')).number),
        ])}
        marked={{ row: INSULATION_LEVELS.indexOf(project.insulation), column: draft.climate.place.zone }}
        firstWidth={1.2}
      />
      <Inset paddingTop={0}>
        <Text kind="caption">{t(editorText.factorNote)}</Text>
        <Text kind="caption">{t(buildingText.ruleOfThumb)}</Text>
      </Inset>
    </Column>
  );
}

/** What the heat load rests on. */
export function LoadAssumptions(props: LoadAssumptionsProps): ReactElement {
  const { project, draft, brief } = props;
  const { climate, loads } = draft;
  const locale = useLocale();
  const { t, quantity } = locale;
  const origin = (typed: number | null): string => t(typed === null ? commonText.assumed : commonText.typed);
  return (
    <Section title={t(commonText.assumptions)} testID="assumptions">
      <ValueRow
        label={t(buildingText.outdoor)}
        note={origin(project.outdoorOverrideC)}
        value={quantity(q(climate.outdoorC, 'C'))}
      />
      <ValueRow
        label={t(buildingText.indoor)}
        note={origin(project.indoorTempC)}
        value={quantity(q(climate.indoorC, 'C'))}
      />
      <ValueRow
        label={t(buildingText.factor)}
        note={`${t(insulationText[project.insulation])} · ${t(buildingText.zone, { zone: climate.place.zone })}`}
        value={quantity(q(climate.factorWm2, 'Wm2'))}
      />
      <ValueRow label={t(buildingText.effective)} value={quantity(q(climate.effectiveWm2, 'Wm2'))} />
      {brief ? (
        <Disclosure title={t(editorText.factorsAndRule)}>
          <FactorTable {...props} />
        </Disclosure>
      ) : (
        <FactorTable {...props} />
      )}
      <Working steps={() => describeSteps(loadSteps(climate, loads), loadStepTitles, locale)} />
    </Section>
  );
}
