import { createSeries } from "@/model";

import {
  buildLog,
  clickButtons,
  expect,
  expectRows,
  expectStoredEntry,
  getButton,
  getSwitch,
  getTextbox,
  launchApp,
  test,
} from "./support";

const GROUPED_LOG = {
  ...buildLog([{ seriesId: "s0" }, { seriesId: "s0" }, {}], { seriesBeta: true }),
  series: [createSeries("Saga", "s0", new Date(2020, 0))],
};
const SERIES_ROW = "Saga, series, unscored";
const ENTRY_ROWS = ["Title 0, unscored", "Title 1, unscored", "Title 2, unscored"];

test("check 12: a series scored 90 shows with two nested seasons", async ({ page }) => {
  const titles = ["Vinland Saga Season 2", "Mushishi", "Vinland Saga"];
  await launchApp(page, buildLog(titles.map((title) => ({ title }))), "/settings");
  await getSwitch(page, "Series grouping").click();
  await clickButtons(page, "Back", "Vinland Saga Season 2, unscored", "More", "Add to series");
  await page.getByRole("checkbox").first().click();
  await clickButtons(page, "Create series");
  await expect(page).toHaveURL(/series/);
  await page.getByRole("slider", { name: "Score" }).press("End");
  await clickButtons(page, "Minus 10", "Back", "Back");
  await expectRows(page, [
    "Vinland Saga, series, score 90",
    "Vinland Saga, unscored",
    "Vinland Saga Season 2, unscored",
    "Mushishi, unscored",
  ]);
});

test("a series row collapses", async ({ page }) => {
  await launchApp(page, GROUPED_LOG);
  await clickButtons(page, "Collapse Saga");
  await expectRows(page, [SERIES_ROW, "Title 2, unscored"]);
});

test("a title can join an existing series", async ({ page }) => {
  await launchApp(page, GROUPED_LOG, "/entry/e2");
  await clickButtons(page, "More", "Add to series", "Add to Saga", "Back");
  await expect(getButton(page, SERIES_ROW)).toContainText("3 seasons");
});

test("a season can be removed from its series", async ({ page }) => {
  await launchApp(page, GROUPED_LOG, "/series/s0");
  await clickButtons(page, "Remove Title 0 from series");
  await expectStoredEntry(page, { title: "Title 0", seriesId: null });
});

test("a season opened from the series screen shows its own note", async ({ page }) => {
  await launchApp(page, GROUPED_LOG, "/entry/e0/notes");
  await getTextbox(page, "Note").fill("First season");
  await clickButtons(page, "More", "Open series", "Title 1, unscored");
  await page.getByRole("tab", { name: "Notes" }).click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Title 1");
  await expect(getTextbox(page, "Note")).toHaveValue("");
});

test("a series review survives a relaunch", async ({ page }) => {
  await launchApp(page, GROUPED_LOG, "/series/s0");
  await getTextbox(page, "Review").fill("Better as a whole");
  await page.reload();
  await expect(getTextbox(page, "Review")).toHaveValue("Better as a whole");
});

test("deleting a series keeps its entries", async ({ page }) => {
  await launchApp(page, GROUPED_LOG);
  await clickButtons(page, SERIES_ROW, "More", "Delete series", "Delete");
  await expectRows(page, ENTRY_ROWS);
});

test("turning the beta off keeps every entry", async ({ page }) => {
  await launchApp(page, GROUPED_LOG, "/settings");
  await getSwitch(page, "Series grouping").click();
  await clickButtons(page, "Back");
  await expectRows(page, ENTRY_ROWS);
});
