/** Equals `items.findLast(predicate)`, provided that every match precedes every other item. */
export function findLastByBinarySearch<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): Item | undefined {
  let lastMatch: Item | undefined;
  let lowIndex = 0;
  let highIndex = items.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const item = items[middleIndex];
    if (item !== undefined && predicate(item)) {
      lastMatch = item;
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lastMatch;
}

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
