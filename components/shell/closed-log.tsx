import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { useActions } from "@/hooks/use-log";

import { MessageScreen } from "./message-screen";

const WORDS = {
  unreadable: {
    title: "Couldn't open your log",
    detail:
      "The device's storage didn't answer. Nothing was changed. If trying again doesn't help, restart the device.",
  },
  newer: {
    title: "This log is from a newer version",
    detail: "Update Hyakulog to open it. It has been left exactly as it was.",
  },
};

export function ClosedLog({ reason }: { reason: keyof typeof WORDS }): ReactNode {
  const { open } = useActions();
  return (
    <MessageScreen glyph="warning" {...WORDS[reason]}>
      {reason === "unreadable" && <PillButton label="Retry" look="filled" onPress={open} />}
    </MessageScreen>
  );
}
