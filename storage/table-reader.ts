import { readBucket, writeLine, type BucketContent } from "./bucket-text";
import type { KeyValues } from "./key-values";
import type { TableFormat } from "./table-formats";

export interface Bucket<Item> extends BucketContent<Item> {
  key: string;
  /** Storage doesn't hold these items yet. */
  isDirty: boolean;
}

interface FoundTable<Item> {
  /** Leaves out any that storage refused to read, so that nothing is written over them. */
  buckets: Bucket<Item>[];
  isDamaged: boolean;
  hasMissingBuckets: boolean;
}

export function unwrittenBuckets<Item>(prefix: string, format: TableFormat<Item>): Bucket<Item>[] {
  return Array.from({ length: format.bucketCount }, (_, index) => ({
    key: `${prefix}${format.name}/${index}`,
    items: [],
    unreadable: null,
    isDirty: true,
  }));
}

export async function findTable<Item>(
  keyValues: KeyValues,
  prefix: string,
  format: TableFormat<Item>,
): Promise<FoundTable<Item>> {
  let hasMissingBuckets = false;
  // One by one: on iOS, one value that isn't UTF-8 fails a whole multiGet.
  const reads = unwrittenBuckets(prefix, format).map(async (bucket): Promise<Bucket<Item>> => {
    const text = await keyValues.getItem(bucket.key);
    if (text === null) {
      hasMissingBuckets = true;
      return bucket;
    }
    const content = readBucket(text, format);
    return { key: bucket.key, ...content, isDirty: content.unreadable !== null };
  });
  const buckets = (await Promise.allSettled(reads)).flatMap((read) =>
    read.status === "fulfilled" ? [read.value] : [],
  );
  if (buckets.length === 0) await reads[0];

  const hasDamagedText = buckets.some(({ unreadable }) => unreadable);
  if (hasDamagedText) dropRepeatedIds(buckets, format);
  const isDamaged = hasDamagedText || buckets.length < format.bucketCount;
  return { buckets, isDamaged, hasMissingBuckets };
}

/** Damage can turn one id into another. The record in a whole bucket is the true one. */
function dropRepeatedIds<Item>(buckets: Bucket<Item>[], format: TableFormat<Item>): void {
  const wholeItems = buckets.flatMap(({ items, unreadable }) => (unreadable ? [] : items));
  const ids = new Set(wholeItems.map(format.idOf));
  for (const bucket of buckets.filter(({ unreadable }) => unreadable)) {
    bucket.items = bucket.items.filter((item) => {
      const isRepeat = ids.has(format.idOf(item));
      if (isRepeat) bucket.unreadable?.push(writeLine(item, format));
      ids.add(format.idOf(item));
      return !isRepeat;
    });
  }
}
