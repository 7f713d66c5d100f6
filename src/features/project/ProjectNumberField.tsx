import type { ReactElement } from 'react';

import { PROJECT_RULES, setting } from '@/core/project/project';
import { NumberField, type NumberFieldProps } from '@/features/shared/NumberField';

import { useProject } from './ProjectContext';

export interface ProjectNumberFieldProps extends Pick<
  NumberFieldProps,
  'label' | 'hint' | 'refuse' | 'required' | 'fallback'
> {
  field: keyof typeof PROJECT_RULES;
  /** The result that the field overrides. */
  calculated?: number | null;
}

/** One of the project's own numbers. */
export function ProjectNumberField({ field, calculated = null, ...props }: ProjectNumberFieldProps): ReactElement {
  const { project, edit } = useProject();
  return (
    <NumberField
      field={field}
      rule={PROJECT_RULES[field]}
      value={project[field]}
      fallback={calculated === null ? undefined : { kind: 'calculated', value: calculated }}
      onChange={(value, options) => edit(setting({ [field]: value }), options)}
      {...props}
    />
  );
}
