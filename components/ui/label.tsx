import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { TYPE, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

interface LabelProps extends TextProps {
  type?: keyof typeof TYPE;
  tone?: Tone;
  headingLevel?: 1 | 2 | 3;
}

/** Type that is large already grows less with the system's text size, as the platforms' own does. */
const GROWTH_LIMITS: Partial<Record<keyof typeof TYPE, number>> = {
  display: 1.3,
  title: 1.6,
  score: 1.4,
  readout: 1.2,
  badge: 1.5,
};

export function Label({
  type = "body",
  tone = "text",
  headingLevel,
  style,
  ...rest
}: LabelProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={GROWTH_LIMITS[type]}
      {...(headingLevel && { role: "heading", "aria-level": headingLevel })}
      {...rest}
      style={[styles[type], { color: palette[tone] }, style]}
    />
  );
}

const styles = StyleSheet.create(TYPE);
