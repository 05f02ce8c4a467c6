import { decodeText, refuseOversized } from "./file-text";
import { gunzipWithinLimit } from "./gunzip";
import { refusal, SAVE_AS_CSV } from "./refusals";
import { readSheet } from "./sheet/read-sheet";
import { readAniListJson } from "./trackers/anilist-json";
import { readMalXml } from "./trackers/mal-xml";
import type { ListFile } from "./types";

const GZIP = [0x1f, 0x8b];
/** Also .xlsx, .ods and .numbers. */
const ZIP = [0x50, 0x4b, 0x03, 0x04];
const XLS = [0xd0, 0xcf, 0x11, 0xe0];

// More than the first character: a list of titles may begin with "[Oshi no Ko]" or "<harmony/>".
const JSON_START = /^(\{\s*(["}]|$)|\[\s*([{["\]]|$))|\{\s*"\w+":/;
const XML_START = /^<([?!]|myanimelist|[a-z][\w:-]*(\s[^<>]*)?>\s*<)/i;
const START_LENGTH = 100;

const FORMAT_NAMES: Record<ListFile["format"], string> = {
  mal: "MyAnimeList export",
  anilist: "AniList list",
  sheet: "Spreadsheet",
};

export function formatName(file: ListFile): string {
  return FORMAT_NAMES[file.format];
}

/** Tells the format by content. Throws a `FileError` whose message is for the user. */
export function readList(picked: Uint8Array): ListFile {
  refuseOversized(picked.length);
  const bytes = startsWith(picked, GZIP) ? gunzipWithinLimit(picked) : picked;
  if (startsWith(bytes, ZIP) || startsWith(bytes, XLS)) throw refusal("workbook");

  const text = decodeText(bytes, SAVE_AS_CSV);
  const start = text.trimStart().slice(0, START_LENGTH);
  // UTF-16 without a byte order mark passes for UTF-8 that is full of NULs.
  if (start.includes("\0")) throw refusal("binary");
  if (JSON_START.test(start)) return readAniListJson(text);
  if (XML_START.test(start)) return readMalXml(text);
  return readSheet(text);
}

function startsWith(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
