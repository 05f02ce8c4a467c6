import { mostly } from "../cells/cell-text";
import { readDate } from "../cells/date-cell";
import { readEpisodes, readMalId, readYear } from "../cells/number-cell";
import { exactScore, readScore } from "../cells/score-cell";
import { isStatusWord, readTick } from "../cells/status-cell";
import type { Field } from "../types";
import { isPersonalName, meaningsOf } from "./column-names";
import { isValue } from "./find-header";
import type { SheetColumn } from "./sheet-columns";

type Guess = [column: number, field: Field];

const YEAR = /^(19|20)\d\d$/;
const FORMAT = /^(tv|movie|film|ova|ona|special)$/i;

const HOLDS: Record<Field, (cell: string) => boolean> = {
  title: () => true,
  altTitle: () => true,
  // "Note" is also French and German for a score.
  note: (cell) => !isScore(cell),
  format: () => true,
  score: isScore,
  status: (cell) => isStatusWord(cell) || readTick(cell) !== null,
  finishedAt: (cell) => cell.startsWith("0000") || readDate(cell).length > 0,
  episodesWatched: (cell) => readEpisodes(cell) !== null && !YEAR.test(cell),
  episodes: (cell) => readEpisodes(cell) !== null,
  year: (cell) => readYear(cell) !== null,
  malId: (cell) => readMalId(cell) !== null,
};

/** What a column without a known name is taken for, from the most to the least telling. */
const LOOKS_LIKE: [Field, (samples: string[]) => boolean][] = [
  ["status", (samples) => mostly(samples, isStatusWord)],
  ["format", (samples) => mostly(samples, (cell) => FORMAT.test(cell))],
  ["title", (samples) => mostly(samples, (cell) => !isValue(cell))],
  // A short list may be all titles such as "86".
  ["title", (samples) => samples.length > 0 && !countsRows(samples)],
  ["year", (samples) => mostly(samples, (cell) => YEAR.test(cell))],
  ["score", (samples) => mostly(samples, isScore) && !countsRows(samples)],
  ["finishedAt", (samples) => mostly(samples, (cell) => /\D/.test(cell) && HOLDS.finishedAt(cell))],
  ["note", (samples) => mostly(samples, (cell) => !isValue(cell))],
];

/** Each field goes to one column at most. */
export function guessColumns(columns: SheetColumn[]): (Field | null)[] {
  const byName = guessesByName(columns);
  // Where the names make sense, an unknown one ("Rank", "Started") is something that we don't keep.
  const byValues = guessesByValues(columns).filter(
    ([, field]) => byName.length === 0 || field === "title",
  );
  const fields: (Field | null)[] = columns.map(() => null);
  for (const [column, field] of [...byName, ...byValues]) {
    if (!fields.includes(field)) fields[column] ??= field;
  }
  return fields;
}

/** Best first: the values fit, then the name says "my", then it is the more usual name. */
function guessesByName(columns: SheetColumn[]): Guess[] {
  return columns
    .flatMap(({ name, samples }, column) =>
      meaningsOf(name)
        .map(({ field, rarity }) => ({
          column,
          field,
          rarity,
          fits: Number(mostly(samples, HOLDS[field])),
          isPersonal: Number(isPersonalName(name)),
        }))
        .sort((one, other) => one.rarity - other.rarity)
        // Unreadable values are reported under the name's usual meaning, not dropped unseen.
        .filter(({ fits }, index) => fits || index === 0),
    )
    .sort(
      (one, other) =>
        other.fits - one.fits || other.isPersonal - one.isPersonal || one.rarity - other.rarity,
    )
    .map(({ column, field }) => [column, field]);
}

function guessesByValues(columns: SheetColumn[]): Guess[] {
  return LOOKS_LIKE.flatMap(([field, test]) =>
    columns.flatMap(({ samples }, column): Guess[] => (test(samples) ? [[column, field]] : [])),
  );
}

function isScore(cell: string): boolean {
  const reading = readScore(cell);
  return reading !== null && exactScore(reading, 100) !== null;
}

function countsRows(samples: string[]): boolean {
  const first = Number(samples[0]);
  return (
    samples.length > 1 && first <= 1 && samples.every((cell, at) => Number(cell) === first + at)
  );
}
