import { Router } from "express";
import sharp from "sharp";

import { drawCover } from "./cover-art";
import { SAMPLE_SHOWS } from "./shows";
import { obey, type Switches } from "./switches";

const COVER_WIDTH = 300;

export function buildCoverUrl(origin: string, seed: number): string {
  return `${origin}/dev/covers/${seed}.jpg`;
}

export function createCoverRoutes(origin: string, switches: Switches): Router {
  const routes = Router();

  // Any number has art, so generated libraries can have covers too.
  routes.get(/^\/dev\/covers\/(\d+)\.jpg$/, async (request, response) => {
    // JPEG, as real providers serve. SVG takes a different and slower decoding path in the app.
    const jpeg = await sharp(Buffer.from(drawCover(request.params[0])))
      .resize(COVER_WIDTH)
      .jpeg({ quality: 90 })
      .toBuffer();
    response.set("Cache-Control", "max-age=86400").type("jpg").send(jpeg);
  });

  routes.get("/dev/cover-source/:malId", async (request, response) => {
    const mode = switches.covers;
    await obey(mode);
    const show = SAMPLE_SHOWS.find(({ malId }) => malId === Number(request.params.malId));
    const hasCover = show && show.cover !== "none" && mode !== "empty";
    response.json({ coverUrl: hasCover ? buildCoverUrl(origin, show.malId) : null });
  });

  return routes;
}
