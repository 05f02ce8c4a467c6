import type { Page } from "@playwright/test";

import { EMPTY_LOG, type Log } from "@/model";
import { writeBackup } from "@/transfer/backup-file";

import type { DevServer } from "../server/root";
import type { Switches } from "../server/switches";
import { API_ORIGIN, failStorageWrites, seedLocalStorage } from "./browser";
import {
  clickButtons,
  createShareLink,
  disconnectNetwork,
  getTextbox,
  getVisibleText,
  openShareCardSheet,
  revokeOnlyLink,
  uploadFile,
} from "./page-actions";
import { buildLog, buildShowcaseLog } from "./sample-log";

/** How to reach one state of a screen. The steps run in the order of these fields. */
interface ScreenState {
  /** Defaults to the showcase log. */
  log?: Log;
  switches?: Partial<Switches>;
  path?: string;
  prepare?: (page: Page) => Promise<unknown>;
  buttons?: (string | RegExp)[];
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
}

const LONG_TEXT_LOG = buildLog([
  { title: "転生したらスライムだった件 ".repeat(20).trim(), score: 100, status: "watched" },
  { title: "W".repeat(300), score: 0, status: "watching", episodesWatched: 1100 },
  { title: "K", score: 55 },
]);
const SAMPLE_CSV =
  "Title,Score,Status,Finished\nMonster 2,93,Completed,2024-03-02\nNana 2,71,Dropped,\n,50,,\nKaiba,loved it,Watching,\nMushishi,90,Completed,";

const createSearchStep = (text: string) => (page: Page) =>
  getTextbox(page, "Search anime").fill(text);

async function shareCard(page: Page): Promise<string> {
  await openShareCardSheet(page, "e3");
  return createShareLink(page);
}

async function openLinkList(page: Page): Promise<string> {
  const url = await shareCard(page);
  await page.goto("/links");
  return url;
}

