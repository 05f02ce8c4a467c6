import {
  addTitleByHand,
  buildLog,
  clickButtons,
  downloadFile,
  expect,
  expectRows,
  getButton,
  getVisibleText,
  launchApp,
  test,
} from "./support";

test.use({ entryPoint: "production" });

test("without a catalogue, a title is added by hand and scored", async ({ page }) => {
  await page.goto("/search");
  await expect(getVisibleText(page, "Search is unavailable")).toBeVisible();
  await addTitleByHand(page, "Mushishi");
  await clickButtons(page, "Plus 1");
  await page.goto("/");
  await expectRows(page, ["Mushishi, score 50"]);
});

test("without a backup store, a backup file is still saved", async ({ page }) => {
  const log = buildLog([{}]);
  await launchApp(page, log, "/settings");
  await expect(getVisibleText(page, "Backup off — cloud unavailable")).toBeVisible();
  const backupFile = await downloadFile(page, "Save backup file");
  expect(JSON.parse(backupFile.toString()).entries).toEqual(log.entries);
});

test("without a server, Create link is disabled", async ({ page }) => {
  await launchApp(page, buildLog([{}]));
  await clickButtons(page, "Share list");
  await expect(getButton(page, "Create link")).toBeDisabled();
});

test("the router's sitemap is not exposed", async ({ page }) => {
  await page.goto("/_sitemap");
  await expect(getVisibleText(page, "Page not found")).toBeVisible();
});
