import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";

import { Refusal } from "./refusal";

const WINDOW_MS = { minute: 60_000, hour: 3_600_000 };

export function limitPerAddress(limit: number, per: keyof typeof WINDOW_MS): RequestHandler {
  return rateLimit({
    limit,
    windowMs: WINDOW_MS[per],
    standardHeaders: "draft-7",
    legacyHeaders: false,
    // Its checks print the caller's address to the console.
    validate: false,
    handler: (_request, _response, next) =>
      next(new Refusal("rate_limited", `Too many requests: the limit is ${limit} per ${per}`)),
  });
}
