import { buildLog } from "@/dev/harness/sample-log";
import { snapshotOf } from "@/model";

import { createSeededStorage, launchStore } from "../support/store";

jest.useFakeTimers();

const LOG = buildLog(Array.from({ length: 10 }, (_value, malId) => ({ malId })));
const VERSION_0_SNAPSHOT = { ...snapshotOf(LOG, new Date()), schemaVersion: 0 };
const BACKFILL_DURATION_MS = 2000;
const getCoverUrl = (malId: number) => `https://covers.example/${malId}.jpg`;
const BACKFILLED_ENTRIES = LOG.entries.map((entry) => ({
  ...entry,
  coverUrl: getCoverUrl(entry.malId),
}));
let coverSource;

beforeEach(() => {
  jest.clearAllTimers();
  coverSource = { byMalId: jest.fn(async (malId) => getCoverUrl(malId)) };
});

async function restoreVersion0() {
  const store = await launchStore(undefined, { coverSource });
  await store.restore(VERSION_0_SNAPSHOT);
  return store;
}

async function resumeStore(keyValues) {
  const store = await launchStore(keyValues, { coverSource });
  void store.resume();
  await jest.advanceTimersByTimeAsync(BACKFILL_DURATION_MS);
  return store;
}

test("the backfill changes coverUrl and nothing else", async () => {
  const store = await restoreVersion0();
  await jest.advanceTimersByTimeAsync(BACKFILL_DURATION_MS);
  expect(store.getLog().entries).toEqual(BACKFILLED_ENTRIES);
  expect(store.getLog().settings.coverBackfillDone).toBe(true);
});

test("at most four lookups run concurrently", async () => {
  coverSource.byMalId.mockReturnValue(new Promise(() => {}));
  await restoreVersion0();
  await jest.advanceTimersByTimeAsync(BACKFILL_DURATION_MS);
  expect(coverSource.byMalId).toHaveBeenCalledTimes(4);
});

test("a failed lookup is repeated after a relaunch", async () => {
  coverSource.byMalId.mockRejectedValueOnce(new Error("HTTP 500"));
  const { keyValues } = await restoreVersion0();
  await jest.advanceTimersByTimeAsync(BACKFILL_DURATION_MS);
  const store = await resumeStore(keyValues);
  expect(store.getLog().entries).toEqual(BACKFILLED_ENTRIES);
  expect(coverSource.byMalId).toHaveBeenCalledTimes(11);
});

test("undo reverts the user's edit and keeps the backfilled covers", async () => {
  const store = await restoreVersion0();
  await store.editEntry("e0", { score: 1 });
  await jest.advanceTimersByTimeAsync(BACKFILL_DURATION_MS);
  await store.undo();
  expect(store.getLog().entries).toEqual(BACKFILLED_ENTRIES);
});

test("a store of the current version runs no backfill", async () => {
  await resumeStore(await createSeededStorage(LOG));
  expect(coverSource.byMalId).not.toHaveBeenCalled();
});
