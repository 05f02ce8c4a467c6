import type { ShareRecord, ShareRequest } from "../../contract/share";
import type { Database } from "../database/database";
import { Refusal } from "../http/refusal";
import { prepareShareQueries } from "./queries";
import { hasSameContent } from "./same-content";
import { isSlug, secretMatches, slugOf } from "./secrets";

export interface ShareStore {
  /** Resolves to the slug, which is the same for a repeated request. */
  create(request: ShareRequest): Promise<string>;
  find(slug: string): Promise<ShareRecord | "revoked" | "unknown">;
  /** Cheaper than `find`, since it reads no items. */
  isLive(slug: string): Promise<boolean>;
  /** Resolves once nothing is stored under the slug. */
  revoke(slug: string, secret: string): Promise<void>;
}

export function createShareStore(database: Database): ShareStore {
  const queries = prepareShareQueries(database);
  // A slug with a NUL in it would fail the query for everyone in its batch.
  const read: typeof queries.read = async (slug) => (isSlug(slug) ? queries.read(slug) : undefined);

  const find: ShareStore["find"] = async (slug) => {
    const row = await read(slug);
    if (!row) return "unknown";
    const { kind, items, createdAt } = row;
    if (!kind || !items || !createdAt) return "revoked";
    return { slug, kind, items, createdAt: createdAt.toISOString() };
  };

  return {
    find,
    isLive: async (slug) => isSlug(slug) && queries.isLive(slug),

    async create(request): Promise<string> {
      const slug = slugOf(request.revokeHash);
      if (await queries.insert(slug, request)) return slug;
      const stored = await find(slug);
      if (typeof stored === "object" && hasSameContent(stored, request)) return slug;
      throw new Refusal("hash_in_use", "This revokeHash belongs to another or a revoked share");
    },

    async revoke(slug, secret): Promise<void> {
      const revokeHash = (await read(slug))?.revokeHash;
      if (!revokeHash) return;
      if (!secretMatches(secret, revokeHash)) {
        throw new Refusal("wrong_secret", "This secret doesn't revoke this share");
      }
      await queries.erase(slug);
    },
  };
}
