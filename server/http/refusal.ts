import type { z } from "zod";

import type { ErrorCode } from "../../contract/errors";
import { describeIssues } from "../describe-issues";

/** An error that the caller is told about. Its message is sent as it is. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

export function parseOrRefuse<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal("invalid_request", describeIssues(parsed.error)[0]);
  return parsed.data;
}
