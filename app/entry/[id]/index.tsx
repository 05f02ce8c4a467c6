import type { ReactNode } from "react";

import { EpisodeCounter } from "@/components/detail/episode-counter";
import { FinishedDate } from "@/components/detail/finished-date";
import { ScoreCard } from "@/components/score/score-card";
import { useActions } from "@/hooks/use-log";
import { useOpenEntry } from "@/hooks/use-open-entry";

export default function ScoreTab(): ReactNode {
  const entry = useOpenEntry();
  const { editEntry } = useActions();
  return (
    <>
      <ScoreCard subject={entry} onChange={(score) => editEntry(entry.id, { score })} />
      {entry.status === "watching" && <EpisodeCounter entry={entry} />}
      {entry.status === "watched" && (
        <FinishedDate
          date={entry.finishedAt}
          onChange={(finishedAt) => editEntry(entry.id, { finishedAt })}
        />
      )}
    </>
  );
}
