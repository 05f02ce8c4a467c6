import type { ReactNode } from "react";

import { Group } from "@/components/ui/group";
import { SwitchRow } from "@/components/ui/rows";
import { useActions, useSetting } from "@/hooks/use-log";

export function BetaSettings(): ReactNode {
  const { changeSettings } = useActions();
  return (
    <Group heading="Beta features">
      <SwitchRow
        label="Series grouping"
        detail="Score the seasons of one anime together"
        isOn={useSetting("seriesBeta")}
        onChange={(seriesBeta) => changeSettings({ seriesBeta })}
      />
    </Group>
  );
}
