import { useState, type ReactNode } from "react";

import { ButtonRow, PillButton, TextButton } from "@/components/ui/buttons";
import { Label } from "@/components/ui/label";
import { Sheet } from "@/components/ui/sheet";
import { nextComparison, type Answer, type Entry, type ScoreLadder } from "@/model";

import { Duel } from "./duel";
import { Neighbours } from "./neighbours";
import { ScoreReadout } from "./score-readout";

interface HelpMeScoreSheetProps {
  subject: Pick<Entry, "title" | "coverUrl">;
  ladder: ScoreLadder;
  onAccept: (score: number) => unknown;
  onClose: () => void;
}

export function HelpMeScoreSheet({
  subject,
  ladder,
  onAccept,
  onClose,
}: HelpMeScoreSheetProps): ReactNode {
  const [answers, setAnswers] = useState<Answer[]>([]);
  const step = nextComparison(ladder, answers);

  return (
    <Sheet title="Help me score" onClose={onClose}>
      {step.kind === "ask" && (
        <Duel
          subject={subject}
          rival={step.rival.entry}
          mostLeft={step.mostLeft}
          onAnswer={(verdict) => setAnswers([...answers, { rival: step.rival, verdict }])}
        />
      )}
      {step.kind === "propose" && (
        <>
          <ScoreReadout score={step.score} hint="This is where your answers place it" />
          <Neighbours title={subject.title} score={step.score} ladder={ladder} />
          <ButtonRow>
            <PillButton label="Not now" look="neutral" onPress={onClose} />
            <PillButton
              label={`Use ${step.score}`}
              look="filled"
              onPress={() => {
                onClose();
                onAccept(step.score);
              }}
            />
          </ButtonRow>
        </>
      )}
      {step.kind === "nothing-left" && (
        <Label tone="muted">You skipped every scored title, so there is nothing to go by.</Label>
      )}
      <TextButton
        label="Previous question"
        disabled={answers.length === 0}
        onPress={() => setAnswers(answers.slice(0, -1))}
      />
    </Sheet>
  );
}
