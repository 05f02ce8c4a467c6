import type { FaultCode } from "./interfaces";

// A place in a file of code: "    at save (address at index.android.bundle:1:20764)".
const FRAME = /^ {4}at .+\.(?:bundle|jsbundle|[jt]sx?)\S*:\d+:\d+\)?$/gm;

/** A new error with the old one's class name and frames, and nothing that could quote the log. */
export function scrubError(code: FaultCode, thrown: unknown): Error {
  // Not `thrown.name`, which can be set to any text.
  const name = thrown instanceof Error ? thrown.constructor.name : "NonError";
  const frames = thrown instanceof Error ? framesOf(thrown) : [];
  // Crashlytics shows only the message, so the name goes there too.
  const message = `${name}: ${code}`;
  return Object.assign(new Error(message), { name, stack: [message, ...frames].join("\n") });
}

function framesOf({ stack, message }: Error): string[] {
  // A stack opens with the message, whose own lines could look like frames.
  return String(stack).replace(message, "").match(FRAME) ?? [];
}
