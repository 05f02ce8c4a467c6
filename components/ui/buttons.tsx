import { Children, type ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { CORNERS, GAP, PAIRINGS, SMALL_GAP, type Look } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Glyph } from "./glyph";
import type { GlyphName } from "./glyph-names";
import { Label } from "./label";
import { Touchable, type TouchableProps } from "./touchable";

interface ButtonProps extends TouchableProps {
  label: string;
  look?: Look;
  glyph?: GlyphName;
}

export function PillButton({
  label,
  look = "tinted",
  glyph,
  isBusy,
  style,
  ...rest
}: ButtonProps & { isBusy?: boolean }): ReactNode {
  const palette = usePalette();
  const { ink, fill } = PAIRINGS[look];
  return (
    <Touchable
      fill={fill}
      aria-label={label}
      aria-busy={isBusy}
      style={[styles.button, styles.pill, style]}
      {...rest}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {glyph && <Glyph name={glyph} tone={ink} size={18} />}
      <Label type="strong" tone={ink} style={styles.pillText}>
        {label}
      </Label>
    </Touchable>
  );
}

export function RoundButton({
  label,
  look = "raised",
  glyph,
  ...rest
}: ButtonProps & { glyph: GlyphName }): ReactNode {
  const { ink, fill } = PAIRINGS[look];
  return (
    <Touchable aria-label={label} fill={fill} style={styles.button} {...rest}>
      <Glyph name={glyph} tone={ink} />
    </Touchable>
  );
}

export function TextButton({ label, glyph, style, ...rest }: Omit<ButtonProps, "look">): ReactNode {
  return (
    <Touchable aria-label={label} style={[styles.button, styles.text, style]} {...rest}>
      <Label type="control" tone="tint" style={styles.pillText}>
        {label}
      </Label>
      {glyph && <Glyph name={glyph} tone="tint" size={16} />}
    </Touchable>
  );
}

/** Buttons share a line evenly, and wrap when their text needs more. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { ...CORNERS.pill, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  pill: { minHeight: 48, gap: SMALL_GAP, paddingHorizontal: GAP, paddingVertical: SMALL_GAP },
  pillText: { flexShrink: 1, textAlign: "center" },
  text: { gap: 2, maxWidth: "100%" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SMALL_GAP },
  cell: { flexGrow: 1, minWidth: "47%", maxWidth: "100%" },
});
