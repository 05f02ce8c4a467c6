import { str as crc32 } from "crc-32";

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

test("a store from a newer version is not written", async () => {
  const headLine = '{"schemaVersion":999}\n';
  const head = `${headLine}#${(crc32(headLine) >>> 0).toString(16).padStart(8, "0")}`;
  const expectedItems = { ...storedItems, "hyakulog/head": head };
  const items = new Map(Object.entries(expectedItems));
  const store = await launchStore(createMemoryKeyValues(items));
  await store.changeSettings({ hapticsEnabled: true });
  expect(store.getState().phase).toBe("newer");
  expect(Object.fromEntries(items)).toEqual(expectedItems);
});
