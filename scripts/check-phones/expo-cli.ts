import { execFileSync } from "node:child_process";
import { mkdtempSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestContext } from "node:test";

export const REPOSITORY = path.join(__dirname, "../..");

export const PLATFORMS = ["android", "ios"] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs one of the expo package's commands and returns what it printed. */
export function runExpoTool(folder: string, command: string[]): string {
  return execFileSync("npx", ["--no", "--", ...command], {
    cwd: folder,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** A folder that is removed when the check ends. */
export function scratchFolder(check: TestContext): string {
  const folder = mkdtempSync(path.join(realpathSync(tmpdir()), "hyakulog-"));
  check.after(() => rmSync(folder, { recursive: true }));
  return folder;
}
