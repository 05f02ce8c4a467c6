import type { KeyValues } from "@/storage/key-values";

/** An AsyncStorage stand-in that reads and writes `items`. */
export function createMemoryKeyValues(items = new Map<string, string>()): KeyValues {
  return {
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      items.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) items.delete(key);
    },
  };
}
