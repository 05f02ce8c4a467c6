import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { useFileExport } from "@/hooks/use-file-export";
import { useLogState, useServices } from "@/hooks/use-log";

import { MessageScreen } from "./message-screen";
import { NoticeToast } from "./notice-toast";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  const { saveBackup } = useFileExport();
  const isLogOpen = useLogState(({ phase }) => phase === "ready");
  useEffect(() => crashReporter?.report("render", error), [crashReporter, error]);

  return (
    <>
      <MessageScreen
        glyph="warning"
        title="Something went wrong"
        detail="This screen couldn't be shown. Your log is still on this device."
      >
        <PillButton label="Retry" look="filled" onPress={retry} />
        {isLogOpen && <PillButton label="Save backup file" onPress={saveBackup} />}
      </MessageScreen>
      <NoticeToast />
    </>
  );
}
