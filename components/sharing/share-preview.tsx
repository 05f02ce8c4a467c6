import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { GrowingGroup } from "@/components/ui/growing-group";
import { Label } from "@/components/ui/label";
import { TitleLine } from "@/components/ui/title-line";
import type { ShareItem } from "@/contract/share";

/** Drawn from the very items that are sent. */
export function SharePreview({ items }: { items: ShareItem[] }): ReactNode {
  const coverWidth = items.length === 1 ? 56 : 32;
  return (
    <GrowingGroup heading="This is all a visitor will see" items={items} firstCount={3}>
      {(item, index) => (
        <View key={index}>
          <TitleLine show={item} score={item.score} coverWidth={coverWidth} />
          {!!item.note && (
            <Label type="small" style={styles.note}>
              {item.note}
            </Label>
          )}
        </View>
      )}
    </GrowingGroup>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: 12 } });
