import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { Message, type MessageProps } from "@/components/ui/message";

const MESSAGES = {
  idle: {
    glyph: "search",
    title: "What have you been watching?",
    detail: "Type at least two characters of its title.",
  },
  none: {
    glyph: "search",
    title: "No results",
    detail: "Check the spelling, try its Japanese title, or add it yourself.",
  },
  offline: {
    glyph: "offline",
    title: "You're offline; search needs a connection",
    detail: "You can still add a title yourself.",
  },
  failed: { glyph: "warning", title: "Search unavailable — try again" },
  "fallback-failed": {
    glyph: "warning",
    title: "Extra search unavailable — try again",
    detail: "The main catalogue had no match, and the second one didn't answer.",
  },
  "no-catalogue": {
    glyph: "edit",
    title: "Search is unavailable",
    detail: "This version of Hyakulog has no catalogue. You can add any title yourself.",
  },
} satisfies Record<string, MessageProps>;

interface SearchMessageProps {
  kind: keyof typeof MESSAGES;
  onRetry: () => void;
}

export function SearchMessage({ kind, onRetry }: SearchMessageProps): ReactNode {
  const mayPass = kind === "failed" || kind === "fallback-failed";
  return (
    <Message {...MESSAGES[kind]}>
      {mayPass && <PillButton label="Retry" look="filled" onPress={onRetry} />}
    </Message>
  );
}
