import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useLayoutEffect, useRef, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { DomOrderedCell } from "./dom-ordered-cell";

// Left on, the list follows a row when the order changes.
const POSITION_TRACKING = { disabled: true };

/** Points rendered beyond each edge of the viewport: about three rows. */
const DRAW_DISTANCE = 250;

interface LongListProps<Item> extends FlashListProps<Item> {
  /** The list goes back to its top when this changes. */
  queryKey?: unknown;
}

function Divider(): ReactNode {
  return <View style={[styles.divider, { backgroundColor: usePalette().line }]} />;
}

/** Rows are recycled, so they can keep no state of their own. */
export function LongList<Item>({ queryKey, ...list }: LongListProps<Item>): ReactNode {
  const ref = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useSafeAreaInsets().bottom + GAP;

  useLayoutEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  return (
    <FlashList
      ref={ref}
      maintainVisibleContentPosition={POSITION_TRACKING}
      drawDistance={DRAW_DISTANCE}
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, and would blur the field that is filtering the list.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      CellRendererComponent={Platform.select({ web: DomOrderedCell })}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingHorizontal: GAP, paddingBottom }}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ divider: { height: 1 } });
