import DataLoader from "dataloader";
import { and, eq, isNotNull, sql } from "drizzle-orm";

import type { ShareRequest } from "../../contract/share";
import type { Database } from "../database/database";
import { shares } from "../database/schema";

type ShareRow = typeof shares.$inferSelect;

interface ShareQueries {
  /** Resolves to false, and changes nothing, where the slug is taken. */
  insert(slug: string, request: ShareRequest): Promise<boolean>;
  read(slug: string): Promise<ShareRow | undefined>;
  isLive(slug: string): Promise<boolean>;
  erase(slug: string): Promise<void>;
}

export function prepareShareQueries({ orm, run }: Database): ShareQueries {
  const amongSlugs = sql`${shares.slug} = any(${sql.placeholder("slugs")})`;
  const selectRows = orm.select().from(shares).where(amongSlugs).prepare("select_shares");
  const selectLive = orm
    .select({ slug: shares.slug })
    .from(shares)
    .where(and(amongSlugs, isNotNull(shares.kind)))
    .prepare("select_live_slugs");
  const insertRow = orm
    .insert(shares)
    .values({
      slug: sql.placeholder("slug"),
      kind: sql.placeholder("kind"),
      items: sql.placeholder("items"),
      revokeHash: sql.placeholder("revokeHash"),
      createdAt: sql`now()`,
    })
    .onConflictDoNothing()
    .prepare("insert_share");

  const readLive = batchBySlug((slugs) => run(() => selectLive.execute({ slugs })));

  return {
    insert: async (slug, request) =>
      (await run(() => insertRow.execute({ ...request, slug }))).rowCount === 1,
    read: batchBySlug((slugs) => run(() => selectRows.execute({ slugs }))),
    isLive: async (slug) => (await readLive(slug)) !== undefined,
    async erase(slug): Promise<void> {
      const erased = { kind: null, items: null, revokeHash: null, createdAt: null };
      await run(() => orm.update(shares).set(erased).where(eq(shares.slug, slug)));
    },
  };
}

/**
 * Requests that arrive in one turn of the event loop share a query. None joins a query that has
 * been sent already, so each sees every revoke that was confirmed before it arrived.
 */
function batchBySlug<Row extends { slug: string }>(
  select: (slugs: string[]) => Promise<Row[]>,
): (slug: string) => Promise<Row | undefined> {
  const loader = new DataLoader<string, Row | undefined>(
    async (slugs) => {
      const rows = new Map((await select([...new Set(slugs)])).map((row) => [row.slug, row]));
      return slugs.map((slug) => rows.get(slug));
    },
    { cache: false, maxBatchSize: 64, batchScheduleFn: (send) => setImmediate(send) },
  );
  return (slug) => loader.load(slug);
}
