export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

/** The first among equals, of at least one item. */
export function highestBy<Item>(items: readonly Item[], valueOf: (item: Item) => number): Item {
  return items.reduce((highest, item) => (valueOf(item) > valueOf(highest) ? item : highest));
}

export function hasRepeats(keys: readonly unknown[]): boolean {
  return new Set(keys).size < keys.length;
}

export function repeatsAnId(items: readonly { id: string }[]): boolean {
  return hasRepeats(items.map(({ id }) => id));
}

export function addTo<Key>(tally: Map<Key, number>, key: Key, amount: number): void {
  tally.set(key, (tally.get(key) ?? 0) + amount);
}

export function ascending(tally: Map<number, number>): [key: number, amount: number][] {
  return [...tally].sort(([a], [b]) => a - b);
}

/** Groups in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupsOf<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Changes one item and keeps the identity of all others, on which caches and saving rely. */
export function updateById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

/** Hands out ids such as `u7` that none of the items has. Ids inside a project are unique within their list. */
export function idMaker(prefix: string, items: readonly { id: string }[]): () => string {
  let highest = 0;
  for (const { id } of items) highest = Math.max(highest, Number(id.slice(prefix.length)) || 0);
  return () => `${prefix}${++highest}`;
}
