import { z } from "zod";

import { titleSchema } from "@/contract/fields";

import { EARLIEST_YEAR } from "./date.model";
import { MAX_EPISODES, type Entry } from "./entry.model";
import { foldForMatching } from "./text.model";

const LATEST_YEAR = 2100;

/** Japanese keyboards type full-width digits. */
export function parseTypedNumber(text: string): number | null {
  const digits = text.normalize("NFKC").trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

function optionalNumber(least: number, most: number): z.ZodType<number | null, string> {
  const rule = `must be a number from ${least} to ${most}`;
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : (parseTypedNumber(text) ?? NaN)))
    .pipe(z.number(rule).min(least, rule).max(most, rule).nullable());
}

/** What "Add by hand" and "Edit title" ask for. */
export const titleFormSchema = z.object({
  title: z.string().trim().pipe(titleSchema),
  year: optionalNumber(EARLIEST_YEAR, LATEST_YEAR),
  episodes: optionalNumber(1, MAX_EPISODES),
});

export type TitleFormText = z.input<typeof titleFormSchema>;
export type TitleForm = z.output<typeof titleFormSchema>;

/** A remake has the same title and another year. */
export function findNamesake(form: TitleForm, entries: readonly Entry[]): Entry | undefined {
  const title = foldForMatching(form.title);
  return entries.find(
    (entry) =>
      (entry.year === null || form.year === null || entry.year === form.year) &&
      foldForMatching(entry.title) === title,
  );
}
