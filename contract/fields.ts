import { z } from "zod";

import {
  limitedText,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  requiredText,
} from "./text";

export const MAX_SCORE = 100;

export const titleSchema = requiredText(MAX_TITLE_LENGTH);
export const noteSchema = limitedText(MAX_NOTE_LENGTH);
export const coverUrlSchema = z.string().max(MAX_URL_LENGTH);
export const scoreSchema = z
  .int(`must be a whole number from 0 to ${MAX_SCORE}`)
  .min(0)
  .max(MAX_SCORE);

/** What a catalogue knows about a show. Search results and log entries both carry it. */
export const showSchema = z.object({
  malId: z.int().nonnegative().nullable().default(null),
  title: titleSchema,
  altTitle: limitedText(MAX_TITLE_LENGTH).nullable().default(null),
  coverUrl: coverUrlSchema.nullable(),
  year: z.int().min(0).max(9999).nullable(),
  format: limitedText(40).nullable(),
  episodes: z.int().nonnegative().nullable(),
});
