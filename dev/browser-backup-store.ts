import { createStore, get, set } from "idb-keyval";

import type { BackupStore } from "@/services/interfaces";

/**
 * IndexedDB stands in for the cloud, so clearing localStorage acts as a reinstall.
 * Set `sessionStorage.cloud` to "unavailable" or "failing" to bring those on.
 */
export function createBrowserBackupStore(): BackupStore {
  const shelf = createStore("hyakulog-dev-cloud", "backups");

  function failOnDemand(): void {
    if (sessionStorage.cloud === "failing") throw new Error("The stand-in cloud is set to fail");
  }

  return {
    available: async () => sessionStorage.cloud !== "unavailable",
    async read() {
      failOnDemand();
      return (await get<string>("snapshot", shelf)) ?? null;
    },
    async write(snapshot) {
      failOnDemand();
      await set("snapshot", snapshot, shelf);
    },
  };
}
