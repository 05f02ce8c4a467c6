import { createEntry, createSeries, EMPTY_LOG, type Entry, type Log, type Settings } from "@/model";

import { buildCoverUrl } from "../server/cover-routes";
import { SAMPLE_SHOWS } from "../server/shows";
import { API_ORIGIN } from "./browser";

const BASE_TIME_MS = Date.parse("2026-01-01T12:00:00Z");

/** A lower `index` has a later `addedAt`, so the default sort keeps the order of a fixture. */
export function buildEntry(fields: Partial<Entry> = {}, index = 0): Entry {
  const addedAt = new Date(BASE_TIME_MS - index * 60_000);
  const entry = createEntry({ source: "manual", title: `Title ${index}` }, `e${index}`, addedAt);
  return { ...entry, ...fields };
}

export function buildLog(entries: Partial<Entry>[], settings: Partial<Settings> = {}): Log {
  return {
    ...EMPTY_LOG,
    entries: entries.map(buildEntry),
    settings: { ...EMPTY_LOG.settings, ...settings },
  };
}

/** Overrides for the first rows of shows.tsv. */
const SHOWCASE_FIELDS: Partial<Entry>[] = [
  { score: 96, note: "Slow in the best way. The flower field in episode two settled it." },
  { score: 88, seriesId: "s0" },
  { score: 92, seriesId: "s0" },
  { score: 87, finishedAt: "2025-12-25", note: "The animators had more fun than anyone." },
  { score: 86, status: "watching", episodesWatched: 7 },
  { score: null, status: "plan" },
  { score: 86 },
];

/** A log of real titles, for screenshots. */
export function buildShowcaseLog(settings: Partial<Settings> = {}): Log {
  const entries = SAMPLE_SHOWS.slice(0, 128).map(
    ({ catalogue, cover, ...show }, index): Partial<Entry> => ({
      ...show,
      source: "import",
      coverUrl: cover === "none" ? null : buildCoverUrl(API_ORIGIN, show.malId),
      status: "watched",
      score: 85 - (show.malId % 17) - (show.malId % 23),
      finishedAt: `${2021 + (show.malId % 5)}-06-15`,
      ...SHOWCASE_FIELDS[index],
    }),
  );
  const series = { ...createSeries("Vinland Saga", "s0", new Date(BASE_TIME_MS)), score: 90 };
  return {
    ...buildLog(entries, { seriesBeta: true, sort: { key: "score", dir: "desc" }, ...settings }),
    series: [series],
  };
}
