import { str as crc32 } from "crc-32";

import { buildLog } from "@/dev/harness/sample-log";
import { serializeLog } from "@/dev/harness/serialize-log";
import { createMemoryKeyValues } from "@/dev/memory-key-values";
import { readBackup } from "@/transfer/backup-file";

import backup from "../fixtures/version-1/backup.json";
import storedItems from "../fixtures/version-1/store.json";
import { launchStore } from "../support/store";

const { entries, series, links, settings } = backup;

test("a version 1 store opens with every field", async () => {
  const store = await launchStore(createMemoryKeyValues(new Map(Object.entries(storedItems))));
  expect(store.getLog()).toMatchObject({
    entries,
    series,
    links,
    settings,
    ledger: { damaged: false },
  });
});

test("a version 1 backup opens with every field", () => {
  expect(readBackup(JSON.stringify(backup))).toMatchObject({ entries, series, links, settings });
});

function serializeHead(schemaVersion: number | undefined) {
  const headLine = `${JSON.stringify({ schemaVersion, copy: 1, earlier: null })}\n`;
  const checksum = (crc32(headLine) >>> 0).toString(16).padStart(8, "0");
  return `${headLine}#${checksum}`;
}

test("a store without schemaVersion queues its missing covers", async () => {
  const items = await serializeLog(buildLog([{ malId: 457 }]));
  items.set("hyakulog/head", serializeHead(undefined));
  const store = await launchStore(createMemoryKeyValues(items));
  expect(store.getLog()).toMatchObject({
    coverQueue: [457],
    settings: { coverBackfillDone: false },
  });
});

test("a store from a newer version is not written", async () => {
  const expectedItems = { ...storedItems, "hyakulog/head": serializeHead(999) };
  const items = new Map(Object.entries(expectedItems));
  const store = await launchStore(createMemoryKeyValues(items));
  await store.changeSettings({ hapticsEnabled: true });
  expect(store.getState().phase).toBe("newer");
  expect(Object.fromEntries(items)).toEqual(expectedItems);
});
