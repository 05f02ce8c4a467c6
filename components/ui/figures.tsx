import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CORNERS, PAIRINGS, SMALL_GAP, type Look } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Label } from "./label";

interface Figure {
  name: string;
  value: string;
  look?: Look;
}

export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {figures.map(({ name, value, look }) => {
        const { ink, fill } = PAIRINGS[look ?? "neutral"];
        return (
          <View accessible key={name} style={[styles.tile, { backgroundColor: palette[fill] }]}>
            <Label type="caption" tone={look ? ink : "muted"}>
              {name}
            </Label>
            <Label type="score" tone={ink}>
              {value}
            </Label>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  tile: { ...CORNERS.inner, flexGrow: 1, minWidth: "30%", alignItems: "center", padding: 10 },
});
