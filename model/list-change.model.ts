interface ListChange<Item> {
  added: readonly Item[];
  removed: ReadonlySet<Item>;
}

/** How many items two lists share at their start, and how many more at their end. */
export function commonEnds<Item>(
  before: readonly Item[],
  after: readonly Item[],
): { head: number; tail: number } {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (
    tail < shorter - head &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail++;
  }
  return { head, tail };
}

/**
 * Compares by identity. Records are never changed in place, so an edited one shows as its old
 * self removed and its new self added.
 */
export function listChange<Item>(
  before: readonly Item[],
  after: readonly Item[],
): ListChange<Item> {
  if (before === after) return { added: [], removed: new Set() };
  const { head, tail } = commonEnds(before, after);
  const removed = new Set(before.slice(head, before.length - tail));
  const added = after.slice(head, after.length - tail).filter((item) => !removed.delete(item));
  return { added, removed };
}

/** Applies an edit to the records it picks. Gives the same list back if nothing would change. */
export function withEdit<Item extends { updatedAt: string }>(
  items: readonly Item[],
  fieldsFor: (item: Item) => Partial<Item> | false,
  now: Date,
): readonly Item[] {
  let isChanged = false;
  const edited = items.map((item) => {
    const fields = fieldsFor(item);
    if (!fields) return item;
    const names = Object.keys(fields) as (keyof Item)[];
    if (names.every((name) => fields[name] === item[name])) return item;
    isChanged = true;
    return { ...item, ...fields, updatedAt: now.toISOString() };
  });
  return isChanged ? edited : items;
}

export function toggled<Item>(items: ReadonlySet<Item>, item: Item): ReadonlySet<Item> {
  const next = new Set(items);
  if (!next.delete(item)) next.add(item);
  return next;
}
