import * as fc from "fast-check";
import Papa from "papaparse";

import { localDay, MAX_EPISODES, STATUSES, type Entry } from "@/model";
import { writeCsv } from "@/transfer";

import { fixture, logEntry, NOW, preview } from "./import-helpers";

const cellsOf = (csv: string) =>
  Papa.parse<string[]>(csv, { delimiter: ",", newline: "\r\n" }).data;
const content = (entries: Entry[]) => entries.map((entry) => ({ ...entry, id: "", source: "" }));

test("the export starts with a byte order mark, and has a header and a row for each title", () => {
  const frieren = logEntry("葬送のフリーレン", {
    score: 96,
    status: "watched",
    finishedAt: "2024-03-22",
    note: 'Quiet, "kind"',
    episodesWatched: 28,
    episodes: 28,
    year: 2023,
    format: "TV",
    altTitle: "Frieren",
    malId: 52991,
  });
  expect(writeCsv([frieren, logEntry("Steins;Gate")]).split("\r\n")).toEqual([
    "\ufeffTitle,Score (0-100),Status,Finished,Note,Episodes watched,Episodes,Year,Format,Alternative title,MAL ID",
    '葬送のフリーレン,96,Watched,2024-03-22,"Quiet, ""kind""",28,28,2023,TV,Frieren,52991',
    '"Steins;Gate",,Plan to Watch,,,0,,,,,',
    "",
  ]);
});

test.each([
  "=1+1",
  "+A-Channel",
  "-1+1",
  "@SUM(A1)",
  " =1",
  "＝1",
  "=1\n+1",
  "'=1",
  "22/7",
  "009-1",
])("%j stays text in a spreadsheet", (title) => {
  expect(cellsOf(writeCsv([logEntry(title)]))[1][0]).toBe(`'${title}`);
});

test.each(["sheet.csv", "mal.xml", "anilist.json"])("%s survives export and import", (name) => {
  const { entries } = preview(fixture(name));
  expect(preview(writeCsv(entries)).entries).toEqual(entries);
});

test("an export still imports once a spreadsheet has added totals and semicolons", () => {
  const { entries } = preview(fixture("sheet.csv"));
  const resaved = Papa.unparse([...cellsOf(writeCsv(entries)), ["Total", "167"]], {
    delimiter: ";",
  });
  expect(preview(resaved).entries).toEqual(entries);
});

test("two entries that look alike both come back", () => {
  expect(
    preview(writeCsv([logEntry("Dororo", { score: 3 }), logEntry("Dororo", { score: 4 })])).scores,
  ).toEqual([3, 4]);
});

test("any log comes back the same, with no question asked and no cell a formula", () => {
  const awkward = fc.constantFrom(
    ...`"',;|\t\r\n =+-@0/\0\ufeff\u200b\u3000`,
    "\r\n",
    "N/A",
    "Total",
    "Title",
    "Watched",
    "sep=;",
    "22/7",
    "# ",
  );
  const text = fc.oneof(
    fc.string({ unit: "binary", maxLength: 40 }),
    fc.string({ unit: awkward, maxLength: 5 }),
    fc.string({
      unit: fc.oneof(awkward, fc.string({ unit: "grapheme", maxLength: 1 })),
      maxLength: 4,
    }),
  );
  const day = fc.date({ min: new Date(1900, 0, 2), max: NOW, noInvalidDate: true }).map(localDay);
  const entry = fc
    .record({
      title: text.filter((title) => /\S/.test(title)),
      altTitle: text.map((altTitle) => altTitle || null),
      format: text.map((format) => format || null),
      note: fc.oneof(text, fc.string({ unit: "binary", maxLength: 500, size: "max" })),
      status: fc.constantFrom(...STATUSES),
      score: fc.option(fc.nat(100)),
      finishedAt: fc.option(
        fc.tuple(day, fc.constantFrom(4, 7, 10)).map(([date, length]) => date.slice(0, length)),
      ),
      year: fc.option(fc.integer({ min: 1000, max: 9999 })),
      malId: fc.option(fc.integer({ min: 1 })),
      episodes: fc.option(fc.nat(MAX_EPISODES)),
      episodesWatched: fc.nat(MAX_EPISODES),
    })
    .map(({ title, ...fields }) => logEntry(title, fields));

  fc.assert(
    fc.property(fc.array(entry, { minLength: 1 }), (log) => {
      const csv = writeCsv(log);
      const back = preview(csv);
      expect(content(back.entries)).toEqual(content(log));
      expect(back).toMatchObject({ asks: [], skipped: [], altered: [] });
      expect(
        cellsOf(csv)
          .flat()
          .filter((cell) => /^\s*[=+\-@]/.test(cell)),
      ).toEqual([]);
    }),
    { numRuns: 300 },
  );
});
