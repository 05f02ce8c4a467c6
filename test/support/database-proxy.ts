import { connect, createServer } from "node:net";

import { listenForTest } from "./listen";

/** Stands in front of PostgreSQL, so that a test can take the database away from one server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  let state: "open" | "cut" | "silent" = "open";

  const { host, dropConnections } = await listenForTest(
    createServer((client) => {
      if (state === "cut") return void client.destroy();
      const database = connect(Number(target.port || 5432), target.hostname);
      for (const [from, to] of [
        [client, database],
        [database, client],
      ]) {
        from.on("data", (bytes) => state === "open" && to.write(bytes));
        from.on("error", () => {}).on("close", () => to.destroy());
      }
    }),
  );

  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    cut() {
      state = "cut";
      dropConnections();
    },
    /** Connections stay open, and nothing gets through. */
    silence: () => void (state = "silent"),
    restore: () => void (state = "open"),
  };
}
