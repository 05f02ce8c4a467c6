import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ShareListSheet } from "@/components/sharing/share-list-sheet";
import { RoundButton } from "@/components/ui/buttons";
import { Label } from "@/components/ui/label";
import { GAP } from "@/constants/theme";
import { useLogState } from "@/hooks/use-log";
import { usePalette } from "@/hooks/use-palette";

export function LibraryBar(): ReactNode {
  const { danger, ground } = usePalette();
  const isNarrow = useWindowDimensions().width < 350;
  const backupNeedsChoice = useLogState(({ cloud }) => cloud.status === "foreign");
  const [isSharing, setIsSharing] = useState(false);

  return (
    <View style={styles.bar}>
      <Label type={isNarrow ? "title" : "display"} headingLevel={1} style={styles.title}>
        Library
      </Label>
      <View style={styles.buttons}>
        <RoundButton label="Share list" glyph="share" onPress={() => setIsSharing(true)} />
        <RoundButton label="Your scores" glyph="chart" onPress={() => router.navigate("/scores")} />
        <View>
          <RoundButton
            label="Settings"
            glyph="settings"
            accessibilityHint={backupNeedsChoice ? "A cloud backup needs your choice" : undefined}
            onPress={() => router.navigate("/settings")}
          />
          {backupNeedsChoice && (
            <View style={[styles.dot, { backgroundColor: danger, borderColor: ground }]} />
          )}
        </View>
        <RoundButton
          label="Add title"
          glyph="add"
          look="filled"
          onPress={() => router.navigate("/search")}
        />
      </View>
      {isSharing && <ShareListSheet onClose={() => setIsSharing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingHorizontal: GAP,
    paddingVertical: 12,
  },
  title: { flexGrow: 1, paddingLeft: 4 },
  buttons: { flexDirection: "row", gap: 6 },
  dot: {
    position: "absolute",
    right: -1,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    pointerEvents: "none",
  },
});
