import { isStatusWord } from "../cells/status-cell";
import type { ListRow, SheetFile, SheetLayout } from "../types";

const TOTALS =
  /^((grand |sub)?totals?|sum|count|average|avg|mean|合計|総計|小計|平均点?)( (score|rating|anime|titles|shows|episodes))?[\s:：]*([\s:：(][\d.,]+\)?)?$/i;
const MAX_TOTALS_LENGTH = 40;
const UNCLOSED_QUOTE = /^"[^"]*$/;

/** Lays a sheet's lines out by field, and marks those that aren't titles. */
export function sheetRows(file: SheetFile, { hasHeader, columns }: SheetLayout): ListRow[] {
  const header = hasHeader ? file.lines[file.headerIndex] : null;
  const rows: ListRow[] = [];
  let heading = "";

  for (const { row, cells } of file.lines) {
    if (row === header?.row) continue;
    const listRow: ListRow = { row, cells: {} };
    columns.forEach((field, column) => {
      if (field) listRow.cells[field] = cells[column];
    });
    rows.push(listRow);
    if (file.isOwnExport) continue;

    const filled = cells.filter(Boolean);
    const first = filled[0] ?? "";
    if (filled.length === 1 && !listRow.cells.status && isStatusWord(first)) {
      heading = first.replace(/[:：]$/, "");
      listRow.skipReason = "It is a heading, read as the status of the titles below it.";
    } else if (header && row < header.row) {
      listRow.skipReason = "It is above the header.";
    } else if (header?.cells.every((name, column) => name === (cells[column] ?? ""))) {
      listRow.skipReason = "It repeats the header.";
    } else if (isTotals(listRow.cells.title || first) || isTotals(cells[0])) {
      listRow.skipReason = "It is a row of totals.";
    }

    if (listRow.skipReason) listRow.cells = { title: first };
    else {
      if (heading) listRow.cells.status ||= heading;
      listRow.doubt = doubtAbout(cells, header?.cells.length ?? cells.length);
    }
  }
  return rows;
}

function isTotals(cell: string): boolean {
  return cell.length <= MAX_TOTALS_LENGTH && TOTALS.test(cell);
}

function doubtAbout(cells: string[], width: number): string | undefined {
  if (cells.some((cell) => UNCLOSED_QUOTE.test(cell))) {
    return "A quotation mark is never closed, so the row may be cut off.";
  }
  if (cells.slice(width).some(Boolean)) {
    return "The row has more cells than the header. Put text that holds the separator in quotation marks.";
  }
  return undefined;
}
