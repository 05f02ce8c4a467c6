import { str as crc32 } from "crc-32";

import { KEY_PREFIX, type KeyValues } from "./key-values";

const ASIDE_PREFIX = `${KEY_PREFIX}set-aside/`;

/** Keyed by content, so that a repair which is cut off and repeated keeps one copy. */
export function setAside(keyValues: KeyValues, fromKey: string, lines: string[]): Promise<void> {
  const text = [fromKey, ...lines].join("\n");
  return keyValues.setItem(ASIDE_PREFIX + (crc32(text) >>> 0), text);
}

export async function readSetAside(keyValues: KeyValues): Promise<string> {
  const keys = (await keyValues.getAllKeys()).filter((key) => key.startsWith(ASIDE_PREFIX));
  const texts = await Promise.all(keys.map((key) => keyValues.getItem(key)));
  return texts.join("\n\n");
}
