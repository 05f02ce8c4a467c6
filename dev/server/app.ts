import express, { type Express } from "express";

import { createApp, type AppParts } from "@/server/app";
import { answerErrors, sendJsonRefusal } from "@/server/http/errors";
import { allowAnyOrigin } from "@/server/http/headers";

import { createCatalogue } from "./catalogue";
import { createCoverRoutes } from "./cover-routes";
import { switchboard } from "./switchboard";
import { switchedRoutes } from "./switched-routes";
import type { Switches } from "./switches";

/** The real app with stand-in catalogues handed in, behind the dev server's own routes. */
export function createDevApp(parts: Omit<AppParts, "services">, switches: Switches): Express {
  const origin = parts.settings.publicUrl;
  const services = {
    primarySearch: createCatalogue("primary", origin, switches),
    fallbackSearch: createCatalogue("fallback", origin, switches),
  };
  return express()
    .use(allowAnyOrigin)
    .use(
      switchboard(switches),
      createCoverRoutes(origin, switches),
      switchedRoutes(origin, switches),
    )
    .use(answerErrors(parts.log, sendJsonRefusal))
    .use(createApp({ ...parts, services }));
}
