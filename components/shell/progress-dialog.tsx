import type { ReactNode } from "react";
import { View } from "react-native";

import { Bar } from "@/components/ui/bar";
import { Dialog } from "@/components/ui/dialog";
import { useLogState } from "@/hooks/use-log";

export function ProgressDialog(): ReactNode {
  const progress = useLogState((state) => state.progress);
  if (progress === null) return null;
  return (
    <Dialog title="Updating your log" text="It changes only once every title is written.">
      <View
        accessible
        role="progressbar"
        aria-label="Written so far"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
      >
        <Bar fraction={progress} />
      </View>
    </Dialog>
  );
}
