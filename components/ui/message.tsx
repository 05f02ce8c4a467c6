import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, SMALL_GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Glyph } from "./glyph";
import type { GlyphName } from "./glyph-names";
import { Label } from "./label";
import { PaddedScroller } from "./screen";

export interface MessageProps {
  glyph: GlyphName;
  title: string;
  detail?: string;
  headingLevel?: 1 | 2;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of a list or a screen that has nothing to show. */
export function Message({
  glyph,
  title,
  detail,
  headingLevel = 2,
  children,
}: MessageProps): ReactNode {
  return (
    <PaddedScroller>
      <View style={styles.message}>
        <View style={[styles.badge, { backgroundColor: usePalette().tintSoft }]}>
          <Glyph name={glyph} tone="tint" size={34} />
        </View>
        <Label type="title" headingLevel={headingLevel} aria-live="polite" style={styles.centred}>
          {title}
        </Label>
        {detail !== undefined && (
          <Label type="small" tone="muted" style={styles.centred}>
            {detail}
          </Label>
        )}
        <View style={styles.actions}>{children}</View>
      </View>
    </PaddedScroller>
  );
}

const styles = StyleSheet.create({
  message: {
    width: "100%",
    maxWidth: 320,
    alignSelf: "center",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingTop: 56,
  },
  badge: { padding: 21, borderRadius: 26, borderCurve: "continuous", marginBottom: SMALL_GAP },
  centred: { textAlign: "center" },
  actions: { alignSelf: "stretch", gap: SMALL_GAP, marginTop: GAP },
});
