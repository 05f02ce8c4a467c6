import { startDatabaseProxy } from "../support/database-proxy";
import { emptyDatabase, testDatabase } from "../support/databases";
import { refusalOf, startTestServer } from "../support/server";
import { newShare } from "../support/shares";

const AWAY = { status: 503, code: "database_away" };

test("it starts with the database away, and migrates when that comes", async () => {
  const proxy = await startDatabaseProxy(await emptyDatabase());
  proxy.cut();
  const server = await startTestServer(
    { DATABASE_URL: proxy.url },
    { primarySearch: { search: async () => [] } },
  );
  expect(await refusalOf(server.call("/health"))).toMatchObject(AWAY);
  expect(await refusalOf(server.post(newShare().request))).toMatchObject(AWAY);
  expect(await server.status("/search/primary?q=frieren")).toBe(200);
  expect(await server.status("/version")).toBe(200);

  proxy.restore();
  expect(await server.page((await server.share()).slug)).toContain("Mushishi");
  expect(await server.status("/health")).toBe(200);
});

test("while the database is away no revoke is confirmed and no kept page is served", async () => {
  const proxy = await startDatabaseProxy(await testDatabase());
  const server = await startTestServer({ DATABASE_URL: proxy.url });
  const { slug, secret } = await server.share();
  expect(await server.page(slug)).toContain("Mushishi");

  proxy.cut();
  const page = await server.call(`/s/${slug}`);
  expect(page.status).toBe(503);
  expect(await page.text()).toContain("can’t be opened right now");
  expect(await refusalOf(server.call(`/shares/${slug}`))).toMatchObject(AWAY);
  expect(await refusalOf(server.revoke(slug, secret))).toMatchObject(AWAY);

  proxy.restore();
  expect(await server.page(slug)).toContain("Mushishi");
  expect((await server.revoke(slug, secret)).status).toBe(204);
});

test("a database that goes silent gives a 503, on an open connection and on a new one", async () => {
  const proxy = await startDatabaseProxy(await testDatabase());
  const server = await startTestServer({ DATABASE_URL: proxy.url });
  const { slug } = await server.share();
  const callTwice = () => Promise.all([server.status("/health"), server.status(`/s/${slug}`)]);

  proxy.silence();
  expect(await callTwice()).toEqual([503, 503]);
  proxy.restore();
  expect(await callTwice()).toEqual([200, 200]);
});
