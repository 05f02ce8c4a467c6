const MAX_FILE_MEGABYTES = 50;

export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** A file that can't be used. The message is for the user: it names the cause and the fix. */
export class FileError extends Error {
  override name = "FileError";
}

export function refuseOversized(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new FileError(
    `This file holds more than ${MAX_FILE_MEGABYTES} MB, the most that Hyakulog reads. Check that it is the right file.`,
  );
}

export function decodeText(bytes: Uint8Array, advice: string): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new FileError(`This file isn't UTF-8 text. ${advice}`);
  }
}
