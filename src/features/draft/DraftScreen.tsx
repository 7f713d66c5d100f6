import type { ReactElement } from 'react';

import { setting, SYSTEM_PARTS } from '@/core/project/project';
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

const switching = (part: (typeof SYSTEM_PARTS)[number], on: boolean) => setting({ [`${part}Enabled`]: on });

function SystemToggles(): ReactElement {
  const { project, edit } = useProject();
  const { t } = useLocale();
  return (
    <Section>
      {SYSTEM_PARTS.map((part) => (
        <ToggleRow
          key={part}
          label={t(draftText[part])}
          description={part === 'cascade' && !project.cascadeEnabled ? t(draftText.cascadeOff) : undefined}
          value={project[`${part}Enabled`]}
          onChange={(enabled) => edit(switching(part, enabled))}
        />
      ))}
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
