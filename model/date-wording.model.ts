import { localDay, noonOf } from "./date.model";

/** "Dec 25, 2026", or only as much of the date as is known. */
export function formatFinishedDate(finishedAt: string): string {
  const parts = finishedAt.split("-").length;
  return noonOf(finishedAt).toLocaleDateString(undefined, {
    year: "numeric",
    ...(parts > 1 && { month: "short" }),
    ...(parts > 2 && { day: "numeric" }),
  });
}

/** "3 January", with the year when it isn't this one. */
export function formatDay(instant: string, now: Date): string {
  const moment = new Date(instant);
  return moment.toLocaleDateString(undefined, {
    day: "numeric",
    month: "long",
    ...(moment.getFullYear() !== now.getFullYear() && { year: "numeric" }),
  });
}

/** "today, 21:04". */
export function formatMoment(instant: string, now: Date): string {
  const moment = new Date(instant);
  const day = localDay(moment) === localDay(now) ? "today" : formatDay(instant, now);
  return `${day}, ${moment.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" })}`;
}
