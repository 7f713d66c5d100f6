import type { ReactElement } from 'react';

import { MAX_NOTES_LENGTH } from '@/core/schemas';
import { ProjectTextField } from '@/features/project/ProjectTextField';
import { useLocale } from '@/features/shared/contexts';
import { buildingText } from '@/i18n/text/building';
import { commonText } from '@/i18n/text/common';
import { projectsText } from '@/i18n/text/projects';
import { Section } from '@/ui/Section';

export function JobDetails(): ReactElement {
  const { t } = useLocale();
  return (
    <Section title={t(projectsText.details)}>
      <ProjectTextField field="name" label={t(buildingText.projectName)} required />
      <ProjectTextField field="client" label={t(buildingText.client)} />
      <ProjectTextField field="address" label={t(buildingText.address)} maxLength={MAX_NOTES_LENGTH} multiline />
      <ProjectTextField field="notes" label={t(commonText.notes)} maxLength={MAX_NOTES_LENGTH} multiline />
    </Section>
  );
}
