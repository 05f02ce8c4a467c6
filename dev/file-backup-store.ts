import { File, Paths } from "expo-file-system";

import type { BackupStore } from "@/services/interfaces";

/** A file in the app's own storage stands in for the cloud. */
export function createFileBackupStore(): BackupStore {
  const file = new File(Paths.document, "dev-cloud-backup.json");
  return {
    available: async () => true,
    read: async () => (file.exists ? file.text() : null),
    write: async (snapshot) => file.write(snapshot),
  };
}
