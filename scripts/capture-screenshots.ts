import { parseArgs } from "node:util";

import { PHONE_VIEWPORT } from "@/dev/harness/browser";
import { setColorScheme } from "@/dev/harness/page-actions";
import { runWithBrowser, type CreatePage } from "@/dev/harness/run-with-browser";
import { openScreenState, SCREEN_STATES } from "@/dev/harness/screen-states";
import type { DevServer } from "@/dev/server/root";

type StateName = keyof typeof SCREEN_STATES;

const README_SCREENSHOTS: [StateName, "light" | "dark"][] = [
  ["library", "light"],
  ["detail-slider", "dark"],
  ["help-me-score", "light"],
  ["scores", "dark"],
];
const REVIEW_VIEWPORTS = [
  { width: 320, height: 568 },
  PHONE_VIEWPORT,
  { width: 1280, height: 800 },
];

async function captureReadmeScreenshots(createPage: CreatePage, server: DevServer): Promise<void> {
  for (const [name, colorScheme] of README_SCREENSHOTS) {
    const page = await createPage({ colorScheme, deviceScaleFactor: 2 });
    await openScreenState(page, server, SCREEN_STATES[name]);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
}

async function captureReviewScreenshots(createPage: CreatePage, server: DevServer): Promise<void> {
  for (const viewport of REVIEW_VIEWPORTS) {
    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      const page = await createPage({ viewport });
      await openScreenState(page, server, state);
      for (const colorScheme of ["light", "dark"] as const) {
        await setColorScheme(page, colorScheme);
        const outputDirectory = `dev/screenshots/${viewport.width}-${colorScheme}`;
        await page.screenshot({ path: `${outputDirectory}/${name}.png` });
      }
      await page.close();
    }
  }
}

const { review } = parseArgs({ options: { review: { type: "boolean" } } }).values;
void runWithBrowser(review ? captureReviewScreenshots : captureReadmeScreenshots);
