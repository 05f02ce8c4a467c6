import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";

export function Bar({ fraction }: { fraction: number }): ReactNode {
  const { well, tint } = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: well }]}>
      {fraction > 0 && (
        <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: tint }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 16, minWidth: 6, borderRadius: 5, overflow: "hidden" },
});
