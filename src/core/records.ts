/** The same keys, each with a value made from its own. */
export function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  valueOf: (value: From) => To,
): Record<Key, To> {
  const entries = Object.entries<From>(record).map(([key, value]) => [key, valueOf(value)]);
  return Object.fromEntries(entries) as Record<Key, To>;
}
