import { Router, type RequestHandler } from "express";

import { withDeadline } from "../../contract/deadline";
import {
  searchQuerySchema,
  searchResponseSchema,
  type CatalogueName,
  type CatalogueSearch,
} from "../../contract/search";
import { limitPerAddress } from "../http/rate-limit";
import { parseOrRefuse, Refusal } from "../http/refusal";
import type { Settings } from "../settings";

const MAX_RESULTS = 50;

export function searchRoutes(
  catalogues: Record<CatalogueName, CatalogueSearch | undefined>,
  { searchesPerMinute, catalogueDeadlineMs }: Settings,
): Router {
  const routes = Router().use(limitPerAddress(searchesPerMinute, "minute"));
  for (const [name, catalogue] of Object.entries(catalogues)) {
    routes.get(`/${name}`, searchIn(name, catalogue, catalogueDeadlineMs));
  }
  return routes;
}

function searchIn(
  name: string,
  catalogue: CatalogueSearch | undefined,
  deadlineMs: number,
): RequestHandler {
  return async (request, response) => {
    const { q } = parseOrRefuse(searchQuerySchema, request.query);
    if (!catalogue) throw new Refusal("no_catalogue", `This server has no ${name} catalogue`);

    // The app drops a search when the user types on, and the provider can then stop too.
    const callerLeft = new AbortController();
    response.on("close", () => callerLeft.abort());
    try {
      const found = await withDeadline(
        deadlineMs,
        (signal) => catalogue.search(q, signal),
        callerLeft.signal,
      );
      response.json(searchResponseSchema.parse({ results: found.slice(0, MAX_RESULTS) }));
    } catch (cause) {
      if (callerLeft.signal.aborted) return;
      throw new Refusal("catalogue_failed", `The ${name} catalogue gave no usable answer`, {
        cause,
      });
    }
  };
}
