import { slugOf } from "@/server/shares/secrets";

import { selectRows, testDatabase } from "../support/databases";
import { PUBLIC_URL, refusalOf, startTestServer } from "../support/server";
import { newShare, shareItem } from "../support/shares";

async function storedRows(slug: string) {
  return selectRows(await testDatabase(), "select * from shares where slug = $1", [slug]);
}

test("a link is PUBLIC_URL and a 96-bit digest of the revoke hash", async () => {
  const server = await startTestServer({ PUBLIC_URL: `${PUBLIC_URL}/` });
  const { slug, url, request } = await server.share();
  expect(url).toBe(`${PUBLIC_URL}/s/${slug}`);
  expect(slug).toMatch(/^[0-9a-f]{24}$/);
  expect(request.revokeHash).not.toContain(slug);
});

test("the digest never changes, or a late request could bring a revoked share back", () => {
  expect(slugOf("0".repeat(64))).toBe("cd4f19c5dddceefdcccebe17");
});

test("only the fields of a share are stored", async () => {
  const server = await startTestServer();
  const { request } = newShare();
  const items = [{ ...shareItem({ score: 0 }), status: "watched" }];
  const { slug } = await (await server.post({ ...request, items, deviceId: "abc" })).json();
  expect(await storedRows(slug)).toEqual([
    {
      slug,
      kind: "card",
      items: [shareItem({ score: 0 })],
      revoke_hash: request.revokeHash,
      created_at: expect.any(Date),
    },
  ]);
});

test("the JSON of a share never has its hash", async () => {
  const server = await startTestServer();
  const { slug } = await server.share();
  expect(Object.keys(await server.json(`/shares/${slug}`))).toEqual([
    "slug",
    "kind",
    "items",
    "createdAt",
  ]);
});

test("a revoke keeps only the slug, and leaves other shares alone", async () => {
  const server = await startTestServer();
  const { slug, secret } = await server.share();
  const other = await server.share();
  expect((await server.revoke(slug, secret)).status).toBe(204);
  expect(await storedRows(slug)).toEqual([
    { slug, kind: null, items: null, revoke_hash: null, created_at: null },
  ]);
  expect(await refusalOf(server.call(`/shares/${slug}`))).toMatchObject({
    status: 410,
    code: "revoked",
  });
  expect(await server.status(`/shares/${other.slug}`)).toBe(200);
});

test("a revoke with no secret or a wrong one is refused", async () => {
  const server = await startTestServer();
  const { slug } = await server.share();
  expect(await refusalOf(server.call(`/shares/${slug}`, { method: "DELETE" }))).toMatchObject({
    status: 401,
    code: "missing_secret",
  });
  expect(await refusalOf(server.revoke(slug, "short"))).toMatchObject({
    status: 403,
    code: "wrong_secret",
  });
  expect(await server.status(`/s/${slug}`)).toBe(200);
});

test("visitors who come at once each get their own link's answer", async () => {
  const server = await startTestServer();
  const titles = Array.from({ length: 20 }, (_, index) => `Show number ${index}.`);
  const shares = await Promise.all(
    titles.map((title) => server.share("card", [shareItem({ title })])),
  );
  await server.revoke(shares[0].slug, shares[0].secret);
  const slugs = ["%00", "f".repeat(24), ...shares.map(({ slug }) => slug)];
  const expected = [
    "Link not found",
    "Link not found",
    "This link was revoked",
    ...titles.slice(1),
  ];

  const visitAll = () => Promise.all(slugs.map(server.page));
  const rendered = await visitAll();
  expect(rendered).toEqual(expected.map((text) => expect.stringContaining(text)));
  expect(await visitAll()).toEqual(rendered);
});

test("the web build may call from its own origin, and read a refusal", async () => {
  const server = await startTestServer();
  const Origin = "https://app.example.com";
  const preflight = await server.call("/shares/abc", {
    method: "OPTIONS",
    headers: {
      Origin,
      "Access-Control-Request-Method": "DELETE",
      "Access-Control-Request-Headers": "authorization",
    },
  });
  expect(Object.fromEntries(preflight.headers)).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-methods": "GET,POST,DELETE",
    "access-control-allow-headers": "authorization",
  });
  expect((await server.post("{", { Origin })).headers.get("Access-Control-Allow-Origin")).toBe("*");
});
