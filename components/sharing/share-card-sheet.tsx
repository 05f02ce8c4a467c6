import { useState, type ReactNode } from "react";

import { Group } from "@/components/ui/group";
import { SwitchRow } from "@/components/ui/rows";
import { draftCard, type Entry } from "@/model";

import { SharePreview } from "./share-preview";
import { ShareSheet } from "./share-sheet";

export function ShareCardSheet({
  entry,
  onClose,
}: {
  entry: Entry;
  onClose: () => void;
}): ReactNode {
  const [includeScore, setIncludeScore] = useState(true);
  const [includeNote, setIncludeNote] = useState(false);
  const draft = draftCard(entry, { includeScore, includeNote });

  return (
    <ShareSheet title="Share card" draft={draft} onClose={onClose}>
      <SharePreview items={draft.items} />
      <Group>
        <SwitchRow label="Include score" isOn={includeScore} onChange={setIncludeScore} />
        <SwitchRow
          label="Include note"
          detail={entry.note === "" ? "This title has none yet" : undefined}
          isOn={includeNote}
          onChange={setIncludeNote}
        />
      </Group>
    </ShareSheet>
  );
}
