import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '@/core/schemas';
import { entryText } from '@/i18n/text/entry';
import type { EditOptions } from '@/state/openProject';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { useLocale } from './contexts';
import { useEntry } from './useEntry';

export interface TextEntryProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'maxLength' | 'multiline'> {
  value: string;
  /** Hand `options` to `edit`, so that one entry is one undo step. */
  onChange: (text: string, options: EditOptions) => void;
  /** A blank text is shown but never taken. */
  required?: boolean;
}

/** A text that takes effect as it is typed. */
export function TextEntry({ value, onChange, required, ...input }: TextEntryProps): ReactElement {
  const { t } = useLocale();
  const { typed, type, end, forget } = useEntry(value, onChange);
  const leave = (): void => {
    if (typed?.refusal) forget();
    end();
  };
  return (
    <TextField
      maxLength={MAX_NAME_LENGTH}
      {...input}
      value={typed?.text ?? value}
      onChangeText={(text) =>
        type(text, required && text.trim() === '' ? { problem: t(entryText.empty) } : { value: text })
      }
      onBlur={leave}
      error={typed?.refusal?.problem}
    />
  );
}
