import { router } from "expo-router";
import type { ReactNode } from "react";

import { Group } from "@/components/ui/group";
import { Label } from "@/components/ui/label";
import { ActionRow, Row } from "@/components/ui/rows";
import { installedVersion } from "@/utils";

export function AboutSettings(): ReactNode {
  return (
    <Group heading="About">
      <Row label="Hyakulog">
        <Label type="small" tone="muted">{`Version ${installedVersion()}`}</Label>
      </Row>
      <ActionRow
        label="Your data"
        detail="Your log stays on this device"
        onPress={() => router.navigate("/your-data")}
      />
    </Group>
  );
}
