import type { Log } from "@/model";
import { openStoredLog } from "@/storage/stored-log";

import { createMemoryKeyValues } from "../memory-key-values";

/** Returns the storage items that the app writes for `log`. */
export async function serializeLog(log: Log): Promise<Map<string, string>> {
  const items = new Map<string, string>();
  const { stored } = await openStoredLog(createMemoryKeyValues(items));
  await stored.save(log, false);
  return items;
}
