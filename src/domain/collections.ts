/** Returns a sorted copy. Items with equal keys keep their order. */
export function sortBy<TItem>(
  items: readonly TItem[],
  getKey: (item: TItem) => string | number,
  direction: 'asc' | 'desc' = 'asc',
): TItem[] {
  const sign = direction === 'asc' ? 1 : -1;
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => sign * (Number(first.key > second.key) - Number(first.key < second.key)))
    .map(({ item }) => item);
}

/** Groups are in the order of their first item, and never empty. */
export function groupBy<TItem, TKey>(
  items: readonly TItem[],
  getKey: (item: TItem) => TKey,
): Map<TKey, [TItem, ...TItem[]]> {
  const groups = new Map<TKey, [TItem, ...TItem[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function toggleItem<TItem>(items: readonly TItem[], item: TItem): TItem[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** The fields of `next` that differ from `current`, which is all that an update may carry. */
export function getChangedFields<TFields extends object>(
  current: Partial<Record<keyof TFields, unknown>>,
  next: TFields,
): Partial<TFields> {
  const entries = Object.entries(next).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(current[key as keyof TFields]),
  );
  return Object.fromEntries(entries) as Partial<TFields>;
}
