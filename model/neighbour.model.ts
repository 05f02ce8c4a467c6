import { MAX_SCORE } from "@/contract/fields";

import type { Entry } from "./entry.model";

/** The titles at each score, indexed by that score. A slider step reads it and nothing else. */
export type ScoreLadder = readonly (readonly Entry[])[];

/** Leaves out the entry that is being scored, or the seasons of the series that is. */
export function buildLadder(entries: readonly Entry[], subjectId?: string): ScoreLadder {
  const ladder = Array.from({ length: MAX_SCORE + 1 }, (): Entry[] => []);
  for (const entry of entries) {
    const isSubject = entry.id === subjectId || entry.seriesId === subjectId;
    if (entry.score !== null && !isSubject) ladder[entry.score].push(entry);
  }
  return ladder;
}

export function countScored(ladder: ScoreLadder): number {
  return ladder.reduce((count, titles) => count + titles.length, 0);
}

export interface Rung {
  score: number;
  /** The one most recently touched, as the one best remembered. */
  entry: Entry;
  others: number;
}

export function rungOf(score: number, titles: readonly Entry[]): Rung | null {
  if (titles.length === 0) return null;
  const entry = titles.reduce((a, b) => (b.updatedAt > a.updatedAt ? b : a));
  return { score, entry, others: titles.length - 1 };
}

function nearestRung(ladder: ScoreLadder, from: number, step: 1 | -1): Rung | null {
  let score = from + step;
  while (ladder[score]?.length === 0) score += step;
  return rungOf(score, ladder[score] ?? []);
}

export function neighboursOf(
  score: number,
  ladder: ScoreLadder,
): Record<"above" | "equal" | "below", Rung | null> {
  return {
    above: nearestRung(ladder, score, 1),
    equal: rungOf(score, ladder[score]),
    below: nearestRung(ladder, score, -1),
  };
}
