import { createSeries, withEdit, type Entry, type SeriesFields } from "@/model";

import type { Editor } from "./editor";
import type { StoreParts } from "./keeper";

export interface SeriesActions {
  /** Gives the new series' id. */
  addSeries(name: string, entryIds: readonly string[]): string;
  editSeries(id: string, fields: SeriesFields, run?: symbol): Promise<boolean>;
  /** Null takes them out of their series. */
  moveToSeries(entryIds: readonly string[], seriesId: string | null): Promise<boolean>;
  /** Its seasons stay in the log. */
  deleteSeries(id: string): Promise<boolean>;
}

function moved(
  entries: readonly Entry[],
  entryIds: readonly string[],
  seriesId: string | null,
): readonly Entry[] {
  const ids = new Set(entryIds);
  return withEdit(entries, ({ id }) => ids.has(id) && { seriesId }, new Date());
}

export function createSeriesActions({ device }: StoreParts, { edit }: Editor): SeriesActions {
  return {
    addSeries(name, entryIds) {
      const created = createSeries(name, device.newId(), new Date());
      void edit(
        ({ entries, series }) => ({
          series: [...series, created],
          entries: moved(entries, entryIds, created.id),
        }),
        { notice: null },
      );
      return created.id;
    },

    editSeries: (id, fields, run) =>
      edit(
        ({ series }) => ({
          series: withEdit(series, (one) => one.id === id && fields, new Date()),
        }),
        { run },
      ),

    moveToSeries: (entryIds, seriesId) =>
      edit(({ entries }) => ({ entries: moved(entries, entryIds, seriesId) })),

    deleteSeries: (id) =>
      edit(
        ({ entries, series }) => ({
          series: series.filter((one) => one.id !== id),
          entries: withEdit(
            entries,
            ({ seriesId }) => seriesId === id && { seriesId: null },
            new Date(),
          ),
        }),
        { notice: "Deleted" },
      ),
  };
}
