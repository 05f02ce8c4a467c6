/** The part of AsyncStorage that the log uses. Only a single write is atomic everywhere. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export const KEY_PREFIX = "hyakulog/";

/** Like `Promise.all`, but it waits for every write, so that none is in flight after a failure. */
export async function finishAll(writes: Promise<void>[]): Promise<void> {
  await Promise.allSettled(writes);
  await Promise.all(writes);
}
