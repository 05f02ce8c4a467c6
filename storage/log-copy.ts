import { EMPTY_LOG, type Log } from "@/model";

import { finishAll, KEY_PREFIX, type KeyValues } from "./key-values";
import { createTable, type Table } from "./table";
import {
  COVER_QUEUE_TABLE,
  ENTRY_TABLE,
  LEDGER_TABLE,
  LINK_TABLE,
  SERIES_TABLE,
  SETTINGS_TABLE,
  type TableFormat,
} from "./table-formats";
import { findTable, unwrittenBuckets } from "./table-reader";

const COPY_PREFIX = `${KEY_PREFIX}copy-`;

export function copyNumberOf(key: string): number | null {
  return key.startsWith(COPY_PREFIX) ? parseInt(key.slice(COPY_PREFIX.length), 10) : null;
}

export type OnProgress = (fraction: number) => void;

/** One whole log in storage, under its own number. */
export interface LogCopy {
  number: number;
  save(log: Log, onProgress?: OnProgress): Promise<void>;
}

/**
 * - `new`: nothing is read, and the first save writes every bucket.
 * - `whole`: the head names it, so every bucket was once written and a missing one is damage.
 * - `unvouched`: there is no head, as after a first launch that was cut off.
 */
type Expectation = "new" | "whole" | "unvouched";

export async function openCopy(
  keyValues: KeyValues,
  number: number,
  expected: Expectation,
): Promise<{ copy: LogCopy; log: Log; isDamaged: boolean }> {
  const prefix = `${COPY_PREFIX}${number}/`;
  let isDamaged = false;

  async function openTable<Item>(format: TableFormat<Item>): Promise<Table<Item>> {
    if (expected === "new") return createTable(keyValues, format, unwrittenBuckets(prefix, format));
    const found = await findTable(keyValues, prefix, format);
    if (found.isDamaged || (found.hasMissingBuckets && expected === "whole")) isDamaged = true;
    return createTable(keyValues, format, found.buckets);
  }

  const [entries, series, links, coverQueue, settings, ledger] = await Promise.all([
    openTable(ENTRY_TABLE),
    openTable(SERIES_TABLE),
    openTable(LINK_TABLE),
    openTable(COVER_QUEUE_TABLE),
    openTable(SETTINGS_TABLE),
    openTable(LEDGER_TABLE),
  ]);
  let isDamageUnrecorded = isDamaged;

  async function save(log: Log, onProgress?: OnProgress): Promise<void> {
    // A repair removes the evidence, so the ledger must know of the damage first.
    if (isDamageUnrecorded) await finishAll(ledger.save([log.ledger]));
    isDamageUnrecorded = false;

    // All are tried, so that a deletion frees space even while another write has no room.
    const writes = [
      ...ledger.save([log.ledger]),
      ...series.save(log.series),
      ...entries.save(log.entries),
      ...links.save(log.links),
      ...coverQueue.save(log.coverQueue),
      ...settings.save([log.settings]),
    ];
    let done = 0;
    await finishAll(writes.map((write) => write.then(() => onProgress?.(++done / writes.length))));
  }

  const [storedLedger = EMPTY_LOG.ledger] = ledger.items();
  // A log that may have lost records has no right to overwrite the backup.
  const mayBeIncomplete = isDamaged || expected !== "whole";
  const log: Log = {
    entries: entries.items(),
    series: series.items(),
    links: links.items(),
    coverQueue: coverQueue.items(),
    settings: settings.items()[0] ?? EMPTY_LOG.settings,
    ledger: mayBeIncomplete
      ? { ...storedLedger, knownBackups: [], damaged: isDamaged || storedLedger.damaged }
      : storedLedger,
  };
  return { copy: { number, save }, log, isDamaged };
}
