import { parseJson } from "../parse-json";
import { refusal, refuseTooManyRows } from "../refusals";
import type { ListRow, ScoreScale, TrackerFile } from "../types";
import { MANGA_REASON, refuseWithoutAnimeTitles } from "./check-rows";
import { child, children, childText, childUnlessZero } from "./loose-tree";

const SCALES = new Map<unknown, ScoreScale>([
  ["POINT_100", 100],
  ["POINT_10_DECIMAL", 10],
  ["POINT_10", 10],
  ["POINT_5", 5],
  ["POINT_3", 3],
]);

const FORMAT_NAMES = new Map([
  ["TV_SHORT", "TV Short"],
  ["MOVIE", "Movie"],
  ["SPECIAL", "Special"],
  ["MUSIC", "Music"],
]);

const PRINTED = new Set<unknown>(["MANGA", "NOVEL", "ONE_SHOT"]);
const TITLE_LANGUAGES = ["english", "romaji", "userPreferred", "native"];

export function readAniListJson(text: string): TrackerFile {
  const root = parseJson(text);
  if (root === undefined) throw refusal("damaged");
  if (child(root, "app") === "hyakulog") throw refusal("backup");

  // Tools save the whole answer, or only some inner part of it.
  const data = child(root, "data") ?? root;
  const collection = child(data, "MediaListCollection") ?? data;
  const lists = child(collection, "lists") ?? collection;
  if (!Array.isArray(lists)) throw refusal(child(root, "errors") ? "errorAnswer" : "unknown");
  if (lists.length > 0 && !lists.some((list) => child(list, "entries"))) {
    throw refusal(child(lists[0], "series_id") ? "idsOnly" : "unknown");
  }

  const rows = distinctRows(lists);
  refuseWithoutAnimeTitles(rows);
  const scale = [child(collection, "user"), child(data, "User"), child(data, "Viewer")]
    .map((user) => SCALES.get(child(user, "mediaListOptions", "scoreFormat")))
    .find(Boolean);
  return { format: "anilist", rows, scale: scale ?? null };
}

/** A custom list repeats entries of the status lists, and may hold some that they hide. */
function distinctRows(lists: unknown[]): ListRow[] {
  const rows = new Map<unknown, ListRow>();
  for (const list of lists) {
    const listName = child(list, "isCustomList") ? "" : childText(list, "name");
    const listStatus = childText(list, "status") || listName;
    for (const entry of children(list, "entries")) {
      const id = child(entry, "mediaId") ?? child(entry, "media", "id") ?? JSON.stringify(entry);
      const row = rows.get(id) ?? entryRow(entry, rows.size + 1);
      row.cells.status ||= listStatus;
      rows.set(id, row);
      refuseTooManyRows(rows.size);
    }
  }
  return [...rows.values()];
}

function entryRow(entry: unknown, row: number): ListRow {
  const media = child(entry, "media");
  const titles = child(media, "title");
  const [title = "", ...others] = TITLE_LANGUAGES.map((key) => childText(titles, key)).filter(
    Boolean,
  );
  const format = childText(media, "format");
  return {
    row,
    cells: {
      title,
      altTitle: others.find((other) => other.toLowerCase() !== title.toLowerCase()),
      malId: childUnlessZero(media, "idMal"),
      year: childText(media, "seasonYear") || childText(child(media, "startDate"), "year"),
      format: FORMAT_NAMES.get(format) ?? format,
      episodes: childUnlessZero(media, "episodes"),
      episodesWatched: childText(entry, "progress"),
      status: sentenceCase(childText(entry, "status")),
      score: childUnlessZero(entry, "score"),
      finishedAt: childText(entry, "completedAt") || dateText(child(entry, "completedAt")),
      note: childText(entry, "notes"),
    },
    skipReason: PRINTED.has(child(media, "type")) || PRINTED.has(format) ? MANGA_REASON : undefined,
  };
}

/** AniList's site shows PAUSED as "Paused", and the word may go into a note. */
function sentenceCase(word: string): string {
  return word.slice(0, 1) + word.slice(1).toLowerCase();
}

function dateText(date: unknown): string {
  const part = (key: string): string => childText(date, key) || "0";
  return `${part("year").padStart(4, "0")}-${part("month")}-${part("day")}`;
}
