import { useState, type ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { Field } from "@/components/ui/fields";
import { GrowingGroup } from "@/components/ui/growing-group";
import { ActionRow } from "@/components/ui/rows";
import { Sheet } from "@/components/ui/sheet";
import { useActions, useAllSeries } from "@/hooks/use-log";
import { useSeasonCandidates } from "@/hooks/use-season-candidates";
import { useSeriesName } from "@/hooks/use-series-name";
import { likelySeriesFirst, proposeSeriesName, type Entry } from "@/model";
import { openSeries } from "@/utils";

import { SeasonPicker } from "./season-picker";

export function AddToSeriesSheet({
  entry,
  onClose,
}: {
  entry: Entry;
  onClose: () => void;
}): ReactNode {
  const { addSeries, moveToSeries } = useActions();
  const existing = likelySeriesFirst(entry.title, useAllSeries());
  const candidates = useSeasonCandidates(entry.title, entry.id);
  const { name, field } = useSeriesName(proposeSeriesName(entry.title, candidates.likely));
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());

  function create(): void {
    if (name === undefined) return;
    onClose();
    openSeries(addSeries(name, [entry.id, ...picked]));
  }

  return (
    <Sheet title="Add to series" onClose={onClose}>
      <GrowingGroup heading="One of your series" items={existing} firstCount={2}>
        {(series) => (
          <ActionRow
            key={series.id}
            label={series.name}
            aria-label={`Add to ${series.name}`}
            glyph="add"
            onPress={() => {
              onClose();
              void moveToSeries([entry.id], series.id);
            }}
          />
        )}
      </GrowingGroup>
      <Field label="New series name" {...field} />
      {candidates.free.length > 0 && (
        <SeasonPicker
          heading="Its other seasons"
          {...candidates}
          picked={picked}
          onChange={setPicked}
        />
      )}
      <PillButton label="Create series" look="filled" disabled={!name} onPress={create} />
    </Sheet>
  );
}
