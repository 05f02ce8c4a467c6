import { gzipSync } from "node:zlib";

import { fixtureText, malWith, preview, refusalOf } from "./import-helpers";

describe("MyAnimeList XML", () => {
  const xml = fixtureText("mal.xml");
  const escape = (text: string) => text.replace(/&/g, "&amp;").replace(/</g, "&lt;");

  it.each([
    ["a byte order mark and CRLF", `\ufeff${xml.replace(/\n/g, "\r\n")}`],
    ["one line and no declaration", xml.replace(/<\?.*\?>|\n\t*/g, "")],
    ["escapes for CDATA", xml.replace(/<!\[CDATA\[(.*?)\]\]>/g, (_all, text) => escape(text))],
    ["upper-case tags", xml.replace(/<\/?\w+>/g, (tag) => tag.toUpperCase())],
    ["a comment on top", xml.replace("<myanimelist>", "<!-- Version 1.1.0 -->\n<myanimelist>")],
    [
      "numbered statuses",
      xml
        .replace(/>Completed</g, ">2<")
        .replace(">On-Hold<", ">3<")
        .replace(">Plan to Watch<", ">6<"),
    ],
  ])("reads the same with %s", (_change, resaved) => {
    expect(preview(resaved).drafts).toEqual(preview(xml).drafts);
  });

  it("unzips a file of many steps", () => {
    const titles = Array.from({ length: 5000 }, (_, index) => `Film ${Math.sin(index)}`);
    const zipped = gzipSync(
      malWith(...titles.map((title) => `<series_title>${title}</series_title>`)),
    );
    expect(preview(zipped).titles).toEqual(titles);
  });

  it("doesn't expand entities that the file defines", () => {
    const list = malWith(
      "<series_title>&big; &amp; &#x1F3AC;</series_title><series_type>&big;</series_type>",
    );
    expect(
      preview(`<!DOCTYPE myanimelist [<!ENTITY big "expanded">]>${list}`).entries,
    ).toMatchObject([{ title: "&big; & 🎬", format: "&big;" }]);
  });

  it("reads whole entries inside a comment, and leaves a note's comment marks alone", () => {
    const note = "<!-- <anime> </anime> --> R&not D <3";
    const { entries } = preview(`<myanimelist>
      <!-- no id: <anime><series_title>One</series_title></anime>
        <anime><series_title>Two</series_title></anime> -->
      <anime><series_title>Three</series_title><my_comments><![CDATA[${note}]]></my_comments></anime>
    </myanimelist>`);
    expect(entries).toMatchObject([{ title: "One" }, { title: "Two" }, { title: "Three", note }]);
  });

  it("takes text that a converter didn't escape", () => {
    const list = malWith(
      "<series_title>Tiger & Bunny</series_title><my_comments>Fun<br>Loud</my_comments>",
    );
    expect(preview(list).entries).toMatchObject([{ title: "Tiger & Bunny", note: "Fun\nLoud" }]);
  });

  it("notices a converter's scores out of 100", () => {
    const list = malWith(
      ...[87, 9, 64].map(
        (score) => `<series_title>A${score}</series_title><my_score>${score}</my_score>`,
      ),
    );
    expect(preview(list).scores).toEqual([87, 9, 64]);
  });

  it("skips a lone entry without a title, and manga among anime", () => {
    const list = malWith(
      "<series_title>Akira</series_title>",
      "<series_animedb_id>5</series_animedb_id>",
    ).replace("</myanimelist>", "<manga><manga_title>Vagabond</manga_title></manga>$&");
    expect(preview(list)).toMatchObject({
      titles: ["Akira"],
      skipped: [
        { row: 2, reason: "It has no title." },
        { title: "Vagabond", reason: "It is a manga or a novel." },
      ],
    });
  });
});

describe("AniList JSON", () => {
  const listOf = (entries: unknown[], scoreFormat?: string) =>
    JSON.stringify({
      MediaListCollection: {
        user: { mediaListOptions: { scoreFormat } },
        lists: [{ name: "Planning", entries }],
      },
    });
  const scored = (scores: number[]) =>
    scores.map((score) => ({ score, media: { title: { romaji: `Film ${score}` } } }));

  it.each([
    ["POINT_100", [87, 7, 0], [87, 7, null]],
    ["POINT_100", [4], [4]],
    ["POINT_10_DECIMAL", [8.7, 0.1, 5.8], [87, 1, 58]],
    ["POINT_10", [4, 3], [40, 30]],
    ["POINT_5", [5, 1], [100, 20]],
    ["POINT_3", [1, 2, 3], [35, 60, 85]],
    // Asked for as score(format: POINT_100), whatever the account uses.
    ["POINT_5", [90, 70], [90, 70]],
    [undefined, [87, 62], [87, 62]],
    [undefined, [8.7, 6], [87, 60]],
  ])("reads %s scores %j", (format, scores, expected) => {
    expect(preview(listOf(scored(scores), format))).toMatchObject({
      scores: expected,
      asks: [],
      altered: [],
    });
  });

  it("asks for the scale where the file names none and the scores are low", () => {
    const { asks, rows } = preview(listOf(scored([3, 2])));
    expect(asks).toEqual(["scale"]);
    expect(rows[0].options[0].label).toBe("Three faces");
  });

  it("reads any inner part of the answer", () => {
    const whole = fixtureText("anilist.json");
    const { data } = JSON.parse(whole);
    for (const part of [data, data.MediaListCollection, data.MediaListCollection.lists]) {
      expect(preview(JSON.stringify(part)).drafts).toEqual(preview(whole).drafts);
    }
  });

  it("keeps a show's details, but not the tracker's cover address", () => {
    const media = {
      title: { romaji: "Paprika", native: "パプリカ" },
      format: "MOVIE",
      episodes: 1,
      startDate: { year: 2006 },
      coverImage: { large: "https://tracker.example/1.jpg" },
    };
    expect(preview(listOf([{ status: "PAUSED", media }])).entries).toMatchObject([
      {
        altTitle: "パプリカ",
        format: "Movie",
        episodes: 1,
        year: 2006,
        note: "Paused",
        coverUrl: null,
      },
    ]);
  });

  it("takes a missing status from the list, and goes on past a broken entry", () => {
    expect(preview(listOf([null, ...scored([80])]))).toMatchObject({
      statuses: ["plan"],
      skipped: [{ row: 1, reason: "It has no title." }],
    });
  });

  it("refuses a manga list and one without titles", () => {
    expect(
      refusalOf(listOf([{ media: { type: "MANGA", title: { romaji: "Vagabond" } } }])),
    ).toContain("manga list");
    expect(refusalOf(listOf([{ mediaId: 1 }]))).toContain("ids but no titles");
  });
});
