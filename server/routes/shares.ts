import { Router } from "express";

import { shareRequestSchema, type CreatedShare } from "../../contract/share";
import { jsonBody } from "../http/json-body";
import { limitPerAddress } from "../http/rate-limit";
import { parseOrRefuse, Refusal } from "../http/refusal";
import type { Settings } from "../settings";
import type { ShareStore } from "../shares/store";
import { shareUrl } from "../shares/url";

export function shareRoutes(shares: ShareStore, { publicUrl, sharesPerHour }: Settings): Router {
  const routes = Router();

  routes.post("/", limitPerAddress(sharesPerHour, "hour"), jsonBody, async (request, response) => {
    const slug = await shares.create(parseOrRefuse(shareRequestSchema, request.body));
    response.status(201).json({ slug, url: shareUrl(publicUrl, slug) } satisfies CreatedShare);
  });

  routes.get("/:slug", async (request, response) => {
    const share = await shares.find(request.params.slug);
    if (share === "unknown") throw new Refusal("unknown_share", "There is no such link");
    if (share === "revoked") throw new Refusal("revoked", "This link was revoked");
    response.json(share);
  });

  routes.delete("/:slug", async (request, response) => {
    const secret = request.get("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!secret) {
      response.set("WWW-Authenticate", "Bearer");
      throw new Refusal("missing_secret", "Send the revoke secret as a Bearer token");
    }
    await shares.revoke(request.params.slug, secret);
    response.status(204).end();
  });

  return routes;
}
