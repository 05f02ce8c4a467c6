import {
  searchResponseSchema,
  type CatalogueName,
  type CatalogueSearch,
  type SearchResult,
} from "@/contract/search";

import { isRefusal, readAnswer, type CallServer } from "./server-call";

/** The server was built without this catalogue, so trying again won't help. */
export class NoCatalogueError extends Error {
  override name = "NoCatalogueError";
}

export function createSearchClient(call: CallServer, catalogue: CatalogueName): CatalogueSearch {
  return {
    async search(text, signal): Promise<SearchResult[]> {
      const query = new URLSearchParams({ q: text });
      const answer = await call(`/search/${catalogue}?${query}`, { signal });
      if (isRefusal(answer, "no_catalogue")) throw new NoCatalogueError();
      return readAnswer(answer, 200, searchResponseSchema).results;
    },
  };
}
