import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import type { Environment } from "@/server/settings";

interface SpawnedServer {
  url: string;
  /** Everything that it has printed so far. */
  output(): string;
  /** Sends SIGTERM, and resolves to the exit code. */
  stop(): Promise<number | null>;
}

/**
 * Runs an entry file in a process of its own, on a free port that it logs as `"port":1234`.
 * Rejects with its output if it ends before that.
 */
export function spawnServer(entry: string, env: Environment = {}): Promise<SpawnedServer> {
  const child = spawn(process.execPath, ["--import", "tsx", entry], {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, PORT: "0", LOG_LEVEL: "info", ...env },
  });
  const exitCode = once(child, "close").then(() => child.exitCode);
  let printed = "";

  function stop(): Promise<number | null> {
    child.kill("SIGTERM");
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    function read(chunk: Buffer): void {
      printed += chunk;
      const port = /"port":(\d+)\D/.exec(printed)?.[1];
      if (port) resolve({ url: `http://127.0.0.1:${port}`, output: () => printed, stop });
    }
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    exitCode.then((code) => reject(new Error(`${entry} ended with ${code}: ${printed}`)), reject);
  });
}
