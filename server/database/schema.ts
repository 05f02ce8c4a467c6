import { sql } from "drizzle-orm";
import { check, json, pgTable, text, timestamp } from "drizzle-orm/pg-core";

import type { ShareItem, ShareKind } from "../../contract/share";

/**
 * A revoke erases every column but the slug. The slug stays under the same primary key, so no
 * order of requests can store that share again.
 */
export const shares = pgTable(
  "shares",
  {
    slug: text().primaryKey(),
    kind: text().$type<ShareKind>(),
    // Not jsonb, which refuses NUL and lone surrogates.
    items: json().$type<ShareItem[]>(),
    revokeHash: text("revoke_hash"),
    createdAt: timestamp("created_at", { withTimezone: true }),
  },
  ({ kind, items, revokeHash, createdAt }) => [
    check(
      "whole_or_erased",
      sql`num_nulls(${kind}, ${items}, ${revokeHash}, ${createdAt}) in (0, 4)`,
    ),
  ],
);
