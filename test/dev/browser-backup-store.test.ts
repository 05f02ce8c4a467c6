import { IDBFactory } from "fake-indexeddb";

import { createBrowserBackupStore } from "@/dev/browser-backup-store";

import { describeBackupStore } from "../suites/backup-store";

describeBackupStore("IndexedDB stand-in", () => {
  Object.assign(globalThis, { indexedDB: new IDBFactory(), sessionStorage: {} });
  return createBrowserBackupStore();
});
