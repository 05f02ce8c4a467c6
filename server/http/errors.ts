import type { ErrorRequestHandler, Response } from "express";

import { ERROR_STATUS } from "../../contract/errors";
import { DatabaseAwayError } from "../database/database";
import type { Log } from "../log";
import { Refusal } from "./refusal";

export function answerErrors(
  log: Log,
  send: (response: Response, refusal: Refusal) => void,
): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const refusal = toRefusal(error);
    const { code, cause } = refusal;
    const status = ERROR_STATUS[code];
    const level = status === 500 ? "error" : status > 500 ? "warn" : "info";
    // No path, which holds a slug or a search text.
    log[level]({ method: request.method, status, code, fault: cause }, "Refused a request");
    send(response, refusal);
  };
}

export function sendJsonRefusal(response: Response, { code, message }: Refusal): void {
  response.status(ERROR_STATUS[code]).json({ error: { code, message } });
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseAwayError) {
    return new Refusal("database_away", "Shares are unavailable for now. Try again shortly");
  }
  if (error instanceof URIError) {
    return new Refusal("invalid_request", "The path isn't valid percent-encoding");
  }
  return new Refusal("internal", "Something went wrong on the server", { cause: error });
}
