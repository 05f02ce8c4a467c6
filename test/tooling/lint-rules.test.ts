import { ESLint } from "eslint";

import config from "@/eslint.config";

const eslint = new ESLint({ overrideConfigFile: true, overrideConfig: config });

async function brokenRules(filePath, code) {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.map((message) => message.ruleId);
}

const LAYER = "import/no-restricted-paths";
const IMPORT = "no-restricted-imports";
const PROPERTY = "no-restricted-properties";

test.each([
  ["model/a.ts", 'import "@/services/interfaces";', LAYER],
  ["constants/a.ts", 'import "../model";', LAYER],
  ["index.tsx", 'import "@/dev/cover-source";', LAYER],
  ["root.tsx", 'import "@/test/support/seed-properties";', LAYER],
  ["app/a.tsx", 'import "@/scripts/chromium";', LAYER],
  ["server/a.ts", 'import "../model";', LAYER],
  ["server/a.ts", 'import "../dev/cover-source";', LAYER],
  ["contract/a.ts", 'import "react";', IMPORT],
  ["contract/a.ts", 'import "@/contract/text";', IMPORT],
  ["hooks/a.ts", 'export { Alert } from "react-native";', IMPORT],
  ["app/a.tsx", 'import "@react-navigation/native";', IMPORT],
  ["model/a.ts", "[2, 1].toSorted();", PROPERTY],
  ["contract/a.ts", "new Intl.Segmenter();", PROPERTY],
  ["dev/a.ts", "Object.groupBy([], String);", PROPERTY],
  ["model/a.ts", '"a".localeCompare("b");', PROPERTY],
  ["store/a.ts", "crypto.randomUUID();", "no-restricted-globals"],
  ["store/a.ts", "new Map().values().map(String);", "no-restricted-syntax"],
  ["transfer/a.ts", '"a".matchAll(/a/g).toArray();', "no-restricted-syntax"],
  ["storage/a.ts", "console.warn(1);", "no-console"],
  ["server/a.ts", "export function a() {}", "@typescript-eslint/explicit-function-return-type"],
])("%s may not hold %s", async (file, code, rule) => {
  expect(await brokenRules(file, code)).toContain(rule);
});

test.each([
  ["index.tsx", 'import "@/services/interfaces";'],
  ["dev/a.ts", 'import "@/model"; console.warn(1);'],
  ["server/a.ts", 'import "../contract/text"; [2, 1].toSorted();'],
  ["contract/a.ts", 'import "zod"; import "./text";'],
  ["store/a.ts", "Object.values({}).map((value) => [...new Map().values()].map(() => value));"],
  ["test/a.ts", "export function a() {}"],
])("%s may hold %s", async (file, code) => {
  expect(await brokenRules(file, code)).toEqual([]);
});
