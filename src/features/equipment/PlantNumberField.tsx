import type { ReactElement } from 'react';

import { calculatedValue } from '@/core/design/plant/assumptions';
import { editPlant, PLANT_RULES, type PlantNumber } from '@/core/project/plant';
import { useProject } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { plantNumberHints, plantNumberNames } from '@/i18n/text/plantSettings';

export function PlantNumberField({ field }: { field: PlantNumber }): ReactElement {
  const { project, design, edit } = useProject();
  const { t } = useLocale();
  const calculated = calculatedValue(design.plant, field);
  const hint = plantNumberHints[field];
  return (
    <NumberField
      field={field}
      label={t(plantNumberNames[field])}
      hint={hint && t(hint)}
      rule={PLANT_RULES[field]}
      value={project.plant[field]}
      fallback={calculated === null ? undefined : { kind: 'calculated', value: calculated }}
      onChange={(value, options) => edit(editPlant({ [field]: value }), options)}
    />
  );
}
