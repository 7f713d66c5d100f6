import { useRef, useState } from 'react';

import type { EditOptions } from '@/state/openProject';

import { afterAnswer } from './afterAnswer';

/** What a text means: a value, or a refusal, with its reason unless the field words that itself. */
export type Reading<Value> = { value: Value } | { problem?: string };

interface Typed<Value> {
  text: string;
  /** In force since this text. */
  value: Value;
  refusal: { problem?: string } | null;
}

export interface Entry<Value> {
  /** Null where the field shows the value itself: before any typing, and once undo or a cure has replaced it. */
  typed: Typed<Value> | null;
  type: (text: string, reading: Reading<Value>) => void;
  /** For when the field is left. What is typed after it is another undo step. */
  end: () => void;
  /** Shows the value in force again. */
  forget: () => void;
}

/** The typing in a field whose value takes effect with every key. */
export function useEntry<Value>(value: Value, onChange: (value: Value, options: EditOptions) => void): Entry<Value> {
  const [typed, setTyped] = useState<Typed<Value> | null>(null);
  // A project's screen follows typing after the answer, and until then `value` is an earlier key's.
  const [settled, setSettled] = useState(typed);
  const start = useRef<{ value: Value } | null>(null);
  if (typed && typed === settled && typed.value !== value) setTyped(null);

  const type = (text: string, reading: Reading<Value>): void => {
    const current = typed ? typed.value : value;
    const run = (typed && start.current) ?? { value: current };
    start.current = run;
    const refusal = 'value' in reading ? null : reading;
    // On the way to a refused "1500" the field passed "150", which must not stay in force.
    const next = 'value' in reading ? reading.value : run.value;
    // An empty field may stand for many values, such as flats that differ, and they must all come back.
    const abandon = refusal !== null || (next === null && run.value === null);
    const entered = { text, refusal, value: next };
    setTyped(entered);
    afterAnswer(() => setSettled(entered));
    if (next !== current) onChange(next, { run, abandon });
  };
  const end = (): void => {
    start.current = null;
  };
  return { typed, type, end, forget: () => setTyped(null) };
}
