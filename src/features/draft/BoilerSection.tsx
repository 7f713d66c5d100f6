import type { ReactElement } from 'react';

import { boilerSteps } from '@/core/design/boilers';
import { loadSteps } from '@/core/design/loads';
import { findEquipment } from '@/core/design/plant/equipment';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectNumberField } from '@/features/project/ProjectNumberField';
import { useLocale } from '@/features/shared/contexts';
import { QuantityBars } from '@/features/shared/QuantityBars';
import { StatusBadge } from '@/features/shared/StatusBadge';
import { Working } from '@/features/shared/Working';
import { buildingText } from '@/i18n/text/building';
import { draftText } from '@/i18n/text/draft';
import { draftStepTitles } from '@/i18n/text/draftDesign';
import { loadStepTitles } from '@/i18n/text/loadSteps';
import { describeSteps } from '@/i18n/working';
import { Inset } from '@/ui/layout';
import { Section } from '@/ui/Section';

import { SizeListRow } from './SizeListRow';

export function BoilerSection(): ReactElement {
  const { project, design } = useProject();
  const { boilers, loads, climate } = design;
  const locale = useLocale();
  const { t } = locale;
  const { status, findings } = findEquipment(design.equipment, 'boiler:1')!;
  const steps = () => [
    ...describeSteps(loads.loadKw.override === null ? loadSteps(climate, loads) : [], loadStepTitles, locale),
    ...describeSteps(boilerSteps(project, boilers), draftStepTitles, locale),
  ];
  return (
    <Section title={t(buildingText.boilers)} action={<StatusBadge status={status} />} testID="boilers">
      <Inset>
        <QuantityBars
          unit="kW"
          bars={[
            { label: t(draftText.need), value: boilers.needKw, colour: 'edge' },
            {
              label: t(draftText.capacity),
              value: boilers.totalKw,
              colour: status === 'warning' ? 'warning' : 'accent',
            },
          ]}
        />
      </Inset>
      <ProjectNumberField
        field="loadOverrideKw"
        label={t(buildingText.heatLoad)}
        calculated={loads.loadKw.calculated}
      />
      {project.cascadeEnabled && (
        <ProjectNumberField
          field="boilerCountOverride"
          label={t(draftText.boilerCount)}
          calculated={boilers.count.calculated}
        />
      )}
      <ProjectNumberField
        field="boilerKwOverride"
        label={t(draftText.boilerSize)}
        calculated={boilers.unitKw.calculated}
      />
      {findings.length > 0 && (
        <Inset>
          <Findings findings={findings} here="draft" />
        </Inset>
      )}
      <SizeListRow list="boilerSizesKw" title={t(draftText.editBoilerList)} />
      <Working steps={steps} />
    </Section>
  );
}
