import { useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { watchOtherWriters } from "@/storage/other-writers";
import type { LogStore } from "@/store/log-store";
import { watchConnection } from "@/utils";

/** Opens the log, and ties its background work to the app's and the connection's state. */
export function useLogLifecycle({ state, actions }: LogStore): void {
  const { open, resume, flush, standDown } = actions;
  const isReady = useStore(state, ({ phase }) => phase === "ready");

  useEffect(() => {
    void open();
    return watchOtherWriters(standDown);
  }, [open, standDown]);

  useEffect(() => {
    if (!isReady) return;
    void resume();
    let wasOffline = false;
    const stopWatching = watchConnection((isOffline) => {
      if (wasOffline && !isOffline) void resume();
      wasOffline = isOffline;
    });
    const appState = AppState.addEventListener("change", (status) => {
      void (status === "active" ? resume() : flush());
    });
    return () => {
      stopWatching();
      appState.remove();
    };
  }, [isReady, resume, flush]);
}
