import type { ReactNode } from "react";

import { LibraryBar } from "@/components/library/library-bar";
import { LibraryPanel } from "@/components/library/library-panel";
import { Screen } from "@/components/ui/screen";

export default function LibraryRoute(): ReactNode {
  return (
    <Screen>
      <LibraryBar />
      <LibraryPanel />
    </Screen>
  );
}
