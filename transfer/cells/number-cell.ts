import { MAX_EPISODES } from "@/model";

import { foldCell } from "./cell-text";
import { readDate } from "./date-cell";

interface EpisodeReading {
  count: number;
  /** Set where the cell is such as "5/12"; null for "5/?". */
  total?: number | null;
}

const DIGITS = /^\d{1,15}$/;
const GROUPED = /^\d{1,3}([,.' ]\d{3}){1,4}$/;
const EMPTY_DECIMALS = /[.,]00?$/;
const EPISODE_WORDS = /episodes?|eps?\.?|[全第話]/g;
const SHOW_PAGE = /myanimelist[^/]*\/anime(?:\/|\.php\?id=)(\d{1,15})/;

/** "1100", "1,100", "1100.0", "１１００". */
function readWholeNumber(cell: string): number | null {
  const text = foldCell(cell).trim().replace(/^['+]/, "").replace(EMPTY_DECIMALS, "");
  return DIGITS.test(text) || GROUPED.test(text) ? Number(text.replace(/\D/g, "")) : null;
}

export function readEpisodes(cell: string): EpisodeReading | null {
  if (DIGITS.test(cell)) return Number(cell) > MAX_EPISODES ? null : { count: Number(cell) };
  const parts = foldCell(cell)
    .replace(EPISODE_WORDS, "")
    .split(/\/|out of|of/);
  const [count, total] = parts.map(readWholeNumber);
  if (count === null || parts.length > 2 || Math.max(count, total ?? 0) > MAX_EPISODES) return null;
  return { count, total };
}

/** The id itself, or the address of the show's page. */
export function readMalId(cell: string): number | null {
  if (DIGITS.test(cell)) return Number(cell);
  return readWholeNumber(SHOW_PAGE.exec(foldCell(cell))?.[1] ?? cell);
}

/** The year in "2016", "Spring 2016", "2016–2017" or a release date. */
export function readYear(cell: string): number | null {
  if (/^\d{4}$/.test(cell)) return Number(cell);
  const written = /(?:^|\D)(19|20)(\d\d)(?!\d)|^(1[,. ]9|2[,. ]0)\d\d$/.exec(foldCell(cell));
  if (written) return Number(written[0].replace(/\D/g, ""));
  const years = new Set(readDate(cell).map(({ date }) => Number(date.slice(0, 4))));
  const [year] = years;
  return years.size === 1 ? year : null;
}
