import { createContext, use } from "react";
import { useStore } from "zustand";

import type { Entry, Series, Settings } from "@/model";
import type { Services } from "@/services/interfaces";
import type { LogActions, LogStore } from "@/store/log-store";
import type { LogState } from "@/store/state";

export const LogContext = createContext<LogStore | null>(null);

export function useLogStore(): LogStore {
  const store = use(LogContext);
  if (!store) throw new Error("No LogContext above this component");
  return store;
}

export function useLogState<Slice>(select: (state: LogState) => Slice): Slice {
  return useStore(useLogStore().state, select);
}

export function useActions(): LogActions {
  return useLogStore().actions;
}

export function useServices(): Services {
  return useLogStore().services;
}

export function useEntries(): readonly Entry[] {
  return useLogState(({ log }) => log.entries);
}

export function useEntry(id: string): Entry | undefined {
  return useEntries().find((entry) => entry.id === id);
}

export function useAllSeries(): readonly Series[] {
  return useLogState(({ log }) => log.series);
}

export function useSeries(id: string | null): Series | undefined {
  return useAllSeries().find((series) => series.id === id);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useLogState(({ log }) => log.settings[name]);
}
