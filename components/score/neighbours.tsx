import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { CORNERS, SMALL_GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { formatCount, formatScore, neighboursOf, type Score, type ScoreLadder } from "@/model";

interface NeighboursProps {
  title: string;
  score: Score;
  ladder: ScoreLadder;
}

/** Always three lines, so that nothing below it moves during a drag. */
export function Neighbours({ title, score, ladder }: NeighboursProps): ReactNode {
  const { line } = usePalette();
  const { above, equal, below } = score === null ? NO_NEIGHBOURS : neighboursOf(score, ladder);
  const [noneAbove, noneBelow] =
    score === null
      ? ["Your next higher title shows here", "Your next lower title shows here"]
      : ["Nothing scored higher", "Nothing scored lower"];

  return (
    <View role="group" aria-label="Neighbours" style={[styles.box, { borderColor: line }]}>
      <Line score={above?.score} text={above?.entry.title ?? noneAbove} others={above?.others} />
      <Line
        isOwn
        score={score}
        text={equal ? `Same as ${equal.entry.title}` : title}
        others={equal?.others}
      />
      <Line score={below?.score} text={below?.entry.title ?? noneBelow} others={below?.others} />
    </View>
  );
}

const NO_NEIGHBOURS = { above: null, equal: null, below: null };

interface LineProps {
  score: Score | undefined;
  text: string;
  others: number | undefined;
  isOwn?: boolean;
}

function Line({ score, text, others, isOwn }: LineProps): ReactNode {
  const { tintSoft } = usePalette();
  const tone = isOwn ? "tint" : "muted";
  return (
    <View accessible style={[styles.line, isOwn && { backgroundColor: tintSoft }]}>
      <Label type="control" tone={tone} style={styles.score}>
        {score === undefined ? "\u00a0" : formatScore(score)}
      </Label>
      {/* Out of the flow, since a Japanese title's line is taller than a Latin one's. */}
      <View style={styles.titleRoom}>
        <Label
          type={isOwn ? "control" : "small"}
          tone={tone}
          numberOfLines={1}
          style={styles.title}
        >
          {text}
        </Label>
      </View>
      {!!others && <Label type="caption" tone={tone}>{`+${formatCount(others)} more`}</Label>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...CORNERS.inner, borderWidth: 1, overflow: "hidden" },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingHorizontal: 14,
    paddingVertical: SMALL_GAP,
  },
  score: { minWidth: 26, fontVariant: ["tabular-nums"] },
  titleRoom: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  title: { position: "absolute", left: 0, right: 0 },
});
