import { Router } from "express";

import appConfig from "@/app.json";
import type { VersionResponse } from "@/contract/version";
import { Refusal } from "@/server/http/refusal";

import { obey, type Switches } from "./switches";

const NEXT_MAJOR_VERSION = `${parseInt(appConfig.expo.version, 10) + 1}.0.0`;

/** Stands in front of the real share and version routes, and lets a "normal" call through. */
export function switchedRoutes(origin: string, switches: Switches): Router {
  const routes = Router();

  routes.use("/shares", async (request, _response, next) => {
    const position = switches.shares;
    await obey(position);
    if (position === "empty" && request.method === "GET") {
      throw new Refusal("unknown_share", "The shares switch is set to empty");
    }
    next();
  });

  routes.get("/version", async (_request, response, next) => {
    const position = switches.version;
    await obey(position);
    if (position !== "newer" && position !== "empty") return next();
    const url = `${origin}/dev`;
    response.json({
      version: position === "newer" ? NEXT_MAJOR_VERSION : null,
      updateUrls: { ios: url, android: url, web: url },
    } satisfies VersionResponse);
  });

  return routes;
}
