import { z } from "zod";

import { formatDay } from "./date-wording.model";
import { instantSchema } from "./date.model";
import { entrySchema } from "./entry.model";
import { sharedLinkSchema } from "./link.model";
import type { Log } from "./log.model";
import { seriesSchema } from "./series.model";
import { SCHEMA_VERSION, settingsSchema } from "./settings.model";
import { countOf } from "./text.model";

function distinct<Item extends { id: string }>(item: z.ZodType<Item>): z.ZodType<readonly Item[]> {
  return z
    .array(item)
    .refine((items) => new Set(items.map(({ id }) => id)).size === items.length, "repeat an id");
}

export const snapshotSchema = z.object({
  app: z.literal("hyakulog"),
  schemaVersion: z.int().nonnegative().default(0),
  savedAt: instantSchema,
  entries: distinct(entrySchema),
  series: distinct(seriesSchema),
  links: z.array(sharedLinkSchema).readonly(),
  settings: settingsSchema,
});

export type Snapshot = z.infer<typeof snapshotSchema>;

export function snapshotOf({ entries, series, links, settings }: Log, now: Date): Snapshot {
  return {
    app: "hyakulog",
    schemaVersion: SCHEMA_VERSION,
    savedAt: now.toISOString(),
    entries,
    series,
    links,
    settings,
  };
}

export interface BackupSummary {
  titles: number;
  savedAt: string;
}

/** "412 titles, saved 3 January". */
export function describeBackup({ titles, savedAt }: BackupSummary, now: Date): string {
  return `${countOf(titles, "title")}, saved ${formatDay(savedAt, now)}`;
}
