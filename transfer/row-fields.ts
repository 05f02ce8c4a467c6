import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "@/contract/text";
import { cutToLimit, EARLIEST_YEAR, type Entry } from "@/model";

import { quoted } from "./cells/cell-text";
import { disagree, isNoDate, readDate } from "./cells/date-cell";
import { readEpisodes, readMalId, readYear } from "./cells/number-cell";
import { exactScore, readScore } from "./cells/score-cell";
import { titleCell } from "./list-rows";
import type { Field, ImportChoices, ListRow } from "./types";

export interface ReadingRules extends Pick<ImportChoices, "scale" | "dateOrder"> {
  today: string;
  keepsSpacing: boolean;
}

interface Remarks {
  /** A sentence for each way in which the fields differ from the row. */
  changes: string[];
  waitsFor: ("scale" | "dateOrder")[];
}

interface RowFields extends Remarks {
  fields: Pick<Entry, Exclude<Field, "status">>;
}

const MAX_FORMAT_LENGTH = 40;
/** All but the ideographic space, which belongs to many Japanese titles. */
const SPACING = /[^\S\u3000]+/g;

/** Turns a row's cells into valid fields. A cell that can't be used is left out, with a remark. */
export function rowFields(cells: ListRow["cells"], rules: ReadingRules): RowFields {
  const remarks: Remarks = { changes: [], waitsFor: [] };
  const name = (cell: string, noun: string): string =>
    cut(rules.keepsSpacing ? cell : cell.replace(SPACING, " "), MAX_TITLE_LENGTH, noun, remarks);
  const title = titleCell(cells);
  const altTitle = title === cells.title ? cells.altTitle : "";
  const fields = {
    title: name(title, "title"),
    altTitle: altTitle ? name(altTitle, "alternative title") : null,
    score: cells.score ? score(cells.score, rules, remarks) : null,
    finishedAt: cells.finishedAt ? finishedAt(cells.finishedAt, rules, remarks) : null,
    note: cut(cells.note ?? "", MAX_NOTE_LENGTH, "note", remarks),
    year: read(cells.year, readYear, "a year", remarks),
    format: cut(cells.format ?? "", MAX_FORMAT_LENGTH, "format", remarks) || null,
    malId: read(cells.malId, readMalId, "a MAL ID", remarks) || null,
    ...episodes(cells, remarks),
  };
  return { fields, changes: remarks.changes, waitsFor: remarks.waitsFor };
}

function score(cell: string, { scale }: ReadingRules, remarks: Remarks): number | null {
  const reading = read(cell, readScore, "a score", remarks);
  if (!reading) return null;
  const exact = exactScore(reading, scale ?? 100);
  if (exact === null) {
    return leaveOut(cell, `isn't a score out of ${reading.outOf ?? scale ?? 100}`, remarks);
  }
  if (reading.outOf === null && scale === null) {
    remarks.waitsFor.push("scale");
    return null;
  }
  const rounded = Math.round(exact);
  if (rounded !== exact)
    remarks.changes.push(`The score ${quoted(cell)} is rounded to ${rounded}.`);
  return rounded;
}

function finishedAt(cell: string, rules: ReadingRules, remarks: Remarks): string | null {
  if (isNoDate(cell)) return null;
  const readings = readDate(cell).filter(({ date }) => date >= String(EARLIEST_YEAR));
  if (readings.length === 0) return leaveOut(cell, "isn't a finish date", remarks);

  const inOrder = readings.find(({ order }) => order === rules.dateOrder);
  const past = (inOrder ? [inOrder] : readings).filter(({ date }) => date <= rules.today);
  if (past.length === 0) return leaveOut(cell, "is a finish date in the future", remarks);
  if (!disagree(past)) return past[0].date;
  if (rules.dateOrder) return leaveOut(cell, "isn't a date in the chosen order", remarks);
  remarks.waitsFor.push("dateOrder");
  return null;
}

/** Either column may hold both numbers, as in "5/12". */
function episodes(
  cells: ListRow["cells"],
  remarks: Remarks,
): Pick<Entry, "episodes" | "episodesWatched"> {
  const watched = read(cells.episodesWatched, readEpisodes, "a number of episodes", remarks);
  const all = read(cells.episodes, readEpisodes, "a number of episodes", remarks);
  if (all?.total !== undefined) {
    return { episodes: all.total, episodesWatched: watched?.count ?? all.count };
  }
  return { episodes: all?.count ?? watched?.total ?? null, episodesWatched: watched?.count ?? 0 };
}

function read<Value>(
  cell: string | undefined,
  reader: (cell: string) => Value | null,
  noun: string,
  remarks: Remarks,
): Value | null {
  return cell ? (reader(cell) ?? leaveOut(cell, `isn't ${noun}`, remarks)) : null;
}

function cut(text: string, limit: number, noun: string, remarks: Remarks): string {
  // A text of nothing but combining marks has no whole character to stop at.
  const kept = cutToLimit(text, limit) || text.slice(0, limit);
  if (kept !== text) remarks.changes.push(`The ${noun} is cut to ${limit} characters.`);
  return kept;
}

function leaveOut(cell: string, fault: string, remarks: Remarks): null {
  remarks.changes.push(`${quoted(cell)} ${fault}, so it is left out.`);
  return null;
}
