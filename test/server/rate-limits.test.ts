import { refusalOf, startTestServer } from "../support/server";
import { newShare } from "../support/shares";

async function expectLimited(response: Response, windowSeconds: number) {
  expect(await refusalOf(response)).toMatchObject({ status: 429, code: "rate_limited" });
  expect(Number(response.headers.get("Retry-After"))).toBeGreaterThan(0);
  expect(Number(response.headers.get("Retry-After"))).toBeLessThanOrEqual(windowSeconds);
}

test("creating is limited, while opening and revoking go on", async () => {
  const server = await startTestServer({ SHARES_PER_HOUR: "2" });
  await server.share();
  const { slug, secret } = await server.share();
  await expectLimited(await server.post(newShare().request), 3600);
  expect(await server.status(`/s/${slug}`)).toBe(200);
  expect((await server.revoke(slug, secret)).status).toBe(204);
});

test("both catalogues count towards one limit on searching", async () => {
  const catalogue = { search: async () => [] };
  const server = await startTestServer(
    { SEARCHES_PER_MINUTE: "2" },
    { primarySearch: catalogue, fallbackSearch: catalogue },
  );
  expect(await server.status("/search/primary?q=ab")).toBe(200);
  expect(await server.status("/search/fallback?q=ab")).toBe(200);
  await expectLimited(await server.call("/search/primary?q=ab"), 60);
});

test.each([
  ["behind a proxy, each address has its own limit", "1", "203.0.113.2", 201],
  [
    "behind a proxy, an address that the caller adds is ignored",
    "1",
    "203.0.113.2, 203.0.113.1",
    429,
  ],
  ["with no proxy, X-Forwarded-For is ignored", "0", "203.0.113.2", 429],
])("%s", async (_case, PROXY_HOPS, secondCaller, status) => {
  const server = await startTestServer({ SHARES_PER_HOUR: "1", PROXY_HOPS });
  const postFrom = (address: string) =>
    server.post(newShare().request, { "X-Forwarded-For": address });
  expect((await postFrom("203.0.113.1")).status).toBe(201);
  expect((await postFrom(secondCaller)).status).toBe(status);
});
