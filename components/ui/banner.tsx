import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CORNERS, GAP, PAIRINGS, type Look } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Label } from "./label";

interface BannerProps {
  text: string;
  look?: Look;
  /** Text buttons. */
  children?: ReactNode;
}

export function Banner({ text, look = "tinted", children }: BannerProps): ReactNode {
  return (
    <View style={[styles.banner, { backgroundColor: usePalette()[PAIRINGS[look].fill] }]}>
      <Label
        type="small"
        role={look === "danger" ? "alert" : undefined}
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...CORNERS.inner,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: GAP,
    paddingHorizontal: 14,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
});
