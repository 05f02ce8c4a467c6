import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

export function pulse(): void {
  // On Android, impactAsync drives the raw vibrator and ignores the system's touch setting.
  const pulsing =
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // A device without haptics rejects.
  pulsing.catch(() => undefined);
}
