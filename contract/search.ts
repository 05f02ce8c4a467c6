import { z } from "zod";

import { showSchema } from "./fields";
import { countCodePoints, limitedText, MAX_TITLE_LENGTH } from "./text";

export const MIN_SEARCH_LENGTH = 2;

export const searchQuerySchema = z.object({
  q: limitedText(MAX_TITLE_LENGTH)
    .trim()
    .refine(
      (text) => countCodePoints(text) >= MIN_SEARCH_LENGTH,
      `needs at least ${MIN_SEARCH_LENGTH} characters`,
    ),
});
export const searchResultSchema = showSchema.extend({ sourceId: z.int() });
export const searchResponseSchema = z.object({ results: z.array(searchResultSchema) });

export type SearchResult = z.infer<typeof searchResultSchema>;
export type CatalogueName = "primary" | "fallback";

export interface CatalogueSearch {
  /** Resolves to an empty list for no match, and rejects when the catalogue can't answer. */
  search(text: string, signal?: AbortSignal): Promise<SearchResult[]>;
}

export type PrimarySearch = CatalogueSearch;
export type FallbackSearch = CatalogueSearch;
