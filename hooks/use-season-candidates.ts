import { likelySeasons, type Entry } from "@/model";

import { useAllSeries, useEntries } from "./use-log";

export interface SeasonCandidates {
  /** Every entry that is in no series. */
  free: Entry[];
  likely: Entry[];
}

export function useSeasonCandidates(title: string, exceptId?: string): SeasonCandidates {
  const taken = new Set<string | null>(useAllSeries().map(({ id }) => id));
  const free = useEntries().filter(({ id, seriesId }) => id !== exceptId && !taken.has(seriesId));
  return { free, likely: likelySeasons(title, free) };
}
