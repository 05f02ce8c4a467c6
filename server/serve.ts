import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { openDatabase, type Database } from "./database/database";
import type { Log } from "./log";
import type { Settings } from "./settings";

const GRACE_MS = 10_000;
/** Longer than a proxy's usual 60 s, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Takes no more connections, and gives open requests `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
}

export async function serve(
  { port, databaseUrl }: Pick<Settings, "port" | "databaseUrl">,
  log: Log,
  createHandler: (database: Database) => RequestListener,
): Promise<RunningServer> {
  const database = openDatabase(databaseUrl, log);
  // The first call runs the migrations. If it fails, the next request tries again.
  await database.isUp();

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createHandler(database));
  await once(server.listen(port), "listening");
  const address = server.address() as AddressInfo;
  log.info({ port: address.port }, "Listening");

  return {
    port: address.port,
    async close(graceMs = GRACE_MS): Promise<void> {
      log.info("Stopping");
      await drain(server, graceMs);
      await database.close();
    },
  };
}

async function drain(server: Server, graceMs: number): Promise<void> {
  // Node would keep a connection alive after the answer that it was waiting for.
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(cutOff);
}
