import type { z } from "zod";

/** One line for each fault, such as "items.0.score: must be …". None quotes the value. */
export function describeIssues(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) => `${path.join(".") || "body"}: ${message}`);
}
