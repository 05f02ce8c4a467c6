import { Router, static as serveFolder } from "express";

import { ERROR_STATUS } from "../../contract/errors";
import { answerErrors } from "../http/errors";
import type { Log } from "../log";
import { createPageCache } from "../pages/cache";
import { sendPage } from "../pages/page";
import { ASSETS_FOLDER, createRenderer } from "../pages/render";
import type { Settings } from "../settings";
import type { ShareStore } from "../shares/store";

/** Everything that a visitor's browser asks for. Even an error is a page here. */
export function pageRoutes(shares: ShareStore, settings: Settings, log: Log): Router {
  const renderer = createRenderer(settings);
  const { unknown, unavailable } = renderer.notices;
  const pageFor = createPageCache(shares, renderer);
  const routes = Router();

  routes.get("/:slug", async (request, response) => {
    sendPage(response, await pageFor(request.params.slug));
  });
  routes.use(
    "/assets",
    serveFolder(ASSETS_FOLDER, {
      setHeaders: (response) => response.setHeader("Cache-Control", "public, max-age=600"),
    }),
  );
  routes.use((_request, response) => sendPage(response, unknown));
  routes.use(
    answerErrors(log, (response, { code }) =>
      sendPage(response, ERROR_STATUS[code] < 500 ? unknown : unavailable),
    ),
  );

  return routes;
}
