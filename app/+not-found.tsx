import type { ReactNode } from "react";

import { MissingScreen } from "@/components/shell/message-screen";

export default function NotFoundRoute(): ReactNode {
  return <MissingScreen title="Page not found" detail="Hyakulog has nothing at this address." />;
}
