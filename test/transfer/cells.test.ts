import { preview, sheetWith } from "./import-helpers";

describe("scores", () => {
  it.each([
    ["8.5", 85],
    ["8,5", 85],
    ["８．５", 85],
    ["08.50", 85],
    ["8.5E+00", 85],
    ["0", 0],
    ["8 / 10", 80],
    ["4.5/5", 90],
    ["17/20", 85],
    ["87/100", 87],
    ["8 out of 10", 80],
    ["85%", 85],
    ["8点", 80],
    ["(9) Great", 90],
    ["★★★★☆", 80],
    ["★★★½☆", 70],
    ["N/A", null],
    ["—", null],
  ])("reads %s in a column out of 10", (cell, score) => {
    expect(preview(sheetWith("Score /10", cell))).toMatchObject({ scores: [score], altered: [] });
  });

  it.each([
    ["Score", ["91", "8", "72"], [91, 8, 72]],
    ["Score", ["9", "4", "7.5"], [90, 40, 75]],
    ["Score", ["4", "3/5"], [80, 60]],
    ["Score", ["★★★", "⭐️⭐️⭐️⭐️", "4½ stars", "☆2"], [60, 80, 90, 40]],
    ["Stars", ["4", "2"], [80, 40]],
    ["Rating (1–10)", ["4", "2"], [40, 20]],
    ["Score out of 100", ["4", "2"], [4, 2]],
    ["Note sur 20", ["17"], [85]],
    ["評価（5段階）", ["4"], [80]],
  ])("tells the scale of %s: %j", (name, cells, scores) => {
    expect(preview(sheetWith(name, ...cells))).toMatchObject({ scores, asks: [] });
  });

  it.each([[["4", "5"]], [["8", "7", "85"]], [["4", "3", "7"]], [["17", "12"]]])(
    "asks for the scale of %j",
    (cells) => {
      expect(preview(sheetWith("Score", ...cells)).asks).toEqual(["scale"]);
    },
  );

  it("reports each score that it rounds or leaves out", () => {
    const { scores, altered } = preview(
      sheetWith("Score /10", "9", "8.75", "11", "6/5", "-3", "A+", "1/0"),
    );
    expect(scores).toEqual([90, 88, null, null, null, null, null]);
    expect(altered.map(({ reason }) => reason)).toEqual([
      "The score “8.75” is rounded to 88.",
      "“11” isn't a score out of 10, so it is left out.",
      "“6/5” isn't a score out of 5, so it is left out.",
      "“-3” isn't a score, so it is left out.",
      "“A+” isn't a score, so it is left out.",
      "“1/0” isn't a score, so it is left out.",
    ]);
  });
});

describe("finish dates", () => {
  it.each([
    "2021/6/29",
    "2021.06.29",
    "2021. 6. 29.",
    "20210629",
    "2021年6月29日",
    "２０２１年６月２９日（火）",
    "29.06.2021",
    "6/29/2021",
    "6/29/21",
    "29/06/21",
    "29-Jun-21",
    "June 29th, 2021",
    "Tuesday, 29 June 2021",
    "29. Juni 2021",
    "29 de junio de 2021",
    "2021-Jun-29",
    "2021-06-29T23:30:00.000Z",
    "2021-06-29 00:10:00+09:00",
    "6/29/2021 11:30 PM",
    "44376",
    "44376.98",
  ])("reads %s", (cell) => {
    expect(preview(sheetWith("Finished", cell))).toMatchObject({
      dates: ["2021-06-29"],
      asks: [],
      altered: [],
    });
  });

  it.each([
    ["2021", "2021"],
    ["2021-00-15", "2021"],
    ["2021-5", "2021-05"],
    ["05/2021", "2021-05"],
    ["May 2021", "2021-05"],
    ["May-21", "2021-05"],
    ["2021年5月", "2021-05"],
    ["12/31/98", "1998-12-31"],
    ["04/04/2021", "2021-04-04"],
    ["2026-06-15", "2026-06-15"],
    ["0000-00-00", null],
    ["?", null],
  ])("invents no part of %s", (cell, date) => {
    expect(preview(sheetWith("Finished", cell))).toMatchObject({
      dates: [date],
      asks: [],
      altered: [],
    });
  });

  it.each([
    ["2021-02-30", "isn't a finish date"],
    ["May 21", "isn't a finish date"],
    ["last summer", "isn't a finish date"],
    ["1899-12-30", "isn't a finish date"],
    ["2026-06-16", "in the future"],
    ["2027", "in the future"],
  ])("reports %s", (cell, reason) => {
    expect(preview(sheetWith("Finished", cell))).toMatchObject({
      dates: [null],
      altered: [{ row: 2, reason: expect.stringContaining(reason) }],
    });
  });

  it("takes the order from the column's other dates", () => {
    expect(preview(sheetWith("Finished", "03/04/2021", "25/04/2021")).dates[0]).toBe("2021-04-03");
    expect(preview(sheetWith("Finished", "03/04/2021", "04/25/2021")).dates[0]).toBe("2021-03-04");
  });

  it("asks where the other dates contradict each other", () => {
    expect(preview(sheetWith("Finished", "03/04/2021", "25/04/2021", "04/26/2021"))).toMatchObject({
      asks: ["dateOrder"],
      dates: [null, "2021-04-25", "2021-04-26"],
    });
  });

  it("asks whether a short year comes first", () => {
    const sheet = sheetWith("Finished", "21/06/20");
    const { options } = preview(sheet).rows[0];
    expect(options.map(({ label }) => label)).toEqual(["Day first", "Year first"]);
    expect(preview(sheet, { changes: [options[1].change] }).dates).toEqual(["2021-06-20"]);
  });
});

