import { readFileSync } from "node:fs";
import path from "node:path";
import { parseEnv } from "node:util";

import { readSettings } from "@/server/settings";

const example = parseEnv(
  readFileSync(path.join(__dirname, "../../server/.env.example"), "utf8"),
) as Record<string, string>;
const required = { DATABASE_URL: example.DATABASE_URL, PUBLIC_URL: example.PUBLIC_URL };

test(".env.example shows the defaults, which trust no proxy and no cover origin", () => {
  expect(readSettings(example)).toEqual(readSettings(required));
  expect(readSettings(required)).toMatchObject({ proxyHops: 0, coverOrigins: [] });
});

test("cover origins are read as a browser reads them", () => {
  const COVER_ORIGINS = "https://Covers.example.com:443/, http://localhost:8787";
  expect(readSettings({ ...required, COVER_ORIGINS }).coverOrigins).toEqual([
    "https://covers.example.com",
    "http://localhost:8787",
  ]);
});

test.each([
  ["DATABASE_URL", "mysql://user:hunter2@localhost/hyakulog"],
  ["PUBLIC_URL", "ftp://hyakulog.example.com"],
  ["PUBLIC_URL", "https://hyakulog.example.com/?from=app"],
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["COVER_ORIGINS", "https://images.example.com/anime"],
  ["COVER_ORIGINS", "https://*.example.com"],
  ["PROXY_HOPS", "true"],
  ["SHARES_PER_HOUR", "-5"],
  ["LATEST_VERSION", "v2"],
  ["UPDATE_URL_IOS", "javascript:alert(1)"],
])("%s=%s is refused by name, and not repeated", (name, value) => {
  const read = () => readSettings({ ...required, [name]: value });
  expect(read).toThrow(name);
  expect(read).not.toThrow(value);
});
