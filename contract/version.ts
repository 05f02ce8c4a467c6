import { z } from "zod";

import { webAddressSchema } from "./web-address";

export const versionSchema = z.string().regex(/^\d+\.\d+\.\d+$/, "must look like 1.2.0");

/** `updateUrls` is keyed by platform: ios, android or web. */
export const versionResponseSchema = z.object({
  version: versionSchema.nullable(),
  updateUrls: z.record(z.string(), webAddressSchema.optional()),
});

export type VersionResponse = z.infer<typeof versionResponseSchema>;
