import type { z } from "zod";

import { withDeadline } from "@/contract/deadline";
import { ERROR_STATUS, errorResponseSchema, type ErrorCode } from "@/contract/errors";
import { parseJson } from "@/transfer/parse-json";

export const SERVER_DEADLINE_MS = 10_000;

interface Call {
  method?: "POST" | "DELETE";
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

interface Answer {
  status: number;
  /** Undefined where the body isn't JSON, as with a captive portal's or a proxy's page. */
  json: unknown;
}

export type CallServer = (path: string, call?: Call) => Promise<Answer>;

export function createServerCall(baseUrl: string): CallServer {
  const base = baseUrl.replace(/\/+$/, "");
  return (path, call) =>
    withDeadline(
      SERVER_DEADLINE_MS,
      async (signal) => {
        // A phone's fetch sends and keeps cookies unless told not to.
        const response = await fetch(base + path, { ...call, credentials: "omit", signal });
        return { status: response.status, json: parseJson(await response.text()) };
      },
      call?.signal,
    );
}

export function expectStatus(answer: Answer, status: number): void {
  if (answer.status !== status) throw new Error(`The server answered ${answer.status}`);
}

export function readAnswer<Body>(answer: Answer, status: number, schema: z.ZodType<Body>): Body {
  expectStatus(answer, status);
  return schema.parse(answer.json);
}

/** True only for our own server's refusal. The status alone could be a proxy's. */
export function isRefusal(answer: Answer, code: ErrorCode): boolean {
  return (
    answer.status === ERROR_STATUS[code] &&
    errorResponseSchema.safeParse(answer.json).data?.error.code === code
  );
}
