import type { ReactNode } from "react";

import { SearchPanel } from "@/components/search/search-panel";
import { Page } from "@/components/ui/screen";

export default function SearchRoute(): ReactNode {
  return (
    <Page title="Add title">
      <SearchPanel />
    </Page>
  );
}
