import { Router } from "express";

import type { VersionResponse } from "../../contract/version";
import { DatabaseAwayError, type Database } from "../database/database";
import type { Settings } from "../settings";

export function statusRoutes(database: Database, { latest }: Settings): Router {
  return Router()
    .get("/version", (_request, response) => {
      response.json(latest satisfies VersionResponse);
    })
    .get("/health", async (_request, response) => {
      if (!(await database.isUp())) throw new DatabaseAwayError();
      response.json({ status: "ok" });
    });
}
