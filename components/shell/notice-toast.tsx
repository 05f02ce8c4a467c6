import { usePathname } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View, type FlexAlignType } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { Label } from "@/components/ui/label";
import { Touchable } from "@/components/ui/touchable";
import { COLUMN, CORNERS, GAP, TOUCH_SIZE } from "@/constants/theme";
import { useNotice, type Notice } from "@/hooks/use-notice";
import { usePalette } from "@/hooks/use-palette";

/** The store decides how long a notice lasts, so Undo leaves the screen as it expires. */
export function NoticeToast(): ReactNode {
  const notice = useNotice();
  const topOffset = useSafeAreaInsets().top + 12;
  const duration = useReducedMotion() ? 0 : 160;
  const text = notice?.text;

  useEffect(() => {
    if (text === undefined) return;
    Toast.show({ type: "notice", topOffset, animationConfig: { type: "timing", duration } });
    AccessibilityInfo.announceForAccessibility(text);
    return () => Toast.hide();
  }, [text, topOffset, duration]);

  return (
    <Toast
      autoHide={false}
      swipeable={false}
      config={{
        notice: () => (
          <View role="status" style={styles.lane}>
            {notice && <Pill {...notice} />}
          </View>
        ),
      }}
    />
  );
}

/** Positions the notice over the part of the top bar that has no buttons on `pathname`. */
function getNoticeAlignment(pathname: string): FlexAlignType {
  if (pathname === "/") return "flex-start";
  const hasMoreButton = pathname.startsWith("/entry/") || pathname.startsWith("/series/");
  return hasMoreButton ? "center" : "flex-end";
}

function Pill({ text, isError, action }: Notice): ReactNode {
  const backgroundColor = usePalette()[isError ? "danger" : "text"];
  const alignSelf = getNoticeAlignment(usePathname());
  return (
    <View style={[styles.pill, { backgroundColor, alignSelf }]}>
      <Label type="small" tone="panel" style={styles.text}>
        {action ? `${text} · ` : text}
      </Label>
      {action && (
        <Touchable onPress={action.run} style={styles.action}>
          <Label type="control" tone="panel">
            {action.label}
          </Label>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { ...COLUMN, paddingHorizontal: 12, pointerEvents: "box-none" },
  pill: {
    ...CORNERS.pill,
    maxWidth: "100%",
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: GAP + 2,
    pointerEvents: "box-none",
  },
  text: { flexShrink: 1, paddingVertical: 4, pointerEvents: "none" },
  action: { justifyContent: "center", paddingRight: GAP, marginRight: -GAP },
});
