import { MAX_SHARE_ITEMS, type ShareItem } from "@/contract/share";

import type { Entry } from "./entry.model";
import type { SharedLink } from "./link.model";
import { STATUS_NAMES, type StatusFilter } from "./status.model";

type ShareToggles = Pick<SharedLink, "includeScore" | "includeNote">;

/** A link before it is made. Only `kind` and `items` leave the device. */
export interface ShareDraft extends ShareToggles, Pick<SharedLink, "kind" | "entryIds" | "label"> {
  items: ShareItem[];
}

function shareItem(entry: Entry, { includeScore, includeNote }: ShareToggles): ShareItem {
  return {
    title: entry.title,
    coverUrl: entry.coverUrl,
    ...(includeScore && { score: entry.score }),
    ...(includeNote && entry.note !== "" && { note: entry.note }),
  };
}

export function draftCard(entry: Entry, toggles: ShareToggles): ShareDraft {
  return {
    kind: "card",
    label: entry.title,
    entryIds: [entry.id],
    items: [shareItem(entry, toggles)],
    ...toggles,
  };
}

export function draftList(
  entries: readonly Entry[],
  filter: StatusFilter,
  includeScore: boolean,
): ShareDraft {
  const toggles = { includeScore, includeNote: false };
  const shared = entries.slice(0, MAX_SHARE_ITEMS);
  return {
    kind: "list",
    label: filter === "all" ? "Whole library" : STATUS_NAMES[filter],
    entryIds: shared.map(({ id }) => id),
    items: shared.map((entry) => shareItem(entry, toggles)),
    ...toggles,
  };
}
