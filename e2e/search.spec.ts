import type { Page } from "@playwright/test";

import {
  addTitleByHand,
  clickButtons,
  disconnectNetwork,
  expect,
  expectRows,
  expectStoredEntry,
  getButton,
  getScoreReadout,
  getTextbox,
  getVisibleText,
  readStoredLog,
  test,
} from "./support";

const typeQuery = (page: Page, query: string) => getTextbox(page, "Search anime").fill(query);

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await clickButtons(page, "Add title");
});

test("check 2: a result is added unscored as Plan to Watch", async ({ page }) => {
  await typeQuery(page, "frieren");
  await clickButtons(page, /^Frieren/);
  await expect(getButton(page, "Plan to Watch")).toHaveAttribute("aria-pressed", "true");
  await expect(getScoreReadout(page)).toHaveText("—");
  await clickButtons(page, "Back", "Back");
  await expectRows(page, ["Frieren: Beyond Journey's End, unscored"]);
});

test("a double tap on a result does not press a control in Detail", async ({ page }) => {
  await typeQuery(page, "frieren");
  await getButton(page, /^Frieren/).dblclick({ delay: 100 });
  await clickButtons(page, "Plus 1");
  await expectStoredEntry(page, { status: "plan", score: 50 });
});

test("a result in the library is not added again", async ({ page }) => {
  await typeQuery(page, "frieren");
  await clickButtons(page, /^Frieren/, "Back", /^Frieren.*In library$/);
  await expect(getVisibleText(page, "Already in library")).toBeVisible();
  expect((await readStoredLog(page)).entries).toHaveLength(1);
});

test("check 8: a failed fallback is not shown as No results", async ({ page, server }) => {
  Object.assign(server.switches, { primary: "empty", fallback: "failing" });
  await typeQuery(page, "frieren");
  await expect(getVisibleText(page, "Extra search unavailable — try again")).toBeVisible();
  await expect(getVisibleText(page, "No results")).toBeHidden();
});

test("Retry repeats a failed search", async ({ page, server }) => {
  Object.assign(server.switches, { primary: "failing", fallback: "empty" });
  await typeQuery(page, "frieren");
  await expect(getVisibleText(page, /^Search unavailable — try again/)).toBeVisible();
  server.resetSwitches();
  await clickButtons(page, "Retry");
  await expect(getButton(page, /^Frieren/)).toBeVisible();
});

test("the fallback is queried when the primary has no match", async ({ page }) => {
  await typeQuery(page, "kemonozume");
  await clickButtons(page, /^Kemonozume/);
  await expectStoredEntry(page, { source: "fallback", coverUrl: null });
});

test("a result without a cover gets one from the cover source", async ({ page }) => {
  await typeQuery(page, "yokohama");
  await clickButtons(page, /^Yokohama/);
  await expectStoredEntry(page, { coverUrl: expect.stringContaining("/covers/975") });
});

test("No results shows when both catalogues are empty", async ({ page }) => {
  await typeQuery(page, "zzzz");
  await expect(getVisibleText(page, "No results")).toBeVisible();
});

test("a slow first response does not replace the second", async ({ page, server }) => {
  server.switches.primary = "slow";
  const firstRequest = page.waitForRequest(/q=frieren/);
  await typeQuery(page, "frieren");
  await firstRequest;
  await page.waitForTimeout(300);
  server.resetSwitches();
  await typeQuery(page, "bocchi");
  await expect(getButton(page, /^Bocchi/)).toBeVisible();
  // Longer than the stand-in's 3 s delay.
  await page.waitForTimeout(3500);
  await expect(getButton(page, /^(Bocchi|Frieren)/)).toHaveText([/Bocchi/]);
});

test("search reports a lost connection", async ({ page }) => {
  await disconnectNetwork(page);
  await expect(getVisibleText(page, "You're offline; search needs a connection")).toBeVisible();
});

test("the titles K and 86 can be added by hand offline, and sorted", async ({ page }) => {
  await disconnectNetwork(page);
  for (const title of ["86", "K"]) {
    await addTitleByHand(page, title);
    await expect(getScoreReadout(page)).toBeVisible();
    await clickButtons(page, "Back");
  }
  await clickButtons(page, "Back", "Sort", "Title");
  await expectRows(page, ["86, unscored", "K, unscored"]);
});
