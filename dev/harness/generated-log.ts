import * as fc from "fast-check";

import { createSeries, localDay, STATUSES, type Entry, type Log } from "@/model";

import { buildCoverUrl } from "../server/cover-routes";
import { API_ORIGIN } from "./browser";
import { buildLog } from "./sample-log";

const WORDS =
  "The of Blue night Sword café girl's & season, journey 葬送 の 魔法 少女 物語 ゴブリン ½".split(
    " ",
  );

/** In each block of this many entries, the first `SEASONS_PER_SERIES` form one series. */
const SERIES_INTERVAL = 25;
const SEASONS_PER_SERIES = 3;

function createPhraseArbitrary(maxWordCount: number): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: maxWordCount, size: "max" })
    .map((words) => words.join(" "));
}

const dateArbitrary = fc.date({
  min: new Date(2005, 0),
  max: new Date(2026, 0),
  noInvalidDate: true,
});

const fieldsArbitrary = fc.record({
  id: fc.uuid({ version: 4 }),
  title: createPhraseArbitrary(6),
  altTitle: fc.option(createPhraseArbitrary(4), { freq: 2 }),
  note: fc.oneof({ arbitrary: fc.constant(""), weight: 2 }, createPhraseArbitrary(30)),
  status: fc.constantFrom(...STATUSES),
  score: fc.option(fc.integer({ min: 30, max: 100 })),
  episodes: fc.integer({ min: 12, max: 50 }),
  episodesWatched: fc.nat(12),
  year: fc.integer({ min: 1980, max: 2025 }),
  updatedAt: dateArbitrary.map((date) => date.toISOString()),
  finishedAt: fc.option(dateArbitrary.map(localDay)),
});

/** A pseudo-random log with mixed scripts, notes, covers and series. `seed` determines it. */
export function generateLog(entryCount: number, seed: number): Log {
  const entries = fc
    .sample(fieldsArbitrary, { seed, numRuns: entryCount, unbiased: true })
    .map((fields, index): Partial<Entry> => {
      const isSeason = index % SERIES_INTERVAL < SEASONS_PER_SERIES;
      return {
        ...fields,
        source: "import",
        title: `${fields.title} ${index}`,
        format: "TV",
        malId: index + 1,
        coverUrl: buildCoverUrl(API_ORIGIN, index),
        seriesId: isSeason ? `s${Math.floor(index / SERIES_INTERVAL)}` : null,
      };
    });
  const series = entries
    .filter((_entry, index) => index % SERIES_INTERVAL === 0)
    .map(({ title, score = null }, index) => ({
      ...createSeries(`${title} series`, `s${index}`, new Date(2005, 0)),
      score,
    }));
  return { ...buildLog(entries, { seriesBeta: true }), series };
}
