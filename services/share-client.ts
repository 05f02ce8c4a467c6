import { createdShareSchema, shareRecordSchema, type CreatedShare } from "@/contract/share";

import type { ShareApi, ShareLookup } from "./interfaces";
import { expectStatus, isRefusal, readAnswer, type CallServer } from "./server-call";

export function createShareClient(call: CallServer): ShareApi {
  return {
    async create(request): Promise<CreatedShare> {
      const answer = await call("/shares", {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(request),
      });
      return readAnswer(answer, 201, createdShareSchema);
    },

    async revoke(slug, revokeSecret): Promise<void> {
      const answer = await call(sharePath(slug), {
        method: "DELETE",
        headers: { Authorization: `Bearer ${revokeSecret}` },
      });
      // A captive portal's 200 or a proxy's 404 leaves the link live.
      expectStatus(answer, 204);
    },

    async get(slug): Promise<ShareLookup> {
      const answer = await call(sharePath(slug));
      if (isRefusal(answer, "revoked")) return { state: "revoked" };
      if (isRefusal(answer, "unknown_share")) return { state: "unknown" };
      return { state: "live", share: readAnswer(answer, 200, shareRecordSchema) };
    },
  };
}

function sharePath(slug: string): string {
  return `/shares/${encodeURIComponent(slug)}`;
}
