import { readFileSync } from "node:fs";
import { join } from "node:path";

import { createEntry, type Entry, type EntryFields } from "@/model";
import {
  changeChoices,
  choiceRows,
  FileError,
  initialChoices,
  planImport,
  readList,
  type ChoiceChange,
} from "@/transfer";

export const NOW = new Date(2026, 5, 15, 12);

export const fixture = (name: string) => readFileSync(join(__dirname, "../fixtures/import", name));

export const fixtureText = (name: string) => fixture(name).toString();

const bytesOf = (content: string | Uint8Array) =>
  typeof content === "string" ? new TextEncoder().encode(content) : content;

/** What the preview shows for a file, after the user's changes. */
export function preview(
  content: string | Uint8Array,
  { changes = [], log = [] }: { changes?: ChoiceChange[]; log?: Entry[] } = {},
) {
  const file = readList(bytesOf(content));
  const choices = changes.reduce(
    (current, change) => changeChoices(file, current, change),
    initialChoices(file),
  );
  const plan = planImport(file, choices, log, NOW);
  const entries = plan.drafts.map((draft, index) => createEntry(draft, `new-${index}`, NOW));
  return {
    ...plan,
    file,
    choices,
    entries,
    rows: choiceRows(file, choices, plan),
    titles: entries.map(({ title }) => title),
    scores: entries.map(({ score }) => score),
    dates: entries.map(({ finishedAt }) => finishedAt),
    statuses: entries.map(({ status }) => status),
    summary: entries.map(({ title, status, score, finishedAt }) => [
      title,
      status,
      score,
      finishedAt,
    ]),
    asks: plan.questions.map(({ kind }) => kind),
  };
}

export function refusalOf(content: string | Uint8Array) {
  try {
    readList(bytesOf(content));
  } catch (error) {
    if (error instanceof FileError) return error.message;
    throw error;
  }
  throw new Error("The file was accepted.");
}

export const logEntry = (title: string, fields: EntryFields = {}) =>
  createEntry({ source: "manual", title, ...fields }, `old-${title}`, NOW);

/** A sheet with a made-up title beside each of a column's cells. */
export const sheetWith = (name: string, ...cells: string[]) =>
  [`Title\t${name}`, ...cells.map((cell, index) => `Film ${index}\t${cell}`)].join("\n");

export const malWith = (...entries: string[]) =>
  `<myanimelist>${entries.map((entry) => `<anime>${entry}</anime>`).join("")}</myanimelist>`;
