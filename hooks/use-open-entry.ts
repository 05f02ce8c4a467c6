import { createContext, use } from "react";

import type { Entry } from "@/model";

export const OpenEntryContext = createContext<Entry | null>(null);

/** The entry that Detail shows, for its tabs. */
export function useOpenEntry(): Entry {
  const entry = use(OpenEntryContext);
  if (!entry) throw new Error("No OpenEntryContext above this component");
  return entry;
}
