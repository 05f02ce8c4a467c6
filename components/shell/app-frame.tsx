import { DefaultTheme, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";

import { OverlayHost } from "@/components/ui/overlay";
import { useLogState } from "@/hooks/use-log";
import { usePalette } from "@/hooks/use-palette";

import { ClosedLog } from "./closed-log";
import { NoticeToast } from "./notice-toast";
import { OtherTabDialog } from "./other-tab-dialog";
import { ProgressDialog } from "./progress-dialog";
import { UpdateDialog } from "./update-dialog";

/** Shows the screens once the log is open, under whatever may appear over any of them. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { ground } = usePalette();
  const phase = useLogState((state) => state.phase);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: ground } };

  useEffect(() => void setBackgroundColorAsync(ground), [ground]);
  useEffect(() => {
    if (phase !== "opening") hideSplash();
  }, [phase]);

  if (phase === "opening") return null;
  if (phase === "unreadable" || phase === "newer") return <ClosedLog reason={phase} />;
  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <OverlayHost>
        {children}
        <UpdateDialog />
        <ProgressDialog />
        {phase === "elsewhere" && <OtherTabDialog />}
      </OverlayHost>
      <NoticeToast />
    </ThemeProvider>
  );
}
