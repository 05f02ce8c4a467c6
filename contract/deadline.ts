/**
 * Runs `work`, and rejects once `limitMs` has passed or `cancel` has fired. It does so even if
 * `work` ignores the signal that it is given.
 */
export async function withDeadline<Result>(
  limitMs: number,
  work: (signal: AbortSignal) => Promise<Result>,
  cancel?: AbortSignal,
): Promise<Result> {
  if (cancel?.aborted) throw new Error("Cancelled");

  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const aborted = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () =>
      reject(cancel?.aborted ? new Error("Cancelled") : new DeadlineError(limitMs)),
    );
  });
  const timer = setTimeout(abort, limitMs);
  cancel?.addEventListener("abort", abort);
  try {
    return await Promise.race([aborted, work(controller.signal)]);
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener("abort", abort);
  }
}

class DeadlineError extends Error {
  override name = "DeadlineError";

  constructor(limitMs: number) {
    super(`No answer within ${limitMs} ms`);
  }
}
