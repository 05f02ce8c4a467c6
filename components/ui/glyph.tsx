import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";

import { usePalette } from "@/hooks/use-palette";

import { GLYPHS, type GlyphProps } from "./glyph-names";

export function Glyph({ name, tone, size = 22 }: GlyphProps): ReactNode {
  const color = usePalette()[tone];
  return <MaterialIcons aria-hidden name={GLYPHS[name][1]} color={color} size={size} />;
}
