// Vitest calls `Map.groupBy` to report a failed test, and Node 20 lacks it.

function groupItems<Key, Item>(
  items: Iterable<Item>,
  getKey: (item: Item, index: number) => Key,
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const [index, item] of [...items].entries()) {
    const key = getKey(item, index);
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  return itemsByKey;
}

if (!('groupBy' in Map)) {
  Object.assign(Map, { groupBy: groupItems });
}
