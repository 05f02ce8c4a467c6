import type { CatalogueName } from "@/contract/search";
import { NoCatalogueError } from "@/services/search-client";
import { createServerClients } from "@/services/server-clients";

import { describeCatalogueSearch } from "../suites/catalogue-search";
import { startTestDevServer, startTestServer } from "../support/server";

async function clientOf(name: CatalogueName, mode: "normal" | "failing") {
  const server = await startTestDevServer();
  server.switches[name] = mode;
  return createServerClients(server.url, "ios")[`${name}Search`];
}

for (const [name, knownWord] of [
  ["primary", "Vinland"],
  ["fallback", "Kemonozume"],
] as const) {
  describeCatalogueSearch(`the ${name} client on the dev server`, {
    create: () => clientOf(name, "normal"),
    createFailing: () => clientOf(name, "failing"),
    knownWord,
  });
}

test("the provider gets the text as it was typed", async () => {
  const search = jest.fn(async () => []);
  const server = await startTestServer({}, { primarySearch: { search } });
  await createServerClients(`${server.url}/`, "ios").primarySearch.search("a+b & 100% #蟲師?");
  expect(search).toHaveBeenCalledWith("a+b & 100% #蟲師?", expect.anything());
});

test("a server with no catalogue is told apart from a failure", async () => {
  const { primarySearch } = createServerClients((await startTestServer()).url, "ios");
  await expect(primarySearch.search("frieren")).rejects.toBeInstanceOf(NoCatalogueError);
});
