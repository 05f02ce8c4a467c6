import { coverUrlSchema } from "@/contract/fields";
import { withCovers } from "@/model";

import type { StoreParts } from "./keeper";

const LOOKUPS_AT_ONCE = 4;
const PAUSE_MS = 250;

export interface CoverLookups {
  lookUp(malIds: readonly number[]): Promise<void>;
  /** Goes through the stored queue once. What fails stays in it for the next time. */
  workThroughQueue(): Promise<void>;
}

export function createCoverLookups({ state, keeper, services }: StoreParts): CoverLookups {
  const { coverSource } = services;
  let isWorking = false;

  /** Resolves to whether any cover was found. */
  async function lookUpBatch(malIds: readonly number[]): Promise<boolean> {
    const answers = new Map<number, string | null>();
    await Promise.allSettled(
      malIds.map(async (id) => {
        answers.set(id, coverUrlSchema.safeParse(await coverSource?.byMalId(id)).data ?? null);
      }),
    );
    if (answers.size === 0) return false;

    await keeper.commit(({ log, undo }) => ({
      log: {
        ...log,
        entries: withCovers(log.entries, answers),
        coverQueue: log.coverQueue.filter((id) => !answers.has(id)),
      },
      // Or Undo would take the covers back with the edit.
      undo: undo && {
        ...undo,
        before: { ...undo.before, entries: withCovers(undo.before.entries, answers) },
      },
    }));
    return [...answers.values()].some(Boolean);
  }

  async function finish(hasFoundAny: boolean): Promise<void> {
    const { settings, coverQueue } = state.getState().log;
    if (!hasFoundAny && (settings.coverBackfillDone || coverQueue.length > 0)) return;
    // One backup at the end, since each batch would put it off by another 10 s.
    await keeper.change((log) =>
      log.coverQueue.length > 0 ? {} : { settings: { ...log.settings, coverBackfillDone: true } },
    );
  }

  return {
    async lookUp(malIds) {
      if (coverSource) await finish(await lookUpBatch(malIds));
    },

    async workThroughQueue() {
      if (!coverSource || isWorking) return;
      isWorking = true;
      const tried = new Set<number>();
      const untried = (): number[] => {
        const { phase, log } = state.getState();
        return phase === "ready" ? log.coverQueue.filter((id) => !tried.has(id)) : [];
      };
      let hasFoundAny = false;
      while (untried().length > 0) {
        // The first pause also lets the library paint.
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
        const batch = untried().slice(0, LOOKUPS_AT_ONCE);
        hasFoundAny = (await lookUpBatch(batch)) || hasFoundAny;
        const { coverQueue } = state.getState().log;
        for (const id of batch) if (coverQueue.includes(id)) tried.add(id);
      }
      isWorking = false;
      await finish(hasFoundAny);
    },
  };
}
