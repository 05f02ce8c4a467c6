import { cutToLimit, foldForMatching } from "@/model";

/** No number, date, status or column name is longer, so patterns never see more. */
const MAX_VALUE_LENGTH = 120;
const MAX_QUOTED_LENGTH = 40;

/** A cell ready for matching: lower case, without accents or full-width characters. */
export function foldCell(cell: string): string {
  return foldForMatching(cell.slice(0, MAX_VALUE_LENGTH));
}

/** A cell cut down to fit in a sentence or a label. */
export function excerpt(cell: string): string {
  const start = cutToLimit(cell, MAX_QUOTED_LENGTH);
  return start.replace(/\s+/g, " ") + (start === cell ? "" : "…");
}

export function quoted(cell: string): string {
  return `“${excerpt(cell)}”`;
}

export function mostly<Item>(items: Item[], test: (item: Item) => unknown): boolean {
  return items.filter((item) => test(item)).length * 2 > items.length;
}
