import { File, Paths } from "expo-file-system";

import { createFileBackupStore } from "@/dev/file-backup-store";

import { describeBackupStore } from "../suites/backup-store";

describeBackupStore("file stand-in", () => {
  const file = new File(Paths.document, "dev-cloud-backup.json");
  if (file.exists) file.delete();
  return createFileBackupStore();
});
