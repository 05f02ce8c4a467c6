import { useIsFocused } from "expo-router";
import { useDeferredValue, useMemo, useState } from "react";

import {
  createSorter,
  groupSeasons,
  listChange,
  nextStatus,
  toggled,
  viewLibrary,
  type Entry,
  type LibraryItem,
  type LibraryView,
} from "@/model";

import { useHeldEntries } from "./use-held-entries";
import { useAllSeries, useEntries, useSetting } from "./use-log";
import { useStatusChange } from "./use-status-change";

export interface Library extends LibraryView {
  /** Changes with the sort and the filters. */
  queryKey: string;
  /** The current state of entries whose rows are being held in place, by id. */
  updatedEntriesById: ReadonlyMap<string, Entry>;
  cycleStatus: (entry: Entry) => void;
  toggleSeries: (id: string) => void;
}

export function useLibrary(text: string): Library {
  const currentEntries = useEntries();
  const deferredEntries = useDeferredValue(currentEntries);
  // An edit on a screen above the library is painted before the library updates.
  const entries = useIsFocused() ? currentEntries : deferredEntries;
  const series = useAllSeries();
  const sort = useSetting("sort");
  const status = useSetting("filter");
  const isGrouping = useSetting("seriesBeta");
  const changeStatus = useStatusChange();
  const [sortItems] = useState(createSorter<LibraryItem>);
  const [closedSeriesIds, setClosedSeriesIds] = useState<ReadonlySet<string>>(new Set());
  const queryKey = `${sort.key} ${sort.dir} ${status} ${text}`;

  const { layoutEntries, hold } = useHeldEntries(entries, queryKey);

  const items = useMemo(
    () => (isGrouping ? groupSeasons(layoutEntries, series) : layoutEntries),
    [isGrouping, layoutEntries, series],
  );
  const view = useMemo(
    () => viewLibrary(sortItems(items, sort), { status, text, closedSeriesIds }),
    [sortItems, items, sort, status, text, closedSeriesIds],
  );

  function cycleStatus(entry: Entry): void {
    hold();
    changeStatus(entry, nextStatus(entry.status));
  }

  function toggleSeries(id: string): void {
    setClosedSeriesIds((closed) => toggled(closed, id));
  }

  const updatedEntriesById = new Map(
    listChange(layoutEntries, entries).added.map((entry) => [entry.id, entry]),
  );
  return { ...view, queryKey, updatedEntriesById, cycleStatus, toggleSeries };
}
