import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Cover } from "@/components/ui/cover";
import { Label } from "@/components/ui/label";
import { GAP } from "@/constants/theme";
import type { Entry } from "@/model";

const LONG_TITLE = 60;

interface TitleHeaderProps {
  show: Pick<Entry, "title" | "coverUrl">;
  lines: (string | null)[];
  children?: ReactNode;
}

export function TitleHeader({ show, lines, children }: TitleHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <Cover show={show} width={72} />
        <View style={styles.words}>
          <Label
            selectable
            type={show.title.length > LONG_TITLE ? "strong" : "title"}
            headingLevel={1}
            numberOfLines={5}
          >
            {show.title}
          </Label>
          {lines.filter(Boolean).map((line, index) => (
            <Label key={index} type="caption" tone="muted" numberOfLines={2}>
              {line}
            </Label>
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingHorizontal: GAP, paddingBottom: 12 },
  title: { flexDirection: "row", alignItems: "center", gap: GAP, paddingHorizontal: 4 },
  words: { flex: 1, gap: 2 },
});
