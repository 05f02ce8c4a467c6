import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";

/** Drawn, because the browser's Switch would put a second control inside the row. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const { tint, muted, panel } = usePalette();
  return (
    <View style={[styles.track, isOn && styles.on, { backgroundColor: isOn ? tint : muted }]}>
      <View style={[styles.thumb, { backgroundColor: panel }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  on: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
