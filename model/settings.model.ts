import { z } from "zod";

import { instantSchema } from "./date.model";
import { SORT_DIRECTIONS, SORT_KEYS } from "./sort.model";
import { STATUS_FILTERS } from "./status.model";

/** The version of the stored log and of a backup. docs/formats.md describes each. */
export const SCHEMA_VERSION = 1;

export const CARD_STYLES = ["slider", "grid"] as const;

export const settingsSchema = z.object({
  cardStyle: z.enum(CARD_STYLES).default("slider"),
  backupEnabled: z.boolean().default(true),
  hapticsEnabled: z.boolean().default(true),
  seriesBeta: z.boolean().default(false),
  sort: z
    .object({ key: z.enum(SORT_KEYS), dir: z.enum(SORT_DIRECTIONS) })
    .default({ key: "added", dir: "desc" }),
  filter: z.enum(STATUS_FILTERS).default("all"),
  lastBackupAt: instantSchema.nullable().default(null),
  schemaVersion: z.int().nonnegative().default(SCHEMA_VERSION),
  coverBackfillDone: z.boolean().default(true),
  dismissedVersion: z.string().max(100).nullable().default(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** The backup switch and time belong to this device, whichever log it holds. */
export function onThisDevice(incoming: Settings, current: Settings): Settings {
  return { ...incoming, backupEnabled: current.backupEnabled, lastBackupAt: current.lastBackupAt };
}
