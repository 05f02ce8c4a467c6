import Slider from "@react-native-community/slider";
import { useRef, type KeyboardEvent, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { TOUCH_SIZE } from "@/constants/theme";
import { MAX_SCORE } from "@/contract/fields";
import { usePalette } from "@/hooks/use-palette";
import { clampScore, STARTING_SCORE, stepScore, type Score } from "@/model";

const TICKS = Array.from({ length: 11 }, (_, index) => index * 10);

const KEYS: Record<string, ((score: Score) => number) | undefined> = {
  ArrowLeft: (score) => stepScore(score, -1),
  ArrowDown: (score) => stepScore(score, -1),
  ArrowRight: (score) => stepScore(score, 1),
  ArrowUp: (score) => stepScore(score, 1),
  PageDown: (score) => stepScore(score, -10),
  PageUp: (score) => stepScore(score, 10),
  Home: () => 0,
  End: () => MAX_SCORE,
};

interface ScoreSliderProps {
  score: Score;
  dragged: number | null;
  onDrag: (score: number | null) => void;
  onChange: (score: number) => unknown;
}

export function ScoreSlider({ score, dragged, onDrag, onChange }: ScoreSliderProps): ReactNode {
  const { tint, line, muted } = usePalette();
  const isDragging = useRef(false);
  const shown = dragged ?? score;

  function handleValueChange(value: number): void {
    if (isDragging.current) return onDrag(clampScore(value));
    // Outside a drag, this is a phone's screen reader. On web it only echoes the `value` prop.
    if (Platform.OS !== "web") onChange(clampScore(value));
  }

  function endDrag(value: number | null): void {
    isDragging.current = false;
    if (value !== null) onChange(clampScore(value));
    onDrag(null);
  }

  // The library gives a browser no focus, keys or value, and no end to a drag that a scroll cuts off.
  const browserProps = Platform.OS === "web" && {
    tabIndex: 0 as const,
    "aria-valuemin": 0,
    "aria-valuemax": MAX_SCORE,
    "aria-valuenow": shown ?? STARTING_SCORE,
    onResponderTerminate: () => endDrag(dragged),
    onKeyDown(event: KeyboardEvent) {
      const move = KEYS[event.key];
      if (!move) return;
      event.preventDefault();
      onChange(move(score));
    },
  };

  return (
    <View>
      <Slider
        aria-label="Score"
        aria-valuetext={shown === null ? "Unscored" : `${shown} of ${MAX_SCORE}`}
        {...browserProps}
        value={score ?? STARTING_SCORE}
        maximumValue={MAX_SCORE}
        step={1}
        tapToSeek
        onSlidingStart={() => (isDragging.current = true)}
        onValueChange={handleValueChange}
        onSlidingComplete={endDrag}
        minimumTrackTintColor={shown === null ? line : tint}
        maximumTrackTintColor={line}
        thumbTintColor={shown === null ? muted : tint}
        style={styles.slider}
      />
      <Ticks />
    </View>
  );
}

/** Drawn here, since the library's step markers would redraw 101 cells on each step. */
function Ticks(): ReactNode {
  const backgroundColor = usePalette().muted;
  return (
    <View aria-hidden style={styles.ticks}>
      <View style={[styles.spread, styles.marks]}>
        {TICKS.map((tick) => (
          <View key={tick} style={[styles.mark, { backgroundColor }]} />
        ))}
      </View>
      <View style={styles.spread}>
        {[0, STARTING_SCORE, MAX_SCORE].map((tick) => (
          <Label key={tick} type="badge" tone="muted" style={styles.number}>
            {tick}
          </Label>
        ))}
      </View>
    </View>
  );
}

/** How far the thumb's centre stays from each end of the slider. */
const INSET = Platform.select({ web: 10, android: 16, default: 14 });

const styles = StyleSheet.create({
  // Without touchAction, a browser treats a touch drag as a scroll.
  slider: { height: TOUCH_SIZE, ...Platform.select({ web: { touchAction: "none" } }) },
  ticks: { marginTop: -8, gap: 3, pointerEvents: "none" },
  spread: { flexDirection: "row", justifyContent: "space-between" },
  marks: { marginHorizontal: INSET },
  mark: { width: 1, height: 6 },
  number: { minWidth: INSET * 2, textAlign: "center", fontWeight: "400" },
});
