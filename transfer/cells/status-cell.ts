import { STATUSES, type Status } from "@/model";

import { foldCell } from "./cell-text";

/** One of our statuses, or the key that all spellings of a foreign one share. */
export type StatusReading = { status: Status } | { status: null; key: string };

/** Where a foreign status goes until the user chooses otherwise. */
export const FOREIGN_STATUS_START: Status = "watching";

const WORDS: Record<Status, string> = {
  watched: `watched, completed, complete, finished, finished watching, done, seen, rewatched,
    視聴済み, 視聴済, 視聴完了, 見た, 観た, 見終わった, 完了, 完走,
    gesehen, abgeschlossen, vu, termine, visto, completado, terminado, assistido, completo`,
  watching: `watching, currently watching, now watching, still watching, current, in progress,
    started, ongoing, rewatching, repeating, 視聴中, 見てる, 観てる, 見ている, 観ている,
    am schauen, en cours, viendo, assistindo, in corso`,
  plan: `plan to watch, plan, planned, planning, planning to watch, ptw, to watch, want to watch,
    want to see, will watch, watch later, watchlist, wishlist, backlog, queue, queued, to do,
    unwatched, not watched, not started, not yet, 見たい, 観たい, 未視聴, 視聴予定, 予定,
    geplant, a voir, por ver, pendiente, da vedere`,
};

/** Not ours, but they show that a column or a heading holds statuses. */
const FOREIGN_WORDS =
  "on hold, paused, stalled, dropped, abandoned, 中断, 一時中断, 視聴中止, 保留";

/** What a "Watched?" column holds. */
const TICK = /^(yes|y|true|x|はい|済|[✓✔✅☑○◯〇]\ufe0f?)$/;
const NO_TICK = /^(no|n|false|いいえ|未|[☐✗✘❌×])$/;

/** "(2x)", "x2", a number in front, and all punctuation. "Watched 3/12" keeps its digits. */
const DECORATION = /\([^()]*\)|\b(?:x ?\d+|\d+ ?x)\b|^\d+|[^\p{L}\d]/gu;

const STATUS_BY_WORD = new Map(
  STATUSES.flatMap((status) => WORDS[status].split(",").map((word) => [bareWord(word), status])),
);
const WELL_KNOWN = new Set([...STATUS_BY_WORD.keys(), ...FOREIGN_WORDS.split(",").map(bareWord)]);

export function readStatus(cell: string): StatusReading {
  const word = bareWord(cell);
  const status = STATUS_BY_WORD.get(word) ?? readTick(cell);
  // The prefix keeps a word such as "constructor" from naming a property that every object has.
  return status ? { status } : { status: null, key: `status:${word || foldCell(cell)}` };
}

export function isStatusWord(cell: string): boolean {
  return WELL_KNOWN.has(bareWord(cell));
}

export function readTick(cell: string): Status | null {
  const text = foldCell(cell);
  if (TICK.test(text)) return "watched";
  return NO_TICK.test(text) ? "plan" : null;
}

function bareWord(cell: string): string {
  return foldCell(cell).replace(DECORATION, "");
}
