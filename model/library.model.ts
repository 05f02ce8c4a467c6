import type { Entry } from "./entry.model";
import { entryHasWords, filterWords, wordsMissingFrom } from "./filter.model";
import type { LibraryItem } from "./grouping.model";
import { averageScore } from "./score.model";
import type { Series } from "./series.model";
import { passesStatusFilter, type StatusFilter } from "./status.model";
import { countOf } from "./text.model";

export interface SeriesRow {
  id: string;
  series: Series;
  /** Those that pass the filters. */
  seasons: readonly Entry[];
  seasonCount: number;
  isOpen: boolean;
}

interface SeasonRow {
  id: string;
  season: Entry;
}

export type LibraryRow = Entry | SeriesRow | SeasonRow;

interface LibraryQuery {
  status: StatusFilter;
  text: string;
  closedSeriesIds: ReadonlySet<string>;
}

export interface LibraryView {
  rows: LibraryRow[];
  /** Every entry that passes the filters, those in a closed series too. */
  matches: Entry[];
}

export function viewLibrary(
  sortedItems: readonly LibraryItem[],
  { status, text, closedSeriesIds }: LibraryQuery,
): LibraryView {
  const allWords = filterWords(text);
  const passes = (entry: Entry, words: readonly string[]): boolean =>
    passesStatusFilter(entry.status, status) && entryHasWords(entry, words);
  const rows: LibraryRow[] = [];
  const matches: Entry[] = [];

  for (const item of sortedItems) {
    if (!("series" in item)) {
      if (!passes(item, allWords)) continue;
      rows.push(item);
      matches.push(item);
      continue;
    }
    const { id, series } = item;
    const words = wordsMissingFrom(series.name, allWords);
    const seasons = item.seasons.filter((season) => passes(season, words));
    // A series with no seasons still shows under All, or its score and review would be out of reach.
    if (seasons.length === 0 && (status !== "all" || words.length > 0)) continue;

    const isOpen = !closedSeriesIds.has(series.id);
    rows.push({ id, series, seasons, seasonCount: item.seasons.length, isOpen });
    for (const season of seasons) {
      matches.push(season);
      if (isOpen) rows.push({ id: season.id, season });
    }
  }
  return { rows, matches };
}

/** "128 titles · average 78". */
export function summarise(entries: readonly Entry[]): string {
  const average = averageScore(entries);
  const count = countOf(entries.length, "title");
  return average === null ? count : `${count} · average ${Math.round(average)}`;
}
