import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { openScreenState, SCREEN_STATES } from "@/dev/harness/screen-states";

import {
  buildLog,
  clickButtons,
  expect,
  getButton,
  getScoreReadout,
  getSwitch,
  launchApp,
  setColorScheme,
  test,
} from "./support";

async function findAxeViolations(page: Page, colorScheme: "light" | "dark") {
  await setColorScheme(page, colorScheme);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(({ id, nodes }) => `${colorScheme} ${id}: ${nodes[0].html}`);
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no axe violation in either theme`, async ({ page, server }) => {
    await openScreenState(page, server, state);
    expect(await findAxeViolations(page, "light")).toEqual([]);
    expect(await findAxeViolations(page, "dark")).toEqual([]);
  });
}

test("the slider responds to arrow and page keys", async ({ page }) => {
  await launchApp(page, buildLog([{ score: 70 }]), "/entry/e0");
  const slider = page.getByRole("slider", { name: "Score" });
  await slider.press("PageUp");
  await slider.press("ArrowLeft");
  await expect(slider).toHaveAttribute("aria-valuenow", "79");
});

test("Tab visits recycled rows in visual order", async ({ page }) => {
  await launchApp(page, buildLog(Array(60).fill({})));
  await getButton(page, "Title 0, unscored").focus();
  for (let index = 1; index < 35; index++) {
    const nextRow = getButton(page, `Title ${index}, unscored`);
    await nextRow.waitFor();
    // Each row has two buttons.
    await page.keyboard.press("Tab");
    await page.keyboard.press("Tab");
    await expect(nextRow).toBeFocused();
  }
});

test("the rows' reading order follows the sort", async ({ page }) => {
  await launchApp(page, buildLog([{ score: 1 }, { score: 3 }, { score: 2 }]));
  await clickButtons(page, "Sort", "Score");
  await expect(getButton(page, /^Title \d/)).toHaveText([/Title 1/, /Title 2/, /Title 0/]);
});

test("Space toggles a switch", async ({ page }) => {
  await page.goto("/settings");
  await getSwitch(page, "Haptics").press("Space");
  await expect(getSwitch(page, "Haptics")).not.toBeChecked();
});

for (const buttonNames of [["More"], ["More", "Share card"], ["More", "Delete"]]) {
  test(`Escape after ${buttonNames.join(", ")} returns focus to More`, async ({ page }) => {
    await launchApp(page, buildLog([{}]), "/entry/e0");
    for (const name of buttonNames) await getButton(page, name).press("Enter");
    await expect(page.getByRole("dialog")).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getButton(page, "More")).toBeFocused();
  });
}

test("with reduced motion, the score readout does not move", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await launchApp(page, buildLog([{ score: 70 }]), "/entry/e0");
  const offsetsHandle = await getScoreReadout(page).evaluateHandle((readout) => {
    const offsets = new Set([readout.getBoundingClientRect().top]);
    const observer = new MutationObserver(() => offsets.add(readout.getBoundingClientRect().top));
    observer.observe(readout.parentElement!, { attributes: true });
    return offsets;
  });
  await clickButtons(page, "Plus 10", "Undo");
  expect(await offsetsHandle.evaluate((offsets) => offsets.size)).toBe(1);
});
