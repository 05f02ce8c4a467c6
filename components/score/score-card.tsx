import { useMemo, useState, type ReactNode } from "react";

import { ButtonRow, PillButton } from "@/components/ui/buttons";
import { useEntries, useSetting } from "@/hooks/use-log";
import { buildLadder, countScored, FEWEST_TO_COMPARE, type Entry, type Score } from "@/model";

import { HelpMeScoreSheet } from "./help-me-score-sheet";
import { Neighbours } from "./neighbours";
import { ScoreGrid } from "./score-grid";
import { ScoreReadout } from "./score-readout";
import { ScoreSlider } from "./score-slider";
import { StepButtons } from "./step-buttons";

interface ScoreCardProps {
  /** An entry, or a series dressed as one. */
  subject: Pick<Entry, "id" | "title" | "coverUrl" | "score">;
  hint?: string;
  onChange: (score: Score) => unknown;
}

export function ScoreCard({ subject, hint, onChange }: ScoreCardProps): ReactNode {
  const { id, title, score } = subject;
  const cardStyle = useSetting("cardStyle");
  const entries = useEntries();
  // A drag lives here until it ends, so that its steps touch neither the log nor storage.
  const [dragged, setDragged] = useState<number | null>(null);
  const [isHelping, setIsHelping] = useState(false);
  const ladder = useMemo(() => buildLadder(entries, id), [entries, id]);
  const othersScored = countScored(ladder);

  return (
    <>
      <ScoreReadout score={dragged ?? score} hint={hint} />
      {cardStyle === "grid" ? (
        <ScoreGrid score={score} onChange={onChange} />
      ) : (
        <>
          <ScoreSlider score={score} dragged={dragged} onDrag={setDragged} onChange={onChange} />
          <StepButtons score={score} onChange={onChange} />
        </>
      )}
      {othersScored > 0 && <Neighbours title={title} score={dragged ?? score} ladder={ladder} />}
      <ButtonRow>
        {othersScored >= FEWEST_TO_COMPARE && (
          <PillButton label="Help me score" onPress={() => setIsHelping(true)} />
        )}
        <PillButton
          label="Clear score"
          look="neutral"
          disabled={score === null}
          onPress={() => onChange(null)}
        />
      </ButtonRow>
      {isHelping && (
        <HelpMeScoreSheet
          subject={subject}
          ladder={ladder}
          onAccept={onChange}
          onClose={() => setIsHelping(false)}
        />
      )}
    </>
  );
}
