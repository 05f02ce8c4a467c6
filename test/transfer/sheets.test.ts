import Papa from "papaparse";

import { fixtureText, preview } from "./import-helpers";

describe("a re-saved sheet", () => {
  const csv = fixtureText("sheet.csv");
  const table = Papa.parse<string[]>(csv.trim()).data;
  const [header, ...body] = table;
  const named = (names: string) => Papa.unparse([names.split(","), ...body]);

  it.each([
    ["CRLF and a byte order mark", `\ufeff${csv.replace(/\n/g, "\r\n")}`],
    ["CR", csv.replace(/\n/g, "\r")],
    ["mixed line ends", csv.replace("\n", "\r\n")],
    ["tabs", Papa.unparse(table, { delimiter: "\t" })],
    ["bars", Papa.unparse(table, { delimiter: "|" })],
    ["a sep= line", `sep=;\r\n${Papa.unparse(table, { delimiter: ";" })}`],
    ["spaces around quoted cells", Papa.unparse(table, { delimiter: " , ", quotes: true })],
    ["title rows", `My anime\nKept since 2019, mostly\n\n${csv}`],
    [
      "blank rows and columns",
      Papa.unparse(
        table.flatMap((row) => [
          ["", ...row, ""],
          ["", ""],
        ]),
      ),
    ],
    ["reversed columns", Papa.unparse(table.map((row) => [...row].reverse()))],
    ["numbered rows", Papa.unparse(table.map((row, index) => [index || "#", ...row]))],
    [
      "a second column of remarks",
      Papa.unparse(table.map((row, index) => [index ? "checked" : "Comment", ...row])),
    ],
    ["totals", `${csv}Total: 4,167,,,\nAverage score,55.7,,,\n`],
    ["a repeated header", Papa.unparse([header, body[0], header, ...body.slice(1)])],
    ["a code fence", `\`\`\`csv\n${csv}\`\`\`\n`],
    ["other names", named("ANIME_NAME,myRating,Watch status,Date completed (y-m-d),Comments")],
    ["Japanese names", named("作品名,点数,視聴状況,視聴完了日,感想")],
    ["German names", named("Titel,Note,Status,Datum,Kommentar")],
    ["names that we don't know", named("제목,점수,상태,날짜,메모")],
    ["no header", Papa.unparse(body)],
  ])("reads the same with %s", (_change, resaved) => {
    expect(preview(resaved)).toMatchObject({ drafts: preview(csv).drafts, asks: [], altered: [] });
  });
});

describe("a plain list", () => {
  it.each([
    [["Akira"]],
    [["86", "Akira", "Paprika"]],
    [["Your Name.", "Akira"]],
    [["[Oshi no Ko]", "Akira"]],
    [["<harmony/>", "Akira"]],
    [["Steins;Gate", "Love, Chunibyo & Other Delusions", "X"]],
    [["Steins;Gate", "Steins;Gate 0", "Akira"]],
    [["3,000 Leagues in Search of Mother", "Akira"]],
    [['"Oshi no Ko" Season 2', "Akira", 'The "Hentai" Prince']],
  ])("keeps each line of %j whole", (titles) => {
    expect(preview(titles.join("\n"))).toMatchObject({ titles, skipped: [], altered: [] });
  });

  it("drops bullets and takes statuses from headings", () => {
    const { summary, skipped } = preview(
      "Watching:\n- Dandadan\n- Frieren\n\nPlan to watch\n1. Monster\n2. Plan 75",
    );
    expect(summary.map(([title, status]) => `${title}: ${status}`)).toEqual([
      "Dandadan: watching",
      "Frieren: watching",
      "Monster: plan",
      "Plan 75: plan",
    ]);
    expect(skipped.map(({ row }) => row)).toEqual([1, 5]);
  });

  it("may have a header", () => {
    expect(preview("Anime\nAkira\nPaprika").titles).toEqual(["Akira", "Paprika"]);
  });
});

describe("a sheet without a header", () => {
  it.each([
    ["decimal commas", "Akira;9,1\nPaprika;8,5"],
    ["ranks", "1,Akira,91\n2,Paprika,85"],
    ["years", "Akira,1988,91\nPaprika,2006,85"],
    ["a caption", "Best films\n\nAkira,91\nPaprika,85"],
    ["a comment", "# saved in May\nAkira,91\nPaprika,85"],
  ])("is read with %s", (_kind, text) => {
    expect(preview(text)).toMatchObject({ titles: ["Akira", "Paprika"], scores: [91, 85] });
  });

  it("keeps unscored titles above the first score", () => {
    expect(preview("Akira\nPaprika\nRedline,88").scores).toEqual([null, null, 88]);
  });

  it("says so when it takes a row of unknown words for the header", () => {
    expect(preview("Paprika,great\nAkira,91").skipped).toEqual([
      { row: 1, title: "Paprika", reason: "It is read as the header." },
    ]);
  });
});

describe("columns", () => {
  it.each([
    ["Title,Score,My score\nAkira,8.16,91", ["title", null, "score"]],
    ["Title,Rating,Grade\nAkira,PG-13,91", ["title", null, "score"]],
    [
      "Title,Start date,Date added,End date\nAkira,2020,2020,2021",
      ["title", null, null, "finishedAt"],
    ],
    ["Romaji,English\nShingeki no Kyojin,Attack on Titan", ["altTitle", "title"]],
    ["Title,Watched\nAkira,2021-01-02", ["title", "finishedAt"]],
    ["Title,Watched\nAkira,2021", ["title", "finishedAt"]],
    ["Title,Watched\nMonster,12", ["title", "episodesWatched"]],
    ["What I saw,Score\nAkira,91", ["title", "score"]],
  ])("are told apart in %j", (text, columns) => {
    expect(preview(text).choices.columns).toEqual(columns);
  });

  it("uses the alternative title where the title is empty", () => {
    expect(preview("English,Romaji\nErased,Boku Machi\n,Gintama").entries[1]).toMatchObject({
      title: "Gintama",
      altTitle: null,
    });
  });

  it("reads a MyAnimeList export that was turned into a sheet", () => {
    const { entries } = preview(
      "series_animedb_id,series_title,series_episodes,my_watched_episodes,my_finish_date,my_score,my_status\n" +
        "19,Monster,74,3,0000-00-00,0,Watching\n47,Akira,1,1,2021-01-02,9,Completed",
    );
    expect(entries).toMatchObject([
      { malId: 19, title: "Monster", episodes: 74, episodesWatched: 3, score: null },
      { status: "watched", score: 90, finishedAt: "2021-01-02" },
    ]);
  });
});

test("a broken row is reported by its number in the spreadsheet, and the rest are read", () => {
  const { titles, altered } = preview(
    'Title,Note\nAkira,"two\nlines"\n\nLove, Chunibyo,fun\nRedline,"fast\nMonster,',
  );
  expect(titles).toEqual(["Akira", "Love", "Redline", "Monster"]);
  expect(altered).toMatchObject([
    { row: 4, reason: expect.stringContaining("more cells than the header") },
    { row: 5, reason: expect.stringContaining("never closed") },
  ]);
});
