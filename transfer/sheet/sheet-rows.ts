import { isStatusWord } from "../cells/status-cell";
import type { ListRow, SheetFile, SheetLayout, SheetLine } from "../types";
import { countColumnNames } from "./find-header";

const TOTALS =
  /^((grand |sub)?totals?|sum|count|average|avg|mean|合計|総計|小計|平均点?)( (score|rating|anime|titles|shows|episodes))?([ :：(]{1,3}[\d.,]*\)?)?$/i;
const UNCLOSED_QUOTE = /^"[^"]*$/;

/** Lays a sheet's lines out by field, and marks those that aren't titles. */
export function sheetRows(file: SheetFile, { hasHeader, columns }: SheetLayout): ListRow[] {
  const top = file.lines[file.headerIndex];
  const header = hasHeader ? top : null;
  const firstRow = hasHeader || hasCaption(file) ? top.row : 0;
  // A MyAnimeList export that was turned into a sheet still writes 0 for "unscored".
  const zeroIsUnscored = header?.cells[columns.indexOf("score")] === "my_score";
  const rows: ListRow[] = [];
  let heading = "";

  for (const line of file.lines) {
    const { row } = line;
    const cells = byField(line, columns);
    const first = line.cells.find(Boolean) ?? "";
    let skipReason: string | undefined;

    if (line === header) {
      // A header of unknown names might be a title, so that one is reported.
      if (countColumnNames(line.cells) > 0) continue;
      skipReason = "It is read as the header.";
    } else if (file.isOwnExport && cells.status) {
      rows.push({ row, cells });
      continue;
    } else if (!cells.status && line.cells.filter(Boolean).length === 1 && isStatusWord(first)) {
      heading = first.replace(/^#+ |[:：]$/g, "");
      skipReason = "It is a heading, read as the status of the titles below it.";
    } else if (row < firstRow) {
      skipReason = "It is above the table.";
    } else if (header?.cells.every((name, column) => name === (line.cells[column] ?? ""))) {
      skipReason = "It repeats the header.";
    } else if (first.startsWith("# ") && first === cells.title) {
      skipReason = "It is a comment.";
    } else if (TOTALS.test(cells.title && /\D/.test(cells.title) ? cells.title : first)) {
      skipReason = "It is a row of totals.";
    }

    if (skipReason) {
      rows.push({ row, cells: { title: first }, skipReason });
    } else {
      cells.status ||= heading;
      if (zeroIsUnscored && cells.score === "0") cells.score = "";
      rows.push({ row, cells, doubt: doubtAbout(line, header ?? line) });
    }
  }
  return rows;
}

function byField({ cells }: SheetLine, columns: SheetLayout["columns"]): ListRow["cells"] {
  const fields: ListRow["cells"] = {};
  columns.forEach((field, column) => {
    if (field) fields[field] = cells[column];
  });
  return fields;
}

/** Without a header, only a blank row tells a table's caption from unscored titles. */
function hasCaption({ lines, headerIndex }: SheetFile): boolean {
  const [above, top, next] = [-1, 0, 1].map((step) => lines[headerIndex + step]?.row);
  return top - above > 1 && next - top === 1;
}

function doubtAbout({ cells }: SheetLine, header: SheetLine): string | undefined {
  if (cells.some((cell) => cell[0] === '"' && UNCLOSED_QUOTE.test(cell))) {
    return "A quotation mark is never closed, so the row may be cut off.";
  }
  if (cells.slice(header.cells.length).some(Boolean)) {
    return "The row has more cells than the header. Put text that holds the separator in quotation marks.";
  }
  return undefined;
}
