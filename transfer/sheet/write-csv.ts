import Papa from "papaparse";

import { STATUS_NAMES, type Entry } from "@/model";

import type { Field } from "../types";
import { addGuard } from "./formula-guard";

interface ExportColumn {
  name: string;
  field: Field;
  /** Holds whatever the user or a catalogue wrote. */
  isText?: true;
}

export const EXPORT_COLUMNS: ExportColumn[] = [
  { name: "Title", field: "title", isText: true },
  // The scale is in the name, so that a log of low scores imports without a question.
  { name: "Score (0-100)", field: "score" },
  { name: "Status", field: "status" },
  { name: "Finished", field: "finishedAt" },
  { name: "Note", field: "note", isText: true },
  { name: "Episodes watched", field: "episodesWatched" },
  { name: "Episodes", field: "episodes" },
  { name: "Year", field: "year" },
  { name: "Format", field: "format", isText: true },
  { name: "Alternative title", field: "altTitle", isText: true },
  { name: "MAL ID", field: "malId" },
];

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

/** Starts with a byte order mark: write it as UTF-8, unchanged. */
export function writeCsv(entries: readonly Entry[]): string {
  const header = EXPORT_COLUMNS.map(({ name }) => name);
  const rows = entries.map((entry) => EXPORT_COLUMNS.map((column) => cellOf(entry, column)));
  const csv = Papa.unparse([header, ...rows], {
    // Some spreadsheets also split at these, and what follows could start a formula.
    quotes: (cell) => typeof cell === "string" && /[;\t]/.test(cell),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function cellOf(entry: Entry, { field, isText }: ExportColumn): string | number | null {
  // Not Papa Parse's `escapeFormulae`, which can't spare the column of dates.
  if (isText) return addGuard(String(entry[field] ?? ""));
  return field === "status" ? STATUS_NAMES[entry.status] : entry[field];
}
