import { createDevCoverSource } from "@/dev/cover-source";

import { describeCoverSource } from "../suites/cover-source";
import { startDatabaseProxy } from "../support/database-proxy";
import { missingDatabase, testDatabase } from "../support/databases";
import { callsTo, refusalOf, startTestDevServer } from "../support/server";
import { newShare, shareItem } from "../support/shares";

const BARAKAMON = 22789;

async function coverSource(mode: "normal" | "empty" | "failing") {
  const server = await startTestDevServer();
  server.switches.covers = mode;
  return createDevCoverSource(server.url);
}

const form = (fields: string) => ({ method: "POST", body: new URLSearchParams(fields) });

describeCoverSource("the stand-in", {
  create: () => coverSource("normal"),
  createFailing: () => coverSource("failing"),
  malIdWithCover: BARAKAMON,
});

test("the cover source has nothing when switched to empty", async () => {
  expect(await (await coverSource("empty")).byMalId(BARAKAMON)).toBeNull();
});

test("switches are set and reset over HTTP", async () => {
  const server = await startTestDevServer();
  await server.call("/dev/switches", form("primary=empty&fallback=failing"));
  await server.call("/dev/switches", form("shares=failing&version=newer"));
  expect(await server.json("/search/primary?q=frieren")).toEqual({ results: [] });
  expect(await server.status("/search/fallback?q=frieren")).toBe(502);
  expect((await server.post(newShare().request)).status).toBe(500);
  expect((await server.json("/version")).version).toMatch(/^\d+\.0\.0$/);

  await server.call("/dev/switches", { method: "DELETE" });
  expect((await server.json("/search/primary?q=frieren")).results).toHaveLength(1);
  expect((await server.json("/version")).version).toBeNull();
});

test("a button on the page sets its switch", async () => {
  const server = await startTestDevServer();
  const { slug } = await server.share();
  const page = await (await server.call("/dev", form("shares=empty"))).text();
  expect(page).toContain('aria-pressed="true" name="shares" value="empty"');
  expect(await server.status(`/shares/${slug}`)).toBe(404);
});

test.each(["primary=broken", "primry=empty"])(
  "a mistyped switch, %s, is refused",
  async (fields) => {
    const server = await startTestDevServer();
    expect(await refusalOf(server.call("/dev/switches", form(fields)))).toMatchObject({
      status: 400,
    });
  },
);

test.each(["localhost", "127.0.0.1"])(
  "a caller that reached %s gets covers and links there",
  async (host) => {
    const caller = callsTo((await startTestDevServer()).url.replace("localhost", host));
    const [{ coverUrl }] = (await caller.json("/search/primary?q=frieren")).results;
    const { slug, url } = await caller.share("card", [shareItem({ coverUrl })]);
    expect(coverUrl).toBe(`${caller.url}/dev/covers/52991.jpg`);
    expect(url).toBe(`${caller.url}/s/${slug}`);
    expect(await caller.page(slug)).toContain(`<img src="${coverUrl}"`);
  },
);

test("servers that start together create their database once", async () => {
  const url = missingDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => startTestDevServer(url)));
  expect(servers.map(({ canShare }) => canShare)).toEqual([true, true, true]);
  expect(await servers[0].status("/health")).toBe(200);
});

test("search works with no PostgreSQL", async () => {
  const proxy = await startDatabaseProxy(await testDatabase());
  proxy.cut();
  const server = await startTestDevServer(proxy.url);
  expect(server.canShare).toBe(false);
  expect(await server.status("/search/primary?q=frieren")).toBe(200);
});
