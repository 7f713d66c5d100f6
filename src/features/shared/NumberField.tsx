import { useRef, useState, type ReactElement } from 'react';

import { q, shownUnit } from '@/core/units';
import { fieldText, readField } from '@/i18n/numberEntry';
import { entryText } from '@/i18n/text/entry';
import type { EditOptions } from '@/state/openProject';

import { useLocale } from './contexts';
import { useIsLinkTarget } from './fieldLinks';
import { assumptionOf, NumberInput, type NumberInputProps } from './NumberInput';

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
  /** The typed text stays for as long as the value is the one that it led to; undo or a cure replaces it. */
  const [typed, setTyped] = useState<{
    text: string;
    value: number | null;
    unit: string;
    problem: string | null;
  } | null>(null);
  const entryStart = useRef<{ value: number | null } | null>(null);
  if (typed && (typed.value !== value || typed.unit !== unit)) setTyped(null);

  const onText = (text: string): void => {
    if (!typed || !entryStart.current) entryStart.current = { value };
    const entry = readField(text, rule, locale);
    const read =
      entry.kind === 'value' ? entry.value : entry.kind === 'empty' && (fallback || !required) ? null : undefined;
    const problem = read === undefined ? null : (refuse?.(read) ?? null);
    // On the way to a refused "1500" the field passed "150", which must not stay in force.
    const abandon = read === undefined || problem !== null;
    const next = abandon ? entryStart.current.value : read;
    setTyped({ text, value: next, unit, problem });
    if (next !== value) onChange(next, { run: entryStart.current, abandon });
  };

  const inForce = value ?? fallback?.value;
  const entryKind = typed && readField(typed.text, rule, locale).kind;
  const refused =
    typed &&
    (typed.problem !== null ||
      (entryKind !== 'value' && entryKind !== 'empty') ||
      (entryKind === 'empty' && value !== null));
  return (
    <NumberInput
      {...input}
      text={typed?.text ?? (value === null ? '' : fieldText(value, rule.unit, locale))}
      onText={onText}
      onBlur={() => (entryStart.current = null)}
      insist={typed !== null}
      hint={
        refused && inForce !== undefined ? locale.t(entryText.stillInUse, { value: q(inForce, rule.unit) }) : input.hint
      }
      error={typed?.problem ?? input.error}
      autoFocus={input.autoFocus || linkTarget}
    />
  );
}
