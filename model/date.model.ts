import { z } from "zod";

/** A calendar day, or only a month or a year where an import knew no more. It sorts as text. */
export const finishedDateSchema = z.union(
  [z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)],
  "must be a date such as 2021, 2021-05 or 2021-05-30",
);

export const instantSchema = z.iso.datetime();

/** The calendar day on this device. `toISOString` would give the day in UTC. */
export function localDay(moment: Date): string {
  const pad = (part: number, width: number): string => String(part).padStart(width, "0");
  return `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1, 2)}-${pad(moment.getDate(), 2)}`;
}

/** Local noon, which exists on every day; midnight doesn't where clocks change at 00:00. */
export function noonOf(finishedAt: string): Date {
  const [year, month = 1, day = 1] = finishedAt.split("-").map(Number);
  return new Date(year, month - 1, day, 12);
}

export const EARLIEST_YEAR = 1900;

export function isPossibleFinishedDate(date: string, now: Date): boolean {
  return (
    finishedDateSchema.safeParse(date).success &&
    date >= String(EARLIEST_YEAR) &&
    date <= localDay(now)
  );
}
