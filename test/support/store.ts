import { createNodeDevice } from "@/dev/harness/node-device";
import { serializeLog } from "@/dev/harness/serialize-log";
import { createMemoryKeyValues } from "@/dev/memory-key-values";
import type { Log } from "@/model";
import type { Services } from "@/services/interfaces";
import type { KeyValues } from "@/storage/key-values";
import { createLogStore } from "@/store/log-store";

export async function createSeededStorage(log: Log) {
  return createMemoryKeyValues(await serializeLog(log));
}

export function createTestStore(keyValues: KeyValues, services: Services) {
  return createLogStore({
    services,
    device: createNodeDevice(keyValues),
  });
}

/** Creates a store over `keyValues` and opens it, as a launch does. */
export async function launchStore(keyValues = createMemoryKeyValues(), services: Services = {}) {
  const { state, actions } = createTestStore(keyValues, services);
  await actions.open();
  return { ...actions, keyValues, getState: state.getState, getLog: () => state.getState().log };
}

export function createMemoryBackupStore(snapshot: string | null = null) {
  return {
    available: jest.fn(async () => true),
    read: jest.fn(async () => snapshot),
    write: jest.fn(async (nextSnapshot: string) => void (snapshot = nextSnapshot)),
  };
}
