import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";

import { NoCatalogueError } from "@/services/search-client";
import { createServerClients } from "@/services/server-clients";

import { afterThisTest } from "../support/cleanup";
import { listenForTest } from "../support/listen";
import { newShare } from "../support/shares";

async function clientsOf(answer?: RequestListener) {
  const server = createServer(answer);
  const { host } = await listenForTest(server);
  return { server, ...createServerClients(`http://${host}`, "ios") };
}

test.each([200, 404, 410, 503])(
  "a portal's or proxy's %i is never taken for our answer",
  async (status) => {
    const { shareApi, primarySearch, versionCheck } = await clientsOf((_request, response) =>
      response.writeHead(status).end("<h1>Sign in to this network</h1>"),
    );
    const { request, secret } = newShare();
    await expect(shareApi.create(request)).rejects.toThrow();
    await expect(shareApi.revoke("slug", secret)).rejects.toThrow();
    await expect(shareApi.get("slug")).rejects.toThrow();
    await expect(versionCheck.latest()).rejects.toThrow();
    await expect(primarySearch.search("frieren")).rejects.not.toBeInstanceOf(NoCatalogueError);
  },
);

test("a link that isn't a web address is refused", async () => {
  const { shareApi } = await clientsOf((_request, response) =>
    response.writeHead(201).end(JSON.stringify({ slug: "a", url: "javascript:alert(1)" })),
  );
  await expect(shareApi.create(newShare().request)).rejects.toThrow("http or https");
});

test("a cancelled search rejects and hangs up", async () => {
  const { server, primarySearch } = await clientsOf();
  const cancel = new AbortController();
  const search = primarySearch.search("frieren", cancel.signal);
  const [, response] = await once(server, "request");
  const hungUp = once(response, "close");
  cancel.abort();
  await expect(search).rejects.toThrow("Cancelled");
  await hungUp;
});

test.each([
  ["no answer", () => new Promise<Response>(() => {})],
  ["a body that never ends", async () => new Response(new ReadableStream(), { status: 201 })],
])("a call with %s fails after 10 s, and sends no cookie", async (_case, answer) => {
  const fetched = jest.spyOn(globalThis, "fetch").mockImplementation(answer);
  jest.useFakeTimers();
  afterThisTest(() => jest.useRealTimers().restoreAllMocks());

  const failed = jest.fn();
  createServerClients("https://hyakulog.test", "ios")
    .shareApi.create(newShare().request)
    .catch(failed);
  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ name: "DeadlineError" }));
  expect(fetched.mock.calls[0][1]).toMatchObject({ credentials: "omit" });
});
