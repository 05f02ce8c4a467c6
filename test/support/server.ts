import type { ShareItem, ShareKind } from "@/contract/share";
import { startDevServer } from "@/dev/server/root";
import type { ServerServices } from "@/server/app";
import { createLog } from "@/server/log";
import { startServer } from "@/server/root";
import { readSettings, type Environment } from "@/server/settings";

import { afterThisTest } from "./cleanup";
import { testDatabase } from "./databases";
import { COVER_ORIGIN, newShare } from "./shares";

export const PUBLIC_URL = "https://hyakulog.example.com";

/** The production server, in this process, until the test ends. */
export async function startTestServer(env: Environment = {}, services: ServerServices = {}) {
  const settings = readSettings({
    DATABASE_URL: await testDatabase(),
    PUBLIC_URL,
    PORT: "0",
    COVER_ORIGINS: COVER_ORIGIN,
    ...env,
  });
  const logLines: string[] = [];
  const log = createLog("trace", { write: (line) => logLines.push(line) });
  const server = await startServer(settings, services, log);
  afterThisTest(() => server.close(0));
  return { ...callsTo(`http://127.0.0.1:${server.port}`), logLines };
}

export async function startTestDevServer(databaseUrl?: string) {
  const server = await startDevServer({
    databaseUrl: databaseUrl ?? (await testDatabase()),
    env: { LOG_LEVEL: "silent" },
  });
  afterThisTest(server.close);
  return { ...server, ...callsTo(server.url) };
}

export function callsTo(url: string) {
  const call = (path: string, init?: RequestInit) => fetch(url + path, init);
  const post = (body: unknown, headers: Record<string, string> = {}) =>
    call("/shares", {
      method: "POST",
      headers: { "Content-Type": "application/json", ...headers },
      body: typeof body === "string" ? body : JSON.stringify(body),
    });

  return {
    url,
    call,
    post,
    status: async (path: string) => (await call(path)).status,
    json: async (path: string) => (await call(path)).json(),
    page: async (slug: string) => (await call(`/s/${slug}`)).text(),
    revoke: (slug: string, secret: string) =>
      call(`/shares/${slug}`, { method: "DELETE", headers: { Authorization: `Bearer ${secret}` } }),
    async share(kind?: ShareKind, items?: ShareItem[]) {
      const share = newShare(kind, items);
      const response = await post(share.request);
      expect(response.status).toBe(201);
      return { ...share, ...(await response.json()) };
    },
  };
}

export async function refusalOf(answer: Response | Promise<Response>) {
  const response = await answer;
  return { status: response.status, ...(await response.json()).error };
}
