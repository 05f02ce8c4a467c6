import { z } from "zod";

import type { Entry } from "./entry.model";
import type { SharedLink } from "./link.model";
import type { Series } from "./series.model";
import { DEFAULT_SETTINGS, type Settings } from "./settings.model";

/** What this device notes about its log. No backup holds it. */
export const ledgerSchema = z.object({
  /** SHA-256 of each cloud backup that this log wrote or came from, and so may overwrite. */
  knownBackups: z.array(z.string()),
  backupDue: z.boolean(),
  /** Set when storage was found damaged, until the user has seen the report. */
  damaged: z.boolean(),
});

export type Ledger = z.infer<typeof ledgerSchema>;

/** Everything that the device keeps. No part of it is ever changed in place. */
export interface Log {
  entries: readonly Entry[];
  series: readonly Series[];
  links: readonly SharedLink[];
  /** The MAL ids whose covers are still to be looked up. */
  coverQueue: readonly number[];
  settings: Settings;
  ledger: Ledger;
}

/** The part of the log that an edit changes and Undo takes back. */
export type Records = Pick<Log, "entries" | "series">;

export const EMPTY_LOG: Log = {
  entries: [],
  series: [],
  links: [],
  coverQueue: [],
  settings: DEFAULT_SETTINGS,
  ledger: { knownBackups: [], backupDue: false, damaged: false },
};
