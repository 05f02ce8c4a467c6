import type { ReactNode } from "react";

import { AboutSettings } from "@/components/settings/about-settings";
import { BetaSettings } from "@/components/settings/beta-settings";
import { CloudSettings } from "@/components/settings/cloud-settings";
import { FileSettings } from "@/components/settings/file-settings";
import { GeneralSettings } from "@/components/settings/general-settings";
import { PaddedScroller, Page } from "@/components/ui/screen";

export default function SettingsRoute(): ReactNode {
  return (
    <Page title="Settings">
      <PaddedScroller>
        <BetaSettings />
        <GeneralSettings />
        <CloudSettings />
        <FileSettings />
        <AboutSettings />
      </PaddedScroller>
    </Page>
  );
}
