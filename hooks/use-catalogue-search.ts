import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { MIN_SEARCH_LENGTH } from "@/contract/search";
import { countCodePoints, MAX_TITLE_LENGTH } from "@/contract/text";
import { cutToLimit } from "@/model";
import { searchCatalogues, type SearchOutcome } from "@/services/catalogue-search";

import { useIsOffline } from "./use-is-offline";
import { useServices } from "./use-log";

const DEBOUNCE_MS = 300;

type SearchState = SearchOutcome | { kind: "idle" | "searching" | "offline" };

interface CatalogueSearchView {
  state: SearchState;
  isBusy: boolean;
  retry: () => void;
}

function isLongEnough(text: string): boolean {
  return countCodePoints(text) >= MIN_SEARCH_LENGTH;
}

export function useCatalogueSearch(typed: string): CatalogueSearchView {
  const services = useServices();
  const isOffline = useIsOffline();
  const wanted = cutToLimit(typed.trim(), MAX_TITLE_LENGTH);
  const [asked, setAsked] = useState(wanted);

  useEffect(() => {
    const timer = setTimeout(() => setAsked(wanted), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);

  // An answer is filed under its own text, so a slow one can't replace a newer one.
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["search", asked],
    queryFn: async ({ signal }) =>
      isLongEnough(asked) ? searchCatalogues(services, asked, signal) : null,
    enabled: !isOffline,
    placeholderData: keepPreviousData,
  });
  const isBusy = isLongEnough(wanted) && !isOffline && (isFetching || asked !== wanted);

  function currentState(): SearchState {
    if (!services.primarySearch && !services.fallbackSearch) return { kind: "no-catalogue" };
    if (isOffline) return { kind: "offline" };
    if (!isLongEnough(wanted)) return { kind: "idle" };
    return !data || (isBusy && data.kind !== "results") ? { kind: "searching" } : data;
  }

  return { state: currentState(), isBusy, retry: () => void refetch() };
}
