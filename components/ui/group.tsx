import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CORNERS, SMALL_GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Label } from "./label";

interface SectionProps {
  heading?: string;
  children: ReactNode;
}

export function Section({ heading, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {heading !== undefined && (
        <Label type="control" tone="muted" headingLevel={2} style={styles.inset}>
          {heading}
        </Label>
      )}
      {children}
    </View>
  );
}

/** Rows in one outlined box, with a line between them. */
export function Group({ heading, children }: SectionProps): ReactNode {
  const outline = { borderColor: usePalette().line };
  return (
    <Section heading={heading}>
      <View style={[styles.box, outline]}>
        {Children.map(children, (row) => row && <View style={[styles.row, outline]}>{row}</View>)}
      </View>
    </Section>
  );
}

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Label type="caption" tone="muted" style={styles.inset}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  section: { gap: SMALL_GAP },
  inset: { paddingHorizontal: 4 },
  box: { ...CORNERS.inner, borderWidth: 1, overflow: "hidden" },
  // The first row's line slips under the box's edge.
  row: { borderTopWidth: 1, marginTop: -1, paddingHorizontal: 14 },
});
