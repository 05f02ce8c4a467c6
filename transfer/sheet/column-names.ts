import { foldCell } from "../cells/cell-text";
import type { Field } from "../types";

interface Meaning {
  field: Field;
  /** 0 for the field's most usual name. */
  rarity: number;
}

/** The most usual first. "Watched" is under three fields, and the column's values decide. */
const NAMES: Record<Field, string> = {
  title: `title, name, anime, series, show, english title, english name, english, romaji title,
    romaji, タイトル, 作品, 作品名, 作品タイトル, 題名, 名前, アニメ, アニメ名, アニメタイトル, 番組名,
    titel, titre, nom, titulo, nombre, nome, titolo`,
  altTitle: `alternative title, alternate title, alt title, alternative name, alt name, other title,
    original title, japanese title, japanese name, japanese, native title, romaji title, romaji,
    english title, english name, english, also known as, aka, synonyms, 別名, 原題, 英題`,
  finishedAt: `finished, finish, finish date, finished date, completed, completed date,
    completion date, end, ended, end date, watched, watched date, watch date, last watched, seen,
    seen date, date, when, year watched, year finished, year completed,
    視聴日, 視聴完了日, 視聴終了日, 完了日, 終了日, 鑑賞日, 見た日, 観た日, 日付, datum, fecha, data`,
  status: `status, state, watch status, watching status, watched status, viewing status,
    list status, watched, seen, finished, completed, done, progress,
    状態, 状況, ステータス, 視聴状況, 視聴状態, statut, estado, stato`,
  score: `score, rating, rated, rate, stars, points, grade, mark, note, nota,
    点数, 得点, 採点, 評価, 評点, 点, スコア, bewertung, wertung, punkte, puntuacion, calificacion, voto`,
  note: `note, comment, review, thoughts, remarks, memo, opinion, impressions, reason,
    メモ, 感想, コメント, 備考, ノート, notiz, notizen, kommentar, commentaire, avis, nota, comentario`,
  episodesWatched: `episodes watched, eps watched, episodes seen, eps seen, current episode,
    current ep, last episode, episode progress, progress, watched, seen, 視聴話数, 進捗`,
  episodes: `episodes, eps, total episodes, total eps, episode count,
    話数, 全話数, 総話数, folgen, episodios, episodi`,
  year: `year, release year, year released, released, release, release date, aired, year aired,
    air date, premiered, season year, 年, 放送年, 公開年, 放送時期, 放送日, 公開日, jahr, annee, ano, anno`,
  format: "format, type, media type, title type, 形式, 種別, 種類, タイプ, typ, tipo, formato",
  malId: "mal id, malid, mal, animedb id, mal link, mal url",
};

/** Words that don't change what a column is, unless they are all that it is called. */
const FILLER =
  /^(my|your|personal|user|own|overall|final|anime|serie|show|the|i|it|of|out|to|on|at|sur|no|num|number)$/;
const PERSONAL = /^(my|your|personal)/i;

const MEANINGS = new Map<string, Meaning[]>();
for (const field of Object.keys(NAMES) as Field[]) {
  for (const [rarity, key] of NAMES[field].split(",").map(nameKey).entries()) {
    MEANINGS.set(key, [...(MEANINGS.get(key) ?? []), { field, rarity }]);
  }
}

export function meaningsOf(name: string): Meaning[] {
  // The film, which heads many a list.
  if (/^your name/i.test(name)) return [];
  return MEANINGS.get(nameKey(name)) ?? [];
}

/** Beside "My score", a plain "Score" is other people's. */
export function isPersonalName(name: string): boolean {
  return PERSONAL.test(name);
}

/** The same for "Date finished", "finishedDate" and "MY_FINISHED_DATES (d/m/y)". */
function nameKey(name: string): string {
  const words = (
    foldCell(name.replace(/([a-z])([A-Z])/g, "$1 $2"))
      .replace(/my ?anime ?list/, "mal")
      .replace(/[([][^)\]]*[)\]]|\d+(点満点|段階)/g, " ")
      .match(/\p{L}+/gu) ?? []
  ).map((word) => word.replace(/(..)s$/, "$1"));
  const telling = words.filter((word) => !FILLER.test(word));
  return (telling.length > 0 ? telling : words).sort().join(" ");
}
