import { useCallback, useState } from 'react';

import type { Locale } from '@/i18n/locale';
import type { Phrase } from '@/i18n/phrase';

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

/** The labels of the fields that have a problem, in the order of the form. */
export function faultyLabels(
  labels: Record<string, Phrase>,
  problems: Record<string, unknown>,
  { t }: Locale,
): string[] {
  return Object.entries(labels).flatMap(([field, label]) => (problems[field] ? [t(label)] : []));
}
