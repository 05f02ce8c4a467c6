import * as fc from "fast-check";

import { buildEntry } from "@/dev/harness/sample-log";
import { createSorter, sortEntries, type Entry, type Sort } from "@/model";

import { entriesArbitrary, entryFieldsArbitrary, sortArbitrary } from "../support/arbitraries";

const getSortedIds = (fieldSets: Partial<Entry>[], sort: Sort) =>
  sortEntries(fieldSets.map(buildEntry), sort).map(({ id }) => id);

test.each([
  ["asc", ["e1", "e2", "e0"]],
  ["desc", ["e2", "e1", "e0"]],
])("a null score sorts last in %s order", (dir, expected) => {
  const entries = [{ score: null }, { score: 0 }, { score: 1 }];
  expect(getSortedIds(entries, { key: "score", dir })).toEqual(expected);
});

test.each(["asc", "desc"])("a hidden finished date sorts last in %s order", (dir) => {
  const entries = [
    { status: "watching", finishedAt: "2022" },
    { status: "watched", finishedAt: "2021-05" },
    { status: "watched", finishedAt: "2023-01-01" },
  ];
  expect(getSortedIds(entries, { key: "finished", dir })[2]).toBe("e0");
});

test("titles sort numerically and case-insensitively", () => {
  const entries = ["Season 10", "season 2", "K", "86"].map((title) => ({ title }));
  expect(getSortedIds(entries, { key: "title", dir: "asc" })).toEqual(["e3", "e2", "e1", "e0"]);
});

test.each(["asc", "desc"])("ties break on addedAt descending in %s order", (dir) => {
  const entries = [{ addedAt: "2020-01-01T00:00:00Z" }, { addedAt: "2021-01-01T00:00:00Z" }];
  expect(getSortedIds(entries, { key: "score", dir })).toEqual(["e1", "e0"]);
});

test("an incremental sort equals a full sort", () => {
  fc.assert(
    fc.property(
      entriesArbitrary,
      entryFieldsArbitrary,
      fc.nat(30),
      sortArbitrary,
      (entries, fields, index, sort) => {
        const sortIncrementally = createSorter();
        sortIncrementally(entries, sort);
        const editedEntries = entries.toSpliced(index, 2, buildEntry(fields, index));
        expect(sortIncrementally(editedEntries, sort)).toEqual(createSorter()(editedEntries, sort));
      },
    ),
  );
});
