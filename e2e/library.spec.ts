import type { Page } from "@playwright/test";

import {
  buildLog,
  clickButtons,
  expect,
  expectRows,
  generateLog,
  getButton,
  getSwitch,
  getTextbox,
  getVisibleRowNames,
  getVisibleText,
  launchApp,
  readStoredLog,
  recordStorageWrites,
  test,
} from "./support";

async function launchScrolledLargeLibrary(page: Page) {
  await launchApp(page, generateLog(5000, 1));
  await getButton(page, /^Status/)
    .first()
    .hover();
  const initialRows = await getVisibleRowNames(page);
  await page.mouse.wheel(0, 200_000);
  await expect.poll(() => getVisibleRowNames(page)).not.toContain(initialRows[0]);
  // The list measures and repositions the new rows over several frames.
  await page.waitForTimeout(1000);
}

/** Skips series rows and the top rows, which may be partly hidden and would scroll when clicked. */
function pickMiddleEntryRow(rowNames: string[]) {
  return rowNames.slice(4).find((name) => !name.includes("series"))!;
}

test("check 1: a fresh install has an empty library and default settings", async ({ page }) => {
  await page.goto("/");
  await expect(getVisibleText(page, "Your log is empty — search a title to add it")).toBeVisible();
  await clickButtons(page, "Settings");
  await expect(getButton(page, "Slider")).toHaveAttribute("aria-pressed", "true");
  await expect(getSwitch(page, "Cloud backup")).toBeChecked();
  await expect(getSwitch(page, "Haptics")).toBeChecked();
  await expect(getSwitch(page, "Series grouping")).not.toBeChecked();
});

for (const [variant, settings] of Object.entries({
  "default settings": {},
  "the Plan filter": { filter: "plan" },
  "the date updated sort": { sort: { key: "updated", dir: "desc" } },
} as const)) {
  test(`check 5: two status taps mark a title Watched today, with ${variant}`, async ({ page }) => {
    await page.clock.setFixedTime(new Date(2026, 5, 15, 12));
    await launchApp(page, buildLog([{}, {}, {}], settings));
    await getButton(page, "Status: Plan to Watch, Title 1").click();
    await expect(getButton(page, "Status: Watching, Title 1")).toBeVisible();
    // The pointer has not moved, so this hits whichever row is now under it.
    await page.mouse.down();
    await page.mouse.up();

    await expect
      .poll(async () => (await readStoredLog(page)).entries)
      .toMatchObject([
        { status: "plan" },
        { status: "watched", finishedAt: "2026-06-15" },
        { status: "plan" },
      ]);
    await expect(page).toHaveURL("/");
  });
}

test("a row leaves the filtered list after its status changes", async ({ page }) => {
  await launchApp(page, buildLog([{}, {}], { filter: "plan" }));
  await clickButtons(page, "Status: Plan to Watch, Title 0");
  await expectRows(page, ["Title 1, unscored"]);
});

test("check 7: sorting by score descending gives 88, 68, unscored", async ({ page }) => {
  await launchApp(page, buildLog([{ score: null }, { score: 68 }, { score: 88 }]));
  await clickButtons(page, "Sort", "Score");
  await expectRows(page, ["Title 2, score 88", "Title 1, score 68", "Title 0, unscored"]);
});

test("a score of 0 survives a relaunch and sorts before unscored", async ({ page }) => {
  await launchApp(page, buildLog([{ score: null }, { score: 4 }, { score: 1 }]), "/entry/e1");
  await clickButtons(page, "Minus 10");
  await page.goto("/");
  await clickButtons(page, "Sort", "Score", "Sort", "Ascending");
  await expectRows(page, ["Title 1, score 0", "Title 2, score 1", "Title 0, unscored"]);
});

test("check 11: the scroll position survives an edit at 5,000 entries", async ({ page }) => {
  await launchScrolledLargeLibrary(page);
  const expectedRows = await getVisibleRowNames(page);
  await clickButtons(page, pickMiddleEntryRow(expectedRows));
  await page.getByRole("tab", { name: "Notes" }).click();
  await getTextbox(page, "Note").fill("Edited");
  await page.goBack();
  await expectRows(page, expectedRows);
});

test("filtering works while scrolled far down", async ({ page }) => {
  await launchScrolledLargeLibrary(page);
  await getTextbox(page, "Filter your log").fill("4999");
  await expect.poll(() => getVisibleRowNames(page)).toEqual([expect.stringContaining(" 4999,")]);
});

test("the long-press menu deletes a title while scrolled far down", async ({ page }) => {
  await launchScrolledLargeLibrary(page);
  const rowNames = await getVisibleRowNames(page);
  const row = getButton(page, pickMiddleEntryRow(rowNames));
  await row.click({ delay: 900 });
  await clickButtons(page, "Delete", "Delete");
  await expect(getVisibleText(page, "4,999 titles")).toBeVisible();
  await expect(row).toBeHidden();
});

test("the page has under 1,500 elements at 5,000 entries", async ({ page }) => {
  await launchScrolledLargeLibrary(page);
  expect(await page.locator("*").count()).toBeLessThan(1500);
});

test("an edit writes at most 60 KB at 5,000 entries", async ({ page }) => {
  await launchApp(page, generateLog(5000, 1));
  const getWriteSizes = await recordStorageWrites(page);
  await getButton(page, /^Status/)
    .first()
    .click();
  await expect(getButton(page, "Undo")).toBeVisible();
  const byteCount = (await getWriteSizes()).reduce((sum, size) => sum + size);
  expect(byteCount).toBeLessThanOrEqual(60_000);
});

for (const [query, expectedTitle] of [
  ["deja vu", "Déjà vu"],
  ["ごぶりん", "ゴブリンスレイヤー"],
  ["86", "86"],
  ["k", "K"],
]) {
  test(`the filter "${query}" finds "${expectedTitle}"`, async ({ page }) => {
    const titles = ["Déjà vu", "ゴブリンスレイヤー", "86", "K"];
    await launchApp(page, buildLog(titles.map((title) => ({ title }))));
    await getTextbox(page, "Filter your log").fill(query);
    await expectRows(page, [`${expectedTitle}, unscored`]);
  });
}

test("a second tab keeps the first tab's edit", async ({ page, context }) => {
  await launchApp(page, buildLog([{}, {}]));
  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await expect(getVisibleText(secondTab, "2 titles")).toBeVisible();
  await clickButtons(page, "Status: Plan to Watch, Title 0");
  await clickButtons(secondTab, "Continue here", "Status: Plan to Watch, Title 1");
  await expect
    .poll(async () => (await readStoredLog(secondTab)).entries)
    .toMatchObject([{ status: "watching" }, { status: "watching" }]);
});
