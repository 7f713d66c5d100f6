/**
 * Hands back the same object for equal plain data, so that caches keyed by it survive an edit elsewhere in the project.
 * A few are kept, because "what if" and undo go back and forth between them.
 */
export function interner<Value extends object>(kept: number): (value: Value) => Value {
  const recent = new Map<string, Value>();
  return (value) => {
    const key = JSON.stringify(value);
    const known = recent.get(key) ?? value;
    recent.delete(key);
    recent.set(key, known);
    if (recent.size > kept) recent.delete(recent.keys().next().value!);
    return known;
  };
}
