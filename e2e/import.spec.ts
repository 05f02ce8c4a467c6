import { gzipSync } from "node:zlib";

import {
  buildShowcaseLog,
  clickButtons,
  downloadFile,
  expect,
  expectRows,
  expectStoredEntry,
  getButton,
  getVisibleText,
  launchApp,
  test,
  uploadFile,
} from "./support";

const MAL_XML = `<myanimelist>
  <anime><series_animedb_id>457</series_animedb_id><series_title>Mushishi</series_title>
    <my_score>9</my_score><my_status>Completed</my_status></anime>
  <anime><series_animedb_id>19</series_animedb_id><series_title>Monster</series_title>
    <my_score>0</my_score><my_status>Dropped</my_status></anime>
</myanimelist>`;

test.describe("a gzipped MyAnimeList export", () => {
  test.beforeEach(async ({ page }) => {
    await page.goto("/");
    await clickButtons(page, "Import a list");
    await uploadFile(page, "Choose a file", gzipSync(MAL_XML), "list.xml.gz");
  });

  test("fills the library", async ({ page }) => {
    await clickButtons(page, "Import 2 titles");
    await expectRows(page, ["Mushishi, score 90", "Monster, unscored"]);
  });

  test("gets its covers from the cover source", async ({ page }) => {
    await clickButtons(page, "Import 2 titles");
    await expectStoredEntry(page, { coverUrl: expect.stringContaining("/covers/457") });
  });

  test("omits a status that is set to Skip", async ({ page }) => {
    await clickButtons(page, /Dropped.*: Watching$/, "Skip", "Import 1 title");
    await expectRows(page, ["Mushishi, score 90"]);
  });

  test("can be reverted", async ({ page }) => {
    await clickButtons(page, "Import 2 titles", "Take back import");
    await expect(getVisibleText(page, "Your log is empty")).toBeVisible();
  });
});

test("importing the exported CSV adds nothing", async ({ page }) => {
  await launchApp(page, buildShowcaseLog(), "/settings");
  const csv = await downloadFile(page, "Export CSV");
  await clickButtons(page, "Import a list");
  await uploadFile(page, "Choose a file", csv);
  await expect(page.getByRole("main")).toContainText("Already in log128");
  await expect(getButton(page, "Import 0 titles")).toBeDisabled();
});

test("a UTF-16 file is rejected with a message that names the encoding", async ({ page }) => {
  await page.goto("/import");
  await uploadFile(page, "Choose a file", Buffer.from("\ufeffTitle\nMushishi", "utf16le"));
  await expect(page.getByRole("alert")).toContainText("UTF-8");
});
