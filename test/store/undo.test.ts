import { buildLog } from "@/dev/harness/sample-log";

import { createSeededStorage, launchStore } from "../support/store";

jest.useFakeTimers();

const LOG = buildLog([{ score: 70 }]);
let store;

beforeEach(async () => {
  store = await launchStore(await createSeededStorage(LOG));
});

test("undoing Watched also reverts finishedAt and updatedAt", async () => {
  await store.setStatus("e0", "watched");
  await store.undo();
  expect(store.getLog().entries).toEqual(LOG.entries);
});

test("undo reverts only the last edit", async () => {
  await store.editEntry("e0", { score: 71 });
  await store.editEntry("e0", { score: 72 });
  await store.undo();
  await store.undo();
  expect(store.getLog().entries[0].score).toBe(71);
});

test("undo expires even when timers were suspended in the background", async () => {
  await store.editEntry("e0", { score: 71 });
  jest.setSystemTime(Date.now() + 5001);
  await store.undo();
  expect(store.getLog().entries[0].score).toBe(71);
});

test("an undone deletion survives a relaunch", async () => {
  await store.deleteEntry("e0");
  await store.undo();
  expect((await launchStore(store.keyValues)).getLog().entries).toEqual(LOG.entries);
});
