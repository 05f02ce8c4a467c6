import { hash, timingSafeEqual } from "node:crypto";

/** 96 bits. In hex, since chat apps drop a final "-" or "_" from a link. */
const SLUG_LENGTH = 24;
const SLUG = new RegExp(`^[0-9a-f]{${SLUG_LENGTH}}$`);

/** One-way, so a link tells nothing of its secret, and fixed, so a retry finds the same link. */
export function slugOf(revokeHash: string): string {
  return hash("sha256", `hyakulog slug ${revokeHash}`).slice(0, SLUG_LENGTH);
}

export function isSlug(text: string): boolean {
  return SLUG.test(text);
}

export function secretMatches(secret: string, revokeHash: string): boolean {
  return timingSafeEqual(hash("sha256", secret, "buffer"), Buffer.from(revokeHash, "hex"));
}
