import { refusal } from "../refusals";
import type { ListRow } from "../types";

export const MANGA_REASON = "It is a manga or a novel.";

export function refuseWithoutAnimeTitles(rows: ListRow[]): void {
  if (rows.length === 0) throw refusal("empty");
  const anime = rows.filter(({ skipReason }) => skipReason !== MANGA_REASON);
  if (anime.length === 0) throw refusal("manga");
  if (!anime.some(({ cells }) => cells.title)) throw refusal("idsOnly");
}
