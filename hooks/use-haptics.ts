import { useCallback } from "react";

import { pulse } from "@/utils";

import { useSetting } from "./use-log";

export function useHaptics(): () => void {
  const isEnabled = useSetting("hapticsEnabled");
  return useCallback(() => {
    if (isEnabled) pulse();
  }, [isEnabled]);
}
