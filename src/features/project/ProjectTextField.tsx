import type { ReactElement } from 'react';

import { setting } from '@/core/project/project';
import { TextEntry, type TextEntryProps } from '@/features/shared/TextEntry';

import { useProject } from './ProjectContext';

export interface ProjectTextFieldProps extends Omit<TextEntryProps, 'value' | 'onChange'> {
  field: 'name' | 'client' | 'address' | 'notes' | 'revision';
}

/** One of the project's own texts. */
export function ProjectTextField({ field, ...props }: ProjectTextFieldProps): ReactElement {
  const { project, edit } = useProject();
  return (
    <TextEntry
      {...props}
      value={project[field]}
      onChange={(text, options) => edit(setting({ [field]: text }), options)}
    />
  );
}
