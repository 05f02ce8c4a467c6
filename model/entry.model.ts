import { z } from "zod";

import { noteSchema, scoreSchema, showSchema } from "@/contract/fields";

import { finishedDateSchema, instantSchema, localDay } from "./date.model";
import { statusSchema, type Status } from "./status.model";
import { countOf } from "./text.model";

export const MAX_ENTRIES = 20_000;
export const MAX_EPISODES = 99_999;

export const idSchema = z.string().min(1).max(100);

export const entrySchema = z.object({
  id: idSchema,
  source: z.enum(["primary", "fallback", "manual", "import"]),
  sourceId: z.int().nullable(),
  ...showSchema.shape,
  status: statusSchema,
  score: scoreSchema.nullable(),
  note: noteSchema,
  episodesWatched: z
    .int()
    .nonnegative()
    .nullish()
    .transform((count) => count ?? 0),
  addedAt: instantSchema,
  updatedAt: instantSchema,
  finishedAt: finishedDateSchema.nullable(),
  seriesId: idSchema.nullable(),
});

export type Entry = z.infer<typeof entrySchema>;

/** The fields that an edit may set. */
export type EntryFields = Partial<Omit<Entry, "id" | "addedAt" | "updatedAt">>;

/** A title on its way into the log, from a search, the keyboard or a file. */
export type EntryDraft = EntryFields & Pick<Entry, "source" | "title">;

export function createEntry(draft: EntryDraft, id: string, now: Date): Entry {
  const addedAt = now.toISOString();
  return {
    id,
    sourceId: null,
    malId: null,
    altTitle: null,
    coverUrl: null,
    year: null,
    format: null,
    episodes: null,
    status: "plan",
    score: null,
    note: "",
    episodesWatched: 0,
    addedAt,
    updatedAt: addedAt,
    finishedAt: null,
    seriesId: null,
    ...draft,
  };
}

export function statusChange(entry: Entry, status: Status, now: Date): EntryFields {
  const justFinished = status === "watched" && entry.status !== "watched";
  return { status, finishedAt: entry.finishedAt ?? (justFinished ? localDay(now) : null) };
}

/** An entry keeps its date when it leaves Watched, but nothing shows or sorts by it. */
export function visibleFinishedDate(entry: Pick<Entry, "status" | "finishedAt">): string | null {
  return entry.status === "watched" ? entry.finishedAt : null;
}

export function clampEpisode(entry: Entry, episode: number): number {
  return Math.max(0, Math.min(episode, entry.episodes || MAX_EPISODES));
}

export function isOnLastEpisode({ episodes, episodesWatched }: Entry): boolean {
  return !!episodes && episodesWatched >= episodes;
}

/** A catalogue's wording stays as it came; what the user typed or imported can be corrected. */
export function isCorrectable(entry: Entry): boolean {
  return entry.source === "manual" || entry.source === "import";
}

/** The same result of the same catalogue, or the same MAL id. Titles say nothing here. */
export function findInLibrary(draft: EntryDraft, entries: readonly Entry[]): Entry | undefined {
  return entries.find(
    ({ source, sourceId, malId }) =>
      (sourceId !== null && sourceId === draft.sourceId && source === draft.source) ||
      (malId !== null && malId === draft.malId),
  );
}

/** "2022 · TV · 12 eps", or as much of it as is known. */
export function showFacts(show: Pick<Entry, "year" | "format" | "episodes">): string {
  const { year, format, episodes } = show;
  return [year, format, episodes && countOf(episodes, "ep")].filter(Boolean).join(" · ");
}

/** The line under a title in a list. */
export function rowFacts(entry: Entry): string {
  const { status, episodes, episodesWatched } = entry;
  if (status !== "watching" || episodesWatched === 0) return showFacts(entry);
  return `Episode ${episodesWatched}${episodes ? ` / ${episodes}` : ""}`;
}
