import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CORNERS, PAIRINGS, type Look } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Label } from "./label";

export function Tag({ text, look }: { text: string; look: Look }): ReactNode {
  const { ink, fill } = PAIRINGS[look];
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[fill] }]}>
      <Label type="badge" tone={ink}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { ...CORNERS.pill, paddingHorizontal: 10, paddingVertical: 6 },
});
