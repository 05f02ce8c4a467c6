import { visibleFinishedDate, type Entry } from "./entry.model";
import { inAiringOrder, type Series } from "./series.model";
import type { Sortable } from "./sort.model";

/** A series with its seasons. It sorts by its own score and name, and by their latest dates. */
export interface SeriesGroup extends Sortable {
  series: Series;
  seasons: readonly Entry[];
}

export type LibraryItem = Entry | SeriesGroup;

function latest(seasons: readonly Entry[], dateOf: (entry: Entry) => string | null): string | null {
  return seasons.map(dateOf).reduce((a, b) => ((b ?? "") > (a ?? "") ? b : a), null);
}

const madeGroups = new WeakMap<Series, { members: readonly Entry[]; group: SeriesGroup }>();

/** An unchanged group keeps its identity, which spares the sorter from placing it again. */
function groupOf(series: Series, members: readonly Entry[]): SeriesGroup {
  const made = madeGroups.get(series);
  const isUnchanged =
    made?.members.length === members.length &&
    members.every((member, index) => member === made.members[index]);
  if (isUnchanged) return made.group;

  const group: SeriesGroup = {
    id: `series:${series.id}`,
    title: series.name,
    score: series.score,
    // Lets the sort see the finished date, which counts only watched seasons already.
    status: "watched",
    addedAt: latest(members, ({ addedAt }) => addedAt) ?? series.createdAt,
    updatedAt: latest(members, ({ updatedAt }) => updatedAt) ?? series.updatedAt,
    finishedAt: latest(members, visibleFinishedDate),
    series,
    seasons: inAiringOrder(members),
  };
  madeGroups.set(series, { members, group });
  return group;
}

/** An entry whose series is gone stands alone. */
export function groupSeasons(
  entries: readonly Entry[],
  allSeries: readonly Series[],
): readonly LibraryItem[] {
  if (allSeries.length === 0) return entries;
  const members = new Map<string | null, Entry[]>(allSeries.map(({ id }) => [id, []]));
  const items: LibraryItem[] = [];
  for (const entry of entries) (members.get(entry.seriesId) ?? items).push(entry);
  return items.concat(allSeries.map((series) => groupOf(series, members.get(series.id) ?? [])));
}
