import { mostly } from "../cells/cell-text";
import { refusal, refuseTooManyRows } from "../refusals";
import type { SheetFile, SheetLine } from "../types";
import { findHeader, OPENING_LINES } from "./find-header";
import { removeGuard } from "./formula-guard";
import { guessDelimiter } from "./guess-delimiter";
import { splitRows } from "./split-rows";
import { tidyCell } from "./tidy-cell";
import { EXPORT_COLUMNS } from "./write-csv";

const MAX_COLUMNS = 200;
/** Excel's own limit, which it fills with blank rows when a whole column was formatted. */
const MAX_ROWS_WITH_BLANKS = 2 ** 20 + 1;
/** The parser holds a whole line's cells before we see any of them. */
const ENDLESS_LINE = /^.{1000000}/m;

/** Excel's way to name the delimiter. It doesn't show the line as a row. */
const DELIMITER_LINE = /^"?sep=([\t;|,:])"?[\t;|, ]*(?:\r\n?|\n)/i;
const CONTENT = /[^\s,;|"]/;
const LIST_MARKER = /^(?:(?:\d+[.)]|[-*•])\s+|・)/;

export function readSheet(text: string): SheetFile {
  if (!CONTENT.test(text)) throw refusal("empty");
  if (ENDLESS_LINE.test(text)) throw refusal("unknown");
  const [delimiterLine = "", delimiter = guessDelimiter(text)] = DELIMITER_LINE.exec(text) ?? [];
  const lines: SheetLine[] = [];
  let isOwnExport = false;
  let row = 0;
  splitRows(text.slice(delimiterLine.length), delimiter, (raw) => {
    if (++row > MAX_ROWS_WITH_BLANKS) throw refusal("tooManyRows");
    if (raw.splice(MAX_COLUMNS).some(Boolean)) throw refusal("tooManyColumns");
    if (row === 1) isOwnExport = EXPORT_COLUMNS.every(({ name }, column) => raw[column] === name);
    const cells = raw.map(isOwnExport ? ownCell : tidyCell);
    if (cells.some(Boolean)) refuseTooManyRows(lines.push({ row, cells }));
  });
  if (lines.length === 0) throw refusal("empty");

  const header = findHeader(lines.slice(0, OPENING_LINES).map(({ cells }) => cells));
  if (header.seemsToHaveHeader && header.headerIndex === lines.length - 1) throw refusal("empty");
  if (!header.seemsToHaveHeader) removeListMarkers(lines);
  return { format: "sheet", lines, ...header, isOwnExport };
}

function ownCell(cell: string, column: number): string {
  return EXPORT_COLUMNS[column]?.isText ? removeGuard(cell) : tidyCell(cell);
}

/** A list from a notes app has a bullet or a number before each title. */
function removeListMarkers(lines: SheetLine[]): void {
  if (!mostly(lines, ({ cells }) => LIST_MARKER.test(cells[0]))) return;
  for (const { cells } of lines) cells[0] = cells[0].replace(LIST_MARKER, "");
}
