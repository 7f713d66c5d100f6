import { startTransition, useEffect, useState } from 'react';

import { afterPaint } from '@/platform/afterPaint';

const waiting: (() => void)[] = [];

/**
 * Puts a state update off until the key and its answer are painted. Updates that wait together are rendered together,
 * and give way to the next key.
 */
export function afterAnswer(update: () => void): void {
  if (waiting.push(update) > 1) return;
  afterPaint(() => startTransition(() => waiting.splice(0).forEach((run) => run())));
}

/** A value as it was, until the key that changed it is painted. React's `useDeferredValue` may delay that frame. */
export function useAfterAnswer<Value>(value: Value): Value {
  const [settled, setSettled] = useState({ value });
  useEffect(() => {
    if (settled.value !== value) afterAnswer(() => setSettled({ value }));
  }, [settled, value]);
  return settled.value;
}
