import { useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { Label } from "@/components/ui/label";
import { SMALL_GAP } from "@/constants/theme";
import { MAX_SCORE } from "@/contract/fields";
import { formatScore, type Score } from "@/model";

const NUDGE = 4;

export function ScoreReadout({ score, hint }: { score: Score; hint?: string }): ReactNode {
  const offset = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const last = useRef(score);

  // The number hops the way that the score went.
  useEffect(() => {
    const direction = Math.sign((last.current ?? 0) - (score ?? 0));
    last.current = score;
    if (direction === 0) return;
    const hop = withTiming(direction * NUDGE, { duration: 50 });
    offset.set(withSequence(hop, withTiming(0, { duration: 130 })));
  }, [score, offset]);

  return (
    <View accessible aria-live="polite" style={styles.readout}>
      <View style={styles.figures}>
        <Animated.View style={motion}>
          <Label
            testID="score-readout"
            type="readout"
            tone={score === null ? "muted" : "text"}
            style={score === null && styles.unscored}
          >
            {formatScore(score)}
          </Label>
        </Animated.View>
        <Label tone="muted">{`/ ${MAX_SCORE}`}</Label>
      </View>
      {hint !== undefined && (
        <Label type="small" tone="muted" style={styles.hint}>
          {hint}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: "center", marginTop: -SMALL_GAP, marginBottom: -12 },
  figures: { flexDirection: "row", alignItems: "baseline", gap: SMALL_GAP },
  unscored: { fontWeight: "300" },
  hint: { marginBottom: SMALL_GAP },
});
