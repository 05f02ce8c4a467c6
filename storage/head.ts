import { z } from "zod";

import { replacedLogSchema, SCHEMA_VERSION } from "@/model";

import { readBucket, writeBucket } from "./bucket-text";
import { KEY_PREFIX, type KeyValues } from "./key-values";
import { copyNumberOf, openCopy } from "./log-copy";
import { plainLines } from "./table-formats";

const HEAD_KEY = `${KEY_PREFIX}head`;

const versionSchema = z.object({ schemaVersion: z.int().default(0) });
const headSchema = versionSchema.extend({
  copy: z.int(),
  earlier: replacedLogSchema.extend({ copy: z.int() }).nullable(),
});

/** Says which copy is the log. Writing it is what makes a restore or an import happen. */
export type Head = z.infer<typeof headSchema>;

export class NewerLogError extends Error {
  override name = "NewerLogError";
}

interface FoundHead {
  head: Head;
  condition: "whole" | "damaged" | "missing";
  /** A restore or an import was cut off, and its copy is still there. */
  hasLeftovers: boolean;
}

export async function findHead(keyValues: KeyValues): Promise<FoundHead> {
  const [text, keys] = await Promise.all([keyValues.getItem(HEAD_KEY), keyValues.getAllKeys()]);
  if (text !== null) {
    const [stated] = readBucket(text, plainLines(versionSchema)).items;
    if (stated?.schemaVersion > SCHEMA_VERSION) throw new NewerLogError();

    const { items, unreadable } = readBucket(text, plainLines(headSchema));
    if (!unreadable) {
      const head = headSchema.parse(items[0]);
      return { head, condition: "whole", hasLeftovers: leftoverKeys(keys, head).length > 0 };
    }
  }
  const head = await rebuildHead(keyValues, keys);
  return { head, condition: text === null ? "missing" : "damaged", hasLeftovers: false };
}

/** Takes the newest of the copies with the most buckets, and keeps the runner-up within reach. */
async function rebuildHead(keyValues: KeyValues, keys: readonly string[]): Promise<Head> {
  const bucketCounts = new Map<number, number>();
  for (const number of keys.map(copyNumberOf)) {
    if (number !== null) bucketCounts.set(number, (bucketCounts.get(number) ?? 0) + 1);
  }
  const [copy = 1, runnerUp] = [...bucketCounts]
    .sort(([a, aCount], [b, bCount]) => bCount - aCount || b - a)
    .map(([number]) => number);

  const head: Head = { schemaVersion: SCHEMA_VERSION, copy, earlier: null };
  if (runnerUp === undefined) return head;
  const { log } = await openCopy(keyValues, runnerUp, "unvouched");
  return { ...head, earlier: { copy: runnerUp, by: "restore", titles: log.entries.length } };
}

function leftoverKeys(keys: readonly string[], head: Head): string[] {
  const kept = [null, head.copy, head.earlier?.copy];
  return keys.filter((key) => !kept.includes(copyNumberOf(key)));
}

/** Then removes the copies that it doesn't name. */
export async function writeHead(keyValues: KeyValues, head: Head): Promise<void> {
  await keyValues.setItem(HEAD_KEY, writeBucket([head], plainLines(headSchema)));
  try {
    const leftovers = leftoverKeys(await keyValues.getAllKeys(), head);
    if (leftovers.length > 0) await keyValues.multiRemove(leftovers);
  } catch {
    // The head is written, which is what counts. The next launch removes them.
  }
}
