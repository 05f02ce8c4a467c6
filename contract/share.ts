import { z } from "zod";

import { coverUrlSchema, noteSchema, scoreSchema, titleSchema } from "./fields";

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
  items: z.array(shareItemSchema).min(1).max(MAX_SHARE_ITEMS),
});

export const shareRequestSchema = shareContentSchema.extend({
  revokeHash: z.string().regex(/^[0-9a-f]{64}$/),
});
export const createdShareSchema = z.object({ slug: z.string(), url: z.string() });
export const shareRecordSchema = shareContentSchema.extend({
  slug: z.string(),
  createdAt: z.iso.datetime(),
});

export type ShareKind = z.infer<typeof shareKindSchema>;
export type ShareItem = z.infer<typeof shareItemSchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type CreatedShare = z.infer<typeof createdShareSchema>;
export type ShareRecord = z.infer<typeof shareRecordSchema>;
