import { sheetRows } from "./sheet/sheet-rows";
import type { Field, ListFile, ListRow, SheetLayout } from "./types";

/** From here on, every format is the same. */
export function listRows(file: ListFile, layout: SheetLayout): ListRow[] {
  return file.format === "sheet" ? sheetRows(file, layout) : file.rows;
}

/** What the rows that can be added hold for a field, without the empty cells. */
export function filledCells(rows: ListRow[], field: Field): string[] {
  return rows
    .map(({ cells, skipReason }) => (skipReason || !titleCell(cells) ? "" : (cells[field] ?? "")))
    .filter(Boolean);
}

/** A sheet with an English and a Japanese column often fills only one of them. */
export function titleCell({ title, altTitle }: ListRow["cells"]): string {
  if (title?.trim()) return title;
  return altTitle?.trim() ? altTitle : "";
}
