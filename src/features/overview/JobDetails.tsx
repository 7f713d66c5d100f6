import { useState, type ReactElement } from 'react';

import { setting } from '@/core/project/project';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, nameSchema } from '@/core/schemas';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { buildingText } from '@/i18n/text/building';
import { commonText } from '@/i18n/text/common';
import { entryText } from '@/i18n/text/entry';
import { projectsText } from '@/i18n/text/projects';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';

export function JobDetails(): ReactElement {
  const { project, edit } = useProject();
  const { t } = useLocale();
  /** A blank name is shown but never stored. */
  const [blankName, setBlankName] = useState<string | null>(null);
  const rename = (name: string): void => {
    const valid = nameSchema().isValidSync(name);
    setBlankName(valid ? null : name);
    edit(valid ? setting({ name }) : (same) => same, { run: 'name', abandon: !valid });
  };
  const text = (field: 'client' | 'address' | 'notes') => ({
    value: project[field],
    onChangeText: (value: string) => edit(setting({ [field]: value }), { run: field }),
  });
  return (
    <Section title={t(projectsText.details)}>
      <TextField
        label={t(buildingText.projectName)}
        maxLength={MAX_NAME_LENGTH}
        value={blankName ?? project.name}
        onChangeText={rename}
        onBlur={() => setBlankName(null)}
        error={blankName === null ? null : t(entryText.empty)}
      />
      <TextField label={t(buildingText.client)} maxLength={MAX_NAME_LENGTH} {...text('client')} />
      <TextField label={t(buildingText.address)} maxLength={MAX_NOTES_LENGTH} multiline {...text('address')} />
      <TextField label={t(commonText.notes)} maxLength={MAX_NOTES_LENGTH} multiline {...text('notes')} />
    </Section>
  );
}
