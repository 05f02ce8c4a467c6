import { z } from "zod";

import { noteSchema, scoreSchema } from "@/contract/fields";
import { requiredText } from "@/contract/text";

import { instantSchema } from "./date.model";
import { idSchema, type Entry } from "./entry.model";
import { compareTitles } from "./sort.model";
import { countOf } from "./text.model";

export const MAX_SERIES_NAME_LENGTH = 80;

export const seriesSchema = z.object({
  id: idSchema,
  name: requiredText(MAX_SERIES_NAME_LENGTH),
  score: scoreSchema.nullable(),
  review: noteSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Series = z.infer<typeof seriesSchema>;
export type SeriesFields = Partial<Pick<Series, "name" | "score" | "review">>;

export function createSeries(name: string, id: string, now: Date): Series {
  const createdAt = now.toISOString();
  return { id, name, score: null, review: "", createdAt, updatedAt: createdAt };
}

export function inAiringOrder(seasons: readonly Entry[]): Entry[] {
  // One unknown year makes the years useless as an order, while "Season 2" still tells.
  const byYear = seasons.every(({ year }) => year !== null);
  return [...seasons].sort(
    (a, b) => (byYear ? Number(a.year) - Number(b.year) : 0) || compareTitles(a.title, b.title),
  );
}

export function seasonsOf(seriesId: string, entries: readonly Entry[]): Entry[] {
  return inAiringOrder(entries.filter((entry) => entry.seriesId === seriesId));
}

/** A series borrows the cover of its first season that has one. */
export function seriesAsShow(
  { name }: Series,
  seasons: readonly Entry[],
): Pick<Entry, "title" | "coverUrl"> {
  return { title: name, coverUrl: seasons.find(({ coverUrl }) => coverUrl)?.coverUrl ?? null };
}

export function formatSeriesCaption(seasonCount: number): string {
  return `Series · ${countOf(seasonCount, "season")}`;
}
