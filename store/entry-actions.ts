import {
  createEntry,
  findInLibrary,
  MAX_ENTRIES,
  statusChange,
  withEdit,
  type EntryDraft,
  type EntryFields,
  type Status,
} from "@/model";

import type { CoverLookups } from "./cover-lookups";
import type { Editor } from "./editor";
import type { StoreParts } from "./keeper";

export type AddOutcome = { result: "added" | "duplicate"; id: string } | { result: "full" };

export interface EntryActions {
  addEntry(draft: EntryDraft): AddOutcome;
  editEntry(id: string, fields: EntryFields, run?: symbol): Promise<boolean>;
  setStatus(id: string, status: Status): Promise<boolean>;
  deleteEntry(id: string): Promise<boolean>;
}

export function createEntryActions(
  { state, device }: StoreParts,
  { edit }: Editor,
  covers: CoverLookups,
): EntryActions {
  return {
    addEntry(draft) {
      const known = state.getState().log.entries;
      const duplicate = findInLibrary(draft, known);
      if (duplicate) return { result: "duplicate", id: duplicate.id };
      if (known.length >= MAX_ENTRIES) return { result: "full" };

      const entry = createEntry(draft, device.newId(), new Date());
      void edit(({ entries }) => ({ entries: [...entries, entry] }), { notice: null });
      if (entry.coverUrl === null && entry.malId !== null) void covers.lookUp([entry.malId]);
      return { result: "added", id: entry.id };
    },

    editEntry: (id, fields, run) =>
      edit(
        ({ entries }) => ({
          entries: withEdit(entries, (entry) => entry.id === id && fields, new Date()),
        }),
        { run },
      ),

    setStatus(id, status) {
      const now = new Date();
      return edit(({ entries }) => ({
        entries: withEdit(
          entries,
          (entry) => entry.id === id && statusChange(entry, status, now),
          now,
        ),
      }));
    },

    deleteEntry: (id) =>
      edit(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }), {
        notice: "Deleted",
      }),
  };
}
