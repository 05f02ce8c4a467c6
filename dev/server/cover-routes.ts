import { Router } from "express";

import { drawCover } from "./cover-art";
import { SAMPLE_SHOWS } from "./shows";
import { obey, type Switches } from "./switches";

export function coverUrlAt(origin: string, seed: number): string {
  return `${origin}/dev/covers/${seed}.svg`;
}

export function coverRoutes(origin: string, switches: Switches): Router {
  const routes = Router();

  // Any number has art, so generated libraries can have covers too.
  routes.get(/^\/dev\/covers\/(\d+)\.svg$/, (request, response) => {
    response.set("Cache-Control", "max-age=86400").type("svg").send(drawCover(request.params[0]));
  });

  routes.get("/dev/cover-source/:malId", async (request, response) => {
    const position = switches.covers;
    await obey(position);
    const show = SAMPLE_SHOWS.find(({ malId }) => malId === Number(request.params.malId));
    const hasCover = show && show.cover !== "none" && position !== "empty";
    response.json({ coverUrl: hasCover ? coverUrlAt(origin, show.malId) : null });
  });

  return routes;
}
