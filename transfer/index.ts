import type { Entry } from "@/model";

import type { ChoiceChange, ChoiceRow, ImportChoices, ImportPlan, ListFile } from "./types";

export { FileError, MAX_FILE_BYTES, refuseOversized } from "./file-text";
export type * from "./types";

/** Throws a `FileError` whose message is for the user. */
export declare function readList(bytes: Uint8Array): ListFile;
/** "MyAnimeList export", "AniList list" or "Spreadsheet". */
export declare function formatName(file: ListFile): string;
export declare function initialChoices(file: ListFile): ImportChoices;
/** Applies one change, and redoes the guesses that depend on it. */
export declare function changeChoices(
  file: ListFile,
  choices: ImportChoices,
  change: ChoiceChange,
): ImportChoices;
export declare function planImport(
  file: ListFile,
  choices: ImportChoices,
  existing: readonly Entry[],
  now: Date,
): ImportPlan;
/** Only the rows that matter for this file: scale, date order, statuses, header, then columns. */
export declare function choiceRows(
  file: ListFile,
  choices: ImportChoices,
  plan: ImportPlan,
): ChoiceRow[];
/** Starts with a byte order mark: write it as UTF-8, unchanged. */
export declare function writeCsv(entries: readonly Entry[]): string;
