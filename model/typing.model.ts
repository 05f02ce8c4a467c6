import { fitsCodePoints } from "@/contract/text";

import { commonEnds } from "./list-change.model";
import { cutToLimit } from "./text.model";

/**
 * Limits `nextText` to `maxLength` code points by truncating the part inserted since
 * `previousText`, so that a paste in the middle does not remove the existing suffix.
 */
export function truncateInsertion(
  previousText: string,
  nextText: string,
  maxLength: number,
): string {
  if (fitsCodePoints(nextText, maxLength)) return nextText;
  const codePoints = Array.from(nextText);
  const suffixLength = commonEnds(Array.from(previousText), codePoints).tail;
  const suffixIndex = codePoints.length - suffixLength;
  const prefix = cutToLimit(codePoints.slice(0, suffixIndex).join(""), maxLength - suffixLength);
  return prefix + codePoints.slice(suffixIndex).join("");
}
