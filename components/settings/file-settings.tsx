import { router } from "expo-router";
import type { ReactNode } from "react";

import { RestoreDialog } from "@/components/backup/restore-dialog";
import { TakeBackBanner } from "@/components/backup/take-back-banner";
import { Group, Section } from "@/components/ui/group";
import { ActionRow } from "@/components/ui/rows";
import { useFileExport } from "@/hooks/use-file-export";
import { useRestore } from "@/hooks/use-restore";

export function FileSettings(): ReactNode {
  const { saveBackup, saveCsv } = useFileExport();
  const restore = useRestore();
  return (
    <Section>
      <TakeBackBanner />
      <Group>
        <ActionRow label="Save backup file" onPress={saveBackup} />
        <ActionRow label="Restore from file" onPress={restore.fromFile} />
        <ActionRow label="Import a list" onPress={() => router.navigate("/import")} />
        <ActionRow label="Export CSV" onPress={saveCsv} />
      </Group>
      <RestoreDialog restore={restore} />
    </Section>
  );
}
