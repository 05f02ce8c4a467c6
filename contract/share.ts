import { z } from "zod";

import { coverUrlSchema, noteSchema, scoreSchema, titleSchema } from "./fields";
import { webAddressSchema } from "./web-address";

export const MAX_SHARE_ITEMS = 500;

export const shareKindSchema = z.enum(["card", "list"]);

/** `score` is absent when its toggle is off, and null for an unscored title. */
const shareItemSchema = z.object({
  title: titleSchema,
  coverUrl: coverUrlSchema.nullable(),
  score: scoreSchema.nullable().optional(),
  note: noteSchema.optional(),
});

const shareContentSchema = z.object({
  kind: shareKindSchema,
  // Counted first, so that a huge list is refused without checking each of its items.
  items: z
    .array(z.unknown())
    .min(1, "needs at least one item")
    .max(MAX_SHARE_ITEMS, `can have at most ${MAX_SHARE_ITEMS} items`)
    .pipe(z.array(shareItemSchema)),
});

export const shareRequestSchema = shareContentSchema
  .extend({
    revokeHash: z.string().regex(/^[0-9a-f]{64}$/, "must be a SHA-256 in lower-case hex"),
  })
  .refine(({ kind, items }) => kind === "list" || items.length === 1, {
    path: ["items"],
    error: "a card has exactly one item",
    when: ({ issues }) => issues.length === 0,
  })
  .refine(({ kind, items }) => kind === "card" || items.every(({ note }) => note === undefined), {
    path: ["items"],
    error: "a list can't carry a note",
    when: ({ issues }) => issues.length === 0,
  });
export const createdShareSchema = z.object({ slug: z.string().min(1), url: webAddressSchema });
export const shareRecordSchema = shareContentSchema.extend({
  slug: z.string(),
  createdAt: z.iso.datetime(),
});

export type ShareKind = z.infer<typeof shareKindSchema>;
export type ShareItem = z.infer<typeof shareItemSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type CreatedShare = z.infer<typeof createdShareSchema>;
export type ShareRecord = z.infer<typeof shareRecordSchema>;
