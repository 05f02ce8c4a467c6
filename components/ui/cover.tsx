import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { PAIRINGS } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Label } from "./label";

const PLACEHOLDER_LOOKS = [PAIRINGS.watching, PAIRINGS.watched, PAIRINGS.plan];

interface CoverProps {
  show: { title: string; coverUrl: string | null };
  width: number;
}

/** The title's initial lies under the picture, and shows while that is missing, loading or broken. */
export function Cover({ show: { title, coverUrl }, width }: CoverProps): ReactNode {
  const palette = usePalette();
  const [initial = ""] = /[\p{L}\p{N}]/u.exec(title) ?? title;
  const { ink, fill } = PLACEHOLDER_LOOKS[(initial.codePointAt(0) ?? 0) % PLACEHOLDER_LOOKS.length];
  const frame = { width, height: Math.round(width * 1.42), borderRadius: Math.round(width / 6) };
  return (
    <View aria-hidden style={[styles.frame, frame, { backgroundColor: palette[fill] }]}>
      <Label type="score" tone={ink} allowFontScaling={false} style={{ fontSize: width * 0.46 }}>
        {initial.toUpperCase()}
      </Label>
      {!!coverUrl && (
        <Image
          accessibilityLabel=""
          source={coverUrl}
          recyclingKey={coverUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderCurve: "continuous",
  },
});
