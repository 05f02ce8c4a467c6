import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { ConfirmDialog, Dialog } from "@/components/ui/dialog";
import { useLogState } from "@/hooks/use-log";
import type { Restore } from "@/hooks/use-restore";
import { countOf, describeBackup } from "@/model";

export function RestoreDialog({ restore }: { restore: Restore }): ReactNode {
  const { step, confirm, cancel } = restore;
  const titles = useLogState(({ log }) => log.entries.length);
  if (!step) return null;

  if (step.kind === "confirm") {
    const { entries, savedAt } = step.snapshot;
    const backup = describeBackup({ titles: entries.length, savedAt }, new Date());
    return (
      <ConfirmDialog
        title="Restore this backup?"
        text={`${backup}, replaces ${countOf(titles, "title")}. You can take it back until your next edit.`}
        confirmLabel="Restore"
        onConfirm={() => confirm(step)}
        onCancel={cancel}
      />
    );
  }
  const hasFailed = step.kind === "problem";
  return (
    <Dialog
      title={hasFailed ? "Couldn't restore" : "Reading the backup…"}
      text={hasFailed ? step.message : undefined}
      onDismiss={cancel}
    >
      <PillButton label={hasFailed ? "OK" : "Cancel"} look="neutral" onPress={cancel} />
    </Dialog>
  );
}
