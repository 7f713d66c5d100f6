/** Caches by object identity, which is sound because project data is never changed in place. */
export function memoByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Repeats the last result while every argument is the same one as last time. */
export function memoLast<Args extends unknown[], Value>(compute: (...args: Args) => Value): (...args: Args) => Value {
  let last: { args: Args; value: Value } | null = null;
  return (...args) => {
    if (!last?.args.every((argument, index) => Object.is(argument, args[index]))) {
      last = { args, value: compute(...args) };
    }
    return last.value;
  };
}
