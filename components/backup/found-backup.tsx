import { useEffect, useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { TextButton } from "@/components/ui/buttons";
import { ConfirmDialog } from "@/components/ui/dialog";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useActions, useLogState, useSetting } from "@/hooks/use-log";
import { useRestore } from "@/hooks/use-restore";
import { countOf, describeBackup } from "@/model";

import { RestoreDialog } from "./restore-dialog";

/** Looks for a cloud backup that isn't this log's own, and asks what to do with it. */
export function FoundBackup(): ReactNode {
  const cloud = useLogState((state) => state.cloud);
  const titles = useLogState(({ log }) => log.entries.length);
  const isEnabled = useSetting("backupEnabled");
  const isOffline = useIsOffline() === true;
  const { checkBackup, overwriteBackup } = useActions();
  const restore = useRestore();
  const [isOverwriting, setIsOverwriting] = useState(false);

  useEffect(() => void checkBackup(), [checkBackup, isEnabled, isOffline]);
  if (cloud.status !== "foreign") return null;

  const found = cloud.found && describeBackup(cloud.found, new Date());
  const about = found
    ? `A cloud backup was found: ${found}.`
    : "The cloud holds a backup that is damaged or from a newer version.";
  return (
    <Banner look="plan" text={`${about} Nothing is written over it until you choose.`}>
      {found && <TextButton label="Restore this backup" onPress={restore.fromCloud} />}
      {titles > 0 && <TextButton label="Keep this log" onPress={() => setIsOverwriting(true)} />}
      <RestoreDialog restore={restore} />
      {isOverwriting && (
        <ConfirmDialog
          title="Replace the cloud backup?"
          text={`This device's log (${countOf(titles, "title")}) takes the place of the backup${found ? ` (${found})` : ""}. That can't be undone.`}
          confirmLabel="Replace"
          look="danger"
          onConfirm={() => {
            setIsOverwriting(false);
            void overwriteBackup(cloud.digest);
          }}
          onCancel={() => setIsOverwriting(false)}
        />
      )}
    </Banner>
  );
}
