import { listChange } from "@/model";

import { writeBucket } from "./bucket-text";
import type { KeyValues } from "./key-values";
import { setAside } from "./set-aside";
import type { TableFormat } from "./table-formats";
import type { Bucket } from "./table-reader";

/** A list of records, dealt over buckets so that an edit rewrites one. */
export interface Table<Item> {
  items(): readonly Item[];
  /** Starts one write for each bucket that differs. An earlier failure is tried again. */
  save(items: readonly Item[]): Promise<void>[];
}

export function createTable<Item>(
  keyValues: KeyValues,
  format: TableFormat<Item>,
  buckets: Bucket<Item>[],
): Table<Item> {
  let held: readonly Item[] = gather(buckets);

  function take(items: readonly Item[]): void {
    const { added, removed } = listChange(held, items);
    held = items;
    const homeless = new Map(added.map((item) => [format.idOf(item), item]));

    // An edited record stays in its bucket, so no cut-off write can lose it or leave it twice.
    for (const bucket of removed.size > 0 ? buckets : []) {
      if (!bucket.items.some((item) => removed.has(item))) continue;
      bucket.isDirty = true;
      bucket.items = bucket.items.flatMap((item) => {
        if (!removed.has(item)) return [item];
        const successor = homeless.get(format.idOf(item));
        homeless.delete(format.idOf(item));
        return successor === undefined ? [] : [successor];
      });
    }
    for (const item of homeless.values()) {
      const emptiest = buckets.reduce((a, b) => (b.items.length < a.items.length ? b : a));
      emptiest.items.push(item);
      emptiest.isDirty = true;
    }
  }

  async function write(bucket: Bucket<Item>): Promise<void> {
    if (bucket.unreadable) await setAside(keyValues, bucket.key, bucket.unreadable);
    bucket.unreadable = null;
    await keyValues.setItem(bucket.key, writeBucket(bucket.items, format));
    bucket.isDirty = false;
  }

  return {
    items: () => held,
    save(items) {
      take(items);
      return buckets.filter(({ isDirty }) => isDirty).map(write);
    },
  };
}

/** Picks the records up in the order that they were dealt. */
function gather<Item>(buckets: Bucket<Item>[]): Item[] {
  const depth = Math.max(...buckets.map(({ items }) => items.length));
  const gathered: Item[] = [];
  for (let line = 0; line < depth; line++) {
    for (const { items } of buckets) if (line < items.length) gathered.push(items[line]);
  }
  return gathered;
}
