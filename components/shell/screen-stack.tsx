import { Stack } from "expo-router";
import type { ReactNode } from "react";

// iOS 26 swipes back from anywhere, which would take a drag away from the slider.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

export function ScreenStack(): ReactNode {
  return <Stack screenOptions={screenOptions} />;
}
