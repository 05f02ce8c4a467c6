import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";

import type { DevServer } from "../server/root";
import { getLaunchOptions, PHONE_VIEWPORT } from "./browser";
import { startTestServer } from "./test-server";
import { exportWebApp, serveWebApp } from "./web-app";

/** Opens a phone-sized page with its own empty storage. */
export type CreatePage = (options?: BrowserContextOptions) => Promise<Page>;

/** Builds the dev entry point, and runs `task` with the app, the dev server and Chromium started. */
export async function runWithBrowser(
  task: (createPage: CreatePage, server: DevServer) => Promise<void>,
): Promise<void> {
  exportWebApp("dev");
  const app = await serveWebApp("dev");
  const server = await startTestServer();
  const browser = await chromium.launch(getLaunchOptions(server.url));
  const createPage: CreatePage = (options) =>
    browser.newPage({ baseURL: app.url, viewport: PHONE_VIEWPORT, ...options });
  try {
    await task(createPage, server);
  } finally {
    await browser.close();
    await server.close();
    app.close();
  }
}
