import { formatName } from "@/transfer";

import { fixture, preview, refusalOf } from "./import-helpers";

describe.each(["mal.xml", "mal.xml.gz"])("%s", (name) => {
  it("gives seven titles, whatever its header counts", () => {
    const { summary, entries, file } = preview(fixture(name));
    expect(formatName(file)).toBe("MyAnimeList export");
    expect(summary).toEqual([
      ["86", "watched", 90, "2021-06-20"],
      ["New Game!", "watched", 70, "2016"],
      ["New Game!!", "watched", 80, "2017-09"],
      ["K", "watched", null, null],
      ["One Piece", "watching", 100, null],
      ["Ranma ½", "watching", 40, null],
      ["Mushishi", "plan", null, null],
    ]);
    expect(entries.map(({ note }) => note)).toEqual([
      "",
      "",
      "Café scenes & deadlines\nBetter than the first",
      "",
      "On-Hold",
      "Dropped\nToo slow for me",
      "",
    ]);
    expect(entries[4]).toMatchObject({
      source: "import",
      sourceId: null,
      malId: 900005,
      format: "TV",
      episodes: null,
      episodesWatched: 412,
    });
  });

  it("adds nothing the second time", () => {
    const again = preview(fixture(name), { log: preview(fixture(name)).entries });
    expect(again).toMatchObject({ drafts: [], altered: [], canImport: false });
    expect(again.alreadyInLog).toHaveLength(7);
  });
});

test("mal-one-title.xml", () => {
  expect(preview(fixture("mal-one-title.xml")).entries).toMatchObject([
    { title: "Odd Taxi", status: "watching", score: null, episodesWatched: 5, episodes: 13 },
  ]);
});

test("mal-commented-out.xml", () => {
  expect(preview(fixture("mal-commented-out.xml")).entries).toMatchObject([
    { title: "Ping Pong", malId: 900009, finishedAt: "2020-02-29" },
    { title: "A Short With No Id", malId: null, score: 60 },
  ]);
});

test("mal-long-note.xml", () => {
  const { entries, altered } = preview(fixture("mal-long-note.xml"));
  expect(altered).toEqual([
    { row: 1, title: "Monster", reason: "The note is cut to 500 characters." },
  ]);
  expect(entries[0].note).toBe(`${"長".repeat(499)}🎬`);
});

test.each([
  ["mal-empty.xml", "has no titles"],
  ["mal-manga.xml", "manga list"],
  ["ids-without-titles.xml", "ids but no titles"],
  ["sheet-shift-jis.csv", /isn't UTF-8.*"CSV UTF-8"/],
])("%s is refused", (name, message) => {
  expect(refusalOf(fixture(name))).toMatch(message);
});

test("anilist.json", () => {
  const { summary, entries, skipped } = preview(fixture("anilist.json"));
  expect(summary).toEqual([
    ["Attack on Titan", "watched", 87, "2013-09-29"],
    ["Yuru Camp△", "watching", 91, "2018-03"],
    ["Planetes", "plan", null, null],
  ]);
  expect(entries).toMatchObject([
    { altTitle: "Shingeki no Kyojin", malId: 900014, note: "Still holds up", episodesWatched: 25 },
    { altTitle: null, malId: null },
    { altTitle: null },
  ]);
  expect(skipped).toEqual([]);
});

test("sheet.csv", () => {
  const { summary, entries, canImport } = preview(fixture("sheet.csv"));
  expect(summary).toEqual([
    ["Odd Taxi", "watched", 86, "2021-06-29"],
    ["Mars of Destruction", "watched", 0, null],
    ["+A-Channel", "plan", null, null],
    ["Dandadan", "watching", 81, null],
  ]);
  expect(entries.map(({ note }) => note)).toEqual(['Tight, "funny"\nand sad', "", "=1+1", ""]);
  expect(canImport).toBe(true);
});

test("sheet-semicolons.csv", () => {
  const { summary, choices, skipped, asks } = preview(fixture("sheet-semicolons.csv"));
  expect([choices.scale, asks]).toEqual([10, []]);
  expect(summary).toEqual([
    ["Steins;Gate", "watched", 85, "2020-12-24"],
    ["Pokémon", "watching", 70, null],
    ["Monster", "plan", null, null],
  ]);
  expect(skipped).toEqual([{ row: 1, title: "My anime", reason: "It is above the table." }]);
});

test("sheet-bad-row.csv", () => {
  const { summary, altered, skipped, rows } = preview(fixture("sheet-bad-row.csv"));
  expect(summary).toEqual([
    ["Akira", "watched", 91, "2021-01-02"],
    ["Paprika", "watched", null, "2021-01-03"],
    ["Redline", "watched", 88, "2012"],
  ]);
  expect(altered).toEqual([
    { row: 3, title: "Paprika", reason: "“great” isn't a score, so it is left out." },
  ]);
  expect(skipped).toEqual([{ row: 4, title: "", reason: "It has no title." }]);
  expect(rows.find(({ kind }) => kind === "defaultStatus")?.detail).toBe("3 titles");
});

test("sheet-ambiguous.csv", () => {
  const before = preview(fixture("sheet-ambiguous.csv"));
  expect(before).toMatchObject({
    asks: ["scale", "dateOrder"],
    canImport: false,
    scores: [null, null],
    dates: [null, null],
  });
  const open = before.rows.filter(({ isOpen }) => isOpen);
  expect(open.map(({ options }) => options.map(({ label }) => label))).toEqual([
    ["Out of 5", "Out of 10", "Out of 100"],
    ["Day first", "Month first"],
  ]);

  const changes = open.map(({ options }) => options[0].change);
  expect(preview(fixture("sheet-ambiguous.csv"), { changes })).toMatchObject({
    canImport: true,
    scores: [100, 90],
    dates: ["2021-04-03", "2021-06-05"],
  });
});

test("sheet-no-header.csv", () => {
  expect(preview(fixture("sheet-no-header.csv"))).toMatchObject({
    titles: ["葬送のフリーレン", "ゴブリンスレイヤー"],
    scores: [96, 72],
    choices: { hasHeader: false },
  });
});
