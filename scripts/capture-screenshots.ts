import { parseArgs } from "node:util";

import { PHONE_VIEWPORT } from "@/dev/harness/browser";
import { runWithBrowser } from "@/dev/harness/run-with-browser";
import { openScreenState, SCREEN_STATES } from "@/dev/harness/screen-states";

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

// `--review` captures the named states, or all, at every size and in both color schemes.
const { values, positionals } = parseArgs({
  options: { review: { type: "boolean" } },
  allowPositionals: true,
});

void runWithBrowser(async (createPage, server) => {
  if (!values.review) {
    for (const [name, colorScheme] of README_SCREENSHOTS) {
      const page = await createPage({ colorScheme, deviceScaleFactor: 2 });
      await openScreenState(page, server, SCREEN_STATES[name]);
      await page.screenshot({ path: `docs/screenshots/${name}.png` });
    }
    return;
  }

  const names = (positionals.length > 0 ? positionals : Object.keys(SCREEN_STATES)) as StateName[];
  await Promise.all(
    REVIEW_VIEWPORTS.map(async (viewport) => {
      for (const name of names) {
        const page = await createPage({ viewport });
        await openScreenState(page, server, SCREEN_STATES[name]);
        for (const colorScheme of ["light", "dark"] as const) {
          await page.emulateMedia({ colorScheme });
          const outputDirectory = `dev/screenshots/${viewport.width}-${colorScheme}`;
          await page.screenshot({ path: `${outputDirectory}/${name}.png` });
        }
        await page.close();
      }
    }),
  );
});
