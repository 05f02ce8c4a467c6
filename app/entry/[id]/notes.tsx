import type { ReactNode } from "react";

import { NoteField } from "@/components/detail/note-field";
import { useActions } from "@/hooks/use-log";
import { useOpenEntry } from "@/hooks/use-open-entry";

export default function NotesTab(): ReactNode {
  const entry = useOpenEntry();
  const { editEntry } = useActions();
  return (
    <NoteField
      label="Note"
      placeholder="Why this score?"
      text={entry.note}
      onChange={(note, run) => editEntry(entry.id, { note }, run)}
    />
  );
}
