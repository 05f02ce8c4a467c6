import * as fc from "fast-check";

import { refusalOf, startTestServer } from "../support/server";
import { COVER_ORIGIN, newShare, shareItem, shareItems } from "../support/shares";

const card = (fields: object) => newShare("card", [shareItem(fields)]).request;

test.each([
  ["no items", newShare("list", []).request, "items: needs at least one item"],
  ["501 items", newShare("list", shareItems(501)).request, "items: can have at most 500 items"],
  ["a card with two", newShare("card", shareItems(2)).request, "a card has exactly one item"],
  ["a note on a list", newShare("list", [shareItem({ note: "" })]).request, "can't carry a note"],
  ["a score of 101", card({ score: 101 }), "items.0.score: must be a whole number from 0 to 100"],
  ["a score of -1", card({ score: -1 }), "items.0.score: must be a whole number from 0 to 100"],
  ["a score of 87.5", card({ score: 87.5 }), "items.0.score: must be a whole number from 0 to 100"],
  ["a score as text", card({ score: "87" }), "items.0.score: must be a whole number from 0 to 100"],
  ["a blank title", card({ title: " " }), "items.0.title: can't be empty"],
  ["a long title", card({ title: "a".repeat(301) }), "items.0.title: can have at most 300"],
  ["a long note", card({ note: "😀".repeat(501) }), "items.0.note: can have at most 500"],
  ["a long cover address", card({ coverUrl: "a".repeat(1001) }), "items.0.coverUrl"],
  ["another kind", { ...card({}), kind: "series" }, "kind"],
  ["a short hash", { ...card({}), revokeHash: "abc" }, "revokeHash: must be a SHA-256"],
  ["a list for a body", [], "body"],
])("%s gets a 400 that names the cause", async (_case, body, cause) => {
  const server = await startTestServer();
  expect(await refusalOf(server.post(body))).toEqual({
    status: 400,
    code: "invalid_request",
    message: expect.stringContaining(cause),
  });
});

test.each([
  ["broken JSON", '{"items": [{"title": Mushishi', {}, 400, "invalid_json"],
  ["a body over 2 MB", card({ padding: "a".repeat(2 * 1024 * 1024) }), {}, 413, "too_large"],
  ["plain text", card({}), { "Content-Type": "text/plain" }, 415, "not_json"],
  ["Latin-1", card({}), { "Content-Type": "application/json; charset=latin1" }, 415, "not_json"],
  ["a compressed body", card({}), { "Content-Encoding": "gzip" }, 415, "not_json"],
])("%s is refused without being quoted", async (_case, body, headers, status, code) => {
  const server = await startTestServer();
  expect(await refusalOf(server.post(body, headers))).toEqual({
    status,
    code,
    message: expect.not.stringContaining("Mushishi"),
  });
});

test.each([
  ["GET", "/nowhere", 404, "unknown_route"],
  ["GET", "/shares", 404, "unknown_route"],
  ["GET", "/shares/%00", 404, "unknown_share"],
  ["GET", "/shares/%ED%A0%80", 400, "invalid_request"],
  ["POST", "/shares", 415, "not_json"],
])("%s %s gets a %i in the API's form", async (method, path, status, code) => {
  const server = await startTestServer();
  expect(await refusalOf(server.call(path, { method }))).toMatchObject({ status, code });
});

test("the largest card and list fit, counted in code points", async () => {
  const server = await startTestServer();
  const item = shareItem({
    title: "𠮷".repeat(300),
    coverUrl: `${COVER_ORIGIN}/`.padEnd(1000, "a"),
    score: 100,
  });
  const { request: largestCard } = newShare("card", [{ ...item, note: "😀".repeat(500) }]);
  const { request: largestList } = newShare("list", Array(500).fill(item));
  expect((await server.post(largestCard)).status).toBe(201);
  expect((await server.post(largestList)).status).toBe(201);
});

test("any text, with NUL and lone surrogates, is stored whole, repeats and renders", async () => {
  const server = await startTestServer();
  const unit = fc.constantFrom(
    "\0",
    "\ud800",
    "\udfff",
    "\\u0000",
    "\\",
    '"',
    "'",
    "%",
    "\n",
    "あ",
  );
  const text = fc.string({ unit, minLength: 1 });
  await fc.assert(
    fc.asyncProperty(text, text, text, async (title, note, path) => {
      const items = [{ title: `a${title}`, coverUrl: `${COVER_ORIGIN}/${path}`, note }];
      const { slug, request } = await server.share("card", items);
      expect((await server.post(request)).status).toBe(201);
      expect((await server.json(`/shares/${slug}`)).items).toEqual(items);
      expect(await server.status(`/s/${slug}`)).toBe(200);
    }),
    { numRuns: 25 },
  );
});

test("no JSON value in any field causes a 500", async () => {
  const server = await startTestServer();
  const field = fc.constantFrom(
    "kind",
    "items",
    "revokeHash",
    "title",
    "coverUrl",
    "score",
    "note",
  );
  await fc.assert(
    fc.asyncProperty(field, fc.jsonValue(), async (name, value) => {
      const { status } = await server.post({ ...card({ [name]: value }), [name]: value });
      expect([201, 400]).toContain(status);
    }),
  );
});
