import fc from 'fast-check';

export function pathsIn(value, path = []) {
  if (typeof value !== 'object' || value === null) return [path];
  return [path, ...Object.keys(value).flatMap((key) => pathsIn(value[key], [...path, key]))];
}

/** A copy with another value at this path. Undefined removes the key. */
export function withValue(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const changed = withValue(value[key], rest, replacement);
  return Array.isArray(value)
    ? value.map((item, at) => (at === Number(key) ? changed : item))
    : { ...value, [key]: changed };
}

// prettier-ignore
export const ODD_VALUES = [
  undefined, null, true, 0, -1, 0.5, 1, 7, 1e9, 1e308, '', ' ', '1', 'u2', 'r2', 'constructor', '__proto__',
  'x'.repeat(6000), [], [null], [[]], {}, { id: 'x' },
];

/** The file's text with one to three values replaced or removed. */
export function mutated(file) {
  const change = fc.tuple(fc.constantFrom(...pathsIn(file).slice(1)), fc.constantFrom(...ODD_VALUES));
  const reaches = (value, path) => path.slice(0, -1).reduce((inner, key) => inner?.[key], value) instanceof Object;
  return fc
    .array(change, { minLength: 1, maxLength: 3 })
    .map((changes) =>
      changes.reduce((value, [path, odd]) => (reaches(value, path) ? withValue(value, path, odd) : value), file),
    )
    .map((value) => JSON.stringify(value));
}

/** The bytes cut short, or with a few overwritten. */
export function damaged(bytes) {
  const position = fc.noBias(fc.nat(bytes.length - 1));
  const overwritten = fc.array(fc.tuple(position, fc.nat(255)), { minLength: 1, maxLength: 3 }).map((changes) => {
    const copy = bytes.slice();
    for (const [at, byte] of changes) copy[at] = byte;
    return copy;
  });
  return fc.oneof(
    position.map((length) => bytes.slice(0, length)),
    overwritten,
  );
}
