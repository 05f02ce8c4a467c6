import { SymbolView } from "expo-symbols";
import type { ReactNode } from "react";

import { usePalette } from "@/hooks/use-palette";

import { GLYPHS, type GlyphProps } from "./glyph-names";

/** A symbol fills its box, where a Material icon has a margin inside. */
const MARGIN = 2;

export function Glyph({ name, tone, size = 22 }: GlyphProps): ReactNode {
  return (
    <SymbolView
      accessibilityElementsHidden
      name={GLYPHS[name][0]}
      tintColor={usePalette()[tone]}
      size={size - 2 * MARGIN}
      weight="semibold"
      style={{ margin: MARGIN }}
    />
  );
}
