import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { SortButton } from "@/components/library/sort-button";
import { StatusChips } from "@/components/library/status-chips";
import { Banner } from "@/components/ui/banner";
import { Group } from "@/components/ui/group";
import { ListSummary } from "@/components/ui/list-controls";
import { SwitchRow } from "@/components/ui/rows";
import { MAX_SHARE_ITEMS } from "@/contract/share";
import { useEntries, useSetting } from "@/hooks/use-log";
import { countOf, draftList, passesStatusFilter, sortEntries } from "@/model";

import { SharePreview } from "./share-preview";
import { ShareSheet } from "./share-sheet";

export function ShareListSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [filter, setFilter] = useState(useSetting("filter"));
  const [sort, setSort] = useState(useSetting("sort"));
  const [includeScore, setIncludeScore] = useState(true);
  const chosen = sortEntries(useEntries(), sort).filter(({ status }) =>
    passesStatusFilter(status, filter),
  );
  const draft = draftList(chosen, filter, includeScore);
  const count = countOf(chosen.length, "title");

  return (
    <ShareSheet title="Share list" draft={draft} onClose={onClose}>
      <View>
        <StatusChips chosen={filter} onChoose={setFilter} />
        <ListSummary summary={count} action={<SortButton sort={sort} onChange={setSort} />} />
        <SharePreview items={draft.items} />
        {chosen.length === 0 && <Banner look="plan" text="There is nothing to share here yet." />}
      </View>
      {chosen.length > MAX_SHARE_ITEMS && (
        <Banner
          look="plan"
          text={`This list has ${count}, more than a link holds. It will show the first ${MAX_SHARE_ITEMS} in this order.`}
        />
      )}
      <Group>
        <SwitchRow label="Include score" isOn={includeScore} onChange={setIncludeScore} />
      </Group>
    </ShareSheet>
  );
}
