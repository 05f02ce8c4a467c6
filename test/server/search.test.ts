import { EventEmitter, once } from "node:events";

import { refusalOf, startTestServer } from "../support/server";

const SHOW = {
  sourceId: 1,
  title: "Mushishi",
  coverUrl: null,
  year: 2005,
  format: "TV",
  episodes: 26,
};

const answering = (answer: () => unknown) => ({ search: jest.fn().mockImplementation(answer) });

describe.each(["primary", "fallback"])("/search/%s", (name) => {
  const path = `/search/${name}?q=mushi`;
  const serverWith = (catalogue: object, env = {}) =>
    startTestServer(env, { [`${name}Search`]: catalogue });

  test("passes on the contract's fields and no others", async () => {
    const server = await serverWith(answering(async () => [{ ...SHOW, meanScore: 86 }]));
    expect(await server.json(path)).toEqual({
      results: [{ ...SHOW, malId: null, altTitle: null }],
    });
  });

  test("passes on at most 50 results", async () => {
    const server = await serverWith(answering(async () => Array(51).fill(SHOW)));
    expect((await server.json(path)).results).toHaveLength(50);
  });

  test.each([
    ["rejects", () => Promise.reject(new Error("key abc123 was refused"))],
    ["throws", () => JSON.parse("abc123")],
    ["hangs", () => new Promise(() => {})],
    ["answers with nothing", async () => undefined],
    ["answers with a page", async () => "<html>abc123"],
    ["answers with a wrong field", async () => [{ ...SHOW, year: "abc123" }]],
  ])("is a 502 where the provider %s", async (_case, answer) => {
    const server = await serverWith(answering(answer), { CATALOGUE_DEADLINE_MS: "20" });
    expect(await refusalOf(server.call(path))).toEqual({
      status: 502,
      code: "catalogue_failed",
      message: expect.not.stringContaining("abc123"),
    });
  });

  test("is a 503 where the build has only the other catalogue", async () => {
    const other = name === "primary" ? "fallbackSearch" : "primarySearch";
    const server = await startTestServer({}, { [other]: answering(async () => [SHOW]) });
    expect(await refusalOf(server.call(path))).toMatchObject({ status: 503, code: "no_catalogue" });
  });
});

test.each([
  ["no text", ""],
  ["one character", "q=+%F0%A0%AE%B7+"],
  ["two texts", "q=ab&q=cd"],
  ["301 characters", `q=${"a".repeat(301)}`],
])("a search with %s never reaches the provider", async (_case, query) => {
  const primarySearch = answering(async () => []);
  const server = await startTestServer({}, { primarySearch });
  expect(await refusalOf(server.call(`/search/primary?${query}`))).toMatchObject({
    status: 400,
    message: expect.stringMatching(/^q: /),
  });
  expect(primarySearch.search).not.toHaveBeenCalled();
});

test("the provider is stopped, and no failure logged, when the caller leaves", async () => {
  const provider = new EventEmitter();
  const search = (_text: string, signal?: AbortSignal) =>
    new Promise<never>(() => provider.emit("asked", signal));
  const server = await startTestServer({}, { primarySearch: { search } });
  const caller = new AbortController();
  server.call("/search/primary?q=mushi", { signal: caller.signal }).catch(() => {});

  const [signal] = await once(provider, "asked");
  caller.abort();
  await once(signal, "abort");
  expect(await server.status("/version")).toBe(200);
  expect(server.logLines.join("")).not.toContain("catalogue_failed");
});
