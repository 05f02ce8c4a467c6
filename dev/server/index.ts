import { runUntilStopped } from "@/server/run";
import { DEFAULT_PORT } from "@/server/settings";

import { startDevServer } from "./root";

void runUntilStopped(async () => {
  const server = await startDevServer({ port: process.env.PORT || DEFAULT_PORT, env: process.env });
  console.log(`The server is at ${server.url}. Switch its stand-ins at ${server.url}/dev`);
  if (!server.canShare) {
    console.log(
      "Sharing is off: PostgreSQL doesn't answer. Start it or set DATABASE_URL, then run this again.",
    );
  }
  return server;
});
