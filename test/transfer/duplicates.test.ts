import { logEntry, preview } from "./import-helpers";

const HEADER = "Title,MAL ID,Year\n";

test.each([
  ["the same id under another title", "Hunter x Hunter", { malId: 136 }, "HxH,136,", true],
  [
    "the same title under another id",
    "Hunter x Hunter",
    { malId: 136 },
    "Hunter x Hunter,11061,",
    false,
  ],
  ["other case and spacing", "Odd Taxi", {}, "ODDTAXI,,", true],
  ["an id only in the log", "Odd Taxi", { malId: 1 }, "odd  taxi,,", true],
  ["an id only in the file", "Odd Taxi", {}, "Odd Taxi,1,", true],
  ["a decomposed accent", "Pokémon", {}, "Poke\u0301mon,,", true],
  ["other punctuation", "New Game!", {}, "New Game!!,,", false],
  ["another year", "Dororo", { year: 1969 }, "Dororo,,2019", false],
  ["the same year", "Dororo", { year: 2019 }, "Dororo,,2019", true],
  ["a year only in the log", "Dororo", { year: 1969 }, "Dororo,,", true],
  ["a year only in the file", "Dororo", {}, "Dororo,,2019", true],
])("%s", (_kind, title, fields, row, isSame) => {
  const { drafts, alreadyInLog } = preview(HEADER + row, { log: [logEntry(title, fields)] });
  expect([alreadyInLog.length, drafts.length]).toEqual(isSame ? [1, 0] : [0, 1]);
});

test("a show that the file repeats is added once, and the repeat is reported", () => {
  expect(preview(`${HEADER}Dororo,,1969\nDororo,,2019\ndororo,,2019`)).toMatchObject({
    titles: ["Dororo", "Dororo"],
    skipped: [{ row: 4, title: "dororo", reason: "It is the same show as row 3." }],
  });
});

test("titles that are already in the log raise no question", () => {
  expect(preview("Title,Score\nAkira,4\nMonster,", { log: [logEntry("Akira")] })).toMatchObject({
    asks: [],
    canImport: true,
  });
});
