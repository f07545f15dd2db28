/** Every way of taking at most one from each list, the smallest first. */
export function combinations<Item>(lists: readonly (readonly Item[])[], most = Infinity): Item[][] {
  const sets: Item[][] = [[]];
  for (const options of lists) {
    const open = sets.filter(({ length }) => length < most);
    for (const option of options) for (const set of open) sets.push([...set, option]);
  }
  return sets.sort((a, b) => a.length - b.length);
}

export function smallest<Item>(sets: readonly Item[][]): Item[][] {
  const least = Math.min(...sets.map(({ length }) => length));
  return sets.filter(({ length }) => length === least);
}

/** Equals keep their order. */
export function sortedBy<Item>(items: readonly Item[], measure: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, measured: measure(item) }))
    .sort((a, b) => a.measured - b.measured)
    .map(({ item }) => item);
}

/** The first item with each key. */
export function distinctBy<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item[] {
  const firsts = new Map<unknown, Item>();
  for (const item of items) {
    const key = keyOf(item);
    if (!firsts.has(key)) firsts.set(key, item);
  }
  return [...firsts.values()];
}
