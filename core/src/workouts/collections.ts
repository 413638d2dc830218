/** Groups `items` by key, in order of first appearance. Node 20 has no `Map.groupBy`. */
export const groupItems = <Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, [Item, ...Item[]]> => {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

/** Compares by code unit, which orders ISO 8601 text and UUIDs as PostgreSQL does. */
export const compareText = (left: string, right: string): number =>
  Number(left > right) - Number(left < right);

export const hasUniqueIds = (items: readonly {id: string}[]): boolean =>
  new Set(items.map(item => item.id)).size === items.length;
