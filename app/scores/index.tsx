import type { ReactNode } from "react";

import { StatisticsPanel } from "@/components/statistics/statistics-panel";
import { Page } from "@/components/ui/screen";

export default function ScoresRoute(): ReactNode {
  return (
    <Page title="Your scores">
      <StatisticsPanel />
    </Page>
  );
}
