import type { Page } from "@playwright/test";

import {
  buildLog,
  clickButtons,
  expect,
  expectStoredEntry,
  getButton,
  getScoreReadout,
  launchApp,
  test,
} from "./support";

test.use({ hasTouch: true, isMobile: true });

/** Drags a finger from the slider's centre to its left end, and finishes with `endEventType`. */
async function swipeSliderToZero(page: Page, endEventType: "touchEnd" | "touchCancel") {
  const { x, y, width } = (await page.getByRole("slider").boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  for (const [type, offset] of [
    ["touchStart", width / 2],
    ["touchMove", width / 4],
    ["touchMove", 0],
  ] as const) {
    await devTools.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: [{ x: x + offset, y: y + 20 }],
    });
  }
  await expect(getScoreReadout(page)).toHaveText("0");
  await devTools.send("Input.dispatchTouchEvent", { type: endEventType, touchPoints: [] });
}

test("Undo after a touch drag restores the whole entry", async ({ page }) => {
  const log = buildLog([{ score: 70 }]);
  await launchApp(page, log, "/entry/e0");
  await swipeSliderToZero(page, "touchEnd");
  await clickButtons(page, "Undo");
  await expect(getButton(page, "Undo")).toBeHidden({ timeout: 2000 });
  await expectStoredEntry(page, log.entries[0]);
});

test("Clear score works after a cancelled touch drag", async ({ page }) => {
  await launchApp(page, buildLog([{ score: 70 }]), "/entry/e0");
  await swipeSliderToZero(page, "touchCancel");
  await clickButtons(page, "Clear score");
  await expect(getScoreReadout(page)).toHaveText("—");
});
