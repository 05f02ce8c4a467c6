import { router } from "expo-router";
import type { ReactNode } from "react";

import { Choices } from "@/components/ui/choices";
import { Group } from "@/components/ui/group";
import { ActionRow, Row, SwitchRow } from "@/components/ui/rows";
import { useActions, useSetting } from "@/hooks/use-log";
import { CARD_STYLES } from "@/model";

export function GeneralSettings(): ReactNode {
  const { changeSettings } = useActions();
  return (
    <Group heading="General">
      <Row label="Score card style">
        <Choices
          label="Score card style"
          track="well"
          values={CARD_STYLES}
          names={{ slider: "Slider", grid: "Grid" }}
          chosen={useSetting("cardStyle")}
          onChoose={(cardStyle) => changeSettings({ cardStyle })}
        />
      </Row>
      <SwitchRow
        label="Haptics"
        isOn={useSetting("hapticsEnabled")}
        onChange={(hapticsEnabled) => changeSettings({ hapticsEnabled })}
      />
      <ActionRow label="Manage shared links" onPress={() => router.navigate("/links")} />
    </Group>
  );
}
