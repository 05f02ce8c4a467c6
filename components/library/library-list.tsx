import { useState, type ReactElement, type ReactNode } from "react";

import { EntryMenu } from "@/components/detail/entry-menu";
import { LongList } from "@/components/ui/long-list";
import type { Library } from "@/hooks/use-library";
import type { Entry, LibraryRow } from "@/model";

import { EntryRow } from "./entry-row";
import { SeriesHeadRow } from "./series-head-row";

function keyOf({ id }: LibraryRow): string {
  return id;
}

function kindOf(row: LibraryRow): string {
  return "series" in row ? "series" : "season" in row ? "season" : "entry";
}

export function LibraryList({ library }: { library: Library }): ReactNode {
  const { rows, queryKey, updatedEntriesById, cycleStatus, toggleSeries } = library;
  const [menuEntry, setMenuEntry] = useState<Entry | null>(null);

  function renderRow({ item }: { item: LibraryRow }): ReactElement {
    if ("series" in item) return <SeriesHeadRow row={item} onToggle={toggleSeries} />;
    const entry = "season" in item ? item.season : item;
    return (
      <EntryRow
        entry={updatedEntriesById.get(entry.id) ?? entry}
        isSeason={"season" in item}
        onCycleStatus={cycleStatus}
        onMenu={setMenuEntry}
      />
    );
  }

  return (
    <>
      <LongList
        data={rows}
        queryKey={queryKey}
        renderItem={renderRow}
        keyExtractor={keyOf}
        getItemType={kindOf}
      />
      {menuEntry && <EntryMenu entry={menuEntry} isBrief onClose={() => setMenuEntry(null)} />}
    </>
  );
}
