import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GAP, SMALL_GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { Label } from "./label";

interface ListSummaryProps {
  summary: string;
  action: ReactNode;
}

export function ListSummary({ summary, action }: ListSummaryProps): ReactNode {
  return (
    <View style={styles.summary}>
      <Label type="caption" tone="muted" aria-live="polite">
        {summary}
      </Label>
      {action}
    </View>
  );
}

/** Stays pinned above a list: its filters, and then a line about what they found. */
export function ListControls({
  children,
  ...summary
}: ListSummaryProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.controls, { borderColor: usePalette().line }]}>
      <View style={styles.filters}>{children}</View>
      <ListSummary {...summary} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: GAP, marginHorizontal: GAP, borderBottomWidth: 1 },
  filters: { gap: SMALL_GAP, marginBottom: 2 },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 4,
  },
});
