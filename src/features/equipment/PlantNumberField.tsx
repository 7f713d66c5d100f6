import { memo, type ReactElement } from 'react';

import { calculatedValue } from '@/core/design/plant/assumptions';
import { editPlant, PLANT_RULES, type PlantNumber } from '@/core/project/plant';
import { useProject, type ProjectView } from '@/features/project/ProjectContext';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { plantNumberHints, plantNumberNames } from '@/i18n/text/plantSettings';

interface FieldProps {
  field: PlantNumber;
  value: number | null;
  calculated: number | null;
  edit: ProjectView['edit'];
}

/** Takes plain numbers, so that a keystroke renders one field and not the twenty around it. */
const Field = memo(function Field({ field, value, calculated, edit }: FieldProps) {
  const { t } = useLocale();
  const hint = plantNumberHints[field];
  return (
    <NumberField
      field={field}
      label={t(plantNumberNames[field])}
      hint={hint && t(hint)}
      rule={PLANT_RULES[field]}
      value={value}
      fallback={calculated === null ? undefined : { kind: 'calculated', value: calculated }}
      onChange={(typed, options) => edit(editPlant({ [field]: typed }), options)}
    />
  );
});

export function PlantNumberField({ field }: { field: PlantNumber }): ReactElement {
  const { project, design, edit } = useProject();
  return (
    <Field field={field} value={project.plant[field]} calculated={calculatedValue(design.plant, field)} edit={edit} />
  );
}
