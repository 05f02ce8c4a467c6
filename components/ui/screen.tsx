import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, CORNERS, GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";
import { goBack } from "@/utils";

import { RoundButton } from "./buttons";
import { Label } from "./label";

export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    // Android draws under its keyboard. On iOS, each scroll view adjusts its own insets.
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={Platform.OS === "android"}
      style={[styles.fill, insets, { backgroundColor: usePalette().ground }]}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function TopBar({ title, children }: { title?: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.bar}>
      <RoundButton label="Back" glyph="back" onPress={goBack} />
      <View style={styles.fill}>
        {title !== undefined && (
          <Label type="title" headingLevel={1}>
            {title}
          </Label>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large panel, for content that scrolls inside it. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.panel, { backgroundColor: usePalette().panel }]}>{children}</View>;
}

/** The large panel, for a page that scrolls as a whole. It reaches at least the screen's foot. */
export function GrowingPanel({ children }: { children: ReactNode }): ReactNode {
  const fill = { backgroundColor: usePalette().panel };
  return (
    <View style={[CORNERS.panel, styles.grow, fill]}>
      <Padded>{children}</Padded>
    </View>
  );
}

export function Scroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.grow}
    >
      {children}
    </ScrollView>
  );
}

/** Spaces its children, and keeps the last clear of the home bar. */
export function Padded({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + GAP;
  return <View style={[styles.padded, { paddingBottom }]}>{children}</View>;
}

/** A screen with a Back button, a title and the large panel. */
export function Page({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Screen>
      <TopBar title={title} />
      <Panel>{children}</Panel>
    </Screen>
  );
}

export function PaddedScroller({ children }: { children: ReactNode }): ReactNode {
  return (
    <Scroller>
      <Padded>{children}</Padded>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { ...COLUMN, flex: 1 },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GAP,
    paddingVertical: 12,
  },
  panel: { ...CORNERS.panel, flex: 1, overflow: "hidden" },
  padded: { flexGrow: 1, gap: GAP, padding: GAP },
});
