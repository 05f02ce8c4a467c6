import { buildEntry } from "@/dev/harness/sample-log";
import { findInLibrary, proposeSeriesName, statusChange } from "@/model";

test.each([
  [{ status: "watching", finishedAt: null }, "watched", "2026-03-14"],
  [{ status: "watching", finishedAt: "2021" }, "watched", "2021"],
  [{ status: "watched", finishedAt: "2021" }, "plan", "2021"],
  [{ status: "plan", finishedAt: null }, "watching", null],
])("changing %j to %s gives finishedAt %p", (fields, status, expected) => {
  const now = new Date(2026, 2, 14, 23, 30);
  expect(statusChange(buildEntry(fields), status, now).finishedAt).toBe(expected);
});

test.each([
  [{ source: "primary", sourceId: 1, malId: null }, true],
  [{ source: "fallback", sourceId: 9, malId: 5 }, true],
  [{ source: "fallback", sourceId: 1, malId: null }, false],
])("whether %j is in the library is %p", (ids, expected) => {
  const entries = [buildEntry({ title: "K", source: "primary", sourceId: 1, malId: 5 })];
  expect(findInLibrary({ title: "K", ...ids }, entries) !== undefined).toBe(expected);
});

test.each([
  ["Vinland Saga Season 2", "Vinland Saga"],
  ["Mob Psycho 100 II", "Mob Psycho 100"],
  ["Attack on Titan: Final Season", "Attack on Titan"],
  ["進撃の巨人 第2期", "進撃の巨人"],
  ["Kaiju No. 8", "Kaiju No. 8"],
  ["86", "86"],
])("the series name proposed for %j is %j", (title, expected) => {
  expect(proposeSeriesName(title, [])).toBe(expected);
});
