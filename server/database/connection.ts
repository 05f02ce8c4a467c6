import { userInfo } from "node:os";

import { Client, defaults, type ClientConfig } from "pg";

export function connectionConfig(url: string): ClientConfig {
  // Unlike psql, pg knows the system's user only from $USER, which a service often lacks.
  if (!new URL(url).username && !process.env.PGUSER) defaults.user ??= userInfo().username;
  return {
    connectionString: url,
    connectionTimeoutMillis: 3000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

/** Runs `work` on a connection of its own, and ends it. */
export async function withConnection<Result>(
  url: string,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(connectionConfig(url));
  // A dropped connection rejects the query as well. With no listener it would end the process.
  client.on("error", () => {});
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
