import type { ReactElement } from 'react';

import { INSULATION_LEVELS } from '@/core/project/basis';
import { setting } from '@/core/project/project';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { insulationText } from '@/i18n/text/building';
import { SegmentedField } from '@/ui/choices';

export function InsulationField({ label }: { label: string }): ReactElement {
  const { project, edit } = useProject();
  const { t } = useLocale();
  return (
    <SegmentedField
      label={label}
      options={INSULATION_LEVELS.map((value) => ({ value, label: t(insulationText[value]) }))}
      value={project.insulation}
      onChange={(insulation) => edit(setting({ insulation }))}
    />
  );
}
