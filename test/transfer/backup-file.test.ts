import { readBackupFile } from "@/transfer/backup-file";

import backup from "../fixtures/version-1/backup.json";

const serializeBackup = (overrides = {}) => JSON.stringify({ ...backup, ...overrides });

test.each([
  ["empty", "", "is empty"],
  ["another app's", '{"name": "hyakulog"}', "isn't a Hyakulog backup"],
  ["newer", serializeBackup({ schemaVersion: 2 }), "newer version"],
  [
    "invalid",
    serializeBackup({ entries: [{ ...backup.entries[0], score: 101 }] }),
    "no valid score",
  ],
  ["duplicated", serializeBackup({ series: [...backup.series, ...backup.series] }), "repeat an id"],
])("the %s file is rejected with its cause", (_kind, text, expectedMessage) => {
  expect(() => readBackupFile(Buffer.from(text))).toThrow(expectedMessage);
});

test("a file over 50 MB is rejected", () => {
  expect(() => readBackupFile(Buffer.alloc(51 * 2 ** 20))).toThrow("50 MB");
});

test("a file truncated at any byte after the app name is reported as cut off", () => {
  const bytes = Buffer.from(serializeBackup());
  for (let length = '{"app":"hyakulog"'.length; length < bytes.length; length++) {
    expect(() => readBackupFile(bytes.subarray(0, length))).toThrow("cut off");
  }
});

test("a byte order mark, indentation and CRLF do not change the result", () => {
  const text = `\ufeff${JSON.stringify(backup, null, 2).replaceAll("\n", "\r\n")}`;
  expect(readBackupFile(Buffer.from(text))).toEqual(backup);
});

test("a file without schemaVersion is version 0", () => {
  const bytes = Buffer.from(serializeBackup({ schemaVersion: undefined }));
  expect(readBackupFile(bytes).schemaVersion).toBe(0);
});
