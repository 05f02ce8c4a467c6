import type { Page } from "@playwright/test";

import { seedLocalStorage } from "@/dev/harness/browser";
import { BLANK_PAGE_PATH } from "@/dev/harness/web-app";
import { writeBackup } from "@/transfer/backup-file";

import {
  buildLog,
  buildShowcaseLog,
  clickButtons,
  createShareLink,
  downloadFile,
  expect,
  expectRows,
  expectStoredEntry,
  getSwitch,
  getVisibleText,
  launchApp,
  openShareCardSheet,
  readStoredLog,
  revokeOnlyLink,
  test,
  uploadFile,
} from "./support";

const BACKUP_DEBOUNCE_MS = 10_000;

async function reinstallApp(page: Page) {
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(() => localStorage.clear());
  await page.goto("/settings");
}

test("a cloud backup survives a reinstall and a settings change", async ({ page }) => {
  await page.clock.install();
  await seedLocalStorage(page, buildShowcaseLog());
  await openShareCardSheet(page, "e0");
  const url = await createShareLink(page);
  await page.clock.fastForward(BACKUP_DEBOUNCE_MS);
  await expect.poll(async () => (await readStoredLog(page)).settings.lastBackupAt).not.toBeNull();
  const { entries, series, links, settings } = await readStoredLog(page);

  await reinstallApp(page);
  await getSwitch(page, "Haptics").click();
  await page.clock.fastForward(BACKUP_DEBOUNCE_MS * 2);
  await clickButtons(page, "Back", "Restore this backup");
  await expect(page.getByRole("dialog")).toContainText(/128 titles, saved .*, replaces 0 titles/);
  await clickButtons(page, "Restore");
  await expect(getVisibleText(page, "Restored 128 titles")).toBeVisible();
  expect(await readStoredLog(page)).toMatchObject({
    entries,
    series,
    links,
    settings: { ...settings, lastBackupAt: null },
  });

  await page.goto("/links");
  await revokeOnlyLink(page);
  await expect(getVisibleText(page, "No shared links")).toBeVisible();
  expect((await page.goto(url))?.status()).toBe(410);
});

test("Settings reports an unavailable cloud", async ({ page }) => {
  await page.addInitScript(() => (sessionStorage.cloud = "unavailable"));
  await page.goto("/settings");
  await expect(getVisibleText(page, "Backup off — cloud unavailable")).toBeVisible();
});

test("a backup file restores every entry and series", async ({ page }) => {
  const { entries, series } = buildShowcaseLog();
  await launchApp(page, buildShowcaseLog(), "/settings");
  const backupFile = await downloadFile(page, "Save backup file");
  await reinstallApp(page);
  await uploadFile(page, "Restore from file", backupFile);
  await clickButtons(page, "Restore");
  await expect.poll(() => readStoredLog(page)).toMatchObject({ entries, series });
});

test("a restore can be reverted after a relaunch", async ({ page }) => {
  await launchApp(page, buildLog([{ title: "Local" }]), "/settings");
  await uploadFile(page, "Restore from file", writeBackup(buildLog([{}, {}]), new Date()));
  await clickButtons(page, "Restore");
  await expect(getVisibleText(page, "Restored 2 titles")).toBeVisible();
  await page.goto("/");
  await clickButtons(page, "Take back restore");
  await expectRows(page, ["Local, unscored"]);
});

test("a package.json is rejected as a backup", async ({ page }) => {
  await launchApp(page, buildLog([{ title: "Local" }]), "/settings");
  await uploadFile(page, "Restore from file", '{"name": "hyakulog", "version": "1.0.0"}');
  await expect(page.getByRole("dialog")).toContainText("This isn't a Hyakulog backup");
  await expectStoredEntry(page, { title: "Local" });
});
