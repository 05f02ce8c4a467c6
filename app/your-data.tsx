import type { ReactNode } from "react";

import { DataNotes } from "@/components/settings/data-notes";
import { PaddedScroller, Page } from "@/components/ui/screen";

export default function YourDataRoute(): ReactNode {
  return (
    <Page title="Your data">
      <PaddedScroller>
        <DataNotes />
      </PaddedScroller>
    </Page>
  );
}
