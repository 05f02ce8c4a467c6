import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";

/** Not a Pressable, which would take the focus. Each overlay has its own button to close it. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or a browser's click, which follows the touch, would hit what lies beneath.
        event.preventDefault();
        onPress();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
