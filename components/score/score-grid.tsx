import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { Touchable } from "@/components/ui/touchable";
import { PAIRINGS } from "@/constants/theme";
import { MAX_SCORE } from "@/contract/fields";
import { tensOf, withOnes, withTens } from "@/model";

import type { ScoreInputProps } from "./step-buttons";

export function ScoreGrid({ score, onChange }: ScoreInputProps): ReactNode {
  const isTop = score === MAX_SCORE;
  return (
    <>
      <Digits
        name="Tens"
        count={11}
        chosen={score === null ? null : tensOf(score)}
        onChoose={(tens) => onChange(withTens(score, tens))}
      />
      <Digits
        name="Ones"
        count={10}
        chosen={score === null || isTop ? null : score % 10}
        disabled={isTop}
        onChoose={(ones) => onChange(withOnes(score, ones))}
      />
    </>
  );
}

interface DigitsProps {
  name: string;
  count: number;
  chosen: number | null;
  disabled?: boolean;
  onChoose: (digit: number) => unknown;
}

function Digits({ name, count, chosen, disabled, onChoose }: DigitsProps): ReactNode {
  return (
    <View>
      <Label aria-hidden type="caption" tone="muted" style={styles.name}>
        {name}
      </Label>
      <View style={styles.cells}>
        {Array.from({ length: count }, (_, digit) => {
          const { ink, fill } = PAIRINGS[digit === chosen ? "filled" : "neutral"];
          return (
            <View key={digit} style={styles.cell}>
              <Touchable
                aria-label={`${name} ${digit}`}
                isChosen={digit === chosen}
                disabled={disabled}
                fill={fill}
                onPress={() => onChoose(digit)}
                style={styles.key}
              >
                <Label type="strong" tone={ink}>
                  {digit}
                </Label>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { marginBottom: 4, paddingHorizontal: 4 },
  cells: { flexDirection: "row", flexWrap: "wrap", margin: -2 },
  // Six to a line keeps each key 44 points wide on the narrowest phone.
  cell: { width: "16.66%", padding: 2 },
  key: { alignItems: "center", justifyContent: "center", borderRadius: 12 },
});
