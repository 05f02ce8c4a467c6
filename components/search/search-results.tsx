import type { ReactNode } from "react";

import { Glyph } from "@/components/ui/glyph";
import { LongList } from "@/components/ui/long-list";
import { Tag } from "@/components/ui/tag";
import { TitleLine } from "@/components/ui/title-line";
import { Touchable } from "@/components/ui/touchable";
import { useLogState } from "@/hooks/use-log";
import { findInLibrary, showFacts } from "@/model";
import type { FoundShow } from "@/services/catalogue-search";

type OnPick = (show: FoundShow) => void;

export function SearchResults({
  shows,
  onPick,
}: {
  shows: FoundShow[];
  onPick: OnPick;
}): ReactNode {
  return (
    <LongList
      data={shows}
      queryKey={shows}
      renderItem={({ item }) => <ResultRow show={item} onPick={onPick} />}
    />
  );
}

function ResultRow({ show, onPick }: { show: FoundShow; onPick: OnPick }): ReactNode {
  const isInLibrary = useLogState(({ log }) => findInLibrary(show, log.entries) !== undefined);
  const facts = showFacts(show);
  return (
    <Touchable
      aria-label={[show.title, facts, isInLibrary && "In library"].filter(Boolean).join(", ")}
      onPress={() => onPick(show)}
    >
      <TitleLine show={show} facts={facts}>
        {isInLibrary ? <Tag text="In library" look="watched" /> : <Glyph name="add" tone="tint" />}
      </TitleLine>
    </Touchable>
  );
}
