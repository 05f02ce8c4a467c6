import { XMLParser } from "fast-xml-parser";
import { decode } from "html-entities";

import { refusal, refuseTooManyRows } from "../refusals";
import type { ListRow, TrackerFile } from "../types";
import { MANGA_REASON, refuseWithoutAnimeTitles } from "./check-rows";
import { child, children, childText, childUnlessZero } from "./loose-tree";

export const malParser = new XMLParser({
  // A title such as "86" stays text.
  parseTagValue: false,
  // Entities that the file defines are never expanded; `freeText` decodes the standard ones.
  processEntities: false,
  // Taken raw, since converters leave HTML in them unescaped.
  stopNodes: ["series_title", "my_comments", "my_tags"].map((tag) => `myanimelist.anime.${tag}`),
  transformTagName: (name) => name.toLowerCase(),
  jPath: false,
});

/** Older exports and some converters number the statuses. */
const NUMBERED_STATUSES = new Map([
  ["1", "Watching"],
  ["2", "Completed"],
  ["3", "On-Hold"],
  ["4", "Dropped"],
  ["6", "Plan to Watch"],
]);

const CDATA_OR_COMMENT = /<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--([^]*?)(?:-->|$)/g;
const CDATA_OR_ENTRY = /<!\[CDATA\[[^]*?(?:\]\]>|$)|(<anime[\s/>])/gi;
const CDATA_OR_ENTITY = /<!\[CDATA\[([^]*?)(?:\]\]>|$)|&#?\w+;/g;
const LINE_BREAK = /<br ?\/?>\n?/gi;

export function readMalXml(text: string): TrackerFile {
  if (!/<myanimelist[\s/>]/i.test(text)) throw refusal("unknown");
  if (!/<\/myanimelist\s*>|<myanimelist\s*\/>/i.test(text)) throw refusal("damaged");

  const xml = text.includes("<!--") ? text.replace(CDATA_OR_COMMENT, uncommentEntries) : text;
  const entryCount = countEntries(xml);
  const list = child(parse(xml), "myanimelist");
  const rows = children(list, "anime").map(animeRow);
  // The parser forgives an unclosed tag by nesting all later entries inside it.
  if (rows.length !== entryCount) throw refusal("damaged");

  for (const manga of children(list, "manga")) {
    const title = freeText(manga, "manga_title");
    rows.push({ row: rows.length + 1, cells: { title }, skipReason: MANGA_REASON });
  }
  refuseWithoutAnimeTitles(rows);
  return { format: "mal", rows, scale: 10 };
}

/** Converters comment out the entries that have no MAL id, but they are still the user's. */
function uncommentEntries(match: string, comment: string | undefined): string {
  if (comment === undefined) return match;
  const opening = /(?:^\s*|<)anime>/i.exec(comment);
  if (!opening) return "";
  const entries = /^[^]*<\/anime/i.exec(comment.slice(opening.index + opening[0].length));
  return entries ? `<anime>${entries[0]}>` : "";
}

function countEntries(xml: string): number {
  let count = 0;
  for (const [, entry] of xml.matchAll(CDATA_OR_ENTRY)) if (entry) refuseTooManyRows(++count);
  return count;
}

function parse(xml: string): unknown {
  try {
    return malParser.parse(xml);
  } catch {
    // The parser's own message quotes the file.
    throw refusal("damaged");
  }
}

function animeRow(anime: unknown, index: number): ListRow {
  const status = childText(anime, "my_status");
  const format = childText(anime, "series_type");
  return {
    row: index + 1,
    cells: {
      title: freeText(anime, "series_title"),
      malId: childUnlessZero(anime, "series_animedb_id"),
      format: /^(\d+|unknown)$/i.test(format) ? "" : format,
      episodes: childUnlessZero(anime, "series_episodes"),
      episodesWatched: childText(anime, "my_watched_episodes"),
      status: NUMBERED_STATUSES.get(status) ?? status,
      score: childUnlessZero(anime, "my_score"),
      finishedAt: childText(anime, "my_finish_date"),
      note: freeText(anime, "my_comments"),
    },
  };
}

/** MyAnimeList stores text as HTML, so there are two layers to take off: XML's, then HTML's. */
function freeText(entry: unknown, tag: string): string {
  const html = childText(entry, tag).replace(
    CDATA_OR_ENTITY,
    (entity, cdata: string | undefined) => cdata ?? decode(entity, { level: "xml" }),
  );
  return decode(html.replace(LINE_BREAK, "\n"), { scope: "strict" }).trim();
}
