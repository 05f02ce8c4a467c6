import { z } from "zod";

/** In the order that the status button cycles through them. */
export const STATUSES = ["plan", "watching", "watched"] as const;
export const STATUS_FILTERS = ["all", "watched", "watching", "plan"] as const;

export const statusSchema = z.enum(STATUSES);

export type Status = (typeof STATUSES)[number];
export type StatusFilter = (typeof STATUS_FILTERS)[number];

export const STATUS_NAMES: Record<Status, string> = {
  plan: "Plan to Watch",
  watching: "Watching",
  watched: "Watched",
};

export const SHORT_STATUS_NAMES: Record<StatusFilter, string> = {
  ...STATUS_NAMES,
  all: "All",
  plan: "Plan",
};

export function nextStatus(status: Status): Status {
  return STATUSES[(STATUSES.indexOf(status) + 1) % STATUSES.length];
}

export function passesStatusFilter(status: Status, filter: StatusFilter): boolean {
  return filter === "all" || status === filter;
}
