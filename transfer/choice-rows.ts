import { countOf, STATUS_NAMES, type Status } from "@/model";

import { excerpt } from "./cells/cell-text";
import { disagree, mayDependOnOrder, readDate } from "./cells/date-cell";
import { readScore } from "./cells/score-cell";
import { FOREIGN_STATUS_START } from "./cells/status-cell";
import { filledCells, listRows } from "./list-rows";
import { sheetColumns } from "./sheet/sheet-columns";
import type {
  ChoiceChange,
  ChoiceOption,
  ChoiceRow,
  DateOrder,
  Field,
  ImportChoices,
  ImportPlan,
  ListFile,
  ScoreScale,
  SheetFile,
  StatusChoice,
} from "./types";

type Row = Omit<ChoiceRow, "isOpen">;
type Labelled<Value> = [value: Value, label: string][];

const SHOWN_SAMPLES = 3;
/** More than any real list has. A column of notes read as statuses would give thousands. */
const MAX_STATUS_ROWS = 40;

const FIELDS: Labelled<Field | null> = [
  ["title", "Title"],
  ["score", "Score"],
  ["status", "Status"],
  ["finishedAt", "Finish date"],
  ["note", "Note"],
  ["episodesWatched", "Episodes watched"],
  ["episodes", "Total episodes"],
  ["year", "Release year"],
  ["format", "Format"],
  ["altTitle", "Alternative title"],
  ["malId", "MAL ID"],
  [null, "Not imported"],
];

const SCALES: Labelled<ScoreScale> = [
  [3, "Three faces"],
  [5, "Out of 5"],
  [10, "Out of 10"],
  [20, "Out of 20"],
  [100, "Out of 100"],
];

const DATE_ORDERS: Labelled<DateOrder> = [
  ["day-first", "Day first"],
  ["month-first", "Month first"],
  ["year-first", "Year first"],
];

const OUR_STATUSES: Labelled<Status> = [
  ["watched", STATUS_NAMES.watched],
  ["watching", STATUS_NAMES.watching],
  ["plan", STATUS_NAMES.plan],
];

const STATUS_CHOICES: Labelled<StatusChoice> = [...OUR_STATUSES, ["skip", "Skip"]];

const HEADER_CHOICES: Labelled<boolean> = [
  [true, "Header"],
  [false, "No header"],
];

/** Only the rows that matter for this file: scale, date order, statuses, header, then columns. */
export function choiceRows(file: ListFile, choices: ImportChoices, plan: ImportPlan): ChoiceRow[] {
  const rows = listRows(file, choices);
  const distinct = (field: Field): string[] => [...new Set(filledCells(rows, field))];
  return [
    ...scaleRows(distinct("score"), file, choices),
    ...dateOrderRows(distinct("finishedAt"), choices),
    ...statusRows(plan, choices),
    ...(file.format === "sheet" ? [headerRow(file, choices), ...columnRows(file, choices)] : []),
  ].map((row) => ({
    ...row,
    // No single column is at fault when none holds the titles.
    isOpen: row.kind !== "column" && plan.questions.some(({ kind }) => kind === row.kind),
  }));
}

function scaleRows(cells: string[], file: ListFile, choices: ImportChoices): Row[] {
  const bare = cells.filter((cell) => readScore(cell)?.outOf === null);
  if (bare.length === 0) return [];
  const highest = bare.reduce((top, cell) => Math.max(top, readScore(cell)?.value ?? 0), 0);
  const isOffered = (scale: ScoreScale): boolean => {
    if (scale === 3) return file.format === "anilist" && highest <= 3;
    return scale !== 20 || (highest > 10 && highest <= 20);
  };
  const scales = SCALES.filter(([scale]) => scale === choices.scale || isOffered(scale));
  return [
    {
      key: "scale",
      kind: "scale",
      label: "Score scale",
      detail: sampleLine(bare),
      options: options(scales, choices.scale, (scale) => ({ kind: "scale", scale })),
    },
  ];
}

function dateOrderRows(cells: string[], choices: ImportChoices): Row[] {
  const doubtful = cells.filter((cell) => mayDependOnOrder(cell) && disagree(readDate(cell)));
  if (doubtful.length === 0) return [];
  const possible = new Set(doubtful.flatMap(readDate).map(({ order }) => order));
  const orders = DATE_ORDERS.filter(([order]) => possible.has(order));
  return [
    {
      key: "dateOrder",
      kind: "dateOrder",
      label: "Date order",
      detail: sampleLine(doubtful),
      options: options(orders, choices.dateOrder, (dateOrder) => ({
        kind: "dateOrder",
        dateOrder,
      })),
    },
  ];
}

function statusRows(plan: ImportPlan, choices: ImportChoices): Row[] {
  const rows = plan.foreignStatuses.slice(0, MAX_STATUS_ROWS).map(({ key, word, count }): Row => ({
    key,
    kind: "foreignStatus",
    label: word,
    detail: countOf(count, "title"),
    options: options(
      STATUS_CHOICES,
      choices.foreignStatuses[key] ?? FOREIGN_STATUS_START,
      (choice) => ({ kind: "foreignStatus", key, choice }),
    ),
  }));
  if (plan.withoutStatus === 0) return rows;
  return rows.concat({
    key: "defaultStatus",
    kind: "defaultStatus",
    label: "Titles without a status",
    detail: countOf(plan.withoutStatus, "title"),
    options: options(OUR_STATUSES, choices.defaultStatus, (status) => ({
      kind: "defaultStatus",
      status,
    })),
  });
}

function headerRow(file: SheetFile, choices: ImportChoices): Row {
  const { row, cells } = file.lines[file.headerIndex];
  return {
    key: "header",
    kind: "header",
    label: "Header row",
    detail: `Row ${row}: ${sampleLine(cells.filter(Boolean))}`,
    options: options(HEADER_CHOICES, choices.hasHeader, (hasHeader) => ({
      kind: "header",
      hasHeader,
    })),
  };
}

function columnRows(file: SheetFile, choices: ImportChoices): Row[] {
  return sheetColumns(file, choices.hasHeader).flatMap(({ name, samples }, column): Row[] => {
    if (samples.length === 0) return [];
    return [
      {
        key: `column:${column}`,
        kind: "column",
        label: excerpt(name) || `Column ${columnLetters(column)}`,
        detail: sampleLine([...new Set(samples)]),
        options: options(FIELDS, choices.columns[column], (field) => ({
          kind: "column",
          column,
          field,
        })),
      },
    ];
  });
}

function options<Value>(
  labelled: Labelled<Value>,
  chosen: Value | null,
  changeTo: (value: Value) => ChoiceChange,
): ChoiceOption[] {
  return labelled.map(([value, label]) => ({
    label,
    isChosen: value === chosen,
    change: changeTo(value),
  }));
}

function sampleLine(cells: string[]): string {
  return cells.slice(0, SHOWN_SAMPLES).map(excerpt).join(" · ");
}

/** A, B, … Z, AA, as a spreadsheet names its columns. */
function columnLetters(index: number): string {
  const last = String.fromCharCode("A".charCodeAt(0) + (index % 26));
  return index < 26 ? last : columnLetters(Math.floor(index / 26) - 1) + last;
}