describe("statuses", () => {
  it.each([
    [
      "watched",
      ["COMPLETED", "Finished.", "✅ Done", "Watched x2", "2. Seen", "視聴済み", "Ｗａｔｃｈｅｄ"],
    ],
    ["watching", ["Currently Watching", "in_progress", "Re-watching", "視聴中"]],
    ["plan", ["plan-to-watch", "PTW", "Not watched", "見たい"]],
  ])("knows the spellings of %s", (status, cells) => {
    expect(preview(sheetWith("Status", ...cells))).toMatchObject({
      statuses: cells.map(() => status),
      foreignStatuses: [],
    });
  });

  it("groups the spellings of each foreign word", () => {
    const cells = [
      "On-Hold",
      "on hold",
      "Dropped (ep 3)",
      "Dropped",
      "constructor",
      "Watched 3/12",
    ];
    const { foreignStatuses, entries } = preview(sheetWith("Status", ...cells));
    expect(foreignStatuses.map(({ count }) => count)).toEqual([2, 2, 1, 1]);
    expect(entries).toMatchObject(cells.map((note) => ({ status: "watching", note })));
  });

  it("reads a column of ticks, where empty means not yet", () => {
    expect(preview(sheetWith("Watched?", "TRUE", "✓", "no", "")).statuses).toEqual([
      "watched",
      "watched",
      "plan",
      "plan",
    ]);
  });
});

describe("numbers and text", () => {
  it.each([
    ["Episodes", "1,100", { episodes: 1100 }],
    ["Episodes", "12.0", { episodes: 12 }],
    ["話数", "全１２話", { episodes: 12 }],
    ["Episodes", "5/12", { episodesWatched: 5, episodes: 12 }],
    ["Progress", "5 of 12 eps", { episodesWatched: 5, episodes: 12 }],
    ["Episodes", "412/?", { episodesWatched: 412, episodes: null }],
    ["Year", "Spring 2016", { year: 2016 }],
    ["Release date", "7/16/88", { year: 1988, finishedAt: null }],
    ["MAL link", "https://myanimelist.example/anime/457/Mushishi", { malId: 457 }],
    ["MAL ID", "0", { malId: null }],
  ])("reads %s %s", (name, cell, fields) => {
    expect(preview(sheetWith(name, cell))).toMatchObject({ entries: [fields], altered: [] });
  });

  it.each([
    ["Episodes", "12.5"],
    ["Episodes", "-1"],
    ["Episodes", "1000000"],
    ["Year", "old"],
    ["MAL ID", "1e99"],
  ])("reports %s %s", (name, cell) => {
    expect(preview(sheetWith(name, cell)).altered).toMatchObject([
      { reason: expect.stringContaining(`“${cell}” isn't`) },
    ]);
  });

  it("names everything that it cuts in a row, a foreign status counted into the note", () => {
    const { entries, altered } = preview(
      `Title,Status,Note\n${"T".repeat(301)},Dropped,${"n".repeat(495)}`,
    );
    expect(entries).toMatchObject([
      { title: "T".repeat(300), note: `Dropped\n${"n".repeat(492)}` },
    ]);
    expect(altered[0].reason).toBe(
      "“Dropped” becomes Watching and starts the note. The title is cut to 300 characters. The note is cut to 500 characters.",
    );
  });
});
