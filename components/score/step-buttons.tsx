import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PillButton } from "@/components/ui/buttons";
import { SMALL_GAP } from "@/constants/theme";
import { stepScore, type Score } from "@/model";

export interface ScoreInputProps {
  score: Score;
  onChange: (score: number) => unknown;
}

export function StepButtons({ score, onChange }: ScoreInputProps): ReactNode {
  return (
    <View style={styles.row}>
      {[-10, -1, 1, 10].map((step) => (
        <PillButton
          key={step}
          label={`${step < 0 ? "−" : "+"}${Math.abs(step)}`}
          aria-label={`${step < 0 ? "Minus" : "Plus"} ${Math.abs(step)}`}
          disabled={stepScore(score, step) === score}
          onPress={() => onChange(stepScore(score, step))}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SMALL_GAP },
  button: { flex: 1, paddingHorizontal: 0 },
});
