import type { ReactNode } from "react";

import { ImportPanel } from "@/components/import/import-panel";
import { Page } from "@/components/ui/screen";

export default function ImportRoute(): ReactNode {
  return (
    <Page title="Import a list">
      <ImportPanel />
    </Page>
  );
}
