import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, CORNERS, GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { RoundButton } from "./buttons";
import { Label } from "./label";
import { Overlay } from "./overlay";
import { Padded } from "./screen";
import { Scrim } from "./scrim";

const SLIDE = { duration: 220 };

interface SheetProps {
  title: string;
  /** False for content that takes vertical drags itself. */
  isDraggable?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Mount one for each opening. */
export function Sheet({ title, isDraggable = true, onClose, children }: SheetProps): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [isClosing, setIsClosing] = useState(false);
  const close = (): void => setIsClosing(true);
  const openness = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: openness.get() + 1 }));
  const onSlidOut = useEffectEvent(onClose);

  // By the clock, since the library ignores `close` until it has measured its content.
  useEffect(() => {
    if (!isClosing) return;
    sheet.current?.close();
    const timer = setTimeout(() => onSlidOut(), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <Overlay label={title} onDismiss={close}>
      <Animated.View style={[StyleSheet.absoluteFill, fade]}>
        <Scrim onPress={close} />
      </Animated.View>
      <View style={styles.column}>
        {/* The library's own roles would announce the whole sheet as one slider. */}
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          enablePanDownToClose
          enableContentPanningGesture={isDraggable}
          enableOverDrag={false}
          // The library derives its bottom padding from this factor, even with over-drag disabled.
          overDragResistanceFactor={0}
          topInset={top + GAP}
          animatedIndex={openness}
          animationConfigs={SLIDE}
          onClose={onClose}
          style={[styles.sheet, { backgroundColor: palette.panel }]}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <Padded>
              <View style={styles.header}>
                <Label type="title" headingLevel={2} numberOfLines={2} style={styles.title}>
                  {title}
                </Label>
                <RoundButton label="Close" glyph="close" look="neutral" onPress={close} />
              </View>
              {children}
            </Padded>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: { ...COLUMN, flex: 1, pointerEvents: "box-none" },
  sheet: { ...CORNERS.panel, overflow: "hidden" },
  header: { flexDirection: "row", alignItems: "center", gap: GAP, paddingLeft: 4 },
  title: { flex: 1 },
});
