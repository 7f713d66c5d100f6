import type { ReactElement } from 'react';

import { findEquipment } from '@/core/design/plant/equipment';
import { tankSteps, type TankDesign } from '@/core/design/tank';
import { HOT_WATER_MODES, setting } from '@/core/project/project';
import { q } from '@/core/units';
import { Findings } from '@/features/project/Findings';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectNumberField } from '@/features/project/ProjectNumberField';
import { useLocale } from '@/features/shared/contexts';
import { StatusBadge } from '@/features/shared/StatusBadge';
import { Working } from '@/features/shared/Working';
import { buildingText } from '@/i18n/text/building';
import { commonText } from '@/i18n/text/common';
import { draftText } from '@/i18n/text/draft';
import { draftStepTitles } from '@/i18n/text/draftDesign';
import { describeSteps } from '@/i18n/working';
import { SegmentedField } from '@/ui/choices';
import { Inset } from '@/ui/layout';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { SizeListRow } from './SizeListRow';

export function TankSection({ tank }: { tank: TankDesign }): ReactElement {
  const { project, design, edit } = useProject();
  const locale = useLocale();
  const { t, quantity } = locale;
  const { size } = tank;
  const { status, findings, missing } = findEquipment(design.equipment, 'tank:1')!;
  return (
    <Section title={t(buildingText.tanks)} action={<StatusBadge status={status} />} testID="tanks">
      <ProjectNumberField field="litresPerPerson" label={t(draftText.litresPerPerson)} hint={t(draftText.at60)} />
      <ProjectNumberField
        field="tankNeedOverrideL"
        label={t(draftText.tankNeed)}
        hint={t(draftText.at60)}
        calculated={tank.calculatedNeedL}
      />
      <ProjectNumberField
        field="tankCountOverride"
        label={t(draftText.tankCount)}
        calculated={size?.needL ? size.count.calculated : null}
      />
      <ProjectNumberField
        field="tankLitreOverride"
        label={t(draftText.tankSize)}
        calculated={size?.needL ? size.litres.calculated : null}
      />
      {size && (
        <ValueRow
          label={t(draftText.energy)}
          note={t(draftText.energyHint)}
          value={quantity(q(size.energyKwh, 'kWh'))}
        />
      )}
      <ProjectNumberField field="reheatMin" label={t(draftText.reheatTime)} />
      {size && (
        <ProjectNumberField
          field="reheatOverrideKw"
          label={t(draftText.reheatPower)}
          calculated={size.reheatKw.calculated}
        />
      )}
      <ProjectNumberField field="coilKw" label={t(draftText.coil)} hint={t(commonText.optional)} />
      {!!size?.coilReheatMin && (
        <ValueRow label={t(draftText.coilTime)} value={quantity(q(size.coilReheatMin, 'min'))} />
      )}
      {findings.length + missing.length > 0 && (
        <Inset>
          <Findings findings={findings} missing={missing} here="draft" />
        </Inset>
      )}
      <SegmentedField
        label={t(draftText.mode)}
        hint={t(draftText[`${project.hotWaterMode}Hint`])}
        options={HOT_WATER_MODES.map((value) => ({ value, label: t(draftText[value]) }))}
        value={project.hotWaterMode}
        onChange={(hotWaterMode) => edit(setting({ hotWaterMode }))}
      />
      <SizeListRow list="tankSizesL" title={t(draftText.editTankList)} />
      {size && <Working steps={() => describeSteps(tankSteps(project, size), draftStepTitles, locale)} />}
    </Section>
  );
}
