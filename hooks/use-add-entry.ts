import { countOf, MAX_ENTRIES, type EntryDraft } from "@/model";
import { openEntry } from "@/utils";

import { useActions } from "./use-log";
import { showNotice } from "./use-notice";

/** Adds a title and opens it, or says why not. */
export function useAddEntry(): (draft: EntryDraft) => void {
  const { addEntry } = useActions();
  return (draft) => {
    const outcome = addEntry(draft);
    if (outcome.result === "full")
      return showNotice(`A log holds ${countOf(MAX_ENTRIES, "title")} at most`);
    if (outcome.result === "duplicate") return showNotice("Already in library");
    openEntry(outcome.id);
  };
}