export const SCREEN_STATES = {
  library: { expectedText: "128 titles" },
  "library-empty": { log: EMPTY_LOG, expectedText: "Your log is empty" },
  "library-long-titles": { log: LONG_TEXT_LOG, expectedText: "3 titles" },
  "library-no-match": {
    prepare: (page) => getTextbox(page, "Filter your log").fill("zzz"),
    expectedText: "No titles match",
  },
  "library-damaged": {
    async prepare(page) {
      await page.evaluate(() => localStorage.setItem("hyakulog/copy-1/entries/9", "garbage"));
      await page.reload();
    },
    expectedText: "Part of your stored log was damaged",
  },
  "library-save-failed": {
    prepare: failStorageWrites,
    buttons: [/^Status: Watched, Frieren/],
    expectedText: "Couldn't save",
  },
  "other-tab-dialog": {
    async prepare(page) {
      await getVisibleText(page, "128 titles").waitFor();
      await page.evaluate(() => dispatchEvent(new StorageEvent("storage")));
    },
    expectedText: "Continue here",
  },
  "search-offline": {
    path: "/search",
    prepare: disconnectNetwork,
    expectedText: "You're offline",
  },
  "sort-menu": { buttons: ["Sort"], expectedText: "Sort by" },
  "update-dialog": { switches: { version: "newer" }, expectedText: "A newer version" },
  "search-idle": { path: "/search", expectedText: "What have you been watching?" },
  "search-results": {
    path: "/search",
    prepare: createSearchStep("ka"),
    expectedText: /\d+ results/,
  },
  "search-no-results": {
    path: "/search",
    prepare: createSearchStep("zzz"),
    expectedText: "No results",
  },
  "search-fallback-failed": {
    switches: { fallback: "failing" },
    path: "/search",
    prepare: createSearchStep("zzz"),
    expectedText: "Extra search unavailable",
  },
  "add-by-hand": { path: "/search", buttons: ["Add by hand", "Add"], expectedText: "be empty" },
  "detail-slider": { path: "/entry/e3", expectedText: "Finished" },
  "detail-grid": {
    log: buildShowcaseLog({ cardStyle: "grid" }),
    path: "/entry/e3",
    expectedText: "Tens",
  },
  "detail-watching": { path: "/entry/e4", buttons: ["Minus 1"], expectedText: "Undo" },
  "detail-unscored": { path: "/entry/e5", expectedText: "next higher title" },
  "detail-long-title": { log: LONG_TEXT_LOG, path: "/entry/e1", expectedText: "Clear score" },
  "detail-notes": { path: "/entry/e0/notes", expectedText: "/ 500" },
  "detail-menu": { path: "/entry/e3", buttons: ["More"], expectedText: "Share card" },
  "delete-dialog": { path: "/entry/e3", buttons: ["More", "Delete"], expectedText: "this title?" },
  "help-me-score": { path: "/entry/e5", buttons: ["Help me score"], expectedText: "Which did you" },
  "help-me-score-result": {
    path: "/entry/e5",
    buttons: ["Help me score", "About the same"],
    expectedText: "Not now",
  },
  "add-to-series": {
    path: "/entry/e3",
    buttons: ["More", "Add to series"],
    expectedText: "New series name",
  },
  series: { path: "/series/s0", expectedText: "Seasons' average 90" },
  "add-seasons": { path: "/series/s0", buttons: ["Add seasons"], expectedText: "Dandadan" },
  "share-card": { path: "/entry/e3", buttons: ["More", "Share card"], expectedText: "Create link" },
  "share-list": { buttons: ["Share list"], expectedText: "Create link" },
  "share-created": { prepare: shareCard, expectedText: "Copy link" },
  "share-failed": {
    switches: { shares: "failing" },
    buttons: ["Share list", "Create link"],
    expectedText: "Couldn't create link",
  },
  links: { prepare: openLinkList, expectedText: "Revoke" },
  "links-pending": {
    async prepare(page) {
      await openLinkList(page);
      await page.route(`${API_ORIGIN}/shares/*`, (route) => route.abort());
      await revokeOnlyLink(page);
    },
    expectedText: "Pending revoke",
  },
  "links-empty": { path: "/links", expectedText: "No shared links" },
  "link-contents": { prepare: openLinkList, buttons: [/^View /], expectedText: "visitor will see" },
  scores: { path: "/scores", expectedText: "Median" },
  "scores-few": { log: LONG_TEXT_LOG, path: "/scores", expectedText: "Median" },
  "scores-empty": { log: EMPTY_LOG, path: "/scores", expectedText: "No scores yet" },
  "scores-band": { path: "/scores/80", expectedText: "Bocchi the Rock!" },
  settings: { path: "/settings", expectedText: "Beta features" },
  "your-data": { path: "/your-data", expectedText: "Crash reports" },
  "restore-dialog": {
    path: "/settings",
    prepare: (page) =>
      uploadFile(page, "Restore from file", writeBackup(LONG_TEXT_LOG, new Date())),
    expectedText: "Restore this backup?",
  },
  import: { path: "/import", expectedText: "Choose a file" },
  "import-preview": {
    path: "/import",
    prepare: (page) => uploadFile(page, "Choose a file", SAMPLE_CSV),
    expectedText: "Already in log",
  },
  "not-found": { path: "/missing/page", expectedText: "Page not found" },
  "page-card": {
    prepare: async (page) => page.goto(await shareCard(page)),
    expectedText: "Bocchi the Rock!",
  },
  "page-list": {
    async prepare(page) {
      await clickButtons(page, "Share list");
      await page.goto(await createShareLink(page));
    },
    expectedText: "Bocchi the Rock!",
  },
  "page-revoked": {
    async prepare(page) {
      const url = await openLinkList(page);
      await revokeOnlyLink(page);
      await getVisibleText(page, "No shared links").waitFor();
      await page.goto(url);
    },
    expectedText: "This link was revoked",
  },
  "page-not-found": { path: `${API_ORIGIN}/s/unknown`, expectedText: "Link not found" },
} satisfies Record<string, ScreenState>;

/** Longer than the sheet and toast transitions. */
const TRANSITION_MS = 400;

export async function openScreenState(
  page: Page,
  server: DevServer,
  state: ScreenState,
): Promise<void> {
  server.resetSwitches();
  Object.assign(server.switches, state.switches);
  await seedLocalStorage(page, state.log ?? buildShowcaseLog());
  await page.goto(state.path ?? "/");
  await state.prepare?.(page);
  await clickButtons(page, ...(state.buttons ?? []));
  await getVisibleText(page, state.expectedText).first().waitFor();
  await page.waitForTimeout(TRANSITION_MS);
}
