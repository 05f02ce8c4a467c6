/** Starts a server as this process's one job, and closes it on SIGTERM or Ctrl-C. */
export async function runUntilStopped(
  start: () => Promise<{ close(): Promise<void> }>,
): Promise<void> {
  // `on`, not `once`: npm passes on a signal that the terminal has sent already.
  const stopped = new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  try {
    const server = await start();
    await stopped;
    await server.close();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
