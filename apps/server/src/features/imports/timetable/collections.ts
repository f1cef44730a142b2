/** Keeps one item for each key, in the order in which the keys first occur. */
export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => unknown): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

export function listUnique<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns the item of a list that has exactly one. */
export function findOnlyItem<Item>(items: readonly Item[] | undefined): Item | undefined {
  return items?.length === 1 ? items[0] : undefined;
}

export function getOrThrow<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`map has no entry for key ${String(key)}`);
  }
  return value;
}
