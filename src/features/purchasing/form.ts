import { ValidationError, type Schema } from 'yup';

import type { NumberRule } from '@/core/numberRule';
import type { Locale } from '@/i18n/locale';
import { readAmount } from '@/i18n/money';
import { entryText } from '@/i18n/text/entry';
import { bookText } from '@/i18n/text/products';

// A form keeps what was typed, reads it into a record, and lets the record's schema judge it.

/** In minor units; empty and refused text as in `numberOf`. */
export function typedAmount(text: string, rule: NumberRule): number | null {
  const entry = readAmount(text, rule);
  return entry.kind === 'value' ? entry.minorUnits : entry.kind === 'empty' ? null : NaN;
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
