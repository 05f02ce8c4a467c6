import { once } from "node:events";
import { request as openRequest } from "node:http";
import { setTimeout as wait } from "node:timers/promises";

import { spawnServer } from "@/dev/server/spawn-server";

import { afterThisTest } from "../support/cleanup";
import { startDatabaseProxy } from "../support/database-proxy";
import { testDatabase } from "../support/databases";
import { callsTo, PUBLIC_URL } from "../support/server";
import { newShare } from "../support/shares";

async function runProductionEntry(env = {}) {
  const server = await spawnServer("server/index.ts", {
    DATABASE_URL: await testDatabase(),
    PUBLIC_URL,
    ...env,
  });
  afterThisTest(server.stop);
  async function printed(text: string) {
    while (!server.output().includes(text)) await wait(10, undefined, { ref: false });
  }
  return { ...server, ...callsTo(server.url), printed };
}

test("the production entry serves shares, has no catalogue, and prints no address", async () => {
  const server = await runProductionEntry({ PROXY_HOPS: "1" });
  // Some proxies add the port, which the rate limiter's own checks would print.
  const created = await server.post(newShare().request, { "X-Forwarded-For": "203.0.113.9:4711" });
  expect(await server.page((await created.json()).slug)).toContain("Mushishi");
  expect(await server.status("/search/primary?q=frieren")).toBe(503);
  expect(await server.status("/search/fallback?q=frieren")).toBe(503);
  expect(await server.status("/dev")).toBe(404);
  await server.stop();
  expect(server.output()).not.toContain("203.0.113.9");
});

test("on SIGTERM it finishes an open request, takes no new one, and exits with 0", async () => {
  const server = await runProductionEntry();
  const open = openRequest(`${server.url}/shares`, {
    method: "POST",
    headers: { "Content-Type": "application/json", Expect: "100-continue" },
  });
  await once(open, "continue");

  const exitCode = server.stop();
  await server.printed("Stopping");
  await expect(server.call("/health")).rejects.toThrow();
  const [response] = await once(open.end(JSON.stringify(newShare().request)), "response");
  expect(response.resume().statusCode).toBe(201);
  expect(await exitCode).toBe(0);
});

test("a dropped database connection doesn't end the process", async () => {
  const proxy = await startDatabaseProxy(await testDatabase());
  const server = await runProductionEntry({ DATABASE_URL: proxy.url });
  proxy.cut();
  await server.printed("Lost a database connection");
  proxy.restore();
  expect(await server.status("/health")).toBe(200);
});

test("with wrong settings it exits with 1 and names them", async () => {
  await expect(runProductionEntry({ DATABASE_URL: "", PUBLIC_URL: "example.com" })).rejects.toThrow(
    /ended with 1: Check the settings:\s+DATABASE_URL: .+\s+PUBLIC_URL: /,
  );
});
