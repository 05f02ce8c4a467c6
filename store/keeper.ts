import type { StoreApi } from "zustand/vanilla";

import type { Log } from "@/model";
import { NewerLogError } from "@/storage/head";
import { openStoredLog, type StoredLog } from "@/storage/stored-log";

import { oneAtATime } from "./one-at-a-time";
import type { LogState, StoreSetup } from "./state";

const RETRY_SAVE_MS = 5000;

type Update = (state: LogState) => Partial<LogState>;

/** Keeps the log in memory and the log in storage the same. Every change goes through it. */
export interface Keeper {
  open(): Promise<void>;
  /** Shows the change at once, and resolves to whether it was written. */
  commit(update: Update): Promise<boolean>;
  /** A change to the log that the backup needs. */
  change(update: (log: Log) => Partial<Log>): Promise<boolean>;
  /** Bookkeeping, which starts no backup. */
  note(update: (log: Log) => Partial<Log>): Promise<boolean>;
  save(): Promise<boolean>;
  /** Swaps the whole log for the one that `swap` has stored. Resolves to whether it did. */
  swapLog(swap: (stored: StoredLog, isSaved: boolean) => Promise<Log>): Promise<boolean>;
}

/** What each group of actions is made from. */
export interface StoreParts extends StoreSetup {
  state: StoreApi<LogState>;
  keeper: Keeper;
}

export function withChange({ log, revision }: LogState, patch: Partial<Log>): Partial<LogState> {
  const ledger = log.ledger.backupDue ? log.ledger : { ...log.ledger, backupDue: true };
  return { log: { ...log, ...patch, ledger }, revision: revision + 1 };
}

export function createKeeper(state: StoreApi<LogState>, { device, services }: StoreSetup): Keeper {
  const { getState, setState } = state;
  const inTurn = oneAtATime();
  let stored: StoredLog;
  let swapping: Promise<unknown> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function open(): Promise<void> {
    try {
      const opened = await inTurn(() => openStoredLog(device.keyValues));
      stored = opened.stored;
      const { log } = opened;
      setState({ phase: "ready", log, replaced: stored.earlier(), saveFailed: false, undo: null });
      if (opened.isDamaged) services.crashReporter?.report("storage-damage", new Error());
    } catch (error) {
      const isNewer = error instanceof NewerLogError;
      if (!isNewer) services.crashReporter?.report("storage-read", error);
      setState({ phase: isNewer ? "newer" : "unreadable" });
    }
  }

  /** Takes the latest log, so changes that queue behind a slow write go out together. */
  async function write(): Promise<boolean> {
    const { phase, log, replaced, saveFailed } = getState();
    if (phase !== "ready") return false;
    clearTimeout(retryTimer);
    try {
      await stored.save(log, replaced !== null);
      if (saveFailed) setState({ saveFailed: false });
      return true;
    } catch (error) {
      if (!saveFailed) services.crashReporter?.report("storage-write", error);
      setState({ saveFailed: true });
      retryTimer = setTimeout(save, RETRY_SAVE_MS);
      return false;
    }
  }

  function save(): Promise<boolean> {
    return inTurn(write);
  }

  async function commit(update: Update): Promise<boolean> {
    // Made on the outgoing log, the change would go out with it.
    while (swapping) await swapping;
    if (getState().phase !== "ready") return false;
    setState(update);
    return save();
  }

  const swapLog: Keeper["swapLog"] = async (swap) => {
    while (swapping) await swapping;
    if (getState().phase !== "ready") return false;
    setState({ progress: 0 });
    const swapped = inTurn(async () => {
      try {
        await device.afterPaint();
        const log = await swap(stored, await write());
        setState({ log, replaced: stored.earlier(), saveFailed: false, undo: null });
        return true;
      } catch (error) {
        services.crashReporter?.report("storage-write", error);
        return false;
      } finally {
        swapping = null;
        setState({ progress: null });
      }
    });
    swapping = swapped;
    return swapped;
  };

  return {
    open,
    commit,
    change: (update) => commit((current) => withChange(current, update(current.log))),
    note: (update) => commit(({ log }) => ({ log: { ...log, ...update(log) } })),
    save,
    swapLog,
  };
}
