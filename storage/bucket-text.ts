import { str as crc32 } from "crc-32";
import type { z } from "zod";

/** How one kind of record becomes a line of JSON, and back. */
export interface LineFormat<Item> {
  schema: z.ZodType<Item>;
  pack(item: Item): unknown;
  unpack(packed: unknown): unknown;
}

export interface BucketContent<Item> {
  items: Item[];
  /** Null when the bucket is whole. Otherwise the lines that couldn't be read, perhaps none. */
  unreadable: string[] | null;
}

/** One character between the end of a record and the next record or the checksum. */
const CORRUPT_LINE_BREAK = /(?<=[\]}]).(?=[[{]"|#[0-9a-f]{8}$)/s;

function formatChecksumLine(body: string): string {
  return `#${(crc32(body) >>> 0).toString(16).padStart(8, "0")}`;
}

export function writeLine<Item>(item: Item, format: LineFormat<Item>): string {
  return JSON.stringify(format.pack(item));
}

/** One record a line, so that a damaged byte costs one record. A checksum ends it. */
export function writeBucket<Item>(items: readonly Item[], format: LineFormat<Item>): string {
  const body = items.map((item) => `${writeLine(item, format)}\n`).join("");
  return body + formatChecksumLine(body);
}

export function readBucket<Item>(text: string, format: LineFormat<Item>): BucketContent<Item> {
  const lines = text.split("\n");
  const lastLine = lines[lines.length - 1];
  const readLine = (line: string): unknown => format.unpack(JSON.parse(line));

  // What we wrote needs no validation, which would be most of the cost of a launch.
  if (lastLine === formatChecksumLine(text.slice(0, text.length - lastLine.length))) {
    return { items: lines.slice(0, -1).map(readLine) as Item[], unreadable: null };
  }

  const items: Item[] = [];
  const unreadable: string[] = [];

  function recoverRecords(line: string): void {
    try {
      items.push(format.schema.parse(readLine(line)));
    } catch {
      const fragments = line.split(CORRUPT_LINE_BREAK);
      if (fragments.length > 1) fragments.forEach(recoverRecords);
      else unreadable.push(line);
    }
  }

  lines.forEach(recoverRecords);
  return { items, unreadable };
}
