import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";

/** Not `getRandomBytes`, which can fall back to `Math.random` in development. */
function randomHex(byteCount: number): string {
  const bytes = getRandomValues(new Uint8Array(byteCount));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

export function newSecret(): string {
  return randomHex(32);
}

export function sha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
