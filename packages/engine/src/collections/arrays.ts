// Playouts spend much of their time here. Without a JIT, an indexed loop is faster than `for...of`.

/** Returns `items[index]`, and throws where the caller's invariant that it exists is broken. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
}

export function getLastItem<Item>(items: readonly Item[]): Item {
  return getItem(items, items.length - 1);
}

/** Returns the integers from 0 to `count - 1`. */
export function createRange(count: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < count; index += 1) indexes.push(index);
  return indexes;
}

export function repeatItem<Item>(item: Item, count: number): Item[] {
  return new Array<Item>(count).fill(item);
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    if (item !== undefined) total += getValue(item);
  }
  return total;
}

export function countWhere<Item>(items: readonly Item[], matches: (item: Item) => boolean): number {
  let count = 0;
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index];
    if (item !== undefined && matches(item)) count += 1;
  }
  return count;
}

/** `sign` is 1 for the highest score and -1 for the lowest. */
function findExtreme<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
  sign: number,
): Item {
  let bestItem = getItem(items, 0);
  if (items.length === 1) return bestItem;
  let bestScore = -Infinity;
  for (let index = 0; index < items.length; index += 1) {
    const item = getItem(items, index);
    const score = sign * getScore(item);
    if (score > bestScore) {
      bestItem = item;
      bestScore = score;
    }
  }
  return bestItem;
}

/** Returns the first item with the highest score. `items` must not be empty. */
export function findMaxBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  return findExtreme(items, getScore, 1);
}

/** Returns the first item with the lowest score. `items` must not be empty. */
export function findMinBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item {
  return findExtreme(items, getScore, -1);
}

/** Returns a copy of `items` in ascending order of `getKey`. */
export function sortBy<Item>(items: readonly Item[], getKey: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function excludeItems<Item>(items: readonly Item[], excluded: readonly Item[]): Item[] {
  return items.filter((item) => !excluded.includes(item));
}

/** Lists every subset of `items` with `size` elements, each in the order of `items`. */
export function listCombinations<Item>(items: readonly Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}
