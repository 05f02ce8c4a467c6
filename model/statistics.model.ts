import { MAX_SCORE } from "@/contract/fields";

import { visibleFinishedDate, type Entry } from "./entry.model";
import { buildLadder, countScored, type ScoreLadder } from "./neighbour.model";
import { averageScore } from "./score.model";
import type { Status } from "./status.model";

export interface ScoreBand {
  from: number;
  to: number;
}

/** Highest first. The top one takes 100 too. */
export const SCORE_BANDS: readonly ScoreBand[] = Array.from({ length: 10 }, (_, index) => {
  const from = 90 - index * 10;
  return { from, to: index === 0 ? MAX_SCORE : from + 9 };
});

export function isInBand({ score }: Entry, { from, to }: ScoreBand): boolean {
  return score !== null && score >= from && score <= to;
}

interface Statistics {
  scored: number;
  average: number | null;
  median: number | null;
  bands: (ScoreBand & { count: number })[];
  statusCounts: Record<Status, number>;
  /** Latest first. */
  finishedYears: { year: string; count: number }[];
  watchedWithoutDate: number;
}

function scoreAtRank(ladder: ScoreLadder, rank: number): number {
  let passed = 0;
  return ladder.findIndex((titles) => (passed += titles.length) > rank);
}

function medianOf(ladder: ScoreLadder, scored: number): number | null {
  if (scored === 0) return null;
  const middle = (scored - 1) / 2;
  return (scoreAtRank(ladder, Math.floor(middle)) + scoreAtRank(ladder, Math.ceil(middle))) / 2;
}

export function statisticsOf(entries: readonly Entry[]): Statistics {
  const statusCounts = { watched: 0, watching: 0, plan: 0 };
  const perYear = new Map<string, number>();
  let dated = 0;
  for (const entry of entries) {
    statusCounts[entry.status]++;
    const year = visibleFinishedDate(entry)?.slice(0, 4);
    if (!year) continue;
    perYear.set(year, (perYear.get(year) ?? 0) + 1);
    dated++;
  }

  const ladder = buildLadder(entries);
  const scored = countScored(ladder);
  return {
    scored,
    average: averageScore(entries),
    median: medianOf(ladder, scored),
    bands: SCORE_BANDS.map((band) => ({
      ...band,
      count: countScored(ladder.slice(band.from, band.to + 1)),
    })),
    statusCounts,
    finishedYears: Array.from(perYear, ([year, count]) => ({ year, count })).sort(
      (a, b) => Number(b.year) - Number(a.year),
    ),
    watchedWithoutDate: statusCounts.watched - dated,
  };
}
