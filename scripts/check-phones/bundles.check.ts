import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { PLATFORMS, REPOSITORY, runExpoTool, scratchFolder, type Platform } from "./expo-cli";

// On Linux the Hermes compiler ships for x86-64 only.
const BYTECODE_FLAGS =
  process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

/** Paths from the repository's root, such as "/app/index.tsx". */
function bundledModules(exported: string, platform: Platform): string[] {
  const read = (file: string): string => readFileSync(path.join(exported, file), "utf8");
  const { bundle } = JSON.parse(read("metadata.json")).fileMetadata[platform];
  return JSON.parse(read(`${bundle}.map`)).sources;
}

for (const platform of PLATFORMS) {
  test(`the production entry exports for ${platform} with no stand-in`, (check) => {
    const exported = scratchFolder(check);
    const flags = ["--platform", platform, "--output-dir", exported, ...BYTECODE_FLAGS];
    runExpoTool(REPOSITORY, ["expo", "export", ...flags, "--source-maps"]);

    const modules = bundledModules(exported, platform);
    assert.ok(modules.includes("/index.tsx"), "The source map doesn't name the entry /index.tsx");
    assert.deepEqual(
      modules.filter((file) => /^\/(dev|test|e2e)\//.test(file)),
      [],
    );
  });
}
