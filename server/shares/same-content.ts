import type { ShareRecord } from "../../contract/share";

type Content = Pick<ShareRecord, "kind" | "items">;

/** Both must have come through the request's schema, which puts keys in one order. */
export function hasSameContent(first: Content, second: Content): boolean {
  return first.kind === second.kind && JSON.stringify(first.items) === JSON.stringify(second.items);
}
