import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { PLATFORMS, REPOSITORY, runExpoTool, scratchFolder, type Platform } from "./expo-cli";

// On Linux the Hermes compiler ships for x86-64 only.
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";
const HERMES_MAGIC = "c61fbc03c103191f";

/** Exports the production entry and returns the bundle's path. */
function exportBundle(folder: string, platform: Platform, ...flags: string[]): string {
  runExpoTool(REPOSITORY, ["expo", "export", "-p", platform, "--output-dir", folder, ...flags]);
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, "metadata.json"), "utf8"));
  return path.join(folder, fileMetadata[platform].bundle);
}

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds no stand-in`, (check) => {
    // Bytecode's source map leaves out JSON modules, and sample data could be one.
    const bundle = exportBundle(scratchFolder(check), platform, "--no-bytecode", "--source-maps");
    const modules: string[] = JSON.parse(readFileSync(`${bundle}.map`, "utf8")).sources;
    const standIns = modules.filter((file) => /^\/(dev|test|e2e)\//.test(file));

    assert.ok(modules.includes("/index.tsx"), "The source map doesn't name the entry /index.tsx");
    assert.deepEqual(standIns, []);
  });

  if (HAS_HERMES_COMPILER) {
    test(`the ${platform} bundle compiles to Hermes bytecode`, (check) => {
      const bundle = exportBundle(scratchFolder(check), platform);

      assert.equal(readFileSync(bundle).toString("hex", 0, 8), HERMES_MAGIC);
    });
  }
}
