import { z } from "zod";

import { noteSchema, scoreSchema, showSchema } from "@/contract/fields";

import { finishedDateSchema, instantSchema, localDay } from "./date.model";
import { statusSchema, type Status } from "./status.model";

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
export function visibleFinishedDate(entry: Entry): string | null {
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
