import path from "node:path";

import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { withConnection } from "./connection";

export function runMigrations(url: string): Promise<void> {
  return withConnection(url, async (client) => {
    const orm = drizzle(client);
    // Drizzle's migrator fails when two instances run it at once. The lock ends with the connection.
    await orm.execute(sql`select pg_advisory_lock(hashtext('hyakulog migrations'))`);
    await migrate(orm, { migrationsFolder: path.join(__dirname, "../migrations") });
  });
}
