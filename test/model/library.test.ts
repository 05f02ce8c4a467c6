import * as fc from "fast-check";

import { buildEntry } from "@/dev/harness/sample-log";
import {
  createSeries,
  createSorter,
  entryHasWords,
  filterWords,
  groupSeasons,
  STATUS_FILTERS,
  viewLibrary,
} from "@/model";

import { entriesArbitrary, sortArbitrary } from "../support/arbitraries";

const SERIES = ["s0", "s1"].map((id) => createSeries("Group", id, new Date(0)));

test("grouping never loses or repeats an entry under any sort and filter", () => {
  const queryArbitrary = fc.record({
    status: fc.constantFrom(...STATUS_FILTERS),
    text: fc.constantFrom("", "season", "k"),
    closedSeriesIds: fc.constant(new Set<string>()),
  });
  fc.assert(
    fc.property(entriesArbitrary, sortArbitrary, queryArbitrary, (entries, sort, query) => {
      const { rows } = viewLibrary(createSorter()(groupSeasons(entries, SERIES), sort), query);
      const actualIds = rows.filter((row) => !("series" in row)).map(({ id }) => id);
      const expectedIds = entries
        .filter(({ status }) => query.status === "all" || query.status === status)
        .filter(({ title }) => title.toLowerCase().includes(query.text))
        .map(({ id }) => id);
      expect(actualIds.sort()).toEqual(expectedIds.sort());
    }),
  );
});

test("a series takes the latest finished date of its watched seasons", () => {
  const seasons = [
    { seriesId: "s0", status: "watched", finishedAt: "2021" },
    { seriesId: "s0", status: "watched", finishedAt: "2023" },
    { seriesId: "s0", status: "watching", finishedAt: "2025" },
  ].map(buildEntry);
  expect(groupSeasons(seasons, SERIES)[0].finishedAt).toBe("2023");
});

test.each([
  ["deja vu", { title: "Déjà vu" }],
  ["ごぶりん", { title: "ゴブリン" }],
  ["ｺﾞﾌﾞﾘﾝ", { altTitle: "ゴブリン" }],
  ["ゴブリン".normalize("NFD"), { note: "ゴブリン" }],
  ["journey's", { title: "Journey’s End" }],
  ["８６", { title: "86" }],
])("the filter %j matches %j", (query, fields) => {
  expect(entryHasWords(buildEntry(fields), filterWords(query))).toBe(true);
});

test("the filter distinguishes voiced from unvoiced kana", () => {
  expect(entryHasWords(buildEntry({ title: "ゴブリン" }), filterWords("こ"))).toBe(false);
});
