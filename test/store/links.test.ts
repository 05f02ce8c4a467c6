import { buildEntry } from "@/dev/harness/sample-log";
import { createMemoryShareApi } from "@/dev/memory-share-api";
import { draftCard, EMPTY_LOG, snapshotOf } from "@/model";

import { launchStore } from "../support/store";

jest.useFakeTimers();

const ENTRY = buildEntry({ note: "Private note" });
const DRAFT = draftCard(ENTRY, { includeScore: true, includeNote: true });
let shareApi;
let store;

beforeEach(async () => {
  shareApi = createMemoryShareApi();
  store = await launchStore(undefined, { shareApi });
});

/** Fails one attempt with `DRAFT`, retries with `retryDraft`, and returns both revoke hashes. */
async function getRetryHashes(retryDraft) {
  const createSpy = jest.spyOn(shareApi, "create").mockRejectedValueOnce(new Error("Timeout"));
  await expect(store.createLink(DRAFT)).rejects.toThrow("Timeout");
  await store.createLink(retryDraft);
  return createSpy.mock.calls.map(([request]) => request.revokeHash);
}

test("a retry of the same draft reuses its secret", async () => {
  const [firstHash, secondHash] = await getRetryHashes({ ...DRAFT });
  expect(secondHash).toBe(firstHash);
});

test("a changed toggle gets a new secret", async () => {
  const [firstHash, secondHash] = await getRetryHashes(
    draftCard(ENTRY, { includeScore: true, includeNote: false }),
  );
  expect(secondHash).not.toBe(firstHash);
});

test("a request that times out after 10 s stores no link", async () => {
  shareApi.mode = "timeout";
  const rejection = expect(store.createLink(DRAFT)).rejects.toThrow("10000 ms");
  await jest.advanceTimersByTimeAsync(10_000);
  await rejection;
  expect(store.getLog().links).toEqual([]);
});

test("a link whose secret cannot be stored is revoked and not returned", async () => {
  const revokeSpy = jest.spyOn(shareApi, "revoke");
  jest.spyOn(store.keyValues, "setItem").mockRejectedValue(new Error("Quota exceeded"));
  await expect(store.createLink(DRAFT)).rejects.toThrow("couldn't be stored");
  expect(store.getLog().links).toEqual([]);
  expect(revokeSpy).toHaveBeenCalledTimes(1);
});

test("a restore keeps links that the backup lacks", async () => {
  const link = await store.createLink(DRAFT);
  await store.restore(snapshotOf(EMPTY_LOG, new Date()));
  expect(store.getLog().links).toEqual([link]);
});

test("reverting a restore keeps links created after it", async () => {
  await store.restore(snapshotOf(EMPTY_LOG, new Date()));
  const link = await store.createLink(DRAFT);
  expect(await store.bringBack()).toBe(true);
  expect(store.getLog().links).toEqual([link]);
});

describe("a backup from before a revoke", () => {
  let snapshot;

  beforeEach(async () => {
    const link = await store.createLink(DRAFT);
    snapshot = snapshotOf(store.getLog(), new Date());
    await store.revokeLink(link.id);
  });

  test("does not revive the link on the same device, even offline", async () => {
    shareApi.mode = "failing";
    await store.restore(snapshot);
    expect(store.getLog().links).toMatchObject([{ revoked: true }]);
  });

  test("does not revive the link on a new device", async () => {
    const newStore = await launchStore(undefined, { shareApi });
    await newStore.restore(snapshot);
    await jest.advanceTimersByTimeAsync(0);
    expect(newStore.getLog().links).toMatchObject([{ revoked: true }]);
  });
});
