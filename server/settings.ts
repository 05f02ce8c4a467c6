import { z } from "zod";

import { versionSchema } from "../contract/version";
import { webAddressSchema } from "../contract/web-address";
import { describeIssues } from "./describe-issues";

export const DEFAULT_PORT = 8787;

function wholeNumber(least: number, most: number): z.ZodCoercedNumber {
  const error = `must be a whole number from ${least} to ${most}`;
  return z.coerce.number(error).int(error).min(least, error).max(most, error);
}

const originSchema = webAddressSchema
  .regex(/^https?:\/\/[\w.:[\]-]+\/?$/, "must be an origin, such as https://covers.example.com")
  .transform((address) => new URL(address).origin);

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
    PUBLIC_URL: webAddressSchema.regex(/^[^?#]+$/, "can't have a query or a fragment"),
    PORT: wholeNumber(0, 65_535).default(DEFAULT_PORT),
    COVER_ORIGINS: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(originSchema))
      .default([]),
    PROXY_HOPS: wholeNumber(0, 10).default(0),
    SHARES_PER_HOUR: wholeNumber(1, 1e9).default(120),
    SEARCHES_PER_MINUTE: wholeNumber(1, 1e9).default(300),
    // The app gives up after 10 s, so ours has to pass first.
    CATALOGUE_DEADLINE_MS: wholeNumber(1, 9000).default(5000),
    LATEST_VERSION: versionSchema.optional(),
    UPDATE_URL_IOS: webAddressSchema.optional(),
    UPDATE_URL_ANDROID: webAddressSchema.optional(),
    UPDATE_URL_WEB: webAddressSchema.optional(),
    LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL.replace(/\/+$/, ""),
    port: env.PORT,
    coverOrigins: env.COVER_ORIGINS,
    proxyHops: env.PROXY_HOPS,
    sharesPerHour: env.SHARES_PER_HOUR,
    searchesPerMinute: env.SEARCHES_PER_MINUTE,
    catalogueDeadlineMs: env.CATALOGUE_DEADLINE_MS,
    latest: {
      version: env.LATEST_VERSION ?? null,
      updateUrls: {
        ios: env.UPDATE_URL_IOS,
        android: env.UPDATE_URL_ANDROID,
        web: env.UPDATE_URL_WEB,
      },
    },
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Throws one error that names every wrong setting. An empty value counts as not set. */
export function readSettings(env: Environment): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (error) throw new Error(["Check the settings:", ...describeIssues(error)].join("\n  "));
  return data;
}
