import { failStorageWrites } from "@/dev/harness/browser";

import {
  buildLog,
  clickButtons,
  dragSlider,
  expect,
  expectRows,
  expectStoredEntry,
  getButton,
  getScoreReadout,
  getTextbox,
  getVisibleText,
  launchApp,
  test,
} from "./support";

test("check 3: +10 from 95 gives 100 and disables +1 and +10", async ({ page }) => {
  await launchApp(page, buildLog([{ score: 95 }]), "/entry/e0");
  await clickButtons(page, "Plus 10");
  await expect(getScoreReadout(page)).toHaveText("100");
  await expect(getButton(page, "Plus 1")).toBeDisabled();
  await expect(getButton(page, "Plus 10")).toBeDisabled();
});

test("check 4: tens 8 and ones 7 give 87 after a relaunch", async ({ page }) => {
  await launchApp(page, buildLog([{}]));
  await clickButtons(page, "Settings", "Grid", "Back", "Title 0, unscored", "Tens 8", "Ones 7");
  await expect(getScoreReadout(page)).toHaveText("87");
  await clickButtons(page, "Back");
  await page.goto("/");
  await expectRows(page, ["Title 0, score 87"]);
});

test("tens 10 gives 100 and disables the ones", async ({ page }) => {
  await launchApp(page, buildLog([{ score: 87 }], { cardStyle: "grid" }), "/entry/e0");
  await clickButtons(page, "Tens 10");
  await expect(getScoreReadout(page)).toHaveText("100");
  await expect(getButton(page, "Ones 7")).toBeDisabled();
});

test("check 6: Undo restores the note from before the typing", async ({ page }) => {
  await launchApp(page, buildLog([{ note: "Original" }]), "/entry/e0/notes");
  await getTextbox(page, "Note").pressSequentially("Edited ");
  await clickButtons(page, "Undo");
  await expect(getTextbox(page, "Note")).toHaveValue("Original");
  await expectStoredEntry(page, { note: "Original" });
});

test("Undo is removed after 5 s", async ({ page }) => {
  await page.clock.install();
  await launchApp(page, buildLog([{}]), "/entry/e0");
  await clickButtons(page, "Plus 1");
  await expect(getButton(page, "Undo")).toBeVisible();
  await page.clock.fastForward(5000);
  await expect(page.getByText("Undo")).toHaveCount(0, { timeout: 2000 });
});

test("one slider drag is one undoable edit", async ({ page }) => {
  await launchApp(page, buildLog([{ score: 20 }]), "/entry/e0");
  await dragSlider(page, 20, 50);
  await page.mouse.up();
  await expectStoredEntry(page, { score: 50 });
  await clickButtons(page, "Undo");
  await expectStoredEntry(page, { score: 20 });
});

test("a note is limited to 500 code points", async ({ page }) => {
  await launchApp(page, buildLog([{}]), "/entry/e0/notes");
  await getTextbox(page, "Note").fill("🌸".repeat(501));
  await expect(getVisibleText(page, "500 / 500")).toBeVisible();
  await expect(getTextbox(page, "Note")).toHaveValue("🌸".repeat(500));
});

test("a note stays editable after a truncation", async ({ page }) => {
  await launchApp(page, buildLog([{}]), "/entry/e0/notes");
  await getTextbox(page, "Note").fill("a".repeat(499));
  for (const key of ["b", "c", "d", "Backspace", "Backspace", "e"]) await page.keyboard.press(key);
  await expectStoredEntry(page, { note: `${"a".repeat(498)}e` });
});

test("a note typed just before a relaunch is kept", async ({ page }) => {
  await launchApp(page, buildLog([{}]), "/entry/e0/notes");
  await getTextbox(page, "Note").fill("Last words");
  await page.reload();
  await expect(getTextbox(page, "Note")).toHaveValue("Last words");
});

for (const [timezoneId, localTime] of [
  ["America/Los_Angeles", "2026-03-14T23:30:00-07:00"],
  ["Asia/Tokyo", "2026-03-14T00:30:00+09:00"],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`Watched at ${localTime} stores the local date`, async ({ page }) => {
      await page.clock.setFixedTime(localTime);
      await launchApp(page, buildLog([{}]), "/entry/e0");
      await clickButtons(page, "Watched");
      await expectStoredEntry(page, { finishedAt: "2026-03-14" });
    });
  });
}

test("a future finished date is rejected", async ({ page }) => {
  await launchApp(page, buildLog([{ status: "watched", finishedAt: "2024-01-02" }]), "/entry/e0");
  await page.getByLabel("Finished date").fill("2999-01-01");
  await page.getByLabel("Finished date").blur();
  await expect(page.getByLabel("Finished date")).toHaveValue("2024-01-02");
});

test("the finished date can be cleared", async ({ page }) => {
  await launchApp(page, buildLog([{ status: "watched", finishedAt: "2024" }]), "/entry/e0");
  await clickButtons(page, "Clear date");
  await expectStoredEntry(page, { status: "watched", finishedAt: null });
});

test("a title added by hand can be corrected", async ({ page }) => {
  await launchApp(page, buildLog([{ title: "Mushisi" }]), "/entry/e0");
  await clickButtons(page, "More", "Edit title");
  await getTextbox(page, "Title").fill("Mushishi");
  await clickButtons(page, "Save");
  await expectStoredEntry(page, { title: "Mushishi" });
});

test("Delete returns to the library without the title", async ({ page }) => {
  await launchApp(page, buildLog([{}, {}]));
  await clickButtons(page, "Title 0, unscored", "More", "Delete", "Delete");
  await expectRows(page, ["Title 1, unscored"]);
});

test("an unknown entry id links back to the library", async ({ page }) => {
  await launchApp(page, buildLog([{}]), "/entry/unknown");
  await clickButtons(page, "Go to Library");
  await expectRows(page, ["Title 0, unscored"]);
});

test("a failed write keeps the edit on screen and is retried", async ({ page }) => {
  await launchApp(page, buildLog([{ score: 70 }]), "/entry/e0");
  const restoreWrites = await failStorageWrites(page);
  await clickButtons(page, "Plus 1");
  await expect(getVisibleText(page, "Couldn't save")).toBeVisible();
  await expect(getScoreReadout(page)).toHaveText("71");
  await restoreWrites();
  await expectStoredEntry(page, { score: 71 });
});

test("a typed episode number shows on the library row", async ({ page }) => {
  await launchApp(page, buildLog([{ status: "watching" }]), "/entry/e0");
  await getTextbox(page, "Episodes watched").fill("412");
  await clickButtons(page, "Back");
  await expect(getVisibleText(page, /^Episode 412$/)).toBeVisible();
});

test("reaching the last episode offers to mark the title Watched", async ({ page }) => {
  const log = buildLog([{ status: "watching", episodes: 12, episodesWatched: 11 }]);
  await launchApp(page, log, "/entry/e0");
  await clickButtons(page, "Next episode", "Mark Watched");
  await expectStoredEntry(page, { status: "watched", episodesWatched: 12 });
});
