import { router } from "expo-router";
import type { ReactNode } from "react";

import { FoundBackup } from "@/components/backup/found-backup";
import { PillButton } from "@/components/ui/buttons";
import { Message } from "@/components/ui/message";

export function EmptyLibrary(): ReactNode {
  return (
    <Message
      glyph="library"
      title="Your log is empty — search a title to add it"
      detail="Score what you watch from 0 to 100. It stays private, with no account."
    >
      <FoundBackup />
      <PillButton
        label="Add"
        glyph="add"
        look="filled"
        onPress={() => router.navigate("/search")}
      />
      <PillButton label="Import a list" onPress={() => router.navigate("/import")} />
    </Message>
  );
}
