import type { ReactNode } from "react";

import { FoundBackup } from "@/components/backup/found-backup";
import { RestoreDialog } from "@/components/backup/restore-dialog";
import { Footnote, Group, Section } from "@/components/ui/group";
import { ActionRow, Row, SwitchRow } from "@/components/ui/rows";
import { useActions, useLogState, useServices, useSetting } from "@/hooks/use-log";
import { useRestore } from "@/hooks/use-restore";
import { formatMoment } from "@/model";
import { isBackupHeld } from "@/store/cloud-backup";
import type { LogState } from "@/store/state";

function describeCloud(state: LogState): string {
  const { backupEnabled, lastBackupAt } = state.log.settings;
  const { status } = state.cloud;
  const last = lastBackupAt
    ? `Last backup ${formatMoment(lastBackupAt, new Date())}`
    : "No backup yet";
  if (status === "unavailable") return "Backup off — cloud unavailable";
  if (!backupEnabled) return last;
  if (status === "foreign") return "Paused until you choose below";
  if (status === "failed") return `The cloud didn't answer, and will be tried again. ${last}`;
  return isBackupHeld(state) ? "Paused until your next edit" : last;
}

export function CloudSettings(): ReactNode {
  const { backupStore } = useServices();
  const { changeSettings } = useActions();
  const isEnabled = useSetting("backupEnabled");
  const isUnavailable = useLogState(({ cloud }) => cloud.status === "unavailable");
  const detail = useLogState(describeCloud);
  const restore = useRestore();

  return (
    <Section>
      <Group>
        {backupStore ? (
          <SwitchRow
            label="Cloud backup"
            detail={detail}
            isOn={isEnabled}
            onChange={(backupEnabled) => changeSettings({ backupEnabled })}
          />
        ) : (
          <Row label="Cloud backup" detail={detail} />
        )}
        {backupStore && (
          <ActionRow
            label="Restore from backup"
            disabled={isUnavailable}
            onPress={restore.fromCloud}
          />
        )}
      </Group>
      <FoundBackup />
      <Footnote>
        {
          "Your phone's own device backup includes this log too. That is the phone's setting, not Hyakulog's."
        }
      </Footnote>
      <RestoreDialog restore={restore} />
    </Section>
  );
}
