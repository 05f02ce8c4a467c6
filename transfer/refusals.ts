import { formatCount, MAX_ENTRIES } from "@/model";

import { FileError } from "./file-text";

/** A little over what a log holds, since headings and repeats add nothing. */
const MAX_ROWS = MAX_ENTRIES * 1.25;

export const SAVE_AS_CSV =
  'Open it in your spreadsheet app, save it as "CSV UTF-8", and pick that.';

const REFUSALS = {
  empty: "This list has no titles. Check that it is the right file, or export it again.",
  damaged: "This file is cut off or damaged. Download or export it again.",
  unknown:
    "This file isn't a list that Hyakulog can read. Pick a MyAnimeList export, an AniList list or a CSV file.",
  binary: `This file isn't UTF-8 text. ${SAVE_AS_CSV}`,
  workbook:
    'This is a spreadsheet workbook or a zip archive. Save the sheet as "CSV UTF-8", or unpack the archive, and pick that file.',
  backup: 'This is a Hyakulog backup, not a list. Open it with "Restore from file" in Settings.',
  manga: "This is a manga list. Export your anime list and pick that instead.",
  idsOnly:
    "This file has ids but no titles, as Kitsu's export and AniList's account data do. Bring the list into MyAnimeList and export it from there, which adds the titles.",
  errorAnswer:
    "This file holds an error message in place of a list. Check the user name and that the list isn't private, then save it again.",
  tooManyRows: `This file has too many rows: a log holds at most ${formatCount(MAX_ENTRIES)} titles. Check that it is the right file, or remove some rows.`,
  tooManyColumns:
    "This file has too many columns to be a list. Keep one title to a row, and remove the columns that you don't need.",
};

export function refusal(cause: keyof typeof REFUSALS): FileError {
  return new FileError(REFUSALS[cause]);
}

export function refuseTooManyRows(count: number): void {
  if (count > MAX_ROWS) throw refusal("tooManyRows");
}
