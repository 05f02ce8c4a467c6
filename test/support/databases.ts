import { randomBytes } from "node:crypto";

import { createDatabaseIfMissing, databaseUrlFor, dropDatabase } from "@/dev/server/database";
import { withConnection } from "@/server/database/connection";

import { afterThisTest } from "./cleanup";

export async function testDatabase() {
  const url = databaseUrlFor("hyakulog_test");
  await createDatabaseIfMissing(url);
  return url;
}

/** The address of a database that doesn't exist yet, and is dropped after the test. */
export function missingDatabase() {
  const url = databaseUrlFor(`hyakulog_test_${randomBytes(6).toString("hex")}`);
  afterThisTest(() => dropDatabase(url));
  return url;
}

export async function emptyDatabase() {
  const url = missingDatabase();
  await createDatabaseIfMissing(url);
  return url;
}

export function selectRows(url: string, query: string, values: unknown[] = []) {
  return withConnection(url, async (client) => (await client.query(query, values)).rows);
}
