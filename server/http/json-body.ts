import { json, type RequestHandler } from "express";

import { Refusal } from "./refusal";

const BODY_LIMIT = "2 MB";

const parseJson = json({ limit: BODY_LIMIT, inflate: false });

export const jsonBody: RequestHandler = (request, response, next) => {
  if (request.is("json") === false) throw refusalFor(415);
  parseJson(request, response, (error) => next(error && refusalFor(error.status)));
};

/** The parser's own errors quote the body, so only their status is used. */
function refusalFor(status: number): Refusal {
  if (status === 413) return new Refusal("too_large", `The body can be at most ${BODY_LIMIT}`);
  if (status === 415) {
    return new Refusal("not_json", "The body must be uncompressed application/json in UTF-8");
  }
  return new Refusal("invalid_json", "The body isn't valid JSON");
}
