import journal from "@/server/migrations/meta/_journal.json";

import { emptyDatabase, selectRows } from "../support/databases";
import { startTestServer } from "../support/server";

test("instances that start together run each migration once", async () => {
  const DATABASE_URL = await emptyDatabase();
  const servers = await Promise.all([1, 2, 3, 4].map(() => startTestServer({ DATABASE_URL })));
  // A clash would be logged with PostgreSQL's code, and then hidden by the next attempt.
  expect(servers.flatMap(({ logLines }) => logLines).join("")).not.toContain('"code"');
  for (const server of servers) await server.share();
  expect(await selectRows(DATABASE_URL, "select * from drizzle.__drizzle_migrations")).toHaveLength(
    journal.entries.length,
  );
});

test("a revoke through one instance is final on another that is busy serving the page", async () => {
  const [first, second] = [await startTestServer(), await startTestServer()];
  const { slug, secret } = await first.share();
  const visits = () => Promise.all(Array.from({ length: 10 }, () => second.status(`/s/${slug}`)));
  expect(await visits()).toEqual(Array(10).fill(200));

  const during = visits();
  await first.revoke(slug, secret);
  expect(await visits()).toEqual(Array(10).fill(410));
  await during;
});

test("a retry that races a revoke never brings the share back", async () => {
  const [first, second] = [await startTestServer(), await startTestServer()];
  for (let round = 0; round < 15; round++) {
    const { slug, secret, request } = await first.share();
    await Promise.all([second.post(request), first.revoke(slug, secret), second.post(request)]);
    expect(await second.status(`/s/${slug}`)).toBe(410);
  }
});
