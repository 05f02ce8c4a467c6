import { createHash, randomBytes, randomUUID } from "node:crypto";

import type { KeyValues } from "@/storage/key-values";
import type { Device } from "@/store/state";

/** A `Device` for running the store in Node, where Expo's native modules are unavailable. */
export function createNodeDevice(keyValues: KeyValues): Device {
  return {
    keyValues,
    newId: randomUUID,
    newSecret: () => randomBytes(32).toString("hex"),
    sha256: async (text) => createHash("sha256").update(text).digest("hex"),
    afterPaint: async () => undefined,
  };
}
