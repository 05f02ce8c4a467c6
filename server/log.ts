import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

export type Log = Logger;

interface Fault {
  type: string;
  code?: string;
  frames?: string[];
  cause?: Fault;
}

const MAX_CAUSES = 3;

/** Log an error under `fault`. Pino's own `err` would write its message. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Log {
  return pino({ level, base: null, serializers: { fault: describeFault } }, destination);
}

/** Messages are left out: Drizzle's hold the bound values, and a parser's quote its input. */
function describeFault(error: unknown, depth = 0): Fault {
  if (typeof error !== "object" || error === null) return { type: typeof error };
  const { code, cause } = error as { code?: unknown; cause?: unknown };
  return {
    type: error.constructor?.name,
    code: typeof code === "string" && /^[A-Z\d_]+$/.test(code) ? code : undefined,
    frames: depth === 0 ? framesOf(error) : undefined,
    cause: cause && depth < MAX_CAUSES ? describeFault(cause, depth + 1) : undefined,
  };
}

function framesOf({ stack, message }: Partial<Error>): string[] | undefined {
  // The message is cut off first, since a line of it can look like a frame.
  if (message === undefined || !stack?.includes(message)) return undefined;
  return stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ +at ).+/gm) ?? undefined;
}
