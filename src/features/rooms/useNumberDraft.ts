import { useState } from 'react';

import type { NumberRule } from '@/core/numberRule';
import { useLocale } from '@/features/shared/contexts';
import type { NumberInputProps } from '@/features/shared/NumberInput';
import { fieldText, readField } from '@/i18n/numberEntry';

export interface NumberDraft {
  /** Null while empty, and undefined while it is not a value that the rule allows. */
  value: number | null | undefined;
  changed: boolean;
  input: Pick<NumberInputProps, 'rule' | 'text' | 'onText'>;
}

/** A number that takes effect only when its form is saved. Left alone it keeps its exact value, in any units. */
export function useNumberDraft(rule: NumberRule, initial: number | null): NumberDraft {
  const locale = useLocale();
  const initialText = initial === null ? '' : fieldText(initial, rule.unit, locale);
  const [text, onText] = useState(initialText);
  const entry = readField(text, rule, locale);
  const changed = text !== initialText;
  const typed = entry.kind === 'value' ? entry.value : entry.kind === 'empty' ? null : undefined;
  return { value: changed ? typed : initial, changed, input: { rule, text, onText } };
}
