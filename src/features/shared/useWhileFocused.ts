import { useIsFocused } from 'expo-router';
import { untracked } from 'mobx';
import { useState } from 'react';

/**
 * For an `observer`: follows a store while its screen is on top. A screen under others keeps the last value, so that an
 * edit renders only what is seen.
 */
export function useWhileFocused<Value>(read: () => Value): Value {
  const focused = useIsFocused();
  const [kept, setKept] = useState<{ value: Value } | null>(null);
  if (focused === (kept !== null)) setKept(focused ? null : { value: untracked(read) });
  return focused ? read() : kept ? kept.value : untracked(read);
}
