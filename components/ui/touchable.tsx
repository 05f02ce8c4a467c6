import type { KeyboardEvent, ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { TOUCH_SIZE, type Tone } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => unknown;
  fill?: Tone;
  /** For one of several choices. */
  isChosen?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Every control stands on this, and so is big enough for a thumb and shows a press. */
export function Touchable({
  role = "button",
  onPress,
  fill,
  isChosen,
  disabled,
  style,
  ...rest
}: TouchableProps): ReactNode {
  const palette = usePalette();

  // In a browser, only buttons answer to the space bar by themselves.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(role !== "button" && { onKeyDown })}
      {...(isChosen !== undefined && {
        "aria-pressed": isChosen,
        accessibilityState: { selected: isChosen },
      })}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        fill && { backgroundColor: palette[fill] },
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
