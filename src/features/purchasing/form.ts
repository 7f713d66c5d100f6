import { useCallback, useState } from 'react';
import { ValidationError, type Schema } from 'yup';

import type { NumberRule } from '@/core/numberRule';
import type { Locale } from '@/i18n/locale';
import { readAmount } from '@/i18n/money';
import { fieldText, readField } from '@/i18n/numberEntry';
import type { Phrase } from '@/i18n/phrase';
import { entryText } from '@/i18n/text/entry';
import { bookText } from '@/i18n/text/products';

// A form keeps what was typed, reads it into a record, and lets the record's schema judge it. Text that cannot be read
// becomes NaN, which no schema takes; its field says why.

export function typedNumber(text: string, rule: NumberRule, locale: Locale): number | null {
  const entry = readField(text, rule, locale);
  return entry.kind === 'value' ? entry.value : entry.kind === 'empty' ? null : NaN;
}

export function typedAmount(text: string, rule: NumberRule): number | null {
  const entry = readAmount(text, rule);
  return entry.kind === 'value' ? entry.minorUnits : entry.kind === 'empty' ? null : NaN;
}

export function numberText(value: number | null, rule: NumberRule, locale: Locale): string {
  return value === null ? '' : fieldText(value, rule.unit, locale);
}

/** A message for each field that breaks a rule. */
export type Problems<Value> = Partial<Record<keyof Value, string>>;

function messageOf({ type, params, value }: ValidationError, { t }: Locale): string {
  if (type === 'max' && typeof value === 'string') return t(bookText.tooLong, { max: Number(params?.max) });
  return t(type === 'required' || value === '' ? entryText.empty : bookText.notAllowed);
}

export function problemsOf<Value>(schema: Schema<Value>, value: Value, locale: Locale): Problems<Value> {
  try {
    schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fieldOf = ({ path = '' }: ValidationError): string => path.replace(/\W.*/, '');
    return Object.fromEntries(
      error.inner.map((inner) => [fieldOf(inner), messageOf(inner, locale)]),
    ) as Problems<Value>;
  }
}

/** The labels of the fields that have a problem, in the order of the form. */
export function faultyLabels(labels: Record<string, Phrase>, problems: object, { t }: Locale): string[] {
  return Object.entries(labels).flatMap(([field, label]) => (field in problems ? [t(label)] : []));
}

export interface Form<Draft> {
  draft: Draft;
  change: (changes: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;
  dirty: boolean;
  /** The user has tried to save, so empty required fields are now marked. */
  tried: boolean;
  setTried: (tried: boolean) => void;
}

/** A `resumed` draft counts as typed over the start. */
export function useForm<Draft extends object>(start: () => Draft, resumed?: Draft): Form<Draft> {
  const [initial] = useState(start);
  const [draft, setDraft] = useState(resumed ?? initial);
  const [tried, setTried] = useState(false);
  const change = useCallback<Form<Draft>['change']>(
    (changes) => setDraft((before) => ({ ...before, ...(typeof changes === 'function' ? changes(before) : changes) })),
    [],
  );
  return {
    draft,
    change,
    dirty: JSON.stringify(draft) !== JSON.stringify(initial),
    tried,
    setTried,
  };
}
