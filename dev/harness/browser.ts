import type { LaunchOptions, Page } from "@playwright/test";

import type { Log } from "@/model";
import { chromiumPath } from "@/scripts/chromium";
import { DEFAULT_PORT } from "@/server/settings";

import { serializeLog } from "./serialize-log";
import { BLANK_PAGE_PATH } from "./web-app";

/** The origin that the dev entry point calls when it is served from localhost. */
export const API_ORIGIN = `http://localhost:${DEFAULT_PORT}`;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Maps `API_ORIGIN` to `serverUrl`, so each browser can have its own server and switches. */
export function getLaunchOptions(serverUrl: string): LaunchOptions {
  const mapping = `MAP localhost:${DEFAULT_PORT} 127.0.0.1:${new URL(serverUrl).port}`;
  return { executablePath: chromiumPath(), args: [`--host-resolver-rules=${mapping}`] };
}

/** Closes the app and replaces the contents of localStorage with `log`. */
export async function seedLocalStorage(page: Page, log: Log): Promise<void> {
  await page.goto(BLANK_PAGE_PATH);
  await page.evaluate(
    (items) => {
      localStorage.clear();
      for (const [key, value] of items) localStorage.setItem(key, value);
    },
    [...(await serializeLog(log))],
  );
}

/** Makes every localStorage write throw. Returns a function that restores normal writes. */
export async function failStorageWrites(page: Page): Promise<() => Promise<void>> {
  const originalSetItem = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Quota exceeded", "QuotaExceededError");
    };
  });
  return () => originalSetItem.evaluate((setItem) => void (Storage.prototype.setItem = setItem));
}
