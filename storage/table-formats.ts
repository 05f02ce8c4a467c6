import { z } from "zod";

import {
  entrySchema,
  ledgerSchema,
  seriesSchema,
  settingsSchema,
  sharedLinkSchema,
  type Entry,
} from "@/model";

import type { LineFormat } from "./bucket-text";

export interface TableFormat<Item> extends LineFormat<Item> {
  name: string;
  bucketCount: number;
  idOf(item: Item): unknown;
}

export function plainLines<Item>(schema: z.ZodType<Item>): LineFormat<Item> {
  return { schema, pack: (item) => item, unpack: (packed) => packed };
}

function plainTable<Item>(
  name: string,
  schema: z.ZodType<Item>,
  bucketCount = 1,
  idOf: (item: Item) => unknown = () => name,
): TableFormat<Item> {
  return { ...plainLines(schema), name, bucketCount, idOf };
}

/** The order is the stored format: a new field goes last, with a new schema version. */
const ENTRY_COLUMNS: Record<keyof Entry, unknown> = {
  id: null,
  source: null,
  sourceId: null,
  malId: null,
  title: null,
  altTitle: null,
  coverUrl: null,
  year: null,
  format: null,
  episodes: null,
  status: null,
  score: null,
  note: null,
  episodesWatched: null,
  addedAt: null,
  updatedAt: null,
  finishedAt: null,
  seriesId: null,
};
const ENTRY_FIELDS = Object.keys(ENTRY_COLUMNS) as (keyof Entry)[];

/** Entries go without field names, which lets two copies of 5,000 fit in a browser. */
export const ENTRY_TABLE: TableFormat<Entry> = {
  name: "entries",
  // At 20,000 entries with every field full, a bucket stays under the 2 MB that Android can read.
  bucketCount: 80,
  schema: entrySchema,
  idOf: ({ id }) => id,
  pack: (entry) => ENTRY_FIELDS.map((field) => entry[field]),
  unpack(packed) {
    const entry = { ...ENTRY_COLUMNS };
    for (let column = 0; column < ENTRY_FIELDS.length; column++) {
      entry[ENTRY_FIELDS[column]] = (packed as unknown[])[column];
    }
    return entry;
  },
};

export const SERIES_TABLE = plainTable("series", seriesSchema, 32, ({ id }) => id);
export const LINK_TABLE = plainTable("links", sharedLinkSchema, 16, ({ id }) => id);
export const COVER_QUEUE_TABLE = plainTable("cover-queue", z.int(), 4, (malId) => malId);
export const SETTINGS_TABLE = plainTable("settings", settingsSchema);
export const LEDGER_TABLE = plainTable("ledger", ledgerSchema);
