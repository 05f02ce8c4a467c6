import type { EntryDraft, Status } from "@/model";

/** What a column of a spreadsheet can be read as. */
export type Field =
  | "title"
  | "altTitle"
  | "score"
  | "status"
  | "finishedAt"
  | "note"
  | "episodesWatched"
  | "episodes"
  | "year"
  | "format"
  | "malId";

/** The top score. 3 stands for AniList's three faces. */
export type ScoreScale = 3 | 5 | 10 | 20 | 100;

export type DateOrder = "day-first" | "month-first" | "year-first";

export type StatusChoice = Status | "skip";

/** One title as the file spells it. */
export interface ListRow {
  /** The row's number in a spreadsheet, or the title's place in a tracker's file, from 1. */
  row: number;
  cells: Partial<Record<Field, string>>;
  /** Set where the row is no title at all, such as a sheet's totals. */
  skipReason?: string;
  /** Set where the row may not have been read as its writer meant. */
  doubt?: string;
}

export interface TrackerFile {
  format: "mal" | "anilist";
  rows: ListRow[];
  /** Null where the file doesn't say. */
  scale: ScoreScale | null;
}

export interface SheetLine {
  row: number;
  cells: string[];
}

export interface SheetFile {
  format: "sheet";
  /** Every line that isn't blank. */
  lines: SheetLine[];
  /** The index in `lines` of the header, or of the line that would be it. */
  headerIndex: number;
  seemsToHaveHeader: boolean;
  /** Every row of our own export is a title, and its text is exact. */
  isOwnExport: boolean;
}

export type ListFile = TrackerFile | SheetFile;

/** Everything that the preview lets the user change. Change it through `changeChoices`. */
export interface ImportChoices {
  hasHeader: boolean;
  /** What each column is read as, or null to leave it out. Empty for a tracker's file. */
  columns: (Field | null)[];
  /** Null while it can't be told. */
  scale: ScoreScale | null;
  /** Null while it can't be told. */
  dateOrder: DateOrder | null;
  /** For rows without a status. */
  defaultStatus: Status;
  /** By `ForeignStatus.key`. */
  foreignStatuses: Record<string, StatusChoice>;
}

export type SheetLayout = Pick<ImportChoices, "hasHeader" | "columns">;

export type ChoiceChange =
  | { kind: "header"; hasHeader: boolean }
  | { kind: "column"; column: number; field: Field | null }
  | { kind: "scale"; scale: ScoreScale }
  | { kind: "dateOrder"; dateOrder: DateOrder }
  | { kind: "defaultStatus"; status: Status }
  | { kind: "foreignStatus"; key: string; choice: StatusChoice };

export interface ChoiceOption {
  label: string;
  isChosen: boolean;
  /** Hand this to `changeChoices` when the option is picked. */
  change: ChoiceChange;
}

/** One thing that the user can change, ready to draw as a label with a menu or segments. */
export interface ChoiceRow {
  /** Unique among a file's rows, and the same after any change. */
  key: string;
  kind: ChoiceChange["kind"];
  /** "Score scale", "On-Hold", "Personal rating", "Column B". */
  label: string;
  /** Sample values, or how many titles it affects. */
  detail: string;
  /** True while the import waits for this answer. No option is chosen then. */
  isOpen: boolean;
  options: ChoiceOption[];
}

export interface RowTitle {
  row: number;
  /** Empty where the row has none. */
  title: string;
}

export interface RowNotice extends RowTitle {
  /** One or more whole sentences. A row has one notice at most, so `row` is a unique key. */
  reason: string;
}

/** A status that the file has and we don't, such as On-Hold. */
export interface ForeignStatus {
  key: string;
  /** As the file first spells it. */
  word: string;
  count: number;
}

export interface OpenQuestion {
  /** The kind of `ChoiceRow` that answers it. */
  kind: "column" | "scale" | "dateOrder";
  text: string;
}

export interface ImportPlan {
  /** In file order. A score or date that waits for an answer is null meanwhile. */
  drafts: EntryDraft[];
  alreadyInLog: RowTitle[];
  skipped: RowNotice[];
  /** Rows that are added, but not quite as the file has them. */
  altered: RowNotice[];
  foreignStatuses: ForeignStatus[];
  /** How many rows take `ImportChoices.defaultStatus`. */
  withoutStatus: number;
  questions: OpenQuestion[];
  /** Why the log can't take this import, as a message for the user. */
  refusal: string | null;
  /** There is something to add, no open question and no refusal. */
  canImport: boolean;
}
