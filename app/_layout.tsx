import type { ReactNode } from "react";

import { AppFrame } from "@/components/shell/app-frame";
import { ScreenStack } from "@/components/shell/screen-stack";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

export default function AppLayout(): ReactNode {
  return (
    <AppFrame>
      <ScreenStack />
    </AppFrame>
  );
}
