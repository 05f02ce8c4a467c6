import { visibleFinishedDate, type Entry } from "./entry.model";
import { listChange } from "./list-change.model";

export const SORT_KEYS = ["score", "added", "updated", "finished", "title"] as const;
export const SORT_DIRECTIONS = ["asc", "desc"] as const;

export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  dir: (typeof SORT_DIRECTIONS)[number];
}

export const SORT_NAMES: Record<SortKey, string> = {
  score: "Score",
  added: "Date added",
  updated: "Date updated",
  finished: "Finished date",
  title: "Title",
};

export const DIRECTION_NAMES: Record<Sort["dir"], string> = {
  asc: "Ascending",
  desc: "Descending",
};

/** A newly picked key starts with A, or with the highest or latest. */
export function naturalSort(key: SortKey): Sort {
  return { key, dir: key === "title" ? "asc" : "desc" };
}

export type Sortable = Pick<
  Entry,
  "id" | "title" | "score" | "status" | "addedAt" | "updatedAt" | "finishedAt"
>;

type Order = (a: Sortable, b: Sortable) => number;

// One collator for all: Hermes builds a new one for each localeCompare.
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "accent" });
export const compareTitles: (a: string, b: string) => number = collator.compare;

function comparePlain<Value>(a: Value, b: Value): number {
  return a < b ? -1 : a === b ? 0 : 1;
}

const SORT_VALUES = {
  score: ({ score }) => score,
  added: ({ addedAt }) => addedAt,
  updated: ({ updatedAt }) => updatedAt,
  finished: visibleFinishedDate,
} satisfies Record<string, (item: Sortable) => number | string | null>;

function orderByKey({ key, dir }: Sort): Order {
  const sign = dir === "asc" ? 1 : -1;
  if (key === "title") return (a, b) => sign * compareTitles(a.title, b.title);
  const valueOf = SORT_VALUES[key];
  return (a, b) => {
    const first = valueOf(a);
    const second = valueOf(b);
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    return sign * comparePlain(first, second);
  };
}

/** The id settles the last ties, so that rows never swap places between launches. */
function orderOf(sort: Sort): Order {
  const byKey = orderByKey(sort);
  return (a, b) => byKey(a, b) || comparePlain(b.addedAt, a.addedAt) || comparePlain(a.id, b.id);
}

function placeOf(item: Sortable, sorted: readonly Sortable[], order: Order): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (order(sorted[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

const MOST_INSERTIONS = 200;

type Sorter<Item> = (items: readonly Item[], sort: Sort) => readonly Item[];

/** Remembers each order that it has made, so that an edit moves one item and sorts nothing. */
export function createSorter<Item extends Sortable>(): Sorter<Item> {
  const remembered = new Map<string, { items: readonly Item[]; sorted: readonly Item[] }>();
  return (items, sort) => {
    const name = `${sort.key} ${sort.dir}`;
    const last = remembered.get(name) ?? { items: [], sorted: [] };
    if (last.items === items) return last.sorted;

    const order = orderOf(sort);
    const { added, removed } = listChange(last.items, items);
    let sorted = last.sorted.filter((item) => !removed.has(item));
    if (added.length > MOST_INSERTIONS) sorted = sorted.concat(added).sort(order);
    else for (const item of added) sorted.splice(placeOf(item, sorted, order), 0, item);
    remembered.set(name, { items, sorted });
    return sorted;
  };
}

export const sortEntries = createSorter<Entry>();
