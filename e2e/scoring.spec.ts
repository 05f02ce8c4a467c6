import type { Page } from "@playwright/test";

import {
  buildLog,
  clickButtons,
  dragSlider,
  expect,
  expectRows,
  generateLog,
  getButton,
  getScoreReadout,
  launchApp,
  readStoredLog,
  recordStorageWrites,
  test,
} from "./support";

const buildScoredLog = (scores: (number | null)[]) => buildLog(scores.map((score) => ({ score })));
const getNeighbours = (page: Page) => page.getByRole("group", { name: "Neighbours" });

test("neighbours follow the slider during a drag", async ({ page }) => {
  await launchApp(page, buildScoredLog([90, 60, 50, 40, 40, 40]), "/entry/e0");
  await dragSlider(page, 90, 50);
  await expect(getNeighbours(page)).toHaveText("60 Title 1 50 Same as Title 2 40 Title 3 +2 more", {
    useInnerText: true,
  });
});

test("neighbours keep their height as the score changes", async ({ page }) => {
  const log = buildLog([{ score: 90 }, { score: 50, title: "葬送のフリーレン".repeat(9) }]);
  await launchApp(page, log, "/entry/e0");
  const expectedBox = await getNeighbours(page).boundingBox();
  await dragSlider(page, 90, 50);
  expect(await getNeighbours(page).boundingBox()).toEqual(expectedBox);
});

test("neighbours are absent until another title is scored", async ({ page }) => {
  await launchApp(page, buildScoredLog([90, null]), "/entry/e0");
  await expect(getScoreReadout(page)).toHaveText("90");
  await expect(getNeighbours(page)).toBeHidden();
});

test("a slider drag writes nothing until it ends, at 5,000 entries", async ({ page }) => {
  const log = generateLog(5000, 1);
  await launchApp(page, log, `/entry/${log.entries[0].id}`);
  const getWriteSizes = await recordStorageWrites(page);
  await dragSlider(page, 10, 50);
  await expect(getScoreReadout(page)).toHaveText("50");
  expect(await getWriteSizes()).toEqual([]);
});

test("Help me score proposes 85 between 84 and 86, and changes one title", async ({ page }) => {
  await launchApp(page, buildScoredLog([null, 60, 70, 84, 86, 95]), "/entry/e0");
  await clickButtons(page, "Help me score", "Title 0", "Title 5", "Title 4", "Use 85");
  await expect
    .poll(async () => (await readStoredLog(page)).entries.map(({ score }) => score))
    .toEqual([85, 60, 70, 84, 86, 95]);
});

test("Help me score is absent with four scored titles", async ({ page }) => {
  await launchApp(page, buildScoredLog([null, 60, 70, 84, 86]), "/entry/e0");
  await expect(getButton(page, /^(Help me|Clear) score$/)).toHaveText(["Clear score"]);
});

test("Your scores shows the average and the median", async ({ page }) => {
  await launchApp(page, buildScoredLog([60, 84, 87, null]));
  await clickButtons(page, "Your scores");
  await expect(page.getByRole("main")).toContainText("Average 77 Median 84 Scored 3", {
    useInnerText: true,
  });
});

test("a bar in Your scores lists its titles", async ({ page }) => {
  await launchApp(page, buildScoredLog([60, 84, 87]), "/scores");
  await clickButtons(page, "80–89: 2 titles");
  await expectRows(page, ["Title 2, score 87", "Title 1, score 84"]);
});
