import express, { type Express } from "express";

import type { FallbackSearch, PrimarySearch } from "../contract/search";
import type { Database } from "./database/database";
import { answerErrors, sendJsonRefusal } from "./http/errors";
import { allowAnyOrigin, keepPrivate, securityHeaders } from "./http/headers";
import { Refusal } from "./http/refusal";
import type { Log } from "./log";
import { pageRoutes } from "./routes/pages";
import { searchRoutes } from "./routes/search";
import { shareRoutes } from "./routes/shares";
import { statusRoutes } from "./routes/status";
import type { Settings } from "./settings";
import { createShareStore } from "./shares/store";

/** What an entry point hands to the root. A service that a build lacks is left out. */
export interface ServerServices {
  primarySearch?: PrimarySearch;
  fallbackSearch?: FallbackSearch;
}

export interface AppParts {
  settings: Settings;
  services: ServerServices;
  database: Database;
  log: Log;
}

export function createApp({ settings, services, database, log }: AppParts): Express {
  const shares = createShareStore(database);
  const catalogues = { primary: services.primarySearch, fallback: services.fallbackSearch };

  const app = express();
  app.disable("etag").disable("x-powered-by").set("trust proxy", settings.proxyHops);
  app.use(securityHeaders(settings.coverOrigins), keepPrivate);
  app.use("/s", pageRoutes(shares, settings, log));
  app.use(allowAnyOrigin);
  app.use("/shares", shareRoutes(shares, settings));
  app.use("/search", searchRoutes(catalogues, settings));
  app.use(statusRoutes(database, settings));
  app.use(() => {
    throw new Refusal("unknown_route", "There is no such route");
  });
  app.use(answerErrors(log, sendJsonRefusal));
  return app;
}
