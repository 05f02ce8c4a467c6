import { z } from "zod";

import { MAX_SHARE_ITEMS, shareKindSchema } from "@/contract/share";
import { limitedText, MAX_TITLE_LENGTH, MAX_URL_LENGTH } from "@/contract/text";

import { instantSchema } from "./date.model";
import { idSchema } from "./entry.model";

export const sharedLinkSchema = z.object({
  /** The link's slug. */
  id: idSchema,
  kind: shareKindSchema,
  entryIds: z.array(idSchema).max(MAX_SHARE_ITEMS),
  includeScore: z.boolean(),
  includeNote: z.boolean(),
  revokeSecret: z.string().min(1).max(200),
  createdAt: instantSchema,
  /** A revoked link is kept out of sight, so that an older backup can't bring it back as live. */
  revoked: z.boolean(),
  pendingRevoke: z.boolean().default(false),
  url: z.string().max(MAX_URL_LENGTH).nullable().default(null),
  label: limitedText(MAX_TITLE_LENGTH).default("Shared link"),
});

export type SharedLink = z.infer<typeof sharedLinkSchema>;

function finality({ revoked, pendingRevoke }: SharedLink): number {
  return revoked ? 2 : Number(pendingRevoke);
}

/** Loses no link. Where both lists have one, revoked beats pending beats live. */
export function mergeLinks(
  ours: readonly SharedLink[],
  theirs: readonly SharedLink[],
): SharedLink[] {
  const merged = new Map(ours.map((link) => [link.id, link]));
  for (const link of theirs) {
    const known = merged.get(link.id);
    if (!known) merged.set(link.id, link);
    else if (finality(link) > finality(known)) {
      merged.set(link.id, { ...known, revoked: link.revoked, pendingRevoke: link.pendingRevoke });
    }
  }
  return [...merged.values()];
}

export function listedLinks(links: readonly SharedLink[]): SharedLink[] {
  return links
    .filter(({ revoked }) => !revoked)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
