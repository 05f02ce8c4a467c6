import { useState, type ReactNode } from "react";

import { MissingScreen } from "@/components/shell/message-screen";
import { RoundButton } from "@/components/ui/buttons";
import { Choices } from "@/components/ui/choices";
import { GrowingPanel, Screen, Scroller, TopBar } from "@/components/ui/screen";
import { useLastKnown } from "@/hooks/use-last-known";
import { useEntry } from "@/hooks/use-log";
import { OpenEntryContext } from "@/hooks/use-open-entry";
import { useStatusChange } from "@/hooks/use-status-change";
import { showFacts, STATUS_NAMES, STATUSES } from "@/model";

import { DetailTabs } from "./detail-tabs";
import { EntryMenu } from "./entry-menu";
import { TitleHeader } from "./title-header";

export function DetailScreen({ id }: { id: string }): ReactNode {
  const [entry, leave] = useLastKnown(useEntry(id));
  const changeStatus = useStatusChange();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!entry) {
    return (
      <MissingScreen
        title="Title not found"
        detail="It isn't in your log. It may have been deleted."
      />
    );
  }

  return (
    <Screen>
      <TopBar>
        <RoundButton label="More" glyph="more" onPress={() => setIsMenuOpen(true)} />
      </TopBar>
      <Scroller>
        <TitleHeader show={entry} lines={[entry.altTitle, showFacts(entry)]}>
          <Choices
            label="Status"
            track="panel"
            values={STATUSES}
            names={STATUS_NAMES}
            chosen={entry.status}
            chosenLook={entry.status}
            chosenGlyph={entry.status}
            onChoose={(status) => changeStatus(entry, status)}
          />
        </TitleHeader>
        <GrowingPanel>
          <OpenEntryContext value={entry}>
            <DetailTabs id={id} />
          </OpenEntryContext>
        </GrowingPanel>
      </Scroller>
      {isMenuOpen && (
        <EntryMenu entry={entry} onDelete={leave} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}
