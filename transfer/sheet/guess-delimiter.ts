import { mostly } from "../cells/cell-text";
import { countColumnNames, isValue, OPENING_LINES } from "./find-header";
import { splitRows } from "./split-rows";
import { tidyCell } from "./tidy-cell";

/** A tie goes to the earlier one: titles and decimals hold commas far more often than tabs. */
const DELIMITERS = ["\t", ";", "|", ","];
const OPENING_LENGTH = 16 * 1024;

/**
 * Papa Parse's own guess only counts cells, so a title row or decimal commas mislead it, and it
 * splits "Steins;Gate" in a plain list. Such a list is read with tabs, which leaves it whole.
 */
export function guessDelimiter(text: string): string {
  const opening = text.trimStart().slice(0, OPENING_LENGTH);
  const fits = DELIMITERS.map((delimiter) =>
    opening.includes(delimiter) ? fitOf(openingLines(opening, delimiter)) : 0,
  );
  return DELIMITERS[fits.indexOf(Math.max(...fits))];
}

function openingLines(opening: string, delimiter: string): string[][] {
  const lines: string[][] = [];
  splitRows(opening, delimiter, (raw) => {
    const cells = lines.length < OPENING_LINES ? raw.map(tidyCell) : [];
    if (cells.some(Boolean)) lines.push(cells);
  });
  return lines;
}

/** The number of column names that the split brings out, or else the share of lines it splits. */
function fitOf(lines: string[][]): number {
  const split = lines.filter((cells) => cells.length > 1);
  if (split.length === 0) return 0;
  const names = Math.max(...split.map(countColumnNames));
  if (names >= 2) return names;
  const isTable =
    mostly(split, (cells) => cells.slice(1).some((cell) => !cell || isValue(cell))) ||
    (split.length > 1 && split.length >= lines.length * 0.75);
  return isTable || names > 0 ? split.length / lines.length : 0;
}
