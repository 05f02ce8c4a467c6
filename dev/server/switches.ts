import { setTimeout as wait } from "node:timers/promises";

import { z } from "zod";

const SLOW_MS = 3000;

const mode = z.enum(["normal", "empty", "slow", "hanging", "failing"]);

export const switchesSchema = z.strictObject({
  primary: mode,
  fallback: mode,
  covers: mode,
  shares: mode,
  version: z.enum([...mode.options, "newer"]),
});

export type Switches = z.infer<typeof switchesSchema>;

export const ALL_NORMAL: Readonly<Switches> = {
  primary: "normal",
  fallback: "normal",
  covers: "normal",
  shares: "normal",
  version: "normal",
};

/** Waits, never settles or rejects, as the switch says. What "empty" means is up to the caller. */
export async function obey(position: Switches[keyof Switches]): Promise<void> {
  if (position === "slow") await wait(SLOW_MS, undefined, { ref: false });
  if (position === "hanging") await new Promise(() => {});
  if (position === "failing") throw new SwitchedToFailing();
}

class SwitchedToFailing extends Error {}
