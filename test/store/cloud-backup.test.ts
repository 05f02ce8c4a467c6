import { buildLog } from "@/dev/harness/sample-log";
import { snapshotOf } from "@/model";
import { readBackup } from "@/transfer/backup-file";

import otherDeviceBackup from "../fixtures/version-1/backup.json";
import { createMemoryBackupStore, createSeededStorage, launchStore } from "../support/store";

jest.useFakeTimers();

const DEBOUNCE_MS = 10_000;
const OTHER_DEVICE_SCORE = otherDeviceBackup.entries[0].score;
let backupStore;
let store;

beforeEach(async () => {
  jest.clearAllTimers();
  backupStore = createMemoryBackupStore();
  store = await launchStore(await createSeededStorage(buildLog([{}])), { backupStore });
});

const readCloudScore = async () => readBackup(await backupStore.read()).entries[0].score;

async function editAndWaitForBackup(score: number) {
  await store.editEntry("e0", { score });
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
}

async function relaunchStore() {
  jest.clearAllTimers();
  store = await launchStore(store.keyValues, { backupStore });
  await store.resume();
}

test("the backup is written 10 s after the last change", async () => {
  await store.editEntry("e0", { score: 1 });
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS - 1);
  await editAndWaitForBackup(2);
  expect(backupStore.write).toHaveBeenCalledTimes(1);
  expect(await readCloudScore()).toBe(2);
});

test("a pending backup is written at the next launch", async () => {
  await store.editEntry("e0", { score: 1 });
  await relaunchStore();
  expect(await readCloudScore()).toBe(1);
});

test("nothing is written while backup is off", async () => {
  await store.changeSettings({ backupEnabled: false });
  await editAndWaitForBackup(1);
  expect(backupStore.write).not.toHaveBeenCalled();
});

test("a failed write does not set lastBackupAt", async () => {
  backupStore.write.mockRejectedValueOnce(new Error("Quota exceeded"));
  await editAndWaitForBackup(1);
  expect(store.getState()).toMatchObject({
    cloud: { status: "failed" },
    log: { settings: { lastBackupAt: null } },
  });
});

test("a failed write is retried", async () => {
  backupStore.write.mockRejectedValueOnce(new Error("Quota exceeded"));
  await editAndWaitForBackup(1);
  await jest.advanceTimersByTimeAsync(DEBOUNCE_MS);
  expect(await readCloudScore()).toBe(1);
});

test("a backup that cannot be read is not overwritten", async () => {
  backupStore.read.mockRejectedValue(new Error("Timeout"));
  await editAndWaitForBackup(1);
  expect(backupStore.write).not.toHaveBeenCalled();
});

test("a corrupt local store does not overwrite its own backup", async () => {
  await editAndWaitForBackup(1);
  await store.keyValues.setItem("hyakulog/copy-1/entries/9", "corrupt");
  await relaunchStore();
  await editAndWaitForBackup(2);
  await relaunchStore();
  expect(await readCloudScore()).toBe(1);
});

test("a restored file does not overwrite the backup before the next edit", async () => {
  await editAndWaitForBackup(1);
  await store.restore(snapshotOf(buildLog([{ score: 2 }]), new Date()));
  await store.changeSettings({ hapticsEnabled: false });
  await relaunchStore();
  expect(await readCloudScore()).toBe(1);
  await editAndWaitForBackup(3);
  expect(await readCloudScore()).toBe(3);
});

describe("after another device has written the backup", () => {
  beforeEach(async () => {
    await editAndWaitForBackup(1);
    await backupStore.write(JSON.stringify(otherDeviceBackup));
    await editAndWaitForBackup(2);
  });

  test("it is not overwritten", async () => {
    expect(await readCloudScore()).toBe(OTHER_DEVICE_SCORE);
    expect(store.getState().cloud).toMatchObject({ status: "foreign", found: { titles: 3 } });
  });

  test("an explicit overwrite keeps its links", async () => {
    await store.overwriteBackup(store.getState().cloud.digest);
    expect(readBackup(await backupStore.read())).toMatchObject({
      entries: [{ score: 2 }],
      links: otherDeviceBackup.links,
    });
  });

  test("restoring it resumes backups", async () => {
    const { text, digest } = await store.fetchBackup();
    await store.restore(readBackup(text), digest);
    await editAndWaitForBackup(3);
    expect(await readCloudScore()).toBe(3);
  });

  test("reverting its restore protects it again", async () => {
    const { text, digest } = await store.fetchBackup();
    await store.restore(readBackup(text), digest);
    await store.bringBack();
    await editAndWaitForBackup(3);
    expect(await readCloudScore()).toBe(OTHER_DEVICE_SCORE);
  });
});
