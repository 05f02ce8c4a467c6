import { mostly } from "../cells/cell-text";
import { readDate } from "../cells/date-cell";
import { readScore } from "../cells/score-cell";
import { isStatusWord } from "../cells/status-cell";
import type { SheetFile } from "../types";
import { meaningsOf } from "./column-names";

/** How many of a sheet's first lines tell its shape. */
export const OPENING_LINES = 30;

/** A score, a date or a status: what neither a title nor a column's name usually is. */
export function isValue(cell: string): boolean {
  return isFigure(cell) || isStatusWord(cell);
}

/** "Finished" and "Watched" aren't counted, since any row may hold them. */
export function countColumnNames(cells: string[]): number {
  const names = cells.filter((cell) => cell && meaningsOf(cell).length > 0 && !isStatusWord(cell));
  return new Set(names).size;
}

export function findHeader(
  opening: string[][],
): Pick<SheetFile, "headerIndex" | "seemsToHaveHeader"> {
  const counts = opening.map(countColumnNames);
  const most = Math.max(...counts);
  if (most >= 2) return { headerIndex: counts.indexOf(most), seemsToHaveHeader: true };

  // Lines of one cell above the table are its title.
  const firstWide = opening.findIndex((cells) => cells.filter(Boolean).length > 1);
  if (firstWide < 0) {
    const index = loneTitleHeader(opening);
    return { headerIndex: Math.max(0, index), seemsToHaveHeader: index >= 0 };
  }
  const cells = opening[firstWide];
  const isNamed = counts[firstWide] > 0 || standsOverValues(cells, opening.slice(firstWide + 1));
  return { headerIndex: firstWide, seemsToHaveHeader: isNamed && !cells.some(isFigure) };
}

/** Only the first two lines count: further down, "Name" is a title. */
function loneTitleHeader(opening: string[][]): number {
  return opening
    .slice(0, 2)
    .findIndex((cells) => cells.some((cell) => meaningsOf(cell)[0]?.field === "title"));
}

/** Column names in any language are words above a column of values. */
function standsOverValues(cells: string[], below: string[][]): boolean {
  return (
    !cells.some(isStatusWord) &&
    cells.some(
      (cell, column) => cell && mostly(below.map((line) => line[column]).filter(Boolean), isValue),
    )
  );
}

function isFigure(cell: string): boolean {
  return readScore(cell) !== null || readDate(cell).length > 0;
}
