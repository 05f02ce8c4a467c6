import { sql } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool } from "pg";

import { withDeadline } from "../../contract/deadline";
import type { Log } from "../log";
import { connectionConfig } from "./connection";
import { runMigrations } from "./migrate";

const WAIT_MS = 4000;

export class DatabaseAwayError extends Error {}

export interface Database {
  /** For building queries. They are executed through `run`. */
  orm: NodePgDatabase;
  /** Runs `query` once the migrations have run. Any failure is a `DatabaseAwayError`. */
  run<Result>(query: () => PromiseLike<Result>): Promise<Result>;
  isUp(): Promise<boolean>;
  close(): Promise<void>;
}

export function openDatabase(url: string, log: Log): Database {
  const pool = new Pool({ ...connectionConfig(url), query_timeout: WAIT_MS });
  // A dropped connection ends the process unless the pool and each client have a listener.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (fault) => log.warn({ fault }, "Lost a database connection")),
  );
  const orm = drizzle(pool);

  let migrated = false;
  let migrating: Promise<void> | undefined;

  async function migrateOnce(): Promise<void> {
    migrating ??= runMigrations(url).finally(() => (migrating = undefined));
    await migrating;
    migrated = true;
  }

  async function run<Result>(query: () => PromiseLike<Result>): Promise<Result> {
    try {
      if (!migrated) await withDeadline(WAIT_MS, migrateOnce);
      return await query();
    } catch (fault) {
      log.warn({ fault }, "The database is away");
      throw new DatabaseAwayError();
    }
  }

  return {
    orm,
    run,
    isUp: () =>
      run(() => orm.execute(sql`select 1`)).then(
        () => true,
        () => false,
      ),
    close: () => pool.end(),
  };
}
