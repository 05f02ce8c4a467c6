import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Bar } from "@/components/ui/bar";
import { Glyph } from "@/components/ui/glyph";
import { Label } from "@/components/ui/label";
import { Touchable } from "@/components/ui/touchable";
import { SMALL_GAP } from "@/constants/theme";
import { countOf, formatCount } from "@/model";

interface ChartBar {
  name: string;
  count: number;
  onPress?: () => void;
}

/** The bars lie on their sides, which makes each a full-width target with room for its figure. */
export function BarChart({ bars }: { bars: ChartBar[] }): ReactNode {
  const most = Math.max(1, ...bars.map(({ count }) => count));
  return (
    <View>
      {bars.map((bar) => (
        <BarRow key={bar.name} {...bar} most={most} />
      ))}
    </View>
  );
}

function BarRow({ name, count, most, onPress }: ChartBar & { most: number }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const spoken = `${name}: ${countOf(count, "title")}`;
  const opens = count > 0 && onPress;
  const cells = (
    <>
      <Label type="small" tone="muted" style={{ minWidth: 54 * fontScale }}>
        {name}
      </Label>
      <View style={styles.bar}>
        <Bar fraction={count / most} />
      </View>
      <Label
        type="control"
        tone={count > 0 ? "text" : "muted"}
        style={[styles.count, { minWidth: formatCount(most).length * 10 * fontScale }]}
      >
        {formatCount(count)}
      </Label>
      <View style={styles.chevron}>{opens && <Glyph name="forward" tone="muted" size={18} />}</View>
    </>
  );

  return opens ? (
    <Touchable aria-label={spoken} onPress={opens} style={styles.row}>
      {cells}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={spoken} style={styles.row}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SMALL_GAP,
    paddingLeft: 4,
    paddingVertical: 6,
  },
  bar: { flex: 1 },
  count: { textAlign: "right", fontVariant: ["tabular-nums"] },
  chevron: { width: 18, marginLeft: -4 },
});
