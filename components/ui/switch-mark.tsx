import type { ReactNode } from "react";
import { Platform, Switch } from "react-native";

import { usePalette } from "@/hooks/use-palette";

/** Only the picture of a switch. Its row takes the press. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactNode {
  const { tint, tintSoft, line, muted } = usePalette();
  // Android's thumb overhangs its track, so there the thumb carries the colour.
  return Platform.OS === "android" ? (
    <Switch
      value={isOn}
      thumbColor={isOn ? tint : muted}
      trackColor={{ true: tintSoft, false: line }}
    />
  ) : (
    <Switch value={isOn} trackColor={{ true: tint }} />
  );
}
