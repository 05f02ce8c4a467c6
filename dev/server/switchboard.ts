import { Eta } from "eta";
import { json, Router, urlencoded } from "express";

import { parseOrRefuse } from "@/server/http/refusal";

import { SAMPLE_SHOWS } from "./shows";
import { ALL_NORMAL, switchesSchema, type Switches } from "./switches";

const LABELS: Record<keyof Switches, string> = {
  primary: "Primary catalogue",
  fallback: "Fallback catalogue",
  covers: "Cover source",
  shares: "Shares",
  version: "Latest version",
};

const eta = new Eta({ views: __dirname });

/** The page at /dev, and the same switches for scripts at /dev/switches. */
export function switchboard(switches: Switches): Router {
  const change = (wanted: unknown): Switches =>
    Object.assign(switches, parseOrRefuse(switchesSchema.partial(), wanted));
  const page = { switches, labels: LABELS, modes: switchesSchema.shape, shows: SAMPLE_SHOWS };

  return Router()
    .use("/dev", urlencoded(), json())
    .get("/", (_request, response) => response.redirect("/dev"))
    .get("/dev", (_request, response) => response.send(eta.render("switchboard", page)))
    .post("/dev", (request, response) => {
      change(request.body);
      response.redirect(303, "/dev");
    })
    .get("/dev/switches", (_request, response) => response.json(switches))
    .post("/dev/switches", (request, response) => response.json(change(request.body)))
    .delete("/dev/switches", (_request, response) => response.json(change(ALL_NORMAL)));
}
