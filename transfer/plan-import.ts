import {
  countOf,
  formatCount,
  localDay,
  MAX_ENTRIES,
  STATUS_NAMES,
  type Entry,
  type EntryDraft,
} from "@/model";

import { excerpt, quoted } from "./cells/cell-text";
import { listRows, titleCell } from "./list-rows";
import { rowFields, type ReadingRules } from "./row-fields";
import { ShowIndex, showKey } from "./show-index";
import { StatusTally } from "./status-tally";
import type {
  ImportChoices,
  ImportPlan,
  ListFile,
  OpenQuestion,
  RowNotice,
  RowTitle,
} from "./types";

const QUESTIONS: OpenQuestion[] = [
  { kind: "column", text: "Which column holds the titles?" },
  { kind: "scale", text: "What are the scores out of?" },
  { kind: "dateOrder", text: "Does the day or the month come first in the dates?" },
];

/** Works out what an import would do, without doing it. */
export function planImport(
  file: ListFile,
  choices: ImportChoices,
  existing: readonly Entry[],
  now: Date,
): ImportPlan {
  const isOwnExport = file.format === "sheet" && file.isOwnExport;
  const hasTitles = file.format !== "sheet" || choices.columns.includes("title");
  const rules: ReadingRules = { ...choices, today: localDay(now), keepsSpacing: isOwnExport };
  const statuses = new StatusTally(choices);
  const earlierRows = new ShowIndex<number>();
  const log = new ShowIndex<Entry>();
  for (const entry of existing) log.add(showKey(entry), entry);

  const drafts: EntryDraft[] = [];
  const alreadyInLog: RowTitle[] = [];
  const skipped: RowNotice[] = [];
  const altered: RowNotice[] = [];
  const open = new Set<OpenQuestion["kind"]>(hasTitles ? [] : ["column"]);

  for (const { row, cells, skipReason, doubt } of hasTitles ? listRows(file, choices) : []) {
    if (skipReason || !titleCell(cells)) {
      const reason = skipReason ?? "It has no title.";
      skipped.push({ row, title: excerpt(titleCell(cells)), reason });
      continue;
    }

    const word = cells.status ?? "";
    const { status, isForeign } = statuses.take(word);
    const { fields, changes, waitsFor } = rowFields(
      isForeign ? { ...cells, note: cells.note ? `${word}\n${cells.note}` : word } : cells,
      rules,
    );
    const { title } = fields;
    const show = showKey(fields);
    const repeatedRow = earlierRows.find(show);

    if (log.find(show)) {
      alreadyInLog.push({ row, title });
    } else if (status === "skip") {
      skipped.push({ row, title, reason: `You chose to skip ${quoted(word)}.` });
    } else if (repeatedRow) {
      skipped.push({ row, title, reason: `It is the same show as row ${repeatedRow}.` });
    } else {
      // A log may hold two entries that look alike, and its export brings both back.
      if (!isOwnExport) earlierRows.add(show, row);
      drafts.push({ source: "import", status, ...fields });
      for (const kind of waitsFor) open.add(kind);
      if (isForeign) {
        changes.unshift(`${quoted(word)} becomes ${STATUS_NAMES[status]} and starts the note.`);
      }
      if (doubt) changes.unshift(doubt);
      if (changes.length > 0) altered.push({ row, title, reason: changes.join(" ") });
    }
  }

  const refusal = refuseOverfull(existing.length, drafts.length);
  return {
    drafts,
    alreadyInLog,
    skipped,
    altered,
    foreignStatuses: statuses.foreignStatuses(),
    withoutStatus: statuses.withoutStatus,
    questions: QUESTIONS.filter(({ kind }) => open.has(kind)),
    refusal,
    canImport: drafts.length > 0 && open.size === 0 && refusal === null,
  };
}

function refuseOverfull(held: number, added: number): string | null {
  const excess = held + added - MAX_ENTRIES;
  if (excess <= 0) return null;
  return `A log holds at most ${countOf(MAX_ENTRIES, "title")}, and this import would make it ${formatCount(held + added)}. Remove ${countOf(excess, "title")} from the file or from your log.`;
}
