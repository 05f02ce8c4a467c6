import type { CatalogueName, CatalogueSearch, SearchResult } from "@/contract/search";

import type { Services } from "./interfaces";
import { NoCatalogueError } from "./search-client";

export type FoundShow = SearchResult & { source: CatalogueName };

export type SearchOutcome =
  | { kind: "results"; shows: FoundShow[] }
  | { kind: "none" | "failed" | "fallback-failed" | "no-catalogue" };

async function ask(
  catalogue: CatalogueSearch | undefined,
  source: CatalogueName,
  text: string,
  signal?: AbortSignal,
): Promise<SearchOutcome> {
  try {
    const results = await catalogue?.search(text, signal);
    if (!results) return { kind: "no-catalogue" };
    if (results.length === 0) return { kind: "none" };
    return { kind: "results", shows: results.map((result) => ({ ...result, source })) };
  } catch (error) {
    return { kind: error instanceof NoCatalogueError ? "no-catalogue" : "failed" };
  }
}

/** Asks the fallback whenever the primary has nothing to show. A failure never reads as "none". */
export async function searchCatalogues(
  { primarySearch, fallbackSearch }: Services,
  text: string,
  signal?: AbortSignal,
): Promise<SearchOutcome> {
  const primary = await ask(primarySearch, "primary", text, signal);
  if (primary.kind === "results") return primary;

  const fallback = await ask(fallbackSearch, "fallback", text, signal);
  if (fallback.kind === "results" || primary.kind === "no-catalogue") return fallback;
  return primary.kind === "none" && fallback.kind === "failed"
    ? { kind: "fallback-failed" }
    : primary;
}
