import type { ReactNode } from "react";

import { TitleLine } from "@/components/ui/title-line";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { rowFacts, speakScore, type Entry } from "@/model";
import { openEntry } from "@/utils";

interface EntryLinkProps extends Pick<TouchableProps, "onLongPress" | "style"> {
  entry: Entry;
  coverWidth?: number;
}

export function EntryLink({ entry, coverWidth, onLongPress, style }: EntryLinkProps): ReactNode {
  const facts = rowFacts(entry);
  return (
    <Touchable
      aria-label={`${entry.title}, ${speakScore(entry.score)}`}
      accessibilityHint={facts}
      onPress={() => openEntry(entry.id)}
      onLongPress={onLongPress}
      style={style}
    >
      <TitleLine show={entry} facts={facts} score={entry.score} coverWidth={coverWidth} />
    </Touchable>
  );
}
