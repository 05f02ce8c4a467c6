import { mostly } from "./cells/cell-text";
import { guessDateOrder } from "./cells/date-cell";
import { guessScale, scaleInName } from "./cells/score-scale";
import { FOREIGN_STATUS_START, readStatus, readTick } from "./cells/status-cell";
import { filledCells, listRows } from "./list-rows";
import { guessColumns } from "./sheet/guess-columns";
import { sheetColumns } from "./sheet/sheet-columns";
import { EXPORT_COLUMNS } from "./sheet/write-csv";
import type {
  ChoiceChange,
  Field,
  ImportChoices,
  ListFile,
  ScoreScale,
  SheetLayout,
} from "./types";

export function initialChoices(file: ListFile): ImportChoices {
  return guessChoices(file, guessLayout(file, file.format === "sheet" && file.seemsToHaveHeader));
}

/** Applies one change, and redoes the guesses that depend on it. */
export function changeChoices(
  file: ListFile,
  choices: ImportChoices,
  change: ChoiceChange,
): ImportChoices {
  switch (change.kind) {
    case "header":
      if (change.hasHeader === choices.hasHeader) return choices;
      return withLayout(file, choices, guessLayout(file, change.hasHeader));
    case "column": {
      const columns = choices.columns.map((field) => (field === change.field ? null : field));
      columns[change.column] = change.field;
      return withLayout(file, choices, { hasHeader: choices.hasHeader, columns });
    }
    case "scale":
      return { ...choices, scale: change.scale };
    case "dateOrder":
      return { ...choices, dateOrder: change.dateOrder };
    case "defaultStatus":
      return { ...choices, defaultStatus: change.status };
    case "foreignStatus":
      return {
        ...choices,
        foreignStatuses: { ...choices.foreignStatuses, [change.key]: change.choice },
      };
  }
}

function guessLayout(file: ListFile, hasHeader: boolean): SheetLayout {
  if (file.format !== "sheet") return { hasHeader, columns: [] };
  const columns = sheetColumns(file, hasHeader);
  return {
    hasHeader,
    columns: file.isOwnExport
      ? columns.map((_column, index) => EXPORT_COLUMNS[index]?.field ?? null)
      : guessColumns(columns),
  };
}

function guessChoices(file: ListFile, layout: SheetLayout): ImportChoices {
  const rows = listRows(file, layout);
  const statuses = [...new Set(filledCells(rows, "status"))];
  const foreign = statuses.map(readStatus).filter((reading) => reading.status === null);
  return {
    ...layout,
    scale: guessScale(filledCells(rows, "score"), statedScale(file, layout)),
    dateOrder: guessDateOrder(filledCells(rows, "finishedAt")),
    // In a column of ticks, an empty cell means "not yet".
    defaultStatus: mostly(statuses, readTick) ? "plan" : "watched",
    foreignStatuses: Object.fromEntries(foreign.map(({ key }) => [key, FOREIGN_STATUS_START])),
  };
}

function statedScale(file: ListFile, { hasHeader, columns }: SheetLayout): ScoreScale | null {
  if (file.format !== "sheet") return file.scale;
  const name = hasHeader && file.lines[file.headerIndex].cells[columns.indexOf("score")];
  return name ? scaleInName(name) : null;
}

/** An answer stands for as long as its field stays in the same column. */
function withLayout(file: ListFile, choices: ImportChoices, layout: SheetLayout): ImportChoices {
  const guessed = guessChoices(file, layout);
  const sourceFor = (field: Field): ImportChoices =>
    choices.columns.indexOf(field) === layout.columns.indexOf(field) ? choices : guessed;
  return {
    ...layout,
    scale: sourceFor("score").scale ?? guessed.scale,
    dateOrder: sourceFor("finishedAt").dateOrder ?? guessed.dateOrder,
    defaultStatus: sourceFor("status").defaultStatus,
    foreignStatuses: { ...guessed.foreignStatuses, ...sourceFor("status").foreignStatuses },
  };
}
