import type { ReactElement } from 'react';

import { setting } from '@/core/project/project';
import { EquipmentList } from '@/features/equipment/EquipmentList';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { useLocale } from '@/features/shared/contexts';
import { draftText } from '@/i18n/text/draft';
import { ToggleRow } from '@/ui/choices';
import { Section } from '@/ui/Section';

import { BoilerPlate } from './BoilerPlate';
import { BoilerSection } from './BoilerSection';
import { TankSection } from './TankSection';

function SystemToggles(): ReactElement {
  const { project, edit } = useProject();
  const { t } = useLocale();
  const toggle = (field: `${'cascade' | 'ufh' | 'radiators' | 'tank' | 'exchanger'}Enabled`) => ({
    value: project[field],
    onChange: (enabled: boolean) => edit(setting({ [field]: enabled })),
  });
  return (
    <Section>
      <ToggleRow
        label={t(draftText.cascade)}
        description={project.cascadeEnabled ? undefined : t(draftText.cascadeOff)}
        {...toggle('cascadeEnabled')}
      />
      <ToggleRow label={t(draftText.ufh)} {...toggle('ufhEnabled')} />
      <ToggleRow label={t(draftText.radiators)} {...toggle('radiatorsEnabled')} />
      <ToggleRow label={t(draftText.tank)} {...toggle('tankEnabled')} />
      <ToggleRow label={t(draftText.exchanger)} {...toggle('exchangerEnabled')} />
    </Section>
  );
}

export function DraftScreen(): ReactElement {
  const { tank } = useProject().design;
  return (
    <ProjectScreen section="draft" pinned={<BoilerPlate />}>
      <SystemToggles />
      <BoilerSection />
      {tank && <TankSection tank={tank} />}
      <EquipmentList />
    </ProjectScreen>
  );
}
