import { withDeadline } from "@/contract/deadline";
import { shareRequestSchema, type CreatedShare, type ShareRecord } from "@/contract/share";
import { hasSameContent } from "@/server/shares/same-content";
import { secretMatches, slugOf } from "@/server/shares/secrets";
import { shareUrl } from "@/server/shares/url";
import type { ShareApi, ShareLookup } from "@/services/interfaces";
import { SERVER_DEADLINE_MS } from "@/services/server-call";

interface MemoryShareApi extends ShareApi {
  /** Assign to it, and each call after that times out or is answered with a 500. */
  mode: "normal" | "timeout" | "failing";
}

/** Runs under Node, since it hashes as the server does. */
export function createMemoryShareApi({ deadlineMs = SERVER_DEADLINE_MS } = {}): MemoryShareApi {
  const live = new Map<string, { share: ShareRecord; revokeHash: string }>();
  const revoked = new Set<string>();

  async function reachServer(): Promise<void> {
    if (api.mode === "failing") throw refusal(500);
    if (api.mode === "timeout") await withDeadline(deadlineMs, () => new Promise(() => {}));
  }

  const api: MemoryShareApi = {
    mode: "normal",

    async create(request): Promise<CreatedShare> {
      await reachServer();
      const { data } = shareRequestSchema.safeParse(request);
      if (!data) throw refusal(400);
      const { revokeHash, ...content } = data;
      const slug = slugOf(revokeHash);
      const share = live.get(slug)?.share ?? {
        ...content,
        slug,
        createdAt: new Date().toISOString(),
      };
      if (revoked.has(slug) || !hasSameContent(share, content)) throw refusal(409);
      live.set(slug, { share, revokeHash });
      return { slug, url: shareUrl("https://hyakulog.test", slug) };
    },

    async revoke(slug, revokeSecret): Promise<void> {
      await reachServer();
      const stored = live.get(slug);
      if (!stored) return;
      if (!secretMatches(revokeSecret, stored.revokeHash)) throw refusal(403);
      live.delete(slug);
      revoked.add(slug);
    },

    async get(slug): Promise<ShareLookup> {
      await reachServer();
      const stored = live.get(slug);
      if (stored) return { state: "live", share: stored.share };
      return { state: revoked.has(slug) ? "revoked" : "unknown" };
    },
  };
  return api;
}

function refusal(status: number): Error {
  return new Error(`The stand-in answered ${status}`);
}
