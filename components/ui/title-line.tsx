import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SMALL_GAP } from "@/constants/theme";
import { formatScore, type Score } from "@/model";

import { Cover } from "./cover";
import { Label } from "./label";

// Breakpoints for the window width divided by the font scale.
const THREE_LINE_MAX_WIDTH = 350;
const COVER_MIN_WIDTH = 270;

interface TitleLineProps {
  show: { title: string; coverUrl: string | null };
  facts?: string;
  /** Left out where no score belongs. Null shows a dash. */
  score?: Score;
  coverWidth?: number;
  children?: ReactNode;
}

/** A cover, a title with a line of facts, and a score: how every list shows a title. */
export function TitleLine({
  show,
  facts,
  score,
  coverWidth = 48,
  children,
}: TitleLineProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const titleLineCount = scaledWidth < THREE_LINE_MAX_WIDTH ? 3 : 2;
  return (
    <View style={styles.line}>
      {scaledWidth >= COVER_MIN_WIDTH && <Cover show={show} width={coverWidth} />}
      <View style={styles.words}>
        <Label type="strong" numberOfLines={titleLineCount} style={styles.title}>
          {show.title}
        </Label>
        {!!facts && (
          <Label
            type="caption"
            tone="muted"
            numberOfLines={titleLineCount - 1}
            style={styles.facts}
          >
            {facts}
          </Label>
        )}
      </View>
      {score !== undefined && (
        <Label type="score" tone={score === null ? "muted" : "text"}>
          {formatScore(score)}
        </Label>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: SMALL_GAP },
  words: { flex: 1, gap: 2 },
  // Explicit line heights keep a row's height equal across scripts, so the list need not re-layout.
  title: { lineHeight: 20 },
  facts: { lineHeight: 16 },
});
