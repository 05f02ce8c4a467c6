import type { IncomingMessage, RequestListener } from "node:http";

import { createLog } from "@/server/log";
import { serve } from "@/server/serve";
import { readSettings, type Environment } from "@/server/settings";

import { createDevApp } from "./app";
import { createDatabaseIfMissing, devDatabaseUrl } from "./database";
import { lanAddress } from "./lan-address";
import { ALL_NORMAL, type Switches } from "./switches";

const DEV_SETTINGS = {
  PUBLIC_URL: "http://localhost",
  SHARES_PER_HOUR: "100000",
  SEARCHES_PER_MINUTE: "100000",
  LOG_LEVEL: "error",
};

interface DevServerOptions {
  /** 0, the default, takes any free port. */
  port?: number | string;
  databaseUrl?: string;
  /** Any other settings, named as in server/.env.example. */
  env?: Environment;
}

export interface DevServer {
  url: string;
  /** False where PostgreSQL didn't answer at the start. */
  canShare: boolean;
  /** Assign to one, as in `switches.primary = "empty"`, and the next call obeys it. */
  switches: Switches;
  resetSwitches(): void;
  close(): Promise<void>;
}

export async function startDevServer({
  port = 0,
  databaseUrl = devDatabaseUrl(),
  env = {},
}: DevServerOptions = {}): Promise<DevServer> {
  const settings = readSettings({
    ...DEV_SETTINGS,
    ...env,
    PORT: String(port),
    DATABASE_URL: databaseUrl,
  });
  const log = createLog(settings.logLevel);
  const switches = { ...ALL_NORMAL };
  const ownHosts = ["localhost", "127.0.0.1", await lanAddress()];
  const canShare = await createDatabaseIfMissing(databaseUrl).then(
    () => true,
    () => false,
  );

  const server = await serve(settings, log, (database) =>
    onePerOrigin((origin, localPort) => {
      const publicUrl = env.PUBLIC_URL ? settings.publicUrl : origin;
      const ownOrigins = ownHosts.map((host) => `http://${host}:${localPort}`);
      const coverOrigins = [
        ...new Set([new URL(publicUrl).origin, ...ownOrigins, ...settings.coverOrigins]),
      ];
      return createDevApp(
        { settings: { ...settings, publicUrl, coverOrigins }, database, log },
        switches,
      );
    }),
  );

  return {
    url: `http://localhost:${server.port}`,
    canShare,
    switches,
    resetSwitches: () => void Object.assign(switches, ALL_NORMAL),
    // With no grace, since a hanging stand-in would use all of it.
    close: () => server.close(0),
  };
}

/** A phone can't open "localhost", so covers and links use the host that each caller reached. */
function onePerOrigin(
  createHandler: (origin: string, localPort?: number) => RequestListener,
): RequestListener {
  const handlers = new Map<string, RequestListener>();
  return (request, response) => {
    const origin = originOf(request);
    const handler = handlers.get(origin) ?? createHandler(origin, request.socket.localPort);
    handlers.set(origin, handler);
    handler(request, response);
  };
}

function originOf({ headers: { host = "" }, socket }: IncomingMessage): string {
  const reached = /^[\w.:-]+$/.test(host) ? URL.parse(`http://${host}`) : null;
  return reached?.origin ?? `http://localhost:${socket.localPort}`;
}
