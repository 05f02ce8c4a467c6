import { hash, randomBytes } from "node:crypto";

import type { ShareItem, ShareKind, ShareRequest } from "@/contract/share";

export const COVER_ORIGIN = "https://covers.example.com";

export function shareItem(fields: Partial<ShareItem> = {}): ShareItem {
  return { title: "Mushishi", coverUrl: `${COVER_ORIGIN}/457.jpg`, ...fields };
}

export function shareItems(count: number) {
  return Array.from({ length: count }, (_, index) =>
    shareItem({ title: `葬送のフリーレン ${index}`, score: index % 101 }),
  );
}

/** Each has a new secret, so tests can use one database without emptying it. */
export function newShare(kind: ShareKind = "card", items = [shareItem()]) {
  const secret = randomBytes(32).toString("hex");
  const request: ShareRequest = { kind, items, revokeHash: hash("sha256", secret) };
  return { secret, request };
}
