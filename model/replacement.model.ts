import { z } from "zod";

import { withCoversQueued } from "./cover.model";
import { createEntry, type EntryDraft } from "./entry.model";
import { mergeLinks } from "./link.model";
import type { Log } from "./log.model";
import { onThisDevice, SCHEMA_VERSION } from "./settings.model";
import type { Snapshot } from "./snapshot.model";

/** The log from before a restore or an import. It can be brought back until the next edit. */
export const replacedLogSchema = z.object({
  by: z.enum(["restore", "import"]),
  titles: z.int().nonnegative(),
});

export type ReplacedLog = z.infer<typeof replacedLogSchema>;

/** Version 0 has the same fields, but may lack covers. */
export function upgradeLog(log: Log, fromVersion: number): Log {
  return fromVersion < SCHEMA_VERSION ? withBackfillDue(log) : log;
}

function withBackfillDue(log: Log): Log {
  const coverQueue = withCoversQueued(log.coverQueue, log.entries);
  const coverBackfillDone = coverQueue.length === 0;
  return {
    ...log,
    coverQueue,
    settings: { ...log.settings, schemaVersion: SCHEMA_VERSION, coverBackfillDone },
  };
}

/** `cloudDigest` is given when the snapshot is the cloud's. */
export function restoredLog(current: Log, snapshot: Snapshot, cloudDigest?: string): Log {
  const { knownBackups } = current.ledger;
  const log: Log = {
    entries: snapshot.entries,
    series: snapshot.series,
    links: mergeLinks(current.links, snapshot.links),
    coverQueue: [],
    settings: onThisDevice(snapshot.settings, current.settings),
    ledger: {
      knownBackups: cloudDigest ? [...knownBackups, cloudDigest] : knownBackups,
      backupDue: false,
      damaged: false,
    },
  };
  // A backup saved part-way through a backfill goes on with it.
  return log.settings.coverBackfillDone
    ? upgradeLog(log, snapshot.schemaVersion)
    : withBackfillDue(log);
}

export function importedLog(
  current: Log,
  drafts: readonly EntryDraft[],
  newId: () => string,
  now: Date,
): Log {
  // A millisecond apart, so that "Date added" keeps the file's order.
  const added = drafts.map((draft, index) => createEntry(draft, newId(), new Date(+now - index)));
  return {
    ...current,
    entries: current.entries.concat(added),
    coverQueue: withCoversQueued(current.coverQueue, added),
    ledger: { ...current.ledger, backupDue: true },
  };
}

export function broughtBackLog(current: Log, earlier: Log, { by }: ReplacedLog): Log {
  // A backup written since an import grew from the earlier log. One that was restored did not.
  const sharesBackups = by === "import" && !earlier.ledger.damaged;
  return {
    ...earlier,
    links: mergeLinks(earlier.links, current.links),
    settings: onThisDevice(by === "import" ? current.settings : earlier.settings, current.settings),
    ledger: {
      ...earlier.ledger,
      knownBackups: (sharesBackups ? current : earlier).ledger.knownBackups,
      backupDue: true,
    },
  };
}
