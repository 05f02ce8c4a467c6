import {
  importedLog,
  listChange,
  restoredLog,
  type EntryDraft,
  type Log,
  type ReplacedLog,
  type Snapshot,
} from "@/model";

import type { StoreParts } from "./keeper";
import type { LinkActions } from "./link-actions";

/** Each is all or nothing, and resolves to whether it happened. */
export interface ReplaceActions {
  /** `cloudDigest` is given when the snapshot is the cloud's. */
  restore(snapshot: Snapshot, cloudDigest?: string): Promise<boolean>;
  importEntries(drafts: readonly EntryDraft[]): Promise<boolean>;
  /** Takes back the last restore or import. */
  bringBack(): Promise<boolean>;
}

export function createReplaceActions(
  { state, keeper, device }: StoreParts,
  links: LinkActions,
  afterSwap: () => void,
): ReplaceActions {
  const swapLog: typeof keeper.swapLog = async (swap) => {
    const isDone = await keeper.swapLog(swap);
    if (isDone) {
      state.setState(({ revision }) => ({ revision: revision + 1 }));
      afterSwap();
    }
    return isDone;
  };

  function replace(by: ReplacedLog["by"], build: (current: Log) => Log): Promise<boolean> {
    return swapLog(async (stored, isSaved) => {
      if (!isSaved) throw new Error("The log to be kept has unsaved edits");
      const { log } = state.getState();
      const next = build(log);
      await stored.replace(next, { by, titles: log.entries.length }, (fraction) =>
        state.setState({ progress: Math.round(fraction * 10) / 10 }),
      );
      return next;
    });
  }

  return {
    async restore(snapshot, cloudDigest) {
      const known = state.getState().log.links;
      const isDone = await replace("restore", (log) => restoredLog(log, snapshot, cloudDigest));
      void links.verifyLinks(listChange(known, state.getState().log.links).added);
      return isDone;
    },

    importEntries: (drafts) =>
      replace("import", (log) => importedLog(log, drafts, device.newId, new Date())),

    bringBack: () =>
      swapLog((stored) => {
        const { log, replaced } = state.getState();
        if (!replaced) throw new Error("An edit has dropped the earlier log");
        return stored.bringBack(log);
      }),
  };
}
