import { z } from "zod";

/** Every code that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_json: 400,
  missing_secret: 401,
  wrong_secret: 403,
  unknown_route: 404,
  unknown_share: 404,
  hash_in_use: 409,
  revoked: 410,
  too_large: 413,
  not_json: 415,
  rate_limited: 429,
  internal: 500,
  catalogue_failed: 502,
  no_catalogue: 503,
  database_away: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The code is any text, since an installed app may meet a newer server. */
export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
