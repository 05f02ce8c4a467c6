import type { Entry } from "./entry.model";
import { inAiringOrder, MAX_SERIES_NAME_LENGTH, type Series } from "./series.model";
import { compareTitles } from "./sort.model";
import { cutToLimit, foldForMatching } from "./text.model";

const SEASON_MARKS = [
  /\s\(?(the )?(\d+(st|nd|rd|th)|first|second|third|fourth|fifth|final) (season|cour)\b/,
  /\s\(?(season|part|cour) ?(\d+|[ivx]+|one|two|three|four)\b/,
  /\s\(?(the )?(movie|ova|specials?)\b/,
  /\s(ii|iii|iv|[rs]\d|\(\d{4}\)|\(tv\))$/,
  /第?[\d０-９一二三四五六七八九]+(期|クール|シーズン)|シーズン ?[\d０-９]+/,
];
const SEASON_MARK = new RegExp(SEASON_MARKS.map(({ source }) => source).join("|"), "i");

/** "Vinland Saga Season 2" gives "Vinland Saga". "Kaiju No. 8" and "86" stay whole. */
function withoutSeasonMark(title: string): string {
  const markAt = title.search(SEASON_MARK);
  const stem = markAt > 0 ? title.slice(0, markAt) : title.replace(/([^.#])\s[2-9]$/, "$1");
  return stem.trim().replace(/ ?[:,]$| [-–—]$/, "") || title;
}

function withoutSubtitle(title: string): string {
  return title.split(/: | [-–—~]/)[0].trim() || title;
}

/** What the seasons of one anime tend to have in common. It ends in a space, as a word does. */
function familyOf(title: string): string {
  const stem = foldForMatching(withoutSeasonMark(withoutSubtitle(title)));
  return `${stem} `.replace(/[\s!?.'°*+△☆★♪]+/g, " ");
}

function isSameFamily(one: string, other: string): boolean {
  return one.startsWith(other) || other.startsWith(one);
}

export function likelySeasons(title: string, entries: readonly Entry[]): Entry[] {
  const family = familyOf(title);
  return inAiringOrder(entries.filter((entry) => isSameFamily(family, familyOf(entry.title))));
}

/** A subtitle stays in the name unless another season goes without it. */
export function proposeSeriesName(title: string, otherSeasons: readonly Entry[]): string {
  const name = withoutSeasonMark(title);
  const isShared = otherSeasons.every((season) =>
    foldForMatching(season.title).startsWith(foldForMatching(name)),
  );
  return cutToLimit(isShared ? name : withoutSubtitle(name), MAX_SERIES_NAME_LENGTH).trim();
}

export function likelySeriesFirst(title: string, series: readonly Series[]): Series[] {
  const family = familyOf(title);
  const likely = new Set(series.filter(({ name }) => isSameFamily(family, familyOf(name))));
  return [...series].sort(
    (a, b) => Number(likely.has(b)) - Number(likely.has(a)) || compareTitles(a.name, b.name),
  );
}
