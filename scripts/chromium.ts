import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function chromiumPath(): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!found) {
    throw new Error(`None of ${NAMES.join(", ")} is on PATH. Install one, or set CHROMIUM_PATH.`);
  }
  return found;
}
