import { DatabaseError, escapeIdentifier } from "pg";

import { withConnection } from "@/server/database/connection";

const DEFAULT_URL = "postgres://postgres@localhost:5432/";
const NO_SUCH_DATABASE = "3D000";

function givenUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_URL;
}

/** The address of the database called `name`, on the PostgreSQL server at DATABASE_URL. */
export function databaseUrlFor(name: string, serverUrl = givenUrl()): string {
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** DATABASE_URL, with a database of our own if it names none. */
export function devDatabaseUrl(): string {
  const namesNone = URL.canParse(givenUrl()) && !nameIn(givenUrl());
  return namesNone ? databaseUrlFor("hyakulog_dev") : givenUrl();
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  if (await exists(url)) return;
  await withConnection(databaseUrlFor("postgres", url), async (client) => {
    // Test workers start at the same moment.
    await client.query("select pg_advisory_lock(hashtext($1))", [nameIn(url)]);
    if (!(await exists(url)))
      await client.query(`create database ${escapeIdentifier(nameIn(url))}`);
  });
}

export async function dropDatabase(url: string): Promise<void> {
  await withConnection(databaseUrlFor("postgres", url), (client) =>
    client.query(`drop database if exists ${escapeIdentifier(nameIn(url))} with (force)`),
  );
}

async function exists(url: string): Promise<boolean> {
  try {
    return await withConnection(url, async () => true);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === NO_SUCH_DATABASE) return false;
    throw error;
  }
}

function nameIn(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}
