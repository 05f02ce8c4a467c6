import { create } from "zustand";

import { NOTICE_MS } from "@/store/editor";

import { useActions, useLogState } from "./use-log";

export interface Notice {
  text: string;
  isError?: boolean;
  action?: { label: string; run: () => unknown };
}

const useMessage = create<{ text: string; expiresAt: number } | null>(() => null);
let messageTimer: ReturnType<typeof setTimeout> | undefined;

export function showNotice(text: string): void {
  useMessage.setState({ text, expiresAt: Date.now() + NOTICE_MS });
  clearTimeout(messageTimer);
  messageTimer = setTimeout(() => useMessage.setState(null), NOTICE_MS);
}

/** The one notice to show now: a failed save, or else the latest thing that happened. */
export function useNotice(): Notice | null {
  const { undo, retrySave } = useActions();
  const message = useMessage();
  const saveFailed = useLogState((state) => state.saveFailed);
  const undoText = useLogState(({ undo: slot }) =>
    slot?.expiresAt && slot.expiresAt >= (message?.expiresAt ?? 0) ? slot.notice : null,
  );

  if (saveFailed) {
    return { text: "Couldn't save", isError: true, action: { label: "Retry", run: retrySave } };
  }
  return undoText ? { text: undoText, action: { label: "Undo", run: undo } } : message;
}
