import type { Records } from "@/model";

import { withChange, type StoreParts } from "./keeper";
import type { UndoSlot } from "./state";

/** How long a notice stays up, and so how long an edit can be undone. */
export const NOTICE_MS = 5000;

interface EditOptions {
  run?: symbol;
  /** Null for an edit that offers no Undo. */
  notice?: UndoSlot["notice"] | null;
}

export interface Editor {
  /** A user's change to entries or series. It fills the undo slot and drops a replaced log. */
  edit(update: (records: Records) => Partial<Records>, options?: EditOptions): Promise<boolean>;
  undo(): Promise<boolean>;
}

export function createEditor({ state, keeper }: StoreParts): Editor {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function startUndoClock(): void {
    const { undo } = state.getState();
    if (!undo) return;
    state.setState({ undo: { ...undo, expiresAt: Date.now() + NOTICE_MS } });
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(() => state.setState({ undo: null }), NOTICE_MS);
  }

  return {
    async edit(update, { run, notice = "Saved" } = {}) {
      let isChanged = false;
      const isSaved = await keeper.commit((current) => {
        const { entries, series } = current.log;
        const after = { entries, series, ...update({ entries, series }) };
        isChanged = after.entries !== entries || after.series !== series;
        if (!isChanged) return current;

        clearTimeout(expiryTimer);
        const last = current.undo;
        const before = run && last?.run === run ? last.before : { entries, series };
        // A notice that is already up stays, or it would flicker on each keystroke.
        const undo = notice && { before, notice, run, expiresAt: last?.expiresAt ?? null };
        return { ...withChange(current, after), undo, replaced: null };
      });
      if (isChanged) startUndoClock();
      return isSaved;
    },

    undo: () =>
      keeper.commit((current) => {
        const { undo } = current;
        if (!undo) return current;
        // The timer stands still while the app is in the background.
        const hasExpired = Date.now() > (undo.expiresAt ?? Infinity);
        return { ...(!hasExpired && withChange(current, undo.before)), undo: null };
      }),
  };
}
