import type { ChoiceChange } from "@/transfer";

import { fixture, preview } from "./import-helpers";

test("the preview lists what can be changed, with samples and the current choice", () => {
  const { rows } = preview(fixture("sheet-bad-row.csv"));
  expect(
    rows.map(({ label, detail, options }) => [
      label,
      detail,
      options.find(({ isChosen }) => isChosen)?.label,
    ]),
  ).toEqual([
    ["Score scale", "91 · 88", "Out of 100"],
    ["Titles without a status", "3 titles", "Watched"],
    ["Header row", "Row 1: Name · Score · Release date", "Header"],
    ["Name", "Akira · Paprika · Redline", "Title"],
    ["Score", "91 · great · 70", "Score"],
    ["Release date", "1988-07-16 · 2006-11-25 · 2009-08-14", "Release year"],
    ["Finish Date", "2021-1-2 · 2021-1-3 · 2012-00-00", "Finish date"],
  ]);
});

test("each foreign status can go to one of ours, or be skipped", () => {
  const [onHold, dropped] = preview(fixture("mal.xml")).rows.filter(
    ({ kind }) => kind === "foreignStatus",
  );
  expect([onHold.label, dropped.label]).toEqual(["On-Hold", "Dropped"]);
  expect(onHold.options.map(({ label, isChosen }) => [label, isChosen])).toEqual([
    ["Watched", false],
    ["Watching", true],
    ["Plan to Watch", false],
    ["Skip", false],
  ]);

  const changes = [onHold.options[2].change, dropped.options[3].change];
  const { entries, skipped, foreignStatuses } = preview(fixture("mal.xml"), { changes });
  expect(entries[4]).toMatchObject({ title: "One Piece", status: "plan", note: "On-Hold" });
  expect(skipped).toEqual([{ row: 6, title: "Ranma ½", reason: "You chose to skip “Dropped”." }]);
  expect(foreignStatuses).toHaveLength(2);
});

test("the default status is only for rows without one", () => {
  const changes: ChoiceChange[] = [{ kind: "defaultStatus", status: "plan" }];
  expect(preview("Title,Status\nAkira,\nMonster,Watching", { changes }).statuses).toEqual([
    "plan",
    "watching",
  ]);
});

test("turning the header off brings its row back, and turning it on takes the first away", () => {
  const off = preview("Paprika,great\nAkira,91\nRedline,88", {
    changes: [{ kind: "header", hasHeader: false }],
  });
  expect(off).toMatchObject({ titles: ["Paprika", "Akira", "Redline"], scores: [null, 91, 88] });
  expect(off.rows.slice(-2).map(({ label }) => label)).toEqual(["Column A", "Column B"]);
  expect(
    preview("Favourites\nAkira", { changes: [{ kind: "header", hasHeader: true }] }).titles,
  ).toEqual(["Akira"]);
});

describe("changing a column", () => {
  const sheet = "Title,Score,Second look\nAkira,4,91";
  const outOfFive: ChoiceChange = { kind: "scale", scale: 5 };

  it("moves the field, and guesses its scale anew", () => {
    const changes: ChoiceChange[] = [outOfFive, { kind: "column", column: 2, field: "score" }];
    expect(preview(sheet, { changes })).toMatchObject({
      choices: { columns: ["title", null, "score"] },
      scores: [91],
    });
  });

  it("keeps the answers about other columns", () => {
    const changes: ChoiceChange[] = [outOfFive, { kind: "column", column: 2, field: "note" }];
    expect(preview(sheet, { changes }).entries).toMatchObject([{ score: 80, note: "91" }]);
  });

  it("asks for the titles when no column holds them", () => {
    const changes: ChoiceChange[] = [{ kind: "column", column: 0, field: null }];
    expect(preview(sheet, { changes })).toMatchObject({ asks: ["column"], canImport: false });
  });
});
