import { createServerClients } from "@/services/server-clients";

import { describeShareApi } from "../suites/share-api";
import { missingDatabase } from "../support/databases";
import { startTestServer } from "../support/server";

async function clientOf(env = {}) {
  return createServerClients((await startTestServer(env)).url, "ios").shareApi;
}

describeShareApi("the client on the real server", {
  create: () => clientOf(),
  createFailing: () => clientOf({ DATABASE_URL: missingDatabase() }),
});
