/** Returns a Map from `getKey(item)` to the item. A later item replaces an earlier one with the same key. */
export function indexByKey(items, getKey = (item) => item.id) {
  return new Map(items.map((item) => [getKey(item), item]));
}

/** Returns a Map from `getKey(item)` to the items with that key, in their original order. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns one item for each key, at the index of the key's first occurrence. */
export function deduplicateByKey(items, getKey) {
  return [...indexByKey(items, getKey).values()];
}

/** Orders strings by code unit. localeCompare calls into the platform on Hermes and is far slower. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
