import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ButtonRow, PillButton } from "@/components/ui/buttons";
import { Cover } from "@/components/ui/cover";
import { Label } from "@/components/ui/label";
import { Touchable } from "@/components/ui/touchable";
import { CORNERS, SMALL_GAP } from "@/constants/theme";
import { countOf, type Answer, type Entry } from "@/model";

type Show = Pick<Entry, "title" | "coverUrl">;

interface DuelProps {
  subject: Show;
  rival: Show;
  mostLeft: number;
  onAnswer: (verdict: Answer["verdict"]) => void;
}

/** The rival's score stays hidden, so that the answer is about the shows and not the number. */
export function Duel({ subject, rival, mostLeft, onAnswer }: DuelProps): ReactNode {
  return (
    <>
      <View style={styles.question}>
        <Label type="strong" headingLevel={3}>
          Which did you like more?
        </Label>
        <Label type="caption" tone="muted">
          {mostLeft === 1 ? "Last question" : `At most ${countOf(mostLeft, "question")} to go`}
        </Label>
      </View>
      <View aria-live="polite" style={styles.pair}>
        <Contender show={subject} onPress={() => onAnswer("better")} />
        <Contender show={rival} onPress={() => onAnswer("worse")} />
      </View>
      <ButtonRow>
        <PillButton label="About the same" onPress={() => onAnswer("same")} />
        <PillButton label="Skip" look="neutral" onPress={() => onAnswer("skip")} />
      </ButtonRow>
    </>
  );
}

function Contender({ show, onPress }: { show: Show; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={show.title} fill="well" onPress={onPress} style={styles.contender}>
      <Cover show={show} width={88} />
      <Label type="control" numberOfLines={3} style={styles.title}>
        {show.title}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: "center", gap: 2 },
  pair: { flexDirection: "row", gap: SMALL_GAP },
  // Tall enough for three lines, so that the buttons stay put from one question to the next.
  contender: {
    ...CORNERS.inner,
    flex: 1,
    minHeight: 224,
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    paddingTop: 20,
    paddingBottom: 6,
  },
  title: { textAlign: "center" },
});
