import { useState, type ReactElement } from 'react';

import { q, shownUnit } from '@/core/units';
import { fieldText, typedNumber } from '@/i18n/numberEntry';
import { entryText } from '@/i18n/text/entry';
import type { EditOptions } from '@/state/openProject';

import { useLocale } from './contexts';
import { useIsLinkTarget } from './fieldLinks';
import { assumptionOf, NumberInput, type NumberInputProps } from './NumberInput';
import { useEntry, type Reading } from './useEntry';

export interface NumberFieldProps extends Pick<
  NumberInputProps,
  'label' | 'rule' | 'fallback' | 'required' | 'hint' | 'error' | 'autoFocus'
> {
  /** In the rule's unit. */
  value: number | null;
  /** Called as the user types, with valid values only. Hand `options` to `edit`, so that one entry is one undo step. */
  onChange: (value: number | null, options: EditOptions) => void;
  /** Says why a value that the rule allows cannot be taken. */
  refuse?: (value: number | null) => string | null;
  /** The `field` by which a `FieldRef` lands here. */
  field?: string;
}

/** A number that takes effect as it is typed. */
export function NumberField({ value, onChange, refuse, field, ...input }: NumberFieldProps): ReactElement {
  const { rule, required, fallback = assumptionOf(rule) } = input;
  const locale = useLocale();
  const unit = shownUnit(rule.unit, locale.units);
  const linkTarget = useIsLinkTarget(field);
  const { typed, type, end, forget } = useEntry(value, onChange);
  const [typedIn, setTypedIn] = useState(unit);
  if (typedIn !== unit) {
    setTypedIn(unit);
    forget();
  }

  const read = (text: string): Reading<number | null> => {
    const number = typedNumber(text, rule, locale);
    if (Number.isNaN(number) || (number === null && required && !fallback)) return {};
    const problem = refuse?.(number);
    return problem ? { problem } : { value: number };
  };

  const inForce = (typed ? typed.value : value) ?? fallback?.value;
  return (
    <NumberInput
      {...input}
      text={typed?.text ?? fieldText(value, rule.unit, locale)}
      onText={(text) => type(text, read(text))}
      onBlur={end}
      insist={typed !== null}
      errorHint={
        typed?.refusal && inForce !== undefined
          ? locale.t(entryText.stillInUse, { value: q(inForce, rule.unit) })
          : undefined
      }
      error={typed?.refusal?.problem ?? input.error}
      autoFocus={input.autoFocus || linkTarget}
    />
  );
}
