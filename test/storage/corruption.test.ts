import * as fc from "fast-check";

import { generateLog } from "@/dev/harness/generated-log";
import { serializeLog } from "@/dev/harness/serialize-log";
import { createMemoryKeyValues } from "@/dev/memory-key-values";

import { launchStore } from "../support/store";

jest.useFakeTimers();

const ENTRY_COUNT = 240;
const ENTRIES_PER_BUCKET = 3;
const LOG = generateLog(ENTRY_COUNT, 1);
const BUCKET_KEY = "hyakulog/copy-1/entries/5";

async function editEntryAndRelaunch(items: Map<string, string>) {
  const store = await launchStore(createMemoryKeyValues(items));
  await store.editEntry(LOG.entries[0].id, { score: 1 });
  return launchStore(store.keyValues);
}

test("one corrupt character loses at most one entry, and is reported", async () => {
  const intactItems = await serializeLog(LOG);
  const bucket = intactItems.get(BUCKET_KEY)!;
  const characterArbitrary = fc.constantFrom("\0", "\n", '"', "7", "#", "\ufffd");
  await fc.assert(
    fc.asyncProperty(fc.nat(bucket.length - 1), characterArbitrary, async (index, character) => {
      fc.pre(bucket[index] !== character);
      const corruptBucket = bucket.slice(0, index) + character + bucket.slice(index + 1);
      const store = await editEntryAndRelaunch(new Map(intactItems).set(BUCKET_KEY, corruptBucket));
      expect(store.getLog().entries.length).toBeGreaterThanOrEqual(ENTRY_COUNT - 1);
      expect(store.getLog().ledger.damaged).toBe(true);
    }),
    { examples: [[bucket.indexOf("\n"), "7"]] },
  );
});

test("an unreadable line is kept after its bucket is repaired", async () => {
  const items = await serializeLog(LOG);
  const store = await editEntryAndRelaunch(items.set(BUCKET_KEY, '["truncated entry'));
  expect(await store.readSetAside()).toContain('["truncated entry');
});

test("a missing bucket is reported", async () => {
  const items = await serializeLog(LOG);
  items.delete(BUCKET_KEY);
  const { entries, ledger } = (await editEntryAndRelaunch(items)).getLog();
  expect(entries).toHaveLength(ENTRY_COUNT - ENTRIES_PER_BUCKET);
  expect(ledger.damaged).toBe(true);
});

test.each(["head", "copy-1/settings/0", "copy-1/ledger/0"])(
  "a corrupt %s loses no entry",
  async (key) => {
    const store = await editEntryAndRelaunch((await serializeLog(LOG)).set(`hyakulog/${key}`, "{"));
    expect(store.getLog().entries).toHaveLength(ENTRY_COUNT);
  },
);

test("a bucket whose read rejects is not overwritten", async () => {
  const keyValues = createMemoryKeyValues(await serializeLog(LOG));
  const getItem = (key: string) =>
    key === BUCKET_KEY ? Promise.reject(new Error("I/O error")) : keyValues.getItem(key);
  const store = await launchStore({ ...keyValues, getItem });
  store.addEntry({ source: "manual", title: "New" });
  await store.retrySave();
  expect((await launchStore(keyValues)).getLog().entries).toHaveLength(ENTRY_COUNT + 1);
});

test("storage that rejects every read is not treated as an empty log", async () => {
  const getItem = () => Promise.reject(new Error("I/O error"));
  const store = await launchStore({ ...createMemoryKeyValues(), getItem });
  expect(store.getState().phase).toBe("unreadable");
});
