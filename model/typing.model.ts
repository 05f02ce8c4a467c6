import { fitsCodePoints } from "@/contract/text";

import { commonEnds } from "./list-change.model";
import { cutToLimit } from "./text.model";

/**
 * Null when `typed` fits. Otherwise it shortens what was just put in, so that a paste in the
 * middle doesn't push the old ending out.
 */
export function trimInsertion(
  before: string,
  typed: string,
  limit: number,
): { text: string; caret: number } | null {
  if (fitsCodePoints(typed, limit)) return null;
  const old = Array.from(before);
  const now = Array.from(typed);
  const { tail } = commonEnds(old, now);
  const front = cutToLimit(now.slice(0, now.length - tail).join(""), limit - tail);
  return { text: front + now.slice(now.length - tail).join(""), caret: front.length };
}
