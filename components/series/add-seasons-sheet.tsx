import { useState, type ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { Sheet } from "@/components/ui/sheet";
import { useActions } from "@/hooks/use-log";
import { useSeasonCandidates } from "@/hooks/use-season-candidates";
import { countOf, type Series } from "@/model";

import { SeasonPicker } from "./season-picker";

export function AddSeasonsSheet({
  series,
  onClose,
}: {
  series: Series;
  onClose: () => void;
}): ReactNode {
  const { moveToSeries } = useActions();
  const candidates = useSeasonCandidates(series.name);
  const [picked, setPicked] = useState<ReadonlySet<string>>(new Set());

  return (
    <Sheet title="Add seasons" onClose={onClose}>
      <SeasonPicker {...candidates} picked={picked} onChange={setPicked} />
      <PillButton
        label={picked.size === 0 ? "Add" : `Add ${countOf(picked.size, "season")}`}
        look="filled"
        disabled={picked.size === 0}
        onPress={() => {
          onClose();
          void moveToSeries([...picked], series.id);
        }}
      />
    </Sheet>
  );
}
