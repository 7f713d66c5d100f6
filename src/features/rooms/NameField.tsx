import { useRef, type ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/core/schemas';
import { useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import type { EditOptions } from '@/state/openProject';
import { TextField } from '@/ui/TextField';

export interface NameFieldProps {
  value: string;
  /** What it goes by while it has no name. */
  placeholder: string;
  onChange: (name: string, options: EditOptions) => void;
}

/** A name that takes effect as it is typed, and is undone in one step. */
export function NameField({ onChange, ...input }: NameFieldProps): ReactElement {
  const run = useRef(null);
  return (
    <TextField
      {...input}
      label={useLocale().t(commonText.name)}
      maxLength={MAX_NAME_LENGTH}
      onChangeText={(name) => onChange(name, { run })}
    />
  );
}
