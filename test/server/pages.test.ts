import type { ShareItem, ShareKind } from "@/contract/share";

import { PUBLIC_URL, startTestServer } from "../support/server";
import { COVER_ORIGIN, shareItem, shareItems } from "../support/shares";

async function pageOf(kind: ShareKind, ...items: Partial<ShareItem>[]) {
  const server = await startTestServer();
  return server.page((await server.share(kind, items.map(shareItem))).slug);
}

function mainText(html: string) {
  return html
    .match(/<main.*<\/main>/s)![0]
    .replace(/(<[^>]+>|\s)+/g, " ")
    .trim();
}

function tagNames(html: string) {
  return html.match(/<\/?\w+/g);
}

test.each([
  [{ score: 87, note: "Quiet." }, "Mushishi 87 / 100 0 50 100 Quiet."],
  [{ score: 0 }, "Mushishi 0 / 100 0 50 100"],
  [{ score: null }, "Mushishi Not scored yet"],
  [{ note: "Quiet." }, "Mushishi Quiet."],
  [{}, "Mushishi"],
])("a card with %j shows that and its cover, and no more", async (fields, text) => {
  const html = await pageOf("card", fields);
  expect(mainText(html)).toBe(text);
  expect(html).toContain(`<img src="${COVER_ORIGIN}/457.jpg"`);
});

test("a list keeps its order, and tells 0 from unscored", async () => {
  const html = await pageOf(
    "list",
    { title: "B", score: 0 },
    { title: "A", score: 88 },
    { title: "C", score: null },
  );
  expect(mainText(html)).toBe("A list of 3 anime Scored out of 100 B 0 A 88 C —");
});

test("a list shared without scores doesn't speak of them", async () => {
  expect(mainText(await pageOf("list", { title: "B" }, { title: "A" }))).toBe(
    "A list of 2 anime B A",
  );
});

describe.each(["card", "list"] as const)("a %s", (kind) => {
  const withText = (text: string) => ({
    title: text,
    coverUrl: `${COVER_ORIGIN}/a#${text}`,
    note: kind === "card" ? text : undefined,
  });

  test.each([
    ["</title><script>", "&lt;/title&gt;&lt;script&gt;"],
    ['"><img onerror=alert(1)>', "&quot;&gt;&lt;img onerror=alert(1)&gt;"],
    ["<%= 6 * 7 %> &amp;", "&lt;%= 6 * 7 %&gt; &amp;amp;"],
  ])("shows %s as text", async (text, escaped) => {
    const html = await pageOf(kind, withText(text));
    expect(mainText(html)).toContain(escaped);
    expect(html).not.toContain(text);
    expect(tagNames(html)).toEqual(tagNames(await pageOf(kind, withText("plain"))));
  });

  test("has a chat preview with no score or note", async () => {
    const note = kind === "card" ? "Cried twice" : undefined;
    const head = (html: string) => html.split("<body>")[0].replace(/[0-9a-f]{24}/, "slug");
    const preview = head(await pageOf(kind, { score: 87, note }));
    expect(preview).toMatch(/"og:(title|description)" content="Mushishi"/);
    expect(preview).toContain(`"og:image" content="${COVER_ORIGIN}/457.jpg"`);
    expect(preview).toContain(`"og:url" content="${PUBLIC_URL}/s/slug"`);
    expect(preview).toBe(head(await pageOf(kind, {})));
  });

  test.each([
    "https://tracker.example/pixel",
    "https://covers.example.com.tracker.example/pixel",
    "https://covers.example.com@tracker.example/pixel",
    "https://user:password@covers.example.com/pixel",
    "https://covers.example.com:8443/pixel",
    "http://covers.example.com/pixel",
    "blob:https://covers.example.com/pixel",
    "//tracker.example/pixel",
    "data:image/svg+xml,pixel",
    "javascript:pixel",
  ])("has a placeholder for the cover %s", async (coverUrl) => {
    const html = await pageOf(kind, { coverUrl });
    expect(html).toContain('<div class="cover"></div>');
    expect(html).not.toContain("pixel");
  });
});

test("a page that was being visited is gone with its revoke", async () => {
  const server = await startTestServer();
  const { slug, secret } = await server.share();
  expect(await server.page(slug)).toContain("Mushishi");
  await server.revoke(slug, secret);
  const response = await server.call(`/s/${slug}`);
  const html = await response.text();
  expect(response.status).toBe(410);
  expect(html).toContain("<h1>This link was revoked</h1>");
  expect(html).not.toContain("Mushishi");
});

test.each(["f".repeat(24), "short", "", "a/b", "%00", "%E0"])(
  "/s/%s is a not-found page",
  async (slug) => {
    const response = await (await startTestServer()).call(`/s/${slug}`);
    expect(response.status).toBe(404);
    expect(await response.text()).toContain("<h1>Link not found</h1>");
  },
);

test("no page can be cached or indexed, and none has a script, cookie or referrer", async () => {
  const server = await startTestServer();
  const [card, list, revoked] = [
    await server.share(),
    await server.share("list"),
    await server.share(),
  ];
  await server.revoke(revoked.slug, revoked.secret);
  const pages = [card.slug, list.slug, revoked.slug, "unknown"].map((slug) => `/s/${slug}`);

  for (const path of [...pages, `/shares/${card.slug}`]) {
    const response = await server.call(path);
    const headers = Object.fromEntries(response.headers);
    expect(headers).toMatchObject({
      "cache-control": "no-store",
      "x-robots-tag": "noindex",
      "referrer-policy": "no-referrer",
      "content-security-policy": expect.stringContaining(
        `default-src 'none';style-src 'self';img-src 'self' ${COVER_ORIGIN};`,
      ),
    });
    expect(headers).not.toHaveProperty("set-cookie");
    expect(headers).not.toHaveProperty("etag");
    expect(await response.text()).not.toContain("<script");
  }
});

test("a long page is compressed for those who accept that", async () => {
  const server = await startTestServer();
  const { slug } = await server.share("list", shareItems(500));
  const open = (encoding: string) =>
    server.call(`/s/${slug}`, { headers: { "Accept-Encoding": encoding } });
  const [packed, plain] = [await open("gzip, br"), await open("gzip;q=0")];
  expect(packed.headers.get("Content-Encoding")).toBe("gzip");
  expect(plain.headers.get("Content-Encoding")).toBeNull();
  const html = await plain.text();
  expect(html.match(/<li>/g)).toHaveLength(500);
  expect(await packed.text()).toBe(html);
});

test("the stylesheet is served, and linked under PUBLIC_URL's path", async () => {
  const server = await startTestServer({ PUBLIC_URL: `${PUBLIC_URL}/anime` });
  expect(await server.page("unknown")).toContain('href="/anime/s/assets/page.css"');
  const { headers } = await server.call("/s/assets/page.css");
  expect(headers.get("Content-Type")).toContain("text/css");
  expect(headers.get("Cache-Control")).toContain("max-age");
});
