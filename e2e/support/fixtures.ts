import { test as baseTest, expect } from "@playwright/test";

import { getLaunchOptions, PHONE_VIEWPORT } from "@/dev/harness/browser";
import { startTestServer } from "@/dev/harness/test-server";
import { serveWebApp, type WebAppServer } from "@/dev/harness/web-app";
import type { DevServer } from "@/dev/server/root";

interface WorkerFixtures {
  entryPoint: "dev" | "production";
  webApp: WebAppServer;
  server: DevServer;
}

// Chromium itself logs this for each failed request, and tests cause those on purpose.
const NETWORK_ERROR_PREFIX = "Failed to load resource";

export const test = baseTest.extend<object, WorkerFixtures>({
  entryPoint: ["dev", { scope: "worker", option: true }],

  viewport: PHONE_VIEWPORT,

  webApp: [
    async ({ entryPoint }, provideFixture) => {
      const webApp = await serveWebApp(entryPoint);
      await provideFixture(webApp);
      webApp.close();
    },
    { scope: "worker" },
  ],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    async ({}, provideFixture) => {
      const server = await startTestServer();
      await provideFixture(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  launchOptions: [
    ({ server }, provideFixture) => provideFixture(getLaunchOptions(server.url)),
    { scope: "worker" },
  ],

  baseURL: ({ webApp }, provideFixture) => provideFixture(webApp.url),

  /** Fails the test on any console error or uncaught exception. */
  async page({ page, server }, provideFixture) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error") errors.push(message.text());
    });
    server.resetSwitches();
    await provideFixture(page);
    expect(errors.filter((error) => !error.startsWith(NETWORK_ERROR_PREFIX))).toEqual([]);
  },
});
