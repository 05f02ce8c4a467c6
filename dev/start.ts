import path from "node:path";

import { concurrently } from "concurrently";

import { DEFAULT_PORT } from "@/server/settings";

import { lanAddress } from "./server/lan-address";

const APP_PORT = 8081;

const EXPO_SETTINGS = {
  // With these, Expo's CLI needs no internet, account or terminal.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
  // Metro can't serve a lazy import from outside dev/.
  EXPO_NO_METRO_LAZY: "1",
};

async function start(): Promise<void> {
  const host = await lanAddress();
  console.log(`
Hyakulog
  In a browser             http://localhost:${APP_PORT}
  In Expo Go               exp://${host}:${APP_PORT}
  In a development build   http://${host}:${APP_PORT}
`);

  await concurrently(
    [
      { command: "node --import tsx dev/server/index.ts", env: { PORT: DEFAULT_PORT } },
      { command: `expo start dev --port ${APP_PORT}`, env: EXPO_SETTINGS },
    ],
    // Raw, so that in a terminal Expo shows its QR code and takes its keys.
    {
      cwd: path.join(__dirname, ".."),
      raw: true,
      killOthersOn: ["success", "failure"],
      successCondition: "first",
    },
  ).result;
}

// The command that failed has said why.
start().catch(() => (process.exitCode = 1));
