import type { CatalogueName, CatalogueSearch, SearchResult } from "@/contract/search";
import { foldForMatching } from "@/model/text.model";

import { buildCoverUrl } from "./cover-routes";
import { SAMPLE_SHOWS, type SampleShow } from "./shows";
import { obey, type Switches } from "./switches";

/** As with real catalogues, one show has a different id in each. */
const FIRST_ID = { primary: 100_000, fallback: 200_000 };

export function createCatalogue(
  name: CatalogueName,
  origin: string,
  switches: Switches,
): CatalogueSearch {
  const listed = SAMPLE_SHOWS.filter(({ catalogue }) => catalogue === "both" || catalogue === name);

  return {
    async search(text): Promise<SearchResult[]> {
      const position = switches[name];
      await obey(position);
      if (position === "empty") return [];
      return bestMatches(listed, text).map(({ catalogue, cover, ...show }) => ({
        ...show,
        sourceId: FIRST_ID[name] + show.malId,
        coverUrl: cover === "catalogue" ? buildCoverUrl(origin, show.malId) : null,
      }));
    },
  };
}

/** Shows that have every word. Those whose title starts with the text come first. */
function bestMatches(shows: SampleShow[], text: string): SampleShow[] {
  const query = foldForMatching(text);
  const words = query.split(/\s+/);
  const leads = ({ title }: SampleShow): number => Number(foldForMatching(title).startsWith(query));
  return shows
    .filter(({ title, altTitle }) => {
      const names = foldForMatching([title, altTitle].join(" "));
      return words.every((word) => names.includes(word));
    })
    .sort((first, second) => leads(second) - leads(first));
}
