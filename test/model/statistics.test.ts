import * as fc from "fast-check";

import { buildEntry } from "@/dev/harness/sample-log";
import { statisticsOf } from "@/model";

import { entriesArbitrary } from "../support/arbitraries";

test("each scored entry is counted in exactly one band", () => {
  fc.assert(
    fc.property(entriesArbitrary, (entries) => {
      const total = statisticsOf(entries).bands.reduce((sum, { count }) => sum + count, 0);
      expect(total).toBe(entries.filter(({ score }) => score !== null).length);
    }),
  );
});

test.each([
  [[null], null],
  [[0, 10, 100], 10],
  [[0, 84, 85, 100], 84.5],
])("the median of %j is %p", (scores, expected) => {
  expect(statisticsOf(scores.map((score) => buildEntry({ score }))).median).toBe(expected);
});

test("titles finished per year count watched entries only", () => {
  const entries = [
    { status: "watched", finishedAt: "2021" },
    { status: "watched", finishedAt: "2021-05-01" },
    { status: "plan", finishedAt: "2022-01-01" },
  ].map(buildEntry);
  expect(statisticsOf(entries).finishedYears).toEqual([{ year: "2021", count: 2 }]);
});
