import { broughtBackLog, SCHEMA_VERSION, upgradeLog, type Log, type ReplacedLog } from "@/model";

import { findHead, writeHead, type Head } from "./head";
import type { KeyValues } from "./key-values";
import { openCopy, type LogCopy, type OnProgress } from "./log-copy";

/** The log as it lies in storage. Call one method at a time. */
export interface StoredLog {
  earlier(): ReplacedLog | null;
  save(log: Log, keepEarlier: boolean): Promise<void>;
  /** All or nothing: writes `next` beside the log, and switches to it with one write. */
  replace(next: Log, replaced: ReplacedLog, onProgress?: OnProgress): Promise<void>;
  bringBack(current: Log): Promise<Log>;
}

interface OpenedLog {
  stored: StoredLog;
  log: Log;
  isDamaged: boolean;
}

/** Only reads. The first save makes any repair or upgrade. */
export async function openStoredLog(keyValues: KeyValues): Promise<OpenedLog> {
  const { head, condition, hasLeftovers } = await findHead(keyValues);
  const found = await openCopy(keyValues, head.copy, condition === "whole" ? "whole" : "unvouched");
  const isDamaged = found.isDamaged || condition === "damaged";
  const log = upgradeLog(found.log, head.schemaVersion);
  const isCurrent = condition === "whole" && head.schemaVersion === SCHEMA_VERSION;
  return {
    stored: createStoredLog(
      keyValues,
      found.copy,
      head.earlier,
      isCurrent ? (hasLeftovers ? "before" : null) : "after",
    ),
    log: isDamaged ? { ...log, ledger: { ...log.ledger, damaged: true } } : log,
    isDamaged,
  };
}

/**
 * `headDue` says when the next save writes the head: before the buckets where it might name the
 * wrong copy, and after them where it will vouch for a copy that isn't whole yet.
 */
function createStoredLog(
  keyValues: KeyValues,
  copy: LogCopy,
  earlier: Head["earlier"],
  headDue: "before" | "after" | null,
): StoredLog {
  async function pointAt(target: LogCopy, kept: Head["earlier"]): Promise<void> {
    // A write that rejects may still have landed.
    headDue ??= "before";
    await writeHead(keyValues, {
      schemaVersion: SCHEMA_VERSION,
      copy: target.number,
      earlier: kept,
    });
    [copy, earlier, headDue] = [target, kept, null];
  }

  async function switchTo(
    target: LogCopy,
    log: Log,
    kept: Head["earlier"],
    onProgress?: OnProgress,
  ): Promise<void> {
    try {
      await target.save(log, onProgress);
      await pointAt(target, kept);
    } catch (error) {
      // Frees the room that the unfinished copy took. If this fails too, the next save repeats it.
      await pointAt(copy, earlier).catch(() => undefined);
      throw error;
    }
  }

  return {
    earlier: () => earlier,

    async save(log, keepEarlier) {
      const kept = keepEarlier ? earlier : null;
      if (kept !== earlier) headDue ??= "before";
      if (headDue === "before") await pointAt(copy, kept);
      await copy.save(log);
      if (headDue === "after") await pointAt(copy, kept);
    },

    async replace(next, replaced, onProgress) {
      const number = Math.max(copy.number, earlier?.copy ?? 0) + 1;
      // After two restores in a row, the first one's backup still exists and the user's log doesn't.
      const keepsOwnLog = replaced.by === "restore" && earlier?.by === "restore" && earlier.titles;
      const kept = keepsOwnLog ? earlier : { ...replaced, copy: copy.number };
      await switchTo((await openCopy(keyValues, number, "new")).copy, next, kept, onProgress);
    },

    async bringBack(current) {
      if (!earlier) return current;
      const found = await openCopy(keyValues, earlier.copy, "whole");
      const log = broughtBackLog(current, found.log, earlier);
      await switchTo(found.copy, log, null);
      return log;
    },
  };
}
