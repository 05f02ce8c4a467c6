import { Gunzip } from "fflate";

import { FileError, refuseOversized } from "./file-text";
import { refusal } from "./refusals";

/** Gzip can grow a thousandfold, so small steps let us stop soon after the size limit. */
const STEP_BYTES = 8 * 1024;

export function gunzipWithinLimit(zipped: Uint8Array): Uint8Array {
  const parts: { offset: number; bytes: Uint8Array }[] = [];
  let size = 0;
  const stream = new Gunzip((bytes) => {
    parts.push({ offset: size, bytes });
    size += bytes.length;
    refuseOversized(size);
  });
  try {
    for (let start = 0; start < zipped.length; start += STEP_BYTES) {
      const end = start + STEP_BYTES;
      stream.push(zipped.subarray(start, end), end >= zipped.length);
    }
  } catch (error) {
    throw error instanceof FileError ? error : refusal("damaged");
  }
  const whole = new Uint8Array(size);
  for (const { offset, bytes } of parts) whole.set(bytes, offset);
  return whole;
}
