import type { ReactNode } from "react";

import { LinkList } from "@/components/sharing/link-list";
import { Page } from "@/components/ui/screen";

export default function LinksRoute(): ReactNode {
  return (
    <Page title="Manage shared links">
      <LinkList />
    </Page>
  );
}
