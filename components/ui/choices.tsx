import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CORNERS, PAIRINGS, type Look, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Glyph } from "./glyph";
import type { GlyphName } from "./glyph-names";
import { Label } from "./label";
import { Touchable } from "./touchable";

interface ChoicesProps<Value extends string> {
  label: string;
  values: readonly Value[];
  names: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => unknown;
  chosenLook?: Look;
  chosenGlyph?: GlyphName;
  /** With a track they are the segments of one control. Without, they are separate chips. */
  track?: Tone;
}

export function Choices<Value extends string>({
  label,
  values,
  names,
  chosen,
  onChoose,
  chosenLook = "filled",
  chosenGlyph,
  track,
}: ChoicesProps<Value>): ReactNode {
  const palette = usePalette();
  const { ink, fill } = PAIRINGS[chosenLook];
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.group, track ? { backgroundColor: palette[track] } : styles.chips]}
    >
      {values.map((value) => {
        const isChosen = value === chosen;
        return (
          <Touchable
            key={value}
            aria-label={names[value]}
            isChosen={isChosen}
            fill={isChosen ? fill : (track ?? "well")}
            onPress={() => onChoose(value)}
            style={[styles.choice, track && [styles.segment, { borderColor: palette[track] }]]}
          >
            {isChosen && chosenGlyph && <Glyph name={chosenGlyph} tone={ink} size={16} />}
            <Label type="control" tone={isChosen ? ink : "muted"}>
              {names[value]}
            </Label>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { ...CORNERS.pill, flexDirection: "row", flexWrap: "wrap" },
  chips: { gap: 6 },
  choice: {
    ...CORNERS.pill,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    paddingHorizontal: 10,
  },
  segment: { borderWidth: 3, minWidth: 72, paddingHorizontal: 4 },
});
