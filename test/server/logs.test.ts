import { createLog } from "@/server/log";

import { emptyDatabase, selectRows } from "../support/databases";
import { startTestServer } from "../support/server";
import { newShare, shareItem } from "../support/shares";

test("logs hold no title, note, search text, slug, secret or address, whatever fails", async () => {
  const DATABASE_URL = await emptyDatabase();
  const search = (text: string) =>
    Promise.reject(Object.assign(new Error(`No ${text}`), { code: text, url: text }));
  const server = await startTestServer(
    { DATABASE_URL, PROXY_HOPS: "1" },
    { primarySearch: { search } },
  );
  const items = [shareItem({ title: "private title", note: "first line\n    at private note" })];

  const { slug, secret, request } = await server.share("card", items);
  await server.page(slug);
  await server.revoke(slug, "private-guess");
  await server.revoke(slug, secret);
  await server.post(request, { "X-Forwarded-For": "203.0.113.9" });
  await server.post('{"title": private title');
  await server.call(`/shares/${slug}`);
  await server.call(`/shares/${slug}%E0`);
  await server.call(`/private/${slug}`);
  await server.call("/search/primary?q=private+search");
  // PostgreSQL quotes the row that it refuses, and Drizzle the values of a query that fails.
  await selectRows(DATABASE_URL, "alter table shares add check (kind is null)");
  await server.post(newShare("card", items).request);
  await selectRows(DATABASE_URL, "drop table shares");
  await server.page(slug);

  const logged = server.logLines.join("");
  for (const code of [
    "wrong_secret",
    "hash_in_use",
    "invalid_json",
    "catalogue_failed",
    "23514",
    "42P01",
  ]) {
    expect(logged).toContain(`"code":"${code}"`);
  }
  expect(logged).not.toMatch(/private.(title|note|search|guess)/);
  for (const text of [slug, secret, request.revokeHash, "203.0.113.9", "127.0.0.1"]) {
    expect(logged).not.toContain(text);
  }
});

function logLineFor(fault: unknown) {
  const write = jest.fn();
  createLog("info", { write }).error({ fault }, "Failed");
  return write.mock.calls[0][0];
}

test("an error is logged by its type, code and frames", () => {
  const cause = Object.assign(new Error("Mushishi"), { code: "ECONNRESET" });
  expect(JSON.parse(logLineFor(new TypeError("Mushishi", { cause }))).fault).toEqual({
    type: "TypeError",
    frames: expect.arrayContaining([expect.stringContaining("logs.test.ts")]),
    cause: { type: "Error", code: "ECONNRESET" },
  });
});

test.each([
  ["a thrown text", () => "Mushishi"],
  ["a thrown object", () => ({ name: "Mushishi", code: "Mushishi", stack: "    at Mushishi" })],
  ["a message that looks like a frame", () => new Error("Bad\n    at Mushishi (a.ts:1:1)")],
  [
    "an error that is its own cause",
    () => {
      const error = new Error("Mushishi");
      return Object.assign(error, { cause: error });
    },
  ],
])("%s leaks nothing", (_case, createFault) => {
  expect(logLineFor(createFault())).not.toContain("Mushishi");
});
