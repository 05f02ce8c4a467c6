import type { Page } from "@playwright/test";

import { API_ORIGIN, seedLocalStorage } from "@/dev/harness/browser";

import {
  buildLog,
  clickButtons,
  createShareLink,
  disconnectNetwork,
  expect,
  getButton,
  getSwitch,
  getVisibleText,
  launchApp,
  openShareCardSheet,
  readStoredLog,
  revokeOnlyLink,
  test,
} from "./support";

const COVER_URL = `${API_ORIGIN}/dev/covers/457.jpg`;
const LOG = buildLog([{ title: "Mushishi", coverUrl: COVER_URL, score: 87, note: "Private note" }]);

/** Clicks `buttonName` and returns the body of the resulting POST. */
async function captureShareRequest(page: Page, buttonName: string) {
  const request = page.waitForRequest((candidate) => candidate.method() === "POST");
  await clickButtons(page, buttonName);
  return (await request).postDataJSON();
}

test.describe("card", () => {
  test.beforeEach(async ({ page }) => {
    await seedLocalStorage(page, LOG);
    await openShareCardSheet(page, "e0");
  });

  test("check 9: the page shows the score and no note until revoked", async ({ page }) => {
    const url = await createShareLink(page);
    await page.goto(url);
    await expect(page.getByRole("heading", { name: "Mushishi" })).toBeVisible();
    await expect(page.locator(`img[src="${COVER_URL}"]`).last()).toBeVisible();
    await expect(page.getByRole("main")).toContainText("87");
    expect(await page.content()).not.toContain("Private note");

    await page.goto("/settings");
    await clickButtons(page, "Manage shared links");
    await revokeOnlyLink(page);
    await expect(getVisibleText(page, "No shared links")).toBeVisible();
    await page.goto(url);
    await expect(getVisibleText(page, "This link was revoked")).toBeVisible();
  });

  test("check 10: offline shows an error with Retry and stores no link", async ({ page }) => {
    await disconnectNetwork(page);
    await clickButtons(page, "Create link");
    await expect(getVisibleText(page, "Couldn't create link")).toBeVisible();
    await expect(getButton(page, "Retry")).toBeVisible();
    expect((await readStoredLog(page)).links).toEqual([]);
  });

  test("with both toggles off, the request has only the title and cover", async ({ page }) => {
    await getSwitch(page, "Include score").click();
    expect(await captureShareRequest(page, "Create link")).toEqual({
      kind: "card",
      items: [{ title: "Mushishi", coverUrl: COVER_URL }],
      revokeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    });
  });

  test("a double tap creates one link", async ({ page }) => {
    await getButton(page, "Create link").dblclick();
    await expect(getVisibleText(page, /\/s\//)).toBeVisible();
    expect((await readStoredLog(page)).links).toHaveLength(1);
  });

  test("a pending revoke completes at the next launch", async ({ page, server }) => {
    const url = await createShareLink(page);
    server.switches.shares = "failing";
    await page.goto("/links");
    const failedRevoke = page.waitForResponse((response) => response.status() === 500);
    await revokeOnlyLink(page);
    await failedRevoke;
    await expect(getVisibleText(page, "Pending revoke")).toBeVisible();
    server.resetSwitches();
    await page.reload();
    await expect(getVisibleText(page, "No shared links")).toBeVisible();
    expect((await page.goto(url))?.status()).toBe(410);
  });

  test("a pending revoke completes when the connection returns", async ({ page, context }) => {
    await createShareLink(page);
    await page.goto("/links");
    await disconnectNetwork(page);
    await revokeOnlyLink(page);
    await expect(getVisibleText(page, "Pending revoke")).toBeVisible();
    await context.setOffline(false);
    await expect(getVisibleText(page, "No shared links")).toBeVisible();
  });

  test("a stored link can be copied again", async ({ page, context }) => {
    await context.grantPermissions(["clipboard-read", "clipboard-write"]);
    const url = await createShareLink(page);
    await page.goto("/links");
    await clickButtons(page, "Copy link");
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  });

  test("a link's contents remain after its entry is deleted", async ({ page }) => {
    await createShareLink(page);
    await clickButtons(page, "Close", "More", "Delete", "Delete");
    await page.goto("/links");
    await clickButtons(page, "View Mushishi");
    await expect(page.getByRole("dialog")).toContainText("Mushishi87");
  });
});

test("a list request has no notes", async ({ page }) => {
  await launchApp(page, LOG);
  await clickButtons(page, "Share list");
  const { items } = await captureShareRequest(page, "Create link");
  expect(items).toEqual([{ title: "Mushishi", coverUrl: COVER_URL, score: 87 }]);
});

test("a list of 501 titles offers the first 500", async ({ page }) => {
  await launchApp(page, buildLog(Array(501).fill({})));
  await clickButtons(page, "Share list");
  await expect(getVisibleText(page, "It will show the first 500")).toBeVisible();
  await page.goto(await createShareLink(page));
  await expect(page.getByRole("listitem")).toHaveCount(500);
  await expect(page.getByRole("listitem").last()).toContainText("Title 499");
});
