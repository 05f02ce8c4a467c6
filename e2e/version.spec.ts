import { buildLog, clickButtons, expect, getButton, launchApp, test } from "./support";

test("Later hides the update dialog across a relaunch", async ({ page, server }) => {
  server.switches.version = "newer";
  await page.goto("/");
  await expect(page.getByRole("dialog")).toContainText("A newer version is available");
  await clickButtons(page, "Later");
  const versionResponse = page.waitForResponse(/\/version$/);
  await page.reload();
  await versionResponse;
  await clickButtons(page, "Settings");
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a hanging version check does not block the library", async ({ page, server }) => {
  server.switches.version = "hanging";
  await launchApp(page, buildLog([{}]));
  // Shorter than the request's 10 s timeout.
  await expect(getButton(page, "Title 0, unscored")).toBeVisible({ timeout: 8000 });
});
