import { z } from "zod";

export const MAX_TITLE_LENGTH = 300;
export const MAX_NOTE_LENGTH = 500;
export const MAX_URL_LENGTH = 1000;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function fitsCodePoints(text: string, limit: number): boolean {
  // A code point takes one or two UTF-16 units, so most texts need no counting.
  return text.length <= limit || (text.length <= limit * 2 && countCodePoints(text) <= limit);
}

export function limitedText(limit: number): z.ZodString {
  return z
    .string()
    .refine((text) => fitsCodePoints(text, limit), `can have at most ${limit} characters`);
}

export function requiredText(limit: number): z.ZodString {
  return limitedText(limit).regex(/\S/, "can't be empty");
}
