import * as fc from "fast-check";
import { gzipSync, zipSync } from "fflate";

import { entrySchema, MAX_ENTRIES } from "@/model";
import { FileError, MAX_FILE_BYTES } from "@/transfer";

import { fixture, fixtureText, logEntry, malWith, preview, refusalOf } from "./import-helpers";

const numberedTitles = (count: number) =>
  Array.from({ length: count }, (_, index) => `Film ${index}`);

test.each<[string, () => string | Uint8Array, string]>([
  ["an empty file", () => "", "has no titles"],
  ["blank rows", () => "\ufeff,,\r\n , ,\r\n", "has no titles"],
  ["a header alone", () => "Title,Score\n", "has no titles"],
  ["an empty AniList list", () => '{"data":{"MediaListCollection":{"lists":[]}}}', "has no titles"],
  ["a backup", () => '{"app":"hyakulog","entries":[]}', '"Restore from file"'],
  ["AniList's account data", () => '{"user":{},"lists":[{"series_id":1}]}', "ids but no titles"],
  ["an error answer", () => '{"errors":[{}],"data":{"MediaListCollection":null}}', "isn't private"],
  ["other JSON", () => '[{"name":"Akira"}]', "isn't a list that Hyakulog can read"],
  ["a web page", () => "<!DOCTYPE html><html></html>", "isn't a list that Hyakulog can read"],
  ["an .xlsx", () => zipSync({ "xl/workbook.xml": new Uint8Array(1) }), "workbook"],
  ["an .xls", () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), "workbook"],
  ["UTF-16", () => Buffer.from("\ufeffTitle\nAkira", "utf16le"), "isn't UTF-8"],
  ["UTF-16 without its mark", () => Buffer.from("Title\nAkira", "utf16le"), "isn't UTF-8"],
  ["cut-off XML", () => fixtureText("mal.xml").split("</anime>")[0] + "</anime>", "cut off"],
  ["cut-off gzip", () => fixture("mal.xml.gz").subarray(0, 300), "cut off"],
  ["cut-off JSON", () => fixtureText("anilist.json").slice(0, 900), "cut off"],
  ["JSON under a comment", () => `// saved today\n${fixtureText("anilist.json")}`, "damaged"],
  ["an unclosed tag", () => fixtureText("mal.xml").replace("</my_score>", ""), "damaged"],
  ["over 50 MB", () => new Uint8Array(MAX_FILE_BYTES + 1), "more than 50 MB"],
  [
    "over 50 MB unzipped",
    () => gzipSync(new Uint8Array(MAX_FILE_BYTES + 1), { level: 1 }),
    "more than 50 MB",
  ],
  ["too many rows", () => numberedTitles(30_000).join("\n"), "at most 20,000"],
  ["too many entries", () => malWith(...Array(30_000).fill("")), "at most 20,000"],
  ["too many columns", () => "1,".repeat(300), "too many columns"],
  ["one endless line", () => "a,".repeat(1_000_000), "isn't a list"],
])("%s is refused with its cause", (_kind, content, message) => {
  expect(refusalOf(content())).toContain(message);
});

test("an import may fill the log, but not overfill it", () => {
  const log = numberedTitles(MAX_ENTRIES - 2).map((title) => logEntry(title));
  expect(preview("Akira\nPaprika\nFilm 7", { log })).toMatchObject({
    refusal: null,
    canImport: true,
  });
  expect(preview("Akira\nPaprika\nRedline", { log })).toMatchObject({
    refusal: expect.stringMatching(/at most 20,000 titles.*Remove 1 title from/),
    canImport: false,
  });
});

test("a damaged file gives a message or valid entries, which a second import leaves alone", () => {
  const samples = [
    "mal.xml",
    "anilist.json",
    "sheet.csv",
    "sheet-semicolons.csv",
    "sheet-no-header.csv",
  ];
  const scrap = fc.oneof(
    fc.string({ unit: "binary", maxLength: 4 }),
    fc.constantFrom('"', ",", "\n", "\r", "<", "-", "0", "99999999999", "- ", "x".repeat(600)),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(30), scrap), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.constantFrom(...samples.map(fixtureText)), edits, (sample, damage) => {
      const text = damage.reduce((current, [place, removed, added]) => {
        const at = place % (current.length + 1);
        return current.slice(0, at) + added + current.slice(at + removed);
      }, sample);
      let log;
      try {
        log = preview(text).entries;
      } catch (error) {
        expect(error).toBeInstanceOf(FileError);
        return;
      }
      expect(log.map((entry) => entrySchema.parse(entry))).toEqual(log);
      expect(preview(text, { log }).drafts).toEqual([]);
    }),
    { numRuns: 500 },
  );
});
