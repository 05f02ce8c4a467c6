import * as fc from "fast-check";

import { buildLog } from "@/dev/harness/sample-log";
import { snapshotOf, type Log } from "@/model";
import { readBackup } from "@/transfer/backup-file";

import { createFaultInjector, FAULT_KINDS, type Fault } from "../support/fault-injector";
import { createMemoryBackupStore, createSeededStorage, launchStore } from "../support/store";

jest.useFakeTimers();

const ENTRY_COUNT = 6;
const buildMarkedLog = (note: string) => buildLog(Array(ENTRY_COUNT).fill({ note }));

/** Each writes `marker` into the log, and resolves to whether the store reported it as saved. */
const OPERATIONS = {
  edit: (store, marker) => store.editEntry("e1", { note: marker }),
  delete: (store) => store.deleteEntry(store.getLog().entries.at(-1)?.id),
  restore: (store, marker) => store.restore(snapshotOf(buildMarkedLog(marker), new Date())),
  import: (store, marker) =>
    store.importEntries(Array(3).fill({ source: "import", title: marker })),
  revert: (store) => store.bringBack(),
  backup: (store) => store.flush().then(() => false),
};

type OperationName = keyof typeof OPERATIONS;

const serializeEntries = ({ entries }: Pick<Log, "entries">) =>
  entries
    .map(({ title, note }) => `${title}=${note}`)
    .sort()
    .join();

/** Runs operations under faults, and checks after each that storage holds an acceptable log. */
async function createSimulation() {
  const storage = await createSeededStorage(buildMarkedLog("initial"));
  const cloud = createMemoryBackupStore();
  const shownStates = new Set<string>();
  // The last state reported as saved, and each state attempted since.
  let acceptableStates: string[];
  let injector;
  let store;
  let operationCount = 0;

  async function relaunchApp() {
    injector?.terminateProcess();
    jest.clearAllTimers();
    injector = createFaultInjector();
    const { wrapWrite } = injector;
    store = await launchStore(
      {
        ...storage,
        setItem: wrapWrite(storage.setItem),
        multiRemove: wrapWrite(storage.multiRemove),
      },
      { backupStore: { ...cloud, write: wrapWrite(cloud.write) } },
    );
    acceptableStates = [serializeEntries(store.getLog())];
    shownStates.add(acceptableStates[0]);
  }

  const ignoreWrite = async () => undefined;
  const launchReadOnlyStore = () =>
    launchStore({ ...storage, setItem: ignoreWrite, multiRemove: ignoreWrite });

  async function runOperation(name: OperationName, fault: Fault | null) {
    const marker = `${name} ${operationCount++}`;
    const dryRunStore = await launchReadOnlyStore();
    await OPERATIONS[name](dryRunStore, marker);

    let isSaved = false;
    injector.setFault(fault);
    void OPERATIONS[name](store, marker).then((result) => (isSaved = result));
    await jest.advanceTimersByTimeAsync(0);
    const writeCount = injector.getWriteCount();

    const shownState = serializeEntries(store.getLog());
    shownStates.add(shownState);
    acceptableStates = isSaved
      ? [shownState]
      : [...acceptableStates, shownState, serializeEntries(dryRunStore.getLog())];
    await verifyPersistedState();
    if (injector.isTerminated()) await relaunchApp();
    return writeCount;
  }

  async function verifyPersistedState() {
    const storedLog = (await launchReadOnlyStore()).getLog();
    expect(acceptableStates).toContain(serializeEntries(storedLog));
    expect(storedLog.ledger.damaged).toBe(false);
    const snapshot = await cloud.read();
    if (snapshot) expect(shownStates).toContain(serializeEntries(readBackup(snapshot)));
  }

  await relaunchApp();
  return { runOperation, relaunchApp };
}

describe.each(FAULT_KINDS)("with the fault %s at every write index", (kind) => {
  async function runOperationAfterImport(name: OperationName, fault: Fault | null) {
    const { runOperation } = await createSimulation();
    // An import leaves a copy to revert to, and a backup due.
    await runOperation("import", null);
    return runOperation(name, fault);
  }

  test.each(Object.keys(OPERATIONS))("%s is atomic", async (name) => {
    const writeCount = await runOperationAfterImport(name, null);
    expect(writeCount).toBeGreaterThan(0);
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      await runOperationAfterImport(name, { kind, writeIndex });
    }
  });
});

test("3,000 random operations, faults and relaunches lose nothing reported as saved", async () => {
  const faultArbitrary = fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    // An edit makes a few writes. A restore makes about 136, and the last ones commit it.
    writeIndex: fc.oneof(fc.nat(3), fc.nat(140), fc.integer({ min: 132, max: 138 })),
  });
  const stepArbitrary = fc.record({
    name: fc.constantFrom("relaunch", "edit", "edit", ...Object.keys(OPERATIONS)),
    fault: fc.option(faultArbitrary, { freq: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }), async (steps) => {
      const { runOperation, relaunchApp } = await createSimulation();
      for (const { name, fault } of steps) {
        await (name === "relaunch" ? relaunchApp() : runOperation(name, fault));
      }
    }),
  );
});
