import { databaseUrlFor } from "../server/database";
import { startDevServer, type DevServer } from "../server/root";

/** Starts the dev server on the test database. Logging is off, since callers inject failures. */
export function startTestServer(): Promise<DevServer> {
  return startDevServer({
    databaseUrl: databaseUrlFor("hyakulog_test"),
    env: { LOG_LEVEL: "silent" },
  });
}
