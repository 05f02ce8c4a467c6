import { createStore, type StoreApi } from "zustand/vanilla";

import { EMPTY_LOG, type Settings } from "@/model";
import type { Services } from "@/services/interfaces";
import { readSetAside } from "@/storage/set-aside";

import { createCloudBackup, type CloudBackup } from "./cloud-backup";
import { createCoverLookups } from "./cover-lookups";
import { createEditor } from "./editor";
import { createEntryActions, type EntryActions } from "./entry-actions";
import { createKeeper } from "./keeper";
import { createLinkActions, type LinkActions } from "./link-actions";
import { createReplaceActions, type ReplaceActions } from "./replace-actions";
import { createSeriesActions, type SeriesActions } from "./series-actions";
import type { LogState, StoreSetup } from "./state";

export interface LogActions
  extends EntryActions, SeriesActions, LinkActions, ReplaceActions, CloudBackup {
  open(): Promise<void>;
  /** Picks up unfinished work: at launch, and when the connection returns. */
  resume(): Promise<void>;
  /** Writes what is pending, since timers stop in the background. */
  flush(): Promise<void>;
  /** Stops writing, because another browser tab has changed the log. */
  standDown(): void;
  undo(): Promise<boolean>;
  retrySave(): Promise<boolean>;
  changeSettings(fields: Partial<Settings>): Promise<boolean>;
  dismissDamage(): Promise<boolean>;
  readSetAside(): Promise<string>;
}

export interface LogStore {
  state: StoreApi<LogState>;
  actions: LogActions;
  services: Services;
}

export function createLogStore(setup: StoreSetup): LogStore {
  const state = createStore<LogState>(() => ({
    phase: "opening",
    log: EMPTY_LOG,
    revision: 0,
    replaced: null,
    saveFailed: false,
    undo: null,
    cloud: { status: setup.services.backupStore ? "ready" : "unavailable" },
    progress: null,
  }));
  const keeper = createKeeper(state, setup);
  const parts = { ...setup, state, keeper };
  const editor = createEditor(parts);
  const covers = createCoverLookups(parts);
  const links = createLinkActions(parts);
  const cloud = createCloudBackup(parts);

  const actions: LogActions = {
    ...createEntryActions(parts, editor, covers),
    ...createSeriesActions(parts, editor),
    ...createReplaceActions(parts, links, () => {
      void Promise.all([links.retryRevokes(), covers.workThroughQueue(), cloud.checkBackup()]);
    }),
    ...links,
    ...cloud,
    open: keeper.open,
    async resume() {
      await Promise.all([links.retryRevokes(), covers.workThroughQueue(), cloud.syncBackup()]);
    },
    async flush() {
      await Promise.all([state.getState().saveFailed && keeper.save(), cloud.syncBackup()]);
    },
    standDown: () => state.setState({ phase: "elsewhere", undo: null }),
    undo: editor.undo,
    retrySave: keeper.save,
    changeSettings: (fields) =>
      keeper.change(({ settings }) => ({ settings: { ...settings, ...fields } })),
    dismissDamage: () => keeper.note(({ ledger }) => ({ ledger: { ...ledger, damaged: false } })),
    readSetAside: () => readSetAside(setup.device.keyValues),
  };
  return { state, actions, services: setup.services };
}
